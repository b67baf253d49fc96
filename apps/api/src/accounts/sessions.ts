import { DAY_MS, HOUR_MS, shiftDate, type Language } from '@tajhiz/rules';
import DataLoader from 'dataloader';
import { sql } from 'kysely';
import { randomBytes, randomUUID } from 'node:crypto';
import { compiledOnce } from '../db/compiledOnce';
import { sendSignal, type SignalKind } from '../db/signals';
import type { Tx } from '../db/transaction';
import { perServer, type Services } from '../services';
import { digestOf } from './secrets';

export const IDLE_LIMIT_MS = 90 * DAY_MS;
const NOTE_USE_EVERY_MS = HOUR_MS;
const TOKENS_PER_LOOKUP = 200;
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

const findHolders = compiledOnce<
  { hashes: Buffer[]; unusedSince: Date; notedSince: Date },
  Actor & { place: number; useNoted: boolean }
>(
  ({ hashes, unusedSince, notedSince }) =>
    sql`select * from session_holders(${hashes}, ${unusedSince}, ${notedSince})`,
);

async function holdersOf(
  { db, clock }: Services,
  tokens: readonly string[],
): Promise<(Actor | undefined)[]> {
  const now = clock.now();
  const holders = await findHolders(db.guest, {
    hashes: tokens.map(digestOf),
    unusedSince: idleCutoff(now),
    notedSince: shiftDate(now, -NOTE_USE_EVERY_MS),
  });
  const unnoted = holders.filter(({ useNoted }) => !useNoted).map(({ sessionId }) => sessionId);
  if (unnoted.length > 0) {
    // A session that is locked is being ended or noted, and must not hold up the others.
    await db.asSignIn((tx) =>
      tx.commitBehind(
        sql`update device_sessions set last_used_at = ${now} where id in (
          select id from device_sessions where id = any(${unnoted}::uuid[])
          for no key update skip locked)`.execute(tx),
      ),
    );
  }
  const actors = tokens.map((): Actor | undefined => undefined);
  for (const holder of holders) actors[holder.place] = holder;
  return actors;
}

/** The requests that arrive in one turn of the event loop share a lookup. Nothing is remembered. */
const lookups = perServer(
  (services) =>
    new DataLoader((tokens: readonly string[]) => holdersOf(services, tokens), {
      cache: false,
      maxBatchSize: TOKENS_PER_LOOKUP,
      batchScheduleFn: (lookUp) => setImmediate(lookUp),
    }),
);

export function actorHolding(services: Services, token: string): Promise<Actor | undefined> {
  return lookups(services).load(token);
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
