import quickselect from 'quickselect';
import type { Column } from './memory/column';
import type { DocSet } from './memory/matcher';
import type { ProductIndex } from './memory/productIndex';

/** A product as a list shows it. `price` is that of the offer which passed the filters. */
export interface Hit {
  doc: number;
  entry: number;
  price: number;
  key: number;
}

export interface Order {
  by: Column;
  descending?: true;
}

interface Selection {
  docs: DocSet;
  prices: Column;
  order: Order;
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

/** One page of `docs`. It alone is sorted, and most products cost a single comparison. */
export function pageOfProducts(products: ProductIndex, selection: Selection): Hit[] {
  const { docs, prices, order, offset, limit } = selection;
  if (offset >= docs.size()) return [];
  const { words } = docs;
  const sign = order.descending ? -1 : 1;
  const wanted = offset + limit;
  const hits: Hit[] = [];
  let lastKey = Infinity;
  let lastEntry = 0;
  // From the latest down, as those win ties, which the set's own walk cannot do.
  for (let word = words.length - 1; word >= 0; word--) {
    for (let bits = (words[word] ?? 0) | 0; bits !== 0;) {
      const bit = 31 - Math.clz32(bits);
      bits ^= 1 << bit;
      const doc = word * 32 + bit;
      const key = sign * order.by.get(doc);
      if (key > lastKey) continue;
      const entry = products.keyOf(doc);
      if (key === lastKey && entry < lastEntry) continue;
      if (hits.push({ doc, entry, price: prices.get(doc), key }) < 2 * wanted) continue;
      keepFirst(hits, wanted);
      ({ key: lastKey, entry: lastEntry } = hits[wanted - 1] as Hit);
    }
  }
  keepFirst(hits, wanted);
  quickselect(hits, offset, 0, hits.length - 1, inOrder);
  return hits.slice(offset).sort(inOrder);
}
