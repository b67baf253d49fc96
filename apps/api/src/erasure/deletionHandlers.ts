import type { erasureRoutes } from '@tajhiz/contract';
import { shiftDate } from '@tajhiz/rules';
import { sql, type RawBuilder } from 'kysely';
import { lockOwnAccount } from '../accounts/credentials';
import { readProfile } from '../accounts/profile';
import { withIdentityProof } from '../accounts/proof';
import type { HandlersFor } from '../http/handler';
import { found } from '../http/refusal';
import { beginDeletion, withdrawDeletion } from './pendingDeletion';
import { isUnfinished } from './tellParties';
import { GRACE_MS } from './timeline';

function countOwn(table: string, condition = sql<boolean>`true`): RawBuilder<number> {
  return sql`(select count(*)::int from ${sql.table(table)} where user_id = users.id and ${condition})`;
}

export const deletionHandlers: HandlersFor<typeof erasureRoutes> = {
  async previewDeletion({ actor }, { db, clock }) {
    const { eraseAt, ...counts } = found(
      await db.asUser(actor.userId, (tx) =>
        tx
          .selectFrom('users')
          .select([
            'eraseAt',
            countOwn('addresses').as('addresses'),
            countOwn('favorites').as('favorites'),
            countOwn('cartLines', sql`quantity > 0`).as('cartLines'),
            countOwn('serviceRequests').as('requests'),
            countOwn('orders').as('orders'),
            countOwn('orders', isUnfinished).as('openOrders'),
          ])
          .where('id', '=', actor.userId)
          .executeTakeFirst(),
      ),
    );
    return { ...counts, eraseAt: eraseAt ?? shiftDate(clock.now(), GRACE_MS) };
  },

  requestDeletion: ({ actor, body }, services) =>
    withIdentityProof(services, actor, body, (tx, account) => beginDeletion(services, tx, account)),

  async cancelDeletion({ actor }, services) {
    await services.db.asSignIn(async (tx) =>
      withdrawDeletion(services, tx, await lockOwnAccount(tx, actor)),
    );
    return services.db.asUser(actor.userId, (tx) => readProfile(tx, actor.userId));
  },
};
