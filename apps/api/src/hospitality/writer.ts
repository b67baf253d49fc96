import { HOUR_MS, shiftDate } from '@tajhiz/rules';
import { sql } from 'kysely';
import type { Tx } from '../db/transaction';
import { found, Refusal } from '../http/refusal';

const HOURLY_LIMITS = { requests: 20, replies: 120 };

export interface Writer {
  name: string | null;
  phone: string | null;
  email: string;
}

/** One user's messages are written one at a time, so retries, doubles and limits cannot race. */
export async function lockWriter(tx: Tx, userId: string): Promise<Writer> {
  const user = await tx
    .selectFrom('users')
    .select(['businessName as name', 'phone', 'email', 'eraseAt'])
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!user) throw new Refusal('session_gone');
  if (user.eraseAt) throw new Refusal('deletion_pending');
  return user;
}

/** The request in which this key has already posted a message. */
export async function requestPostedWith(
  tx: Tx,
  userId: string,
  key: string | undefined,
): Promise<string | undefined> {
  if (!key) return undefined;
  const { rows } = await sql<{ id: string }>`
    select id from service_requests where user_id = ${userId} and send_key = ${key}
    union all
    select request_id from request_replies where by_user_id = ${userId} and send_key = ${key}
  `.execute(tx);
  return rows[0]?.id;
}

export async function checkHourlyLimit(
  tx: Tx,
  userId: string,
  kind: keyof typeof HOURLY_LIMITS,
  now: Date,
): Promise<void> {
  const since = shiftDate(now, -HOUR_MS);
  // `updated_at` is never earlier than `created_at`, and is the one with an index.
  const recent =
    kind === 'requests'
      ? sql`service_requests where user_id = ${userId} and updated_at > ${since} and created_at > ${since}`
      : sql`request_replies where by_user_id = ${userId} and at > ${since}`;
  const { rows } = await sql<{ count: number }>`select count(*) from ${recent}`.execute(tx);
  if (found(rows[0]).count >= HOURLY_LIMITS[kind]) throw new Refusal('too_many_messages');
}
