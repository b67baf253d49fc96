/** A list's filters as SQL on a row of `product_index`. */
import type { ProductFilters } from '@tajhiz/contract';
import { MAX_PRICE_CENTIMES, toCentimes } from '@tajhiz/rules';
import { groupFacetTokens, limitsOf, NEED_KEYS } from '@tajhiz/specs';
import { sql, type RawBuilder } from 'kysely';
import { matching } from './rank';
import { allOf, lexeme, mark } from './text/lexemes';

const FACET_BAR = '|';

export function facetLineOf(tokens: string[]): string {
  return ['', ...tokens.filter((token) => token.includes(':')), ''].join(FACET_BAR);
}

export function tokensOfFacetLine(line: string): string[] {
  return line.split(FACET_BAR).filter(Boolean);
}

function fitLimits({ supply, amperes, gas, doorMm }: ProductFilters): ReturnType<typeof limitsOf> {
  return limitsOf({ supply, gas, amperes: amperes ?? null, doorMm: doorMm ?? null });
}

export function narrowsAShelf(filters: ProductFilters): boolean {
  const { vendor, minPrice, maxPrice, inStock, spec } = filters;
  return Boolean(
    vendor || minPrice || maxPrice || inStock || spec?.length || fitLimits(filters).length,
  );
}

/**
 * The lowest price of the offers from the vendor, in stock and at or above the least price, or null
 * when there is none. All the filters are thus met by one and the same offer.
 */
export function priceUnder({ vendor, minPrice, inStock }: ProductFilters): RawBuilder<number> {
  const prices = sql.raw(inStock ? 'stocked_prices' : 'prices');
  const vendors = sql.raw(inStock ? 'stocked_vendor_ids' : 'vendor_ids');
  if (vendor) return sql`${prices}[array_position(${vendors}, ${vendor}::uuid)]`;
  // width_bucket counts, by bisection, the prices that are too low.
  if (minPrice)
    return sql`${prices}[width_bucket(${toCentimes(minPrice) - 1}::int8, ${prices}) + 1]`;
  return sql`${prices}[1]`;
}

/** Every filter but those on specifications. `match` is the search, if there is one. */
export function conditionsOf(filters: ProductFilters, match?: string): RawBuilder<boolean>[] {
  const { category, minPrice, maxPrice } = filters;
  const wanted = [
    ...(match ? [match] : []),
    ...(category ? [lexeme(mark.category(category))] : []),
  ];
  const least = minPrice ? toCentimes(minPrice) : 0;
  const most = maxPrice ? toCentimes(maxPrice) : MAX_PRICE_CENTIMES;
  return [
    ...(wanted.length > 0 ? [matching(allOf(wanted))] : []),
    minPrice || maxPrice
      ? sql`${priceUnder(filters)} <@ (select int8range(${least}, ${Math.max(least, most + 1)}))`
      : sql`${priceUnder(filters)} is not null`,
    ...fitLimits(filters).map(
      ([need, limit]) => sql<boolean>`needs[${NEED_KEYS.indexOf(need) + 1}] <= ${limit}`,
    ),
  ];
}

export function specConditionsOf({ spec = [] }: ProductFilters): RawBuilder<boolean>[] {
  return Object.values(groupFacetTokens(spec)).map((tokens) => {
    const patterns = tokens.map((token) => `%${facetLineOf([token]).replace(/[\\%_]/g, '\\$&')}%`);
    return sql`facets like any (${patterns}::text[])`;
  });
}

export function allHold(conditions: RawBuilder<boolean>[]): RawBuilder<boolean> {
  return sql`${sql.join(conditions, sql` and `)}`;
}
