/** Six-digit codes sent by email. Each works once, and only for the purpose that its letter names. */
import { MINUTE_MS, SECOND_MS, shiftDate, type Language } from '@tajhiz/rules';
import { sql } from 'kysely';
import { randomInt, timingSafeEqual } from 'node:crypto';
import type { CodePurpose } from '../db/rows.generated';
import type { Tx } from '../db/transaction';
import { queueMail } from '../mail/queueMail';
import type { Services } from '../services';
import { countAttempt, type Attempt } from './attempts';
import { codeLetter } from './letters';
import { digestOf } from './secrets';

const LIFETIME_MINUTES = 10;
const TRIES = 5;
const RESEND_PAUSE_SECONDS = 60;

export interface CodeSent {
  resendInSeconds: number;
}

interface CodeOrder {
  email: string;
  purpose: CodePurpose;
  language: Language;
  /** The account that asks from a session of its own. */
  userId?: string;
  /** The limits that a letter counts against. */
  attempts: Attempt[];
}

/** A code sent at or before this has expired. */
export function codeCutoff(now: Date): Date {
  return shiftDate(now, -LIFETIME_MINUTES * MINUTE_MS);
}

function hashOfCode(email: string, code: string): Buffer {
  return digestOf(`${email} ${code}`);
}

/** Replaces the last code, unless it left within the minute: then that one stands and nothing is sent. */
export async function mailCode(services: Services, tx: Tx, order: CodeOrder): Promise<CodeSent> {
  const { email, purpose, language, userId } = order;
  const now = services.clock.now();
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const fresh = {
    userId: userId ?? null,
    codeHash: hashOfCode(email, code),
    triesLeft: TRIES,
    sentAt: now,
  };
  const stored = await tx
    .insertInto('emailedCodes')
    .values({ email, purpose, ...fresh })
    .onConflict((conflict) =>
      conflict
        .columns(['email', 'purpose'])
        .doUpdateSet(fresh)
        .where(({ or, eb }) =>
          or([
            eb('emailedCodes.sentAt', '<=', shiftDate(now, -RESEND_PAUSE_SECONDS * SECOND_MS)),
            eb('emailedCodes.userId', 'is distinct from', fresh.userId),
          ]),
        ),
    )
    .returning('email')
    .executeTakeFirst();
  if (stored) {
    for (const attempt of order.attempts) await countAttempt(tx, attempt, now);
    const letter = codeLetter(purpose, language, { code, minutes: LIFETIME_MINUTES });
    await queueMail(services, tx, { ...letter, to: email, userId });
  }
  return { resendInSeconds: RESEND_PAUSE_SECONDS };
}

/** Uses up the code if it is right, and one try of each candidate if it is not. */
export async function redeemCode(
  tx: Tx,
  { email, purposes, code }: { email: string; purposes: CodePurpose[]; code: string },
  now: Date,
): Promise<boolean> {
  const candidates = await tx
    .selectFrom('emailedCodes')
    .select(['purpose', 'codeHash'])
    .where('email', '=', email)
    .where('purpose', 'in', purposes)
    .where('triesLeft', '>', 0)
    .where('sentAt', '>', codeCutoff(now))
    .orderBy('purpose')
    .forUpdate()
    .execute();
  const match = candidates.find((row) => timingSafeEqual(row.codeHash, hashOfCode(email, code)));
  const outcome = match
    ? tx.deleteFrom('emailedCodes').where('email', '=', email).where('purpose', '=', match.purpose)
    : tx
        .updateTable('emailedCodes')
        .set({ triesLeft: sql`tries_left - 1` })
        .where('email', '=', email)
        .where('purpose', 'in', purposes);
  await outcome.execute();
  return match !== undefined;
}
