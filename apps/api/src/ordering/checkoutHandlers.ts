import type { checkoutRoutes, OrderSlip } from '@tajhiz/contract';
import type { Tx } from '../db/transaction';
import type { HandlersFor } from '../http/handler';
import { announce, orderHappening } from '../notices/announce';
import { reviewCheckout, settleKey } from './checkout';
import { writeOrders } from './checkoutWrites';
import { readOrders } from './readOrders';

function ordersOfGroup(tx: Tx, userId: string, groupId: string): Promise<OrderSlip[]> {
  return readOrders(tx, (orders) =>
    orders.where('groupId', '=', groupId).where('userId', '=', userId),
  );
}

export const checkoutHandlers: HandlersFor<typeof checkoutRoutes> = {
  checkOutCart: ({ actor: { userId }, headers, body }, services) =>
    services.db.asUser(userId, async (tx) => {
      const attempt = { userId, key: headers['idempotency-key'], now: services.clock.now() };
      const review = await reviewCheckout(tx, attempt, body);
      if ('earlierGroupId' in review) {
        const groupId = review.earlierGroupId;
        return { groupId, orders: await ordersOfGroup(tx, userId, groupId) };
      }
      const placed = review.groups.map(({ id }) =>
        orderHappening({ id, status: 'placed' }, 'buyer'),
      );
      const [orders] = await tx.commitBehind(
        Promise.all([writeOrders(tx, review), announce(services, tx, ...placed)]),
      );
      return { groupId: review.groupId, orders };
    }),

  settleCheckout: ({ actor: { userId }, headers }, { db, clock }) =>
    db.asUser(userId, async (tx) => {
      const groupId = await settleKey(tx, {
        userId,
        key: headers['idempotency-key'],
        now: clock.now(),
      });
      return { groupId, orders: groupId ? await ordersOfGroup(tx, userId, groupId) : [] };
    }),
};
