import type { ProductFilters } from '@tajhiz/contract';
import { sql } from 'kysely';
import type { Sql } from '../db/transaction';
import type { Services } from '../services';
import { lexiconOf } from './lexiconStore';
import { matchOf, readingsOf, readProductQuery, type ProductQuery, type Reading } from './readings';

interface Found {
  total: number;
  edition: number;
}

export interface Settled<Result> {
  query: ProductQuery;
  reading: Reading;
  result: Result;
}

/** Filters take no part, so a query means the same under any of them, and on every page. */
async function firstThatFinds(db: Sql, query: ProductQuery): Promise<Reading | undefined> {
  const readings = readingsOf(query);
  if (readings.length === 1) return undefined;
  const matches = readings.map((reading) => matchOf(query, reading));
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
  find: (query: ProductQuery, reading: Reading) => Promise<Result>,
): Promise<Settled<Result>> {
  const lexicon = await lexiconOf(services, 'products');
  let query = readProductQuery(q, without, lexicon);
  let result = await find(query, query);
  if (result.edition > lexicon.edition) {
    query = readProductQuery(q, without, await lexiconOf(services, 'products', result.edition));
    result = await find(query, query);
  }
  const reading = (result.total === 0 && (await firstThatFinds(services.db.guest, query))) || query;
  return { query, reading, result: reading === query ? result : await find(query, reading) };
}
