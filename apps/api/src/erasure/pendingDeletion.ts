/** Asking for a deletion and taking it back. Both run under the sign-in role with the user's row locked. */
import { shiftDate } from '@tajhiz/rules';
import type { Selectable } from 'kysely';
import { evictSessions, type Credentials } from '../accounts/credentials';
import type { DB } from '../db/rows.generated';
import type { Tx } from '../db/transaction';
import type { Services } from '../services';
import { reviewAttendance } from './attendance';
import { closeRecord, openRecord } from './register';
import { tellCancellation, tellErasureDate } from './tellParties';
import { GRACE_MS } from './timeline';

type Standing = Pick<Selectable<DB['users']>, 'vendorId' | 'deletionRequestedAt' | 'eraseAt'>;

function readStanding(tx: Tx, userId: string): Promise<Standing> {
  return tx
    .selectFrom('users')
    .select(['vendorId', 'deletionRequestedAt', 'eraseAt'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
}

/** Asking again keeps the first date. */
export async function beginDeletion(
  services: Services,
  tx: Tx,
  account: Credentials,
): Promise<{ eraseAt: Date }> {
  const now = services.clock.now();
  const { vendorId, eraseAt: promised } = await readStanding(tx, account.id);
  const eraseAt = promised ?? shiftDate(now, GRACE_MS);
  if (!promised) {
    await tx
      .updateTable('users')
      .set({ deletionRequestedAt: now, eraseAt })
      .where('id', '=', account.id)
      .execute();
    await openRecord(tx, now);
    await reviewAttendance(tx, vendorId);
  }
  await evictSessions(tx, account.id);
  await tellErasureDate(services, tx, account, promised ? 'repeated' : 'requested', eraseAt);
  return { eraseAt };
}

export async function withdrawDeletion(
  services: Services,
  tx: Tx,
  account: Credentials,
): Promise<void> {
  const { vendorId, deletionRequestedAt } = await readStanding(tx, account.id);
  if (!deletionRequestedAt) return;
  await tx
    .updateTable('users')
    .set({ deletionRequestedAt: null, eraseAt: null, erasureRemindedAt: null })
    .where('id', '=', account.id)
    .execute();
  await closeRecord(tx, deletionRequestedAt, 'cancelledOn', services.clock.now());
  await reviewAttendance(tx, vendorId);
  await tellCancellation(services, tx, account);
}
