/** The proof that requests are honoured. A record holds days only, and nothing leads to it from a user. */
import { sql, type RawBuilder } from 'kysely';
import type { Tx } from '../db/transaction';

function dayOf(at: Date): RawBuilder<never> {
  return sql`${at.toISOString().slice(0, 10)}::text::date`;
}

export async function openRecord(tx: Tx, requestedAt: Date): Promise<void> {
  await tx
    .insertInto('erasureRecords')
    .values({ requestedOn: dayOf(requestedAt) })
    .execute();
}

/** The open records of one day are all alike, so any of them will do. */
export async function closeRecord(
  tx: Tx,
  requestedAt: Date,
  outcome: 'completedOn' | 'cancelledOn',
  now: Date,
): Promise<void> {
  const open = tx
    .selectFrom('erasureRecords')
    .select('id')
    .where('requestedOn', '=', dayOf(requestedAt))
    .where('completedOn', 'is', null)
    .where('cancelledOn', 'is', null)
    .limit(1)
    .forUpdate()
    .skipLocked();
  await tx.updateTable('erasureRecords').set(outcome, dayOf(now)).where('id', '=', open).execute();
}
