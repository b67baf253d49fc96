/** A list's filters, as they apply to the index. */
import type { ProductFilters } from '@tajhiz/contract';
import { MAX_PRICE_CENTIMES, toCentimes } from '@tajhiz/rules';
import { groupFacetTokens, limitsOf, NEED_KEYS } from '@tajhiz/specs';
import { Column } from './memory/column';
import type { DocSet } from './memory/matcher';
import type { ProductIndex } from './memory/productIndex';
import { anyOf, lexeme, mark, type Match } from './text/match';

/** The vendor's match holds all that it has ever sold, and spares `applyFilters` the rest. */
export function matchesOfScope({
  category,
  vendor,
}: Pick<ProductFilters, 'category' | 'vendor'>): Match[] {
  const marks = [category && mark.category(category), vendor && mark.vendor(vendor)];
  return marks.flatMap((text) => (text ? lexeme(text) : []));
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

const NO_VENDOR = -1;

function keepFitting(
  { needs, needLists }: ProductIndex,
  docs: DocSet,
  filters: ProductFilters,
): void {
  const { supply, gas, amperes = null, doorMm = null } = filters;
  const limits = limitsOf({ supply, gas, amperes, doorMm });
  if (limits.length === 0) return;
  const fitting = needLists.values.map((needed) =>
    limits.every(([need, limit]) => (needed[NEED_KEYS.indexOf(need)] ?? Infinity) <= limit),
  );
  docs.forEach((doc) => {
    if (!fitting[needs.get(doc)]) docs.remove(doc);
  });
}

/** Every search writes over it. */
const passingPrices = new Column();

/**
 * Leaves in `docs` what fits the premises and has one offer that passes the vendor, price and stock
 * filters together. Returns the lowest price of such an offer for each, good until the next call.
 */
export function applyFilters(
  products: ProductIndex,
  docs: DocSet,
  filters: ProductFilters,
): Column {
  keepFitting(products, docs, filters);
  const { lowestPrice, firstOffer, offerCount, offers, vendors } = products;
  const { minPrice, maxPrice, inStock } = filters;
  if (!filters.vendor && !minPrice && !maxPrice && !inStock) return lowestPrice;
  const vendor = filters.vendor && (vendors.find(filters.vendor.toLowerCase()) ?? NO_VENDOR);
  const least = minPrice ? toCentimes(minPrice) : 0;
  const most = maxPrice ? toCentimes(maxPrice) : MAX_PRICE_CENTIMES;
  docs.forEach((doc) => {
    const first = firstOffer.get(doc);
    for (let row = first, end = first + offerCount.get(doc); row < end; row++) {
      if (vendor !== undefined && offers.vendor.get(row) !== vendor) continue;
      const price = offers.price.get(row);
      if (price < least || price > most || (inStock && !offers.stocked.has(row))) continue;
      return passingPrices.set(doc, price);
    }
    docs.remove(doc);
  });
  return passingPrices;
}
