import type { CheckoutRequest } from '@tajhiz/contract';
import { formatPhone, type PricedCart } from '@tajhiz/rules';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import type { Tx } from '../db/transaction';
import type { StoredLine } from './cartLines';
import type { Buyer, Site } from './checkoutKeys';
import { orderSearchText } from './orderSearch';

interface Purchase {
  userId: string;
  groupId: string;
  buyer: Buyer;
  site: Site;
  request: CheckoutRequest;
  cart: PricedCart<StoredLine>;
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

/** Turns a checked cart into orders and reserves their stock. The user and the offers are locked. */
export async function writeOrders(tx: Tx, purchase: Purchase): Promise<void> {
  const { userId, groupId, buyer, site, request, cart, now } = purchase;
  const groups = cart.groups.map((group) => ({ ...group, orderId: randomUUID() }));
  const orders = groups.map(({ lines, ...group }) => ({
    id: group.orderId,
    vendor_id: group.vendorId,
    vendor_name: group.vendorName,
    vendor_rib: request.paymentMethod === 'transfer' ? lines[0]?.offer.rib : null,
    subtotal_mad: group.subtotalMad,
    delivery_fee_mad: group.deliveryFeeMad,
    total_mad: group.totalMad,
    delivery_days: group.deliveryDays,
    search_text: orderSearchText(
      group.vendorName,
      lines.map((line) => line.offer),
    ),
  }));
  const orderLines = groups.flatMap(({ orderId, lines }) =>
    lines.map(({ offer, ...line }, position) => ({
      order_id: orderId,
      position,
      offer_id: offer.id,
      product_id: offer.productId,
      product_name: offer.productName,
      product_name_ar: offer.productNameAr,
      unit_price_mad: line.unitPriceMad,
      vat_percent: offer.vatPercent,
      quantity: line.quantity,
      line_total_mad: line.lineTotalMad,
    })),
  );

  await sql`
    with reserving as (
      update offers set reserved = reserved + line.quantity from cart_lines line
      where line.user_id = ${userId} and line.quantity > 0 and offers.id = line.offer_id
    ),
    emptying as (
      update cart_lines set quantity = 0, ordered_at = ${now}
      where user_id = ${userId} and quantity > 0
    )
    insert into orders (
      id, vendor_id, vendor_name, vendor_rib, subtotal_mad, delivery_fee_mad, total_mad,
      delivery_days, search_text, user_id, group_id, payment_method, buyer_name, business_name, ice,
      address_snapshot, city, phone, note, created_at, updated_at)
    select id, vendor_id, vendor_name, vendor_rib, subtotal_mad, delivery_fee_mad, total_mad,
      delivery_days, search_text, ${userId}, ${groupId}, ${request.paymentMethod}, ${buyer.fullName},
      ${buyer.businessName}, ${buyer.ice}, ${addressSnapshot(site)}, ${site.city}, ${request.phone},
      ${request.note}, ${now}, ${now}
    from json_populate_recordset(null::orders, ${JSON.stringify(orders)})
  `.execute(tx);

  // A second statement, because the policies on lines and events must be able to see the orders.
  await sql`
    with first_event as (
      insert into order_events (order_id, status, at, by_user_id)
      select id, status, created_at, user_id from orders where group_id = ${groupId}
    )
    insert into order_lines (
      order_id, position, offer_id, product_id, product_name, product_name_ar, unit_price_mad,
      vat_percent, quantity, line_total_mad)
    select order_id, position, offer_id, product_id, product_name, product_name_ar, unit_price_mad,
      vat_percent, quantity, line_total_mad
    from json_populate_recordset(null::order_lines, ${JSON.stringify(orderLines)})
  `.execute(tx);
}
