import { foldText } from '@tajhiz/rules';

const squeeze = (text: string): string => foldText(text).replace(/[\s'.-]/g, '');

/** The items with a name that holds the typed text, those that start with it first. */
export function matchNames<Item>(
  items: readonly Item[],
  typed: string,
  namesOf: (item: Item) => string[],
): Item[] {
  const wanted = squeeze(typed);
  const starting: Item[] = [];
  const holding: Item[] = [];
  for (const item of items) {
    const names = namesOf(item).map(squeeze);
    if (names.some((name) => name.startsWith(wanted))) starting.push(item);
    else if (names.some((name) => name.includes(wanted))) holding.push(item);
  }
  return [...starting, ...holding];
}
