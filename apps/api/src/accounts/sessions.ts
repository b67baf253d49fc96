import { DAY_MS, shiftDate, type Language } from '@tajhiz/rules';
import { sql } from 'kysely';
import { randomBytes, randomUUID } from 'node:crypto';
import { sendSignal, type SignalKind } from '../db/signals';
import type { Tx } from '../db/transaction';
import type { Services } from '../services';
import { digestOf } from './secrets';

export const IDLE_LIMIT_MS = 90 * DAY_MS;
const IDS_PER_SIGNAL = 100;

/** Who is calling, read from the database on every request. */
export interface Actor {
  sessionId: string;
  userId: string;
  vendorId: string | null;
  isAdmin: boolean;
  language: Language;
  /** The account's deletion is pending. */
  leaving: boolean;
}

/** Whatever stays open for a session, such as a socket, closes on this. */
export const sessionsEnded: SignalKind<{ sessionIds: string[] }> = { topic: 'sessions-ended' };

/** A session last used at or before this has expired. */
export function idleCutoff(now: Date): Date {
  return shiftDate(now, -IDLE_LIMIT_MS);
}

/** Returns the token, of which only the hash is stored. `tx` runs under the sign-in role. */
export async function openSession(
  tx: Tx,
  userId: string,
  deviceName: string | null,
  now: Date,
): Promise<string> {
  const id = randomUUID();
  const token = `${id}.${randomBytes(32).toString('base64url')}`;
  await tx
    .insertInto('deviceSessions')
    .values({ id, userId, deviceName, tokenHash: digestOf(token), createdAt: now, lastUsedAt: now })
    .execute();
  return token;
}

export async function actorHolding(
  { db, clock }: Services,
  token: string,
): Promise<Actor | undefined> {
  const now = clock.now();
  const { rows } = await sql<Actor>`
    select * from session_holder(${digestOf(token)}, ${now}, ${idleCutoff(now)})
  `.execute(db.guest);
  return rows[0];
}

async function announceEnd(tx: Tx, sessions: { id: string }[]): Promise<void> {
  for (let start = 0; start < sessions.length; start += IDS_PER_SIGNAL) {
    const sessionIds = sessions.slice(start, start + IDS_PER_SIGNAL).map(({ id }) => id);
    await sendSignal(tx, sessionsEnded, { sessionIds });
  }
}

/** Ends a user's sessions, all of them unless narrowed, and says how many there were. */
export async function endSessions(
  tx: Tx,
  userId: string,
  { only, except }: { only?: string; except?: string } = {},
): Promise<number> {
  let query = tx.deleteFrom('deviceSessions').where('userId', '=', userId);
  if (only) query = query.where('id', '=', only);
  if (except) query = query.where('id', '<>', except);
  const ended = await query.returning('id').execute();
  await announceEnd(tx, ended);
  return ended.length;
}

export async function endSession(tx: Tx, id: string): Promise<void> {
  const session = tx.deleteFrom('deviceSessions').where('id', '=', id);
  await announceEnd(tx, await session.returning('id').execute());
}

export async function endExpiredSessions(tx: Tx, now: Date): Promise<void> {
  const expired = tx.deleteFrom('deviceSessions').where('lastUsedAt', '<=', idleCutoff(now));
  await announceEnd(tx, await expired.returning('id').execute());
}
