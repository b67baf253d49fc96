import { PAGE_SIZE, type OrderSlip } from '@tajhiz/contract';
import { OPEN_ORDER_STATUSES, type OrderStatus } from '@tajhiz/rules';
import { sql } from 'kysely';
import type { Sql } from '../db/transaction';
import { matchesSearch } from './orderSearch';
import { belongsTo, type OrderSide } from './orderSide';
import { hasStatusAmong, readOrders } from './readOrders';

const SHOWN_UNDER_WAY = 3;

interface OrderFilter {
  status: readonly OrderStatus[];
  q: string;
  page: number;
}

export function listOrders(
  tx: Sql,
  side: OrderSide,
  { status, q, page }: OrderFilter,
  pageSize = PAGE_SIZE,
): Promise<OrderSlip[]> {
  return readOrders(tx, (all) =>
    all
      .where(belongsTo(side))
      .$if(status.length > 0, (orders) => orders.where(hasStatusAmong(status)))
      .$if(q !== '', (orders) => orders.where(matchesSearch(q)))
      .orderBy('createdAt', 'desc')
      .orderBy('id')
      .limit(sql.lit(pageSize))
      .$if(page > 1, (orders) => orders.offset((page - 1) * pageSize)),
  );
}

export async function readOrdersUnderWay(
  tx: Sql,
  side: OrderSide,
): Promise<{ items: OrderSlip[]; total: number }> {
  const filter = { status: OPEN_ORDER_STATUSES, q: '', page: 1 };
  const items = await listOrders(tx, side, filter, SHOWN_UNDER_WAY);
  if (items.length < SHOWN_UNDER_WAY) return { items, total: items.length };
  const { total } = await tx
    .selectFrom('orders')
    .select((row) => row.fn.countAll<number>().as('total'))
    .where(belongsTo(side))
    .where(hasStatusAmong(OPEN_ORDER_STATUSES))
    .executeTakeFirstOrThrow();
  return { items, total };
}
