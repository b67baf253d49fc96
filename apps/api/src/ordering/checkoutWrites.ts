import type { CheckoutRequest, OrderSlip, OrderSlipLine } from '@tajhiz/contract';
import { formatPhone, type PricedLine, type VendorGroup } from '@tajhiz/rules';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { compiledOnce } from '../db/compiledOnce';
import { jsonRows } from '../db/dialect';
import type { Tx } from '../db/transaction';
import { heldLines, type StoredLine } from './cartLines';
import type { Buyer, Site } from './checkoutKeys';
import { orderSearchText } from './orderSearch';
import { ORDER_HEADING } from './readOrders';

/** A cart that has passed every check, with the user and the offers locked. */
export interface Purchase {
  userId: string;
  groupId: string;
  buyer: Buyer;
  site: Site;
  request: CheckoutRequest;
  /** Each has the id of the order that it becomes. */
  groups: (VendorGroup<StoredLine> & { id: string })[];
  now: Date;
}

/** All that a driver needs, copied so that a later edit of the address never changes the order. */
function addressSnapshot(site: Site): string {
  const contact = [site.contactName, site.contactPhone && formatPhone(site.contactPhone)];
  return [
    site.label,
    `${site.line}, ${site.cityName}`,
    site.directions,
    contact.filter(Boolean).join(', '),
  ]
    .filter(Boolean)
    .join('\n');
}

function orderLineOf(orderId: string, line: PricedLine<StoredLine>): OrderSlipLine {
  const { offerId, unitPriceMad, quantity, lineTotalMad } = line;
  const { productId, productName, productNameAr, imageKey, vatPercent } = line.offer;
  return {
    id: randomUUID(),
    orderId,
    offerId,
    productId,
    productName,
    productNameAr,
    imageKey,
    unitPriceMad,
    vatPercent: Number(vatPercent),
    quantity,
    lineTotalMad,
  };
}

type SharedByOrders = Pick<Purchase, 'userId' | 'groupId' | 'now'> &
  Pick<CheckoutRequest, 'paymentMethod' | 'phone' | 'note'> &
  Pick<OrderSlip, 'buyerName' | 'businessName' | 'ice' | 'addressSnapshot' | 'city'>;

const insertOrders = compiledOnce<
  SharedByOrders & { orders: string },
  Omit<OrderSlip, 'lines' | 'events'>
>(
  (given) => sql`
    with emptied as (
      update cart_lines set quantity = 0, ordered_at = ${given.now}
      where user_id = ${given.userId} and quantity > 0
    ),
    reserving as (
      update offers set reserved = reserved + line.quantity from ${heldLines(given.userId)} line
      where offers.id = line.offer_id
    )
    insert into orders as o (
      id, vendor_id, vendor_name, vendor_rib, subtotal_mad, delivery_fee_mad, total_mad,
      delivery_days, search_text, user_id, group_id, payment_method, buyer_name, business_name, ice,
      address_snapshot, city, phone, note, created_at, updated_at)
    select id, vendor_id, vendor_name, vendor_rib, subtotal_mad, delivery_fee_mad, total_mad,
      delivery_days, search_text, ${given.userId}, ${given.groupId}, ${given.paymentMethod},
      ${given.buyerName}, ${given.businessName}, ${given.ice}, ${given.addressSnapshot},
      ${given.city}, ${given.phone}, ${given.note}, ${given.now}, ${given.now}
    from json_populate_recordset(null::orders, ${given.orders})
    returning ${ORDER_HEADING}`,
);

// A second statement, because the policies on lines and events must be able to see the orders.
const insertContents = compiledOnce<{ lines: string; events: string }>(
  ({ lines, events }) => sql`
    with first_events as (
      insert into order_events (id, order_id, status, at, by_user_id)
      select id, order_id, status, at, by_user_id
      from json_populate_recordset(null::order_events, ${events})
    )
    insert into order_lines (
      id, order_id, position, offer_id, product_id, product_name, product_name_ar, unit_price_mad,
      vat_percent, quantity, line_total_mad)
    select id, order_id, position, offer_id, product_id, product_name, product_name_ar,
      unit_price_mad, vat_percent, quantity, line_total_mad
    from json_populate_recordset(null::order_lines, ${lines})`,
);

/** Writes the orders and reserves their stock, in one round trip. They come as `readOrders` gives them. */
export async function writeOrders(tx: Tx, purchase: Purchase): Promise<OrderSlip[]> {
  const { userId, groupId, buyer, site, request, groups, now } = purchase;
  const { paymentMethod, phone, note } = request;
  const orders = groups.map(({ id, lines, ...group }) => ({
    id,
    vendorId: group.vendorId,
    vendorName: group.vendorName,
    vendorRib: paymentMethod === 'transfer' ? lines[0]?.offer.rib : null,
    subtotalMad: group.subtotalMad,
    deliveryFeeMad: group.deliveryFeeMad,
    totalMad: group.totalMad,
    deliveryDays: group.deliveryDays,
    searchText: orderSearchText(
      group.vendorName,
      lines.map((line) => line.offer),
    ),
  }));
  const lines = groups.flatMap((group) =>
    group.lines.map((line, position) => ({ position, ...orderLineOf(group.id, line) })),
  );
  const at = now.toISOString();
  const events = groups.map(
    ({ id }) =>
      ({ id: randomUUID(), orderId: id, status: 'placed', at, byUserId: userId }) as const,
  );
  const [headings] = await Promise.all([
    insertOrders(tx, {
      orders: jsonRows(orders),
      userId,
      groupId,
      paymentMethod,
      buyerName: buyer.fullName,
      businessName: buyer.businessName,
      ice: buyer.ice,
      addressSnapshot: addressSnapshot(site),
      city: site.city,
      phone,
      note,
      now,
    }),
    insertContents(tx, { lines: jsonRows(lines), events: jsonRows(events) }),
  ]);
  return headings
    .sort((a, b) => (a.id < b.id ? -1 : 1))
    .map((heading) => ({
      ...heading,
      lines: lines.filter(({ orderId }) => orderId === heading.id),
      events: events.filter(({ orderId }) => orderId === heading.id),
    }));
}
