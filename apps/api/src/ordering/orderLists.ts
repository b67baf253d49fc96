import { PAGE_SIZE, type OrderSlip } from '@tajhiz/contract';
import { OPEN_ORDER_STATUSES, type OrderStatus } from '@tajhiz/rules';
import { sql, type Expression, type SqlBool } from 'kysely';
import { inIndexOrder } from '../db/indexOrder';
import type { Tx } from '../db/transaction';
import { findOrderIds } from './orderFinder';
import { readOrderQuery } from './orderSearch';
import { belongsTo, type OrderSide } from './orderSide';
import { hasStatusAmong, readOrders } from './readOrders';

const SHOWN_UNDER_WAY = 3;

interface OrderFilter {
  status: readonly OrderStatus[];
  q: string;
  page: number;
}

function scopeOf(side: OrderSide, status: readonly OrderStatus[]): Expression<SqlBool> {
  return status.length > 0
    ? sql`${belongsTo(side)} and ${hasStatusAmong(status)}`
    : belongsTo(side);
}

function readNewest(
  tx: Tx,
  scope: Expression<SqlBool>,
  limit: number,
  offset: number,
): Promise<OrderSlip[]> {
  return inIndexOrder(tx, () =>
    readOrders(tx, (all) =>
      all
        .where(scope)
        .orderBy('createdAt', 'desc')
        .orderBy('id')
        .limit(sql.lit(limit))
        .$if(offset > 0, (orders) => orders.offset(offset)),
    ),
  );
}

export async function listOrders(
  tx: Tx,
  side: OrderSide,
  { status, q, page }: OrderFilter,
): Promise<OrderSlip[]> {
  const scope = scopeOf(side, status);
  const offset = (page - 1) * PAGE_SIZE;
  if (q === '') return tx.commitBehind(readNewest(tx, scope, PAGE_SIZE, offset));
  const party = side.party === 'buyer' ? side.userId : side.vendorId;
  const { ids } = await findOrderIds(
    tx,
    {
      ...readOrderQuery(q),
      scope,
      endedWith: (heads) => sql`select own_ended_orders(${party}, ${heads})`,
    },
    offset + PAGE_SIZE,
  );
  const shown = sql<boolean>`id = any (${ids.slice(offset)}::uuid[])`;
  return tx.commitBehind(readOrders(tx, (all) => all.where(shown)));
}

export async function readOrdersUnderWay(
  tx: Tx,
  side: OrderSide,
): Promise<{ items: OrderSlip[]; total: number }> {
  const scope = scopeOf(side, OPEN_ORDER_STATUSES);
  const counting = tx
    .selectFrom('orders')
    .select((row) => row.fn.countAll<number>().as('total'))
    .where(scope);
  const [items, { total }] = await tx.commitBehind(
    Promise.all([readNewest(tx, scope, SHOWN_UNDER_WAY, 0), counting.executeTakeFirstOrThrow()]),
  );
  return { items, total };
}
