import { PAGE_SIZE, type RequestSummary, type RequestThread } from '@tajhiz/contract';
import { sql, type RawBuilder } from 'kysely';
import { inIndexOrder } from '../db/indexOrder';
import type { Sql, Tx } from '../db/transaction';
import { found } from '../http/refusal';
import { belongsTo, type OrderSide } from '../ordering/orderSide';

/** `chosen` follows `where`, so that only the rows kept are joined. */
function selectRequests<Row>(
  side: OrderSide,
  extra: RawBuilder<unknown>,
  chosen: RawBuilder<unknown>,
): RawBuilder<Row> {
  return sql<Row>`
    select r.id, r.user_id, r.vendor_id, v.name as vendor_name, r.sender_name, r.listing_id,
      r.order_id, r.offer_id, f.product_id, coalesce(l.title, o.number, p.name) as topic_name,
      coalesce(l.title_ar, p.name_ar) as topic_name_ar, r.subject, r.message, r.contact_method,
      r.contact_detail, r.budget_mad, r.status, ${sql.raw(`r.unread_by_${side.party}`)} as unread,
      r.created_at, r.updated_at, ${extra}
    from (select * from service_requests where ${belongsTo(side)} ${chosen}) r
    join vendors v on v.id = r.vendor_id
    left join listings l on l.id = r.listing_id
    left join orders o on o.id = r.order_id
    left join offers f on f.id = r.offer_id
    left join products p on p.id = f.product_id
    order by r.updated_at desc, r.id`;
}

export async function listRequests(
  tx: Tx,
  side: OrderSide,
  page: number,
): Promise<RequestSummary[]> {
  const lastReceived = sql`(
    select message from request_replies
    where request_id = r.id and from_vendor = ${side.party === 'buyer'}
    order by at desc limit 1) as last_received`;
  const chosen = sql`
    order by updated_at desc, id limit ${sql.lit(PAGE_SIZE)} offset ${(page - 1) * PAGE_SIZE}`;
  const query = selectRequests<RequestSummary>(side, lastReceived, chosen);
  return (await tx.commitBehind(inIndexOrder(tx, () => query.execute(tx)))).rows;
}

/** A request that is not this side's is a 404. */
export async function readThread(tx: Sql, side: OrderSide, id: string): Promise<RequestThread> {
  const replies = sql`(
    select coalesce(json_agg(json_build_object(
      'id', id, 'requestId', request_id, 'byUserId', by_user_id, 'fromVendor', from_vendor,
      'message', message, 'at', at) order by at), '[]')
    from request_replies where request_id = r.id) as replies`;
  const { rows } = await selectRequests<RequestThread>(side, replies, sql`and id = ${id}`).execute(
    tx,
  );
  return found(rows[0]);
}

export async function countUnread(
  tx: Sql,
  { userId, vendorId }: { userId: string; vendorId: string | null },
): Promise<{ buyer: number; vendor: number }> {
  const { rows } = await sql<{ buyer: number; vendor: number }>`
    select
      (select count(*) from service_requests where user_id = ${userId} and unread_by_buyer) as buyer,
      (select count(*) from service_requests where vendor_id = ${vendorId} and unread_by_vendor)
        as vendor`.execute(tx);
  return found(rows[0]);
}
