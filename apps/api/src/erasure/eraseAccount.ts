import { sql } from 'kysely';
import type { Tx } from '../db/transaction';
import { discardFiledLetters } from '../mail/postbox';
import { queueMail } from '../mail/queueMail';
import { cancelPlacedOrders } from '../ordering/moveOrder';
import type { Services } from '../services';
import { lastLetter, type Addressee } from './letters';

export interface Leaver extends Addressee {
  vendorId: string | null;
  deletionRequestedAt: Date;
  eraseAt: Date;
}

async function blankOrders(services: Services, tx: Tx, userId: string): Promise<void> {
  // Orders are locked before any offer, as in every move.
  await sql`select from orders where user_id = ${userId} order by id for no key update`.execute(tx);
  await cancelPlacedOrders(services, tx, userId);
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

async function hideIfUnattended(tx: Tx, vendorId: string): Promise<void> {
  // Of two colleagues erased at once, the second waits here and then sees that the first is gone.
  await sql`select from vendors where id = ${vendorId} for no key update`.execute(tx);
  await sql`
    update vendors set unattended = true
    where id = ${vendorId} and not exists (select from users where vendor_id = ${vendorId})`.execute(
    tx,
  );
}

/** Runs under the jobs role with the user's row locked. Most tables follow that row by cascade. */
export async function eraseAccount(services: Services, tx: Tx, user: Leaver): Promise<void> {
  const { id, email } = user;
  await blankOrders(services, tx, id);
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
  if (user.vendorId) await hideIfUnattended(tx, user.vendorId);
  const dayOf = (at: Date): string => at.toISOString().slice(0, 10);
  await sql`
    insert into erasure_records (requested_on, completed_on)
    values (${dayOf(user.deletionRequestedAt)}::text::date, ${dayOf(services.clock.now())}::text::date)`.execute(
    tx,
  );
  await queueMail(services, tx, lastLetter(user));
  // Before the commit, since nothing says afterwards whose files are left.
  await discardFiledLetters(services.settings, email, id);
}
