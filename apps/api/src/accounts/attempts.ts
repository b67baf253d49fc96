/**
 * Limits on guesses and on mail, for each address whether or not it has an account. They are rows,
 * so they hold across servers and parallel requests. One source runs out long before the address
 * does, so a stranger locks out only themselves, and a refused attempt never lengthens the wait.
 */
import { normalizeIP } from '@fastify/rate-limit';
import { MINUTE_MS, shiftDate } from '@tajhiz/rules';
import { sql } from 'kysely';
import type { Tx } from '../db/transaction';
import { Refusal } from '../http/refusal';
import { digestOf } from './secrets';

const PASSWORD_LIMIT = { fromOneSource: 10, inAll: 50, minutes: 15 };
const CODE_LIMIT = { fromOneSource: 10, inAll: 25, minutes: 30 };
const MAIL_LIMIT = { fromOneSource: 6, inAll: 15, minutes: 30 };

/** An `own_` kind is made from the account's own session, where no stranger can use it up. */
const LIMITS = {
  password: PASSWORD_LIMIT,
  own_password: PASSWORD_LIMIT,
  code: CODE_LIMIT,
  own_code: CODE_LIMIT,
  mail: MAIL_LIMIT,
  own_mail: MAIL_LIMIT,
  new_email_mail: MAIL_LIMIT,
};

export const LONGEST_WAIT_MS =
  Math.max(...Object.values(LIMITS).map(({ minutes }) => minutes)) * MINUTE_MS;

export interface Attempt {
  email: string;
  kind: keyof typeof LIMITS;
  /** A network address, a session or a user. */
  source: string;
}

const EVERY_SOURCE = Buffer.alloc(0);

/** Whoever has one IPv6 address has a whole block of them, so the block is the source. */
function sourceKey({ email, source }: Attempt): Buffer {
  return digestOf(`${email} ${normalizeIP(source)}`);
}

/** Refuses past a limit. The tallies stay locked, so attempts on one address are judged in turn. */
export async function countAttempt(tx: Tx, attempt: Attempt, now: Date): Promise<void> {
  const { email, kind } = attempt;
  const { inAll, fromOneSource, minutes } = LIMITS[kind];
  const resetsAt = shiftDate(now, minutes * MINUTE_MS);
  const running = sql`attempt_tallies.resets_at > ${now}`;
  for (const [source, limit] of [
    [EVERY_SOURCE, inAll],
    [sourceKey(attempt), fromOneSource],
  ] as const) {
    const { attempts } = await tx
      .insertInto('attemptTallies')
      .values({ email, kind, source, attempts: 1, resetsAt })
      .onConflict((conflict) =>
        conflict.columns(['email', 'kind', 'source']).doUpdateSet({
          attempts: sql`case when ${running} then attempt_tallies.attempts + 1 else 1 end`,
          resetsAt: sql`case when ${running} then attempt_tallies.resets_at else ${resetsAt} end`,
        }),
      )
      .returning('attempts')
      .executeTakeFirstOrThrow();
    if (attempts > limit) throw new Refusal('too_many_attempts');
  }
}

/** Takes back the count of a guess that was right. Earlier wrong ones still stand. */
export async function uncountAttempt(tx: Tx, attempt: Attempt): Promise<void> {
  await tx
    .updateTable('attemptTallies')
    .set({ attempts: sql`attempts - 1` })
    .where('email', '=', attempt.email)
    .where('kind', '=', attempt.kind)
    .where('source', 'in', [EVERY_SOURCE, sourceKey(attempt)])
    .execute();
}
