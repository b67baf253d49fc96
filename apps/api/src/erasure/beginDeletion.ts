import { shiftDate } from '@tajhiz/rules';
import { evictSessions, type Credentials } from '../accounts/credentials';
import type { Tx } from '../db/transaction';
import type { Services } from '../services';
import { tellErasureDate } from './tellDate';
import { GRACE_MS } from './timeline';

/** Runs under the sign-in role with the user's row locked. Asking again keeps the first date. */
export async function beginDeletion(
  services: Services,
  tx: Tx,
  account: Credentials,
): Promise<{ eraseAt: Date }> {
  const now = services.clock.now();
  const pending = await tx
    .selectFrom('users')
    .select('eraseAt')
    .where('id', '=', account.id)
    .executeTakeFirstOrThrow();
  const eraseAt = pending.eraseAt ?? shiftDate(now, GRACE_MS);
  if (!pending.eraseAt) {
    await tx
      .updateTable('users')
      .set({ deletionRequestedAt: now, eraseAt })
      .where('id', '=', account.id)
      .execute();
  }
  await evictSessions(tx, account.id);
  await tellErasureDate(services, tx, account, 'requested', eraseAt);
  return { eraseAt };
}
