/** What a category's `iconKey` may name. The app has a drawing for each. */
export const CATEGORY_ICONS = [
  'cooking',
  'cold',
  'coffee',
  'furniture',
  'tableware',
  'hygiene',
  'consumables',
  'parts',
  'bakery',
  'bedding',
  'clothing',
] as const;
export type CategoryIcon = (typeof CATEGORY_ICONS)[number];
