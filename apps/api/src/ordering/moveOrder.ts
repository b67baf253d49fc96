/**
 * Every change to an order after checkout. Locks are taken in one order, the order's row and then
 * its offers by id, so that a move never deadlocks with a checkout or with another move.
 */
import type { OrderSlip, VendorMove } from '@tajhiz/contract';
import { allowedMoves, type OrderStatus } from '@tajhiz/rules';
import { sql } from 'kysely';
import type { Tx } from '../db/transaction';
import { found, Refusal } from '../http/refusal';
import { announce, orderHappening } from '../notices/announce';
import type { Services } from '../services';
import { asBuyer, belongsTo, readOrderOf, type OrderSide } from './orderSide';

type OrderMove = VendorMove | { status: 'cancelled' };

/** The moves that end a reservation, and the share of its units that leave the shelf. */
const LEAVING_THE_SHELF: Partial<Record<OrderStatus, number>> = {
  cancelled: 0,
  rejected: 0,
  shipped: 1,
};

/** Of two racing moves, the second waits here and then sees the status that the first left. */
async function lockOrder(
  tx: Tx,
  side: OrderSide,
  id: string,
): Promise<Pick<OrderSlip, 'status' | 'trackingNumber'>> {
  return found(
    await tx
      .selectFrom('orders')
      .select(['status', 'trackingNumber'])
      .where('id', '=', id)
      .where(belongsTo(side))
      .forNoKeyUpdate()
      .executeTakeFirst(),
  );
}

async function lockOffersOf(tx: Tx, orderIds: string[]): Promise<void> {
  await sql`
    select from offers
    where id in (select offer_id from order_lines where order_id = any(${orderIds}::uuid[]))
    order by id for no key update`.execute(tx);
}

async function endReservation(tx: Tx, orderId: string, leaving: number): Promise<void> {
  await Promise.all([
    lockOffersOf(tx, [orderId]),
    // A recount may have left fewer units on hand than were reserved.
    sql`
      update offers
      set reserved = reserved - line.quantity,
        on_hand = greatest(on_hand - line.quantity * ${leaving}, 0)
      from order_lines line where line.order_id = ${orderId} and line.offer_id = offers.id
    `.execute(tx),
  ]);
}

export async function applyOrderMove(
  services: Services,
  tx: Tx,
  side: OrderSide,
  id: string,
  move: OrderMove,
): Promise<OrderSlip> {
  const { status } = move;
  const before = await lockOrder(tx, side, id);
  if (!allowedMoves(side.party, before.status).includes(status)) {
    throw new Refusal('move_not_allowed', {
      message: `An order that is ${before.status} cannot be ${status}`,
    });
  }
  const at = services.clock.now();
  const leaving = LEAVING_THE_SHELF[status];
  const writes = Promise.all([
    tx
      .updateTable('orders')
      .set({
        status,
        updatedAt: at,
        ...(move.status === 'shipped' && { trackingNumber: move.trackingNumber }),
        ...(move.status === 'rejected' && { rejectionReason: move.reason }),
      })
      .where('id', '=', id)
      .execute(),
    tx
      .insertInto('orderEvents')
      .values({ orderId: id, status, at, byUserId: side.userId })
      .execute(),
    leaving !== undefined && endReservation(tx, id, leaving),
    announce(services, tx, orderHappening({ id, status }, side.party)),
  ]);
  const [, order] = await Promise.all([writes, readOrderOf(tx, side, id)]);
  return order;
}

/** Cancels all that a buyer still can. It takes every lock first, to keep to their order. */
export async function cancelPlacedOrders(
  services: Services,
  tx: Tx,
  userId: string,
): Promise<void> {
  const placed = await tx
    .selectFrom('orders')
    .select('id')
    .where('userId', '=', userId)
    .where('status', '=', 'placed')
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  const ids = placed.map((order) => order.id);
  await lockOffersOf(tx, ids);
  for (const id of ids) {
    await applyOrderMove(services, tx, asBuyer({ userId }), id, { status: 'cancelled' });
  }
}

/** A correction is not a move, so it writes no event. */
export async function changeTracking(
  services: Services,
  tx: Tx,
  side: OrderSide,
  id: string,
  trackingNumber: string | null,
): Promise<OrderSlip> {
  const before = await lockOrder(tx, side, id);
  if (before.status !== 'shipped') {
    throw new Refusal('move_not_allowed', { message: 'Only a shipped order can be tracked' });
  }
  if (trackingNumber === before.trackingNumber) return readOrderOf(tx, side, id);
  await tx
    .updateTable('orders')
    .set({ trackingNumber, updatedAt: services.clock.now() })
    .where('id', '=', id)
    .execute();
  const order = await readOrderOf(tx, side, id);
  await announce(services, tx, orderHappening(order, side.party, 'tracking'));
  return order;
}
