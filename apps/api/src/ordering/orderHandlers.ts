import type { orderRoutes } from '@tajhiz/contract';
import type { HandlersFor } from '../http/handler';
import { printPdf } from '../pdf/printPdf';
import { changeTracking, applyOrderMove } from './moveOrder';
import { listOrders, readOrdersUnderWay } from './orderLists';
import { asBuyer, asVendor, readOrderOf } from './orderSide';

export const orderHandlers: HandlersFor<typeof orderRoutes> = {
  listOwnOrders: async ({ actor, query }, { db }) => ({
    items: await db.asUser(actor.userId, (tx) => listOrders(tx, asBuyer(actor), query)),
  }),
  listOrdersUnderWay: ({ actor }, { db }) =>
    db.asUser(actor.userId, (tx) => readOrdersUnderWay(tx, asBuyer(actor))),
  readOwnOrder: ({ actor, params }, { db }) =>
    readOrderOf(db.member(actor.userId), asBuyer(actor), params.id),
  cancelOwnOrder: ({ actor, params }, services) =>
    services.db.asUser(actor.userId, (tx) =>
      applyOrderMove(services, tx, asBuyer(actor), params.id, { status: 'cancelled' }),
    ),
  async printOrderSummary({ actor, params, query }, { db, clock }) {
    const order = await readOrderOf(db.member(actor.userId), asBuyer(actor), params.id);
    const language = query.language ?? actor.language;
    const bytes = await printPdf('orderSummary', order, language, clock.now());
    return { name: `${order.number}.pdf`, bytes };
  },

  listVendorOrders: async ({ actor, query }, { db }) => ({
    items: await db.asUser(actor.userId, (tx) => listOrders(tx, asVendor(actor), query)),
  }),
  readVendorOrder: ({ actor, params }, { db }) =>
    readOrderOf(db.member(actor.userId), asVendor(actor), params.id),
  moveVendorOrder: ({ actor, params, body }, services) =>
    services.db.asUser(actor.userId, (tx) =>
      applyOrderMove(services, tx, asVendor(actor), params.id, body),
    ),
  correctTracking: ({ actor, params, body }, services) =>
    services.db.asUser(actor.userId, (tx) =>
      changeTracking(services, tx, asVendor(actor), params.id, body.trackingNumber),
    ),
};
