import { DAY_MS, shiftDate, type Language } from '@tajhiz/rules';
import { sql } from 'kysely';
import { createHash, randomBytes } from 'node:crypto';
import type { Tx } from '../db/transaction';
import type { Services } from '../services';

const IDLE_LIMIT_MS = 90 * DAY_MS;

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

function hashOf(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}

/** Returns the token, of which only the hash is stored. `tx` runs under the sign-in role. */
export async function openSession(
  tx: Tx,
  userId: string,
  deviceName: string | null,
  now: Date,
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await tx
    .insertInto('deviceSessions')
    .values({ userId, deviceName, tokenHash: hashOf(token), createdAt: now, lastUsedAt: now })
    .execute();
  return token;
}

export async function actorHolding(
  { db, clock }: Services,
  token: string,
): Promise<Actor | undefined> {
  const now = clock.now();
  const { rows } = await sql<Actor>`
    select * from session_holder(${hashOf(token)}, ${now}, ${shiftDate(now, -IDLE_LIMIT_MS)})
  `.execute(db.guest);
  return rows[0];
}
