/** Finds orders by their words, at a cost that does not follow the length of the history. */
import { OPEN_ORDER_STATUSES } from '@tajhiz/rules';
import { sql, type Expression, type SqlBool } from 'kysely';
import { inIndexOrder } from '../db/indexOrder';
import type { Tx } from '../db/transaction';
import { headsOf } from '../db/wordHeads';
import { hasStatusAmong } from './readOrders';

/** A word in one order of this many is looked for among the newest, and a rarer one in the index. */
const COMMON_WORD = 15;

export const ORDER_HEADS = sql`
  order_heads(number, search_text, vendor_name, business_name, user_id, vendor_id)`;

export interface OrderSearch {
  /** Whose orders, and of which statuses. */
  scope: Expression<SqlBool>;
  plainQuery: Expression<unknown>;
  holdsQuery: Expression<SqlBool>;
  /** Selects the ids of ended orders that have these heads, and are within reach of `scope`. */
  endedWith: (heads: string[]) => Expression<unknown>;
}

/** The newest matches, `wanted` at most. `total` is known unless the newest orders were enough. */
export async function findOrderIds(
  tx: Tx,
  { scope, plainQuery, holdsQuery, endedWith }: OrderSearch,
  wanted: number,
): Promise<{ ids: string[]; total?: number }> {
  const [heads, { rows: newest }] = await Promise.all([
    headsOf(tx, plainQuery),
    inIndexOrder(tx, () =>
      sql<{ id: string }>`
        select id from (
          select * from orders where ${scope} order by created_at desc, id limit ${wanted * COMMON_WORD}
        ) orders
        where ${holdsQuery} and ${ORDER_HEADS} @> (select word_heads(${plainQuery}))
        order by created_at desc, id limit ${wanted}`.execute(tx),
    ),
  ]);
  if (newest.length === wanted) return { ids: newest.map(({ id }) => id) };

  // OFFSET keeps `scope` from choosing the index for rows that are already known by their ids.
  const candidates =
    heads.length === 0
      ? sql`orders`
      : sql`(
          select * from orders
          where ${scope} and ${hasStatusAmong(OPEN_ORDER_STATUSES)} and ${holdsQuery}
            and ${ORDER_HEADS} @> ${heads}::text[]
          union all
          (select * from orders where id = any (array(${endedWith(heads)})) offset 0)) orders`;
  const { rows } = await sql<{ id: string; total: number }>`
    select id, count(*) over () as total from ${candidates} where ${scope} and ${holdsQuery}
    order by created_at desc, id limit ${wanted}`.execute(tx);
  return { ids: rows.map(({ id }) => id), total: rows[0]?.total ?? 0 };
}
