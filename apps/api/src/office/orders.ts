import { PAGE_SIZE } from '@tajhiz/contract';
import type { oversightRoutes } from '@tajhiz/contract/office';
import { OPEN_ORDER_STATUSES, ORDER_STATUSES } from '@tajhiz/rules';
import { sql, type Selectable } from 'kysely';
import type { z } from 'zod';
import type { DB } from '../db/rows.generated';
import type { Tx } from '../db/transaction';
import { findOrderIds, ORDER_HEADS } from '../ordering/orderFinder';
import { hasStatusAmong } from '../ordering/readOrders';
import { countOf } from './recordCounts';
import { holdsWords, pageOfQuery, type Page } from './search';

const ENDED = ORDER_STATUSES.filter(
  (status) => !OPEN_ORDER_STATUSES.some((open) => open === status),
);

export async function searchAllOrders(
  tx: Tx,
  { q, page, status }: z.output<typeof oversightRoutes.searchOrders.query>,
): Promise<Page<Selectable<DB['orders']> & { cityName: string }>> {
  const scope = status ? hasStatusAmong([status]) : sql<boolean>`true`;
  const orders = tx
    .selectFrom('orders')
    .selectAll()
    .select(sql<string>`(select name from cities where id = city)`.as('cityName'))
    .orderBy('createdAt', 'desc')
    .orderBy('id');
  if (q === '') {
    return pageOfQuery(tx, orders.where(scope), page, countOf({ kind: 'orders', state: status }));
  }
  const end = page * PAGE_SIZE;
  const { ids, total } = await findOrderIds(
    tx,
    {
      scope,
      plainQuery: sql`plain_text(${q})`,
      holdsQuery: holdsWords(
        sql`plain_text(concat_ws(' ', number, vendor_name, business_name))`,
        q,
      ),
      endedWith: (heads) =>
        sql`select id from orders where ${hasStatusAmong(ENDED)} and ${ORDER_HEADS} @> ${heads}::text[]`,
    },
    // One more tells whether there is another page.
    end + 1,
  );
  const shown = sql<boolean>`id = any (${ids.slice(end - PAGE_SIZE, end)}::uuid[])`;
  return {
    items: await orders.where(shown).execute(),
    total: total ?? ids.length,
    totalIsPartial: total === undefined,
  };
}
