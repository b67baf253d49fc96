import { sql } from 'kysely';
import type { Tx } from '../db/transaction';

/**
 * Hides a vendor while nobody answers for it. A user who is leaving neither hears of new orders nor
 * can open them, so a buyer would pay and wait in vain.
 */
export async function reviewAttendance(tx: Tx, vendorId: string | null): Promise<void> {
  if (!vendorId) return;
  // Of two colleagues who leave at once, the second waits here and then sees that the first has left.
  await sql`select from vendors where id = ${vendorId} for no key update`.execute(tx);
  await sql`
    update vendors set unattended = not unattended
    where id = ${vendorId}
      and unattended = exists (select from users where vendor_id = ${vendorId} and erase_at is null)`.execute(
    tx,
  );
}
