import { sql } from 'kysely';
import type { Tx } from '../db/transaction';
import { discardFiledLetters } from '../mail/postbox';
import { queueMail } from '../mail/queueMail';
import { cancelPlacedOrders } from '../ordering/moveOrder';
import type { Services } from '../services';
import { reviewAttendance } from './attendance';
import { lastLetter, type Addressee } from './letters';
import { closeRecord } from './register';

export interface Leaver extends Addressee {
  vendorId: string | null;
  deletionRequestedAt: Date;
  eraseAt: Date;
}

/** Only the day is kept, because one instant would tie the user's separate checkouts together. */
async function cancelUnconfirmed(services: Services, tx: Tx, userId: string): Promise<void> {
  // Orders are locked before any offer, as in every move.
  const { rows } = await sql<{ id: string; status: string }>`
    select id, status from orders where user_id = ${userId} order by id for no key update`.execute(
    tx,
  );
  const ids = rows.filter(({ status }) => status === 'placed').map(({ id }) => id);
  await cancelPlacedOrders(services, tx, userId);
  await sql`
    with cancelled as (
      update orders set updated_at = date_trunc('day', updated_at, 'UTC')
      where id = any(${ids}::uuid[]) returning id, updated_at
    )
    update order_events set at = cancelled.updated_at
    from cancelled where order_id = cancelled.id and status = 'cancelled'`.execute(tx);
}

async function blankOrders(tx: Tx, userId: string): Promise<void> {
  await tx
    .updateTable('orders')
    .set({
      userId: null,
      buyerName: null,
      businessName: null,
      ice: null,
      addressSnapshot: null,
      phone: null,
      note: null,
      trackingNumber: null,
      rejectionReason: null,
    })
    .where('userId', '=', userId)
    .execute();
}

/** Runs under the jobs role with the user's row locked. Most tables follow that row by cascade. */
export async function eraseAccount(services: Services, tx: Tx, user: Leaver): Promise<void> {
  const { id, email } = user;
  await cancelUnconfirmed(services, tx, id);
  await blankOrders(tx, id);
  await tx
    .updateTable('requestReplies')
    .set({ sendKey: null })
    .where('byUserId', '=', id)
    .execute();
  await tx.deleteFrom('users').where('id', '=', id).execute();
  await tx.deleteFrom('emailedCodes').where('email', '=', email).execute();
  await tx.deleteFrom('attemptTallies').where('email', '=', email).execute();
  await sql`delete from pgboss.job where data->>'userId' = ${id} or data->>'to' = ${email}`.execute(
    tx,
  );
  await reviewAttendance(tx, user.vendorId);
  await closeRecord(tx, user.deletionRequestedAt, 'completedOn', services.clock.now());
  await queueMail(services, tx, lastLetter(user));
  // Before the commit, since nothing says afterwards whose files are left.
  await discardFiledLetters(services.settings, email, id);
}
