import type { ProductSort } from '@tajhiz/contract';
import quickselect from 'quickselect';
import { FILTERED_OUT } from './filters';
import type { DocSet } from './memory/matcher';
import type { ProductIndex } from './memory/productIndex';

/** A product as a list shows it. `price` is that of the offer which passed the filters. */
export interface Hit {
  doc: number;
  entry: number;
  price: number;
  key: number;
}

/** The lower comes first. */
export type SortKey = (doc: number, price: number, products: ProductIndex) => number;

export const SORT_KEYS: Record<Exclude<ProductSort, 'relevance'>, SortKey> = {
  price: (_, price) => price,
  price_desc: (_, price) => -price,
  newest: (doc, _, { listedAt }) => -listedAt.get(doc),
};

interface Selection {
  docs: DocSet;
  priceOf: (doc: number) => number;
  keyOf: SortKey;
  offset: number;
  limit: number;
}

/** The entry settles ties, so that paging never repeats or skips a product. */
function inOrder(a: Hit, b: Hit): number {
  return a.key - b.key || b.entry - a.entry;
}

/** They are left in any order, but with the last of them at the end. */
function keepFirst(hits: Hit[], count: number): void {
  if (hits.length <= count) return;
  quickselect(hits, count - 1, 0, hits.length - 1, inOrder);
  hits.length = count;
}

/** Counts every product that passes, and sorts only those of the page. */
export function findProducts(
  products: ProductIndex,
  { docs, priceOf, keyOf, offset, limit }: Selection,
): { hits: Hit[]; total: number } {
  const { words } = docs;
  const wanted = offset + limit;
  const hits: Hit[] = [];
  // For a page past the end, products are only counted.
  let last = { doc: 0, entry: 0, price: 0, key: offset < docs.size() ? Infinity : -Infinity };
  let total = 0;
  // From the latest down, as those win ties, which the set's own walk cannot do.
  for (let word = words.length - 1; word >= 0; word--) {
    for (let bits = (words[word] ?? 0) | 0; bits !== 0;) {
      const bit = 31 - Math.clz32(bits);
      bits ^= 1 << bit;
      const doc = word * 32 + bit;
      const price = priceOf(doc);
      if (price === FILTERED_OUT) continue;
      total++;
      const key = keyOf(doc, price, products);
      if (key > last.key) continue;
      const entry = products.keyOf(doc);
      if (key === last.key && entry < last.entry) continue;
      if (hits.push({ doc, entry, price, key }) < 2 * wanted) continue;
      keepFirst(hits, wanted);
      last = hits[wanted - 1] as Hit;
    }
  }
  keepFirst(hits, wanted);
  if (offset < hits.length) quickselect(hits, offset, 0, hits.length - 1, inOrder);
  return { hits: hits.slice(offset).sort(inOrder), total };
}
