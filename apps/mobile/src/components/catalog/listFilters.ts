import { idField, PRODUCT_SORTS, type ProductSort } from '@tajhiz/contract';
import { WIRE_AMOUNT } from '@tajhiz/rules';
import { z } from 'zod';

/** A link may be old or mistyped, so a value that cannot be read counts as not given. */
const orNothing = <Value>(field: z.ZodType<Value>): z.ZodType<Value | undefined> =>
  field.optional().catch(undefined);

const SEPARATOR = '|';
const tokens = z
  .string()
  .transform((text) => text.split(SEPARATOR).filter(Boolean))
  .catch([]);
const flag = z.stringbool().catch(false);
const amount = orNothing(z.string().regex(WIRE_AMOUNT));

const filterParams = z.object({
  /** The category that the list was opened on. */
  category: orNothing(idField),
  /** The category that the user narrowed it to. */
  sub: orNothing(idField),
  vendor: orNothing(idField),
  minPrice: amount,
  maxPrice: amount,
  inStock: flag,
  sort: orNothing<ProductSort>(z.enum(PRODUCT_SORTS)),
  /** Tokens of the specification filters. */
  spec: tokens,
  /** Keeps only what fits the buyer's premises. */
  fits: flag,
  /** Tokens of the measures in a search that the user has removed. */
  without: tokens,
});

export type ListFilters = z.output<typeof filterParams>;

/** Every filter that narrows a list, at the value that turns it off. */
export const NO_FILTERS = {
  sub: undefined,
  vendor: undefined,
  minPrice: undefined,
  maxPrice: undefined,
  inStock: false,
  spec: [],
  fits: false,
} satisfies Partial<ListFilters>;

export function readFilters(params: object): ListFilters {
  return filterParams.parse(params);
}

function writeParam(value: string | boolean | string[] | undefined): string | undefined {
  if (Array.isArray(value)) return value.join(SEPARATOR) || undefined;
  return value ? String(value) : undefined;
}

export function writeFilters(change: Partial<ListFilters>): Record<string, string | undefined> {
  return Object.fromEntries(Object.entries(change).map(([name, v]) => [name, writeParam(v)]));
}

export function isNarrowed(filters: ListFilters): boolean {
  const written = writeFilters(filters);
  return Object.keys(NO_FILTERS).some((name) => written[name] !== undefined);
}
