/** A list's filters, as they apply to the index. */
import type { ProductFilters } from '@tajhiz/contract';
import { MAX_PRICE_CENTIMES, toCentimes } from '@tajhiz/rules';
import { groupFacetTokens, limitsOf, NEED_KEYS } from '@tajhiz/specs';
import type { ProductIndex } from './memory/productIndex';
import { anyOf, lexeme, mark, type Match } from './text/match';

export function matchesOfCategory(category: string | undefined): Match[] {
  return category ? [lexeme(mark.category(category))] : [];
}

/** For each attribute that is filtered by, what has one of its chosen options. */
export function specMatchesOf({ spec = [] }: ProductFilters): Map<string, Match> {
  return new Map(
    Object.entries(groupFacetTokens(spec)).map(([id, tokens]) => [
      id,
      anyOf(tokens.map((token) => lexeme(mark.facet(token)))),
    ]),
  );
}

export const FILTERED_OUT = 0;
const NO_VENDOR = -1;

/**
 * The lowest price among a product's offers that pass the vendor, price and stock filters, so that
 * one and the same offer meets them all. FILTERED_OUT when none does, or it does not fit the premises.
 */
export function priceUnder(
  products: ProductIndex,
  filters: ProductFilters,
): (doc: number) => number {
  const { lowestPrice, firstOffer, offerCount, offers, needs, needLists } = products;
  const { minPrice, maxPrice, inStock, supply, gas, amperes = null, doorMm = null } = filters;
  const vendor =
    filters.vendor && (products.vendors.find(filters.vendor.toLowerCase()) ?? NO_VENDOR);
  const least = minPrice ? toCentimes(minPrice) : 0;
  const most = maxPrice ? toCentimes(maxPrice) : MAX_PRICE_CENTIMES;
  const limits = limitsOf({ supply, gas, amperes, doorMm });
  const fitting =
    limits.length > 0
      ? needLists.values.map((needed) =>
          limits.every(([need, limit]) => (needed[NEED_KEYS.indexOf(need)] ?? Infinity) <= limit),
        )
      : undefined;
  const anyOfferWillDo = vendor === undefined && !inStock && least === 0;

  return (doc) => {
    const lowest = lowestPrice.get(doc);
    if (lowest > most || (fitting && !fitting[needs.get(doc)])) return FILTERED_OUT;
    if (anyOfferWillDo) return lowest;
    const first = firstOffer.get(doc) | 0;
    for (let row = first, end = first + offerCount.get(doc); row < end; row++) {
      if (vendor !== undefined && offers.vendor.get(row) !== vendor) continue;
      const price = offers.price.get(row);
      if (price >= least && price <= most && (!inStock || offers.stocked.has(row))) return price;
    }
    return FILTERED_OUT;
  };
}
