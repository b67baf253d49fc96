import type { ProductFilters } from '@tajhiz/contract';
import { LRUCache } from 'lru-cache';
import type { CatalogIndex } from './memory/loading';
import type { Matcher } from './memory/matcher';
import { readProductQuery, shorterReadingsOf, type ProductQuery, type Reading } from './readings';
import type { Lexicon } from './text/lexicon';

export interface SettledQuery {
  query: ProductQuery;
  /** The fullest part of it that finds something. */
  reading: Reading;
}

const MOST_PARSED = 1000;
const parsedWith = new WeakMap<Lexicon, LRUCache<string, ProductQuery>>();

/** One text comes again for its facets, its next page and each change of filter. No result is kept. */
function parseOnce(text: string, removed: string[], lexicon: Lexicon): ProductQuery {
  const parsed = parsedWith.get(lexicon) ?? new LRUCache({ max: MOST_PARSED });
  const key = [text, ...removed].join('\n');
  const query = parsed.get(key) ?? readProductQuery(text, removed, lexicon);
  parsedWith.set(lexicon, parsed.set(key, query));
  return query;
}

/** Filters take no part, so a query means the same under any of them, and on every page. */
export function settleQuery(
  { products, vocabulary }: CatalogIndex,
  matcher: Matcher,
  { q, without = [] }: ProductFilters,
): SettledQuery | undefined {
  if (q === undefined) return undefined;
  const query = parseOnce(q, without, products.lexiconWith(vocabulary));
  const finds = ({ match }: Reading): boolean => matcher.docsOf(match).intersects(products.onSale);
  return { query, reading: finds(query) ? query : (shorterReadingsOf(query).find(finds) ?? query) };
}
