import type { oversightRoutes } from '@tajhiz/contract/office';
import { shiftDate } from '@tajhiz/rules';
import { sql, type NotNull } from 'kysely';
import { LATE_AFTER_MS } from '../erasure/timeline';
import type { HandlersFor } from '../http/handler';
import { searchAllOrders } from './orders';
import { holdsWords, pageOfQuery } from './search';

export const oversightHandlers: HandlersFor<typeof oversightRoutes> = {
  searchOrders: ({ query }, { db }) => db.asOffice((tx) => searchAllOrders(tx, query)),

  searchErasures: ({ query: { q, page, state } }, { db, clock }) =>
    db.asOffice((tx) => {
      const isLate = sql<boolean>`erase_at < ${shiftDate(clock.now(), -LATE_AFTER_MS)}`;
      const leaving = tx
        .selectFrom('users')
        .select(['id', 'email', 'deletionRequestedAt as requestedAt', 'eraseAt', isLate.as('late')])
        .where('eraseAt', 'is not', null)
        .$narrowType<{ requestedAt: NotNull; eraseAt: NotNull }>()
        .where(holdsWords(sql`email`, q))
        .orderBy('eraseAt')
        .orderBy('id');
      return pageOfQuery(tx, state === 'late' ? leaving.where(isLate) : leaving, page);
    }),

  searchErasureRecords: ({ query: { q, page } }, { db }) =>
    db.asOffice((tx) => {
      const records = tx
        .selectFrom('erasureRecords')
        .select([
          'id',
          sql<string>`requested_on::text`.as('requestedOn'),
          sql<string | null>`completed_on::text`.as('completedOn'),
          sql<string | null>`cancelled_on::text`.as('cancelledOn'),
        ])
        .where(holdsWords(sql`to_char(requested_on, 'DD/MM/YYYY')`, q))
        .orderBy('requestedOn', 'desc')
        .orderBy('id');
      return pageOfQuery(tx, records, page);
    }),
};
