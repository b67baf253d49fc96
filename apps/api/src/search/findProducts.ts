import type { ProductSort } from '@tajhiz/contract';
import { FILTERED_OUT } from './filters';
import type { DocSet } from './memory/matcher';
import type { HeldProduct, ProductIndex } from './memory/productIndex';

/** A product as a list shows it. `price` is that of the offer which passed the filters. */
export interface Hit {
  product: HeldProduct;
  price: number;
}

/** The lower comes first. */
export type SortKey = (product: HeldProduct, price: number, doc: number) => number;

export const SORT_KEYS: Record<Exclude<ProductSort, 'relevance'>, SortKey> = {
  price: (_, price) => price,
  price_desc: (_, price) => -price,
  newest: ({ listedAt }) => -listedAt,
};

interface Selection {
  docs: DocSet;
  priceOf: (product: HeldProduct) => number;
  keyOf: SortKey;
  offset: number;
  limit: number;
}

type KeyedHit = Hit & { key: number };

/** The entry settles ties, so that paging never repeats or skips a product. */
function inOrder(a: KeyedHit, b: KeyedHit): number {
  return a.key - b.key || b.product.entry - a.product.entry;
}

/** Counts every product that passes, and sorts only those that may still reach the page. */
export function findProducts(
  products: ProductIndex,
  { docs, priceOf, keyOf, offset, limit }: Selection,
): { hits: Hit[]; total: number } {
  const wanted = offset + limit;
  const hits: KeyedHit[] = [];
  let lastKey = Infinity;
  let lastEntry = 0;
  let total = 0;
  const candidates = docs.array();
  // The latest first, as they win ties.
  for (let at = candidates.length - 1; at >= 0; at--) {
    const doc = candidates[at] ?? 0;
    const product = products.itemOf(doc);
    const price = priceOf(product);
    if (price === FILTERED_OUT) continue;
    total++;
    const key = keyOf(product, price, doc);
    if (key > lastKey || (key === lastKey && product.entry < lastEntry)) continue;
    if (hits.push({ product, price, key }) < 2 * wanted) continue;
    hits.sort(inOrder).length = wanted;
    const last = hits[wanted - 1] as KeyedHit;
    lastKey = last.key;
    lastEntry = last.product.entry;
  }
  return { hits: hits.sort(inOrder).slice(offset, wanted), total };
}
