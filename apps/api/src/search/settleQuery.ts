import type { ProductFilters } from '@tajhiz/contract';
import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Sql } from '../db/transaction';
import type { Services } from '../services';
import { lexiconOf } from './lexiconStore';
import { readingsOf, readProductQuery, type ProductQuery, type Reading } from './readings';
import type { Lexicon } from './text/lexicon';

interface Found {
  total: number;
  edition: number;
}

interface Settled<Result> {
  query: ProductQuery;
  reading: Reading;
  result: Result;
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
async function firstThatFinds(db: Sql, query: ProductQuery): Promise<Reading | undefined> {
  const readings = readingsOf(query);
  if (readings.length === 1) return undefined;
  const matches = readings.map((reading) => reading.match);
  // `offset 0` keeps the planner from betting on an early match in a scan of the whole table.
  const { rows } = await sql<{ place: number }>`
    select place from unnest(${matches}::tsquery[]) with ordinality as reading (match, place)
    where exists (
      select from (select prices from product_index where words @@ match offset 0) hit
      where prices is not null)
    limit 1`.execute(db);
  return rows[0] && readings[rows[0].place - 1];
}

/**
 * Runs `find` on the query. That is the only round trip, unless the lexicon turns out to be old or
 * nothing is found, in which case `find` runs again on the fullest reading that finds something.
 */
export async function settleQuery<Result extends Found>(
  services: Services,
  { q = '', without = [] }: ProductFilters,
  find: (reading: Reading) => Promise<Result>,
): Promise<Settled<Result>> {
  const lexicon = await lexiconOf(services, 'products');
  let query = parseOnce(q, without, lexicon);
  let result = await find(query);
  if (result.edition > lexicon.edition) {
    query = parseOnce(q, without, await lexiconOf(services, 'products', result.edition));
    result = await find(query);
  }
  const reading = (result.total === 0 && (await firstThatFinds(services.db.guest, query))) || query;
  return { query, reading, result: reading === query ? result : await find(reading) };
}
