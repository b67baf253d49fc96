/**
 * Proving who one is, by password or emailed code. A right proof runs its work in the same
 * transaction, under the sign-in role and with the user's row locked, so work that fails leaves the
 * code unspent. A wrong one commits its count before it is refused.
 */
import type { IdentityProof } from '@tajhiz/contract';
import { DEFAULT_LANGUAGE, type Language } from '@tajhiz/rules';
import type { Tx } from '../db/transaction';
import { Refusal } from '../http/refusal';
import type { Services } from '../services';
import { countAttempt, uncountAttempt, type Attempt } from './attempts';
import { mailCode, redeemCode, type CodeSent } from './codes';
import {
  lockAccount,
  lockOwnAccount,
  markVerified,
  readPasswordHash,
  type Credentials,
} from './credentials';
import { passwordMatches } from './secrets';
import type { Actor } from './sessions';

const FIELD_OF = { wrong_credentials: 'password', wrong_password: 'password', wrong_code: 'code' };

interface Trial<Account, Result> {
  lock(tx: Tx): Promise<Account>;
  attempt(account: Account): Attempt;
  isRight(tx: Tx, account: Account): Promise<boolean>;
  ifRight(tx: Tx, account: Account): Promise<Result>;
  ifWrong: keyof typeof FIELD_OF;
}

export async function runTrial<Account, Result>(
  { db, clock }: Services,
  trial: Trial<Account, Result>,
): Promise<Result> {
  const passed = await db.asSignIn(async (tx) => {
    const account = await trial.lock(tx);
    const attempt = trial.attempt(account);
    await countAttempt(tx, attempt, clock.now());
    if (!(await trial.isRight(tx, account))) return null;
    await uncountAttempt(tx, attempt);
    return { result: await trial.ifRight(tx, account) };
  });
  if (passed) return passed.result;
  throw new Refusal(trial.ifWrong, { fields: { [FIELD_OF[trial.ifWrong]]: trial.ifWrong } });
}

/** Hashes outside any transaction. The verdict it returns holds only if the password is unchanged. */
export async function checkPassword(
  { db }: Services,
  key: { email: string } | { id: string },
  password: string,
): Promise<(tx: Tx) => Promise<boolean>> {
  const stored = await db.asSignIn((tx) => readPasswordHash(tx, key));
  const matches = await passwordMatches(password, stored);
  return async (tx) => (await readPasswordHash(tx, key)) === stored && matches;
}

/** Runs `work` once a signed-in user has given their password, or a code from /me/code or /auth/otp. */
export async function withIdentityProof<Result>(
  services: Services,
  actor: Actor,
  { password, code = '' }: IdentityProof,
  work: (tx: Tx, account: Credentials) => Promise<Result>,
): Promise<Result> {
  const lock = (tx: Tx): Promise<Credentials> => lockOwnAccount(tx, actor);
  const source = actor.sessionId;
  if (password !== undefined) {
    return runTrial(services, {
      lock,
      attempt: ({ email }) => ({ email, kind: 'own_password', source }),
      isRight: await checkPassword(services, { id: actor.userId }, password),
      ifRight: work,
      ifWrong: 'wrong_password',
    });
  }
  const now = services.clock.now();
  return runTrial(services, {
    lock,
    attempt: ({ email }) => ({ email, kind: 'own_code', source }),
    isRight: (tx, { email }) =>
      redeemCode(tx, { email, code, purposes: ['confirmation', 'sign_in'] }, now),
    async ifRight(tx, account) {
      await markVerified(tx, account, now);
      return work(tx, { ...account, emailVerifiedAt: account.emailVerifiedAt ?? now });
    },
    ifWrong: 'wrong_code',
  });
}

interface MailboxRequest {
  email: string;
  purpose: 'sign_in' | 'deletion';
  ip: string;
}

/** Mails a code for anyone who asks. It does the same work whether or not there is an account. */
export function sendPublicCode(
  services: Services,
  { email, purpose, ip, language }: MailboxRequest & { language?: Language },
): Promise<CodeSent> {
  return services.db.asSignIn(async (tx) => {
    const account = await lockAccount(tx, { email });
    return mailCode(services, tx, {
      email,
      purpose,
      language: language ?? account?.language ?? DEFAULT_LANGUAGE,
      attempts: [{ email, kind: 'mail', source: ip }],
    });
  });
}

/**
 * Runs `work` once someone without a session has shown that they read this mailbox. A sign-in code
 * serves every purpose, since signing in allows them all. `work` must claim the account, if any.
 */
export function withMailboxProof<Result>(
  services: Services,
  { email, purpose, ip, code }: MailboxRequest & { code: string },
  work: (tx: Tx, account: Credentials | undefined) => Promise<Result>,
): Promise<Result> {
  const now = services.clock.now();
  return runTrial(services, {
    lock: (tx) => lockAccount(tx, { email }),
    attempt: () => ({ email, kind: 'code', source: ip }),
    isRight: (tx) => redeemCode(tx, { email, code, purposes: [purpose, 'sign_in'] }, now),
    ifRight: work,
    ifWrong: 'wrong_code',
  });
}
