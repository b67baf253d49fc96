import type { OrderSlip } from '@tajhiz/contract';
import { OPEN_ORDER_STATUSES, type OrderStatus } from '@tajhiz/rules';
import { sql, type Expression, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { DB } from '../db/rows.generated';
import type { Sql } from '../db/transaction';

/** Narrows `orders` to the ones wanted. */
export type OrderChoice = (
  orders: SelectQueryBuilder<DB, 'orders', object>,
) => SelectQueryBuilder<DB, 'orders', object>;

/** Written as literals, because a prepared statement cannot match a parameter to a partial index. */
export function hasStatusAmong(statuses: readonly OrderStatus[]): Expression<SqlBool> {
  const literals = [...new Set(statuses)].sort().map((status) => sql.lit(status));
  return sql`status in (${sql.join(literals)})`;
}

const iso = (instant: string): string => `to_char(${instant}, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
const OPEN = OPEN_ORDER_STATUSES.map((status) => `'${status}'`).join(', ');

/** An order `o`, without its lines and events. */
export const ORDER_HEADING = sql.raw(`
  o.id, o.number, o.user_id, o.vendor_id, o.vendor_name, o.group_id, o.status, o.payment_method,
  o.vendor_rib, o.buyer_name, o.business_name, o.ice, o.address_snapshot, o.city, o.phone, o.note,
  o.subtotal_mad, o.delivery_fee_mad, o.total_mad, o.tracking_number, o.rejection_reason,
  ${iso('o.created_at')} as created_at, ${iso('o.updated_at')} as updated_at,
  case when o.status in (${OPEN})
    then ${iso('o.created_at + make_interval(days => o.delivery_days)')}
  end as estimated_delivery_at`);

const ORDER_CONTENTS = sql.raw(`
  (select json_agg(json_build_object(
      'id', l.id, 'orderId', l.order_id, 'offerId', l.offer_id, 'productId', l.product_id,
      'productName', l.product_name, 'productNameAr', l.product_name_ar,
      'imageKey', (select image_keys[1] from products where id = l.product_id),
      'unitPriceMad', l.unit_price_mad::text, 'vatPercent', l.vat_percent, 'quantity', l.quantity,
      'lineTotalMad', l.line_total_mad::text) order by l.position)
    from order_lines l where l.order_id = o.id) as lines,
  (select json_agg(json_build_object(
      'id', e.id, 'orderId', e.order_id, 'status', e.status, 'at', ${iso('e.at')},
      'byUserId', e.by_user_id) order by e.status)
    from order_events e where e.order_id = o.id) as events`);

/**
 * Whole orders, newest first, in one round trip. The choice is made before lines and events are
 * gathered, so rows that a page skips cost nothing more.
 *
 * A user linked to a vendor may see both their own orders and the vendor's, so always choose by
 * `userId` or `vendorId` too.
 */
export async function readOrders(tx: Sql, choose: OrderChoice): Promise<OrderSlip[]> {
  const chosen = choose(tx.selectFrom('orders')).selectAll();
  const { rows } = await sql<OrderSlip>`
    select ${ORDER_HEADING}, ${ORDER_CONTENTS}
    from ${chosen} o order by o.created_at desc, o.id`.execute(tx);
  return rows;
}
