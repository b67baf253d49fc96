/** A list's filters, as they apply to the index. */
import type { ProductFilters } from '@tajhiz/contract';
import { MAX_PRICE_CENTIMES, toCentimes } from '@tajhiz/rules';
import { groupFacetTokens, limitsOf, NEED_KEYS } from '@tajhiz/specs';
import type { DocSet, Matcher } from './memory/matcher';
import type { HeldProduct, ProductIndex } from './memory/productIndex';
import { allOf, anyOf, lexeme, mark, type Match } from './text/match';

/** The products on sale that are in the category and meet every match. The set is the caller's. */
export function docsOnSale(
  products: ProductIndex,
  matcher: Matcher,
  category: string | undefined,
  matches: Match[],
): DocSet {
  const wanted = category ? [...matches, lexeme(mark.category(category))] : matches;
  return wanted.length > 0
    ? matcher.docsOf(allOf(wanted)).new_intersection(products.onSale)
    : products.onSale.clone();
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

/**
 * The lowest price among a product's offers that pass the vendor, price and stock filters, so that
 * one and the same offer meets them all. FILTERED_OUT when none does, or it does not fit the premises.
 */
export function priceUnder(filters: ProductFilters): (product: HeldProduct) => number {
  const { minPrice, maxPrice, inStock, supply, gas, amperes = null, doorMm = null } = filters;
  const vendor = filters.vendor?.toLowerCase();
  const least = minPrice ? toCentimes(minPrice) : 0;
  const most = maxPrice ? toCentimes(maxPrice) : MAX_PRICE_CENTIMES;
  const limits = limitsOf({ supply, gas, amperes, doorMm }).map(([need, limit]) => ({
    at: NEED_KEYS.indexOf(need),
    limit,
  }));
  return (product) => {
    const { lowestPrice } = product;
    if (lowestPrice > most) return FILTERED_OUT;
    for (const { at, limit } of limits) {
      if ((product.needs[at] ?? Infinity) > limit) return FILTERED_OUT;
    }
    if (!vendor && !inStock && lowestPrice >= least) return lowestPrice;
    for (const { price, vendorId, stocked } of product.offers) {
      const passes = (stocked || !inStock) && (!vendor || vendorId === vendor) && price >= least;
      if (passes && price <= most) return price;
    }
    return FILTERED_OUT;
  };
}
