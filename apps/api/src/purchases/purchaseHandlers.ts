import type { purchaseRoutes } from '@tajhiz/contract';
import type { HandlersFor } from '../http/handler';
import { listBoughtProducts } from './boughtProducts';
import { writePurchasesCsv } from './purchasesCsv';
import { readSpendingHistory } from './spending';

export const purchaseHandlers: HandlersFor<typeof purchaseRoutes> = {
  listPurchases: async ({ actor, query }, { db }) => ({
    items: await db.asUser(actor.userId, (tx) => listBoughtProducts(tx, query)),
  }),
  readSpending: ({ actor }, { db, clock }) =>
    db.asUser(actor.userId, (tx) => readSpendingHistory(tx, clock.now())),
  exportPurchases: async ({ actor, query: { period } }, { db }) => ({
    name: `achats-${period}.csv`,
    bytes: await writePurchasesCsv(db, actor.userId, period),
  }),
};
