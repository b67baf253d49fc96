import { BAR_ATTRIBUTES } from './bar';
import { BODY_ATTRIBUTES } from './body';
import { COLD_ATTRIBUTES } from './cold';
import { COOKING_ATTRIBUTES } from './cooking';
import { GOODS_ATTRIBUTES } from './goods';
import { POWER_ATTRIBUTES } from './power';
import type { Attribute, Entry } from './types';

const ENTRIES = {
  ...COOKING_ATTRIBUTES,
  ...COLD_ATTRIBUTES,
  ...BAR_ATTRIBUTES,
  ...POWER_ATTRIBUTES,
  ...BODY_ATTRIBUTES,
  ...GOODS_ATTRIBUTES,
};
export type AttributeId = keyof typeof ENTRIES;

export const ATTRIBUTES: readonly Attribute[] = Object.entries<Entry>(ENTRIES).map(
  ([id, entry]) => ({ ...entry, id }),
);

const BY_ID = new Map(ATTRIBUTES.map((attribute) => [attribute.id, attribute]));

export function findAttribute(id: string): Attribute | undefined {
  return BY_ID.get(id);
}

export function attributeOf(id: AttributeId): Attribute {
  return BY_ID.get(id) as Attribute;
}

/** A range is two facts; any other attribute is one, under its own id. */
export function factIdsOf(attribute: Attribute): string[] {
  return attribute.type === 'range' ? [attribute.ends.min, attribute.ends.max] : [attribute.id];
}
