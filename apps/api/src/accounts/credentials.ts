/**
 * An account as the sign-in role sees it. Whatever changes its credentials or opens a session locks
 * the user's row first, so that a takeover by the mailbox's owner cannot be raced.
 */
import type { Language } from '@tajhiz/rules';
import type { Tx } from '../db/transaction';
import { Refusal } from '../http/refusal';
import { endSessions, type Actor } from './sessions';

export interface Credentials {
  id: string;
  authId: string;
  email: string;
  emailVerifiedAt: Date | null;
  language: Language;
}

type AccountKey = { email: string } | { id: string };

const COLUMNS = ['id', 'authId', 'email', 'emailVerifiedAt', 'language'] as const;

export function lockAccount(tx: Tx, key: AccountKey): Promise<Credentials | undefined> {
  return tx
    .selectFrom('users')
    .select(COLUMNS)
    .where((where) => where.and(key))
    .forNoKeyUpdate()
    .executeTakeFirst();
}

/** The caller's account, provided that their session did not end while they waited for the lock. */
export async function lockOwnAccount(tx: Tx, actor: Actor): Promise<Credentials> {
  const account = await lockAccount(tx, { id: actor.userId });
  const session = await tx
    .selectFrom('deviceSessions')
    .select('id')
    .where('id', '=', actor.sessionId)
    .executeTakeFirst();
  if (!account || !session) throw new Refusal('session_gone');
  return account;
}

/** Gives nothing when the address already has an account. */
export function openAccount(
  tx: Tx,
  values: { email: string; language?: Language; createdAt: Date },
): Promise<Credentials | undefined> {
  return tx
    .insertInto('users')
    .values(values)
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returning(COLUMNS)
    .executeTakeFirst();
}

export async function readPasswordHash(tx: Tx, key: AccountKey): Promise<string | null> {
  const row = await tx
    .selectFrom('passwords')
    .innerJoin('users', 'users.authId', 'passwords.authId')
    .select('hash')
    .where((where) => where.and(key))
    .executeTakeFirst();
  return row?.hash ?? null;
}

export async function storePasswordHash(tx: Tx, authId: string, hash: string): Promise<void> {
  await tx
    .insertInto('passwords')
    .values({ authId, hash })
    .onConflict((conflict) => conflict.column('authId').doUpdateSet({ hash }))
    .execute();
}

/** Ends the account's sessions and what they had begun, such as a change of address. */
export async function evictSessions(tx: Tx, userId: string, except?: string): Promise<void> {
  await endSessions(tx, userId, { except });
  await tx.deleteFrom('emailedCodes').where('userId', '=', userId).execute();
}

export async function markVerified(tx: Tx, account: Credentials, now: Date): Promise<void> {
  if (account.emailVerifiedAt) return;
  await tx
    .updateTable('users')
    .set({ emailVerifiedAt: now })
    .where('id', '=', account.id)
    .execute();
}

/**
 * Verifies an address from outside the account's own sessions. Someone else may have registered it,
 * so the first such verification takes away every way in that they had. Says whether that included
 * a password.
 */
export async function claimAccount(tx: Tx, account: Credentials, now: Date): Promise<boolean> {
  if (account.emailVerifiedAt) return false;
  await evictSessions(tx, account.id);
  await markVerified(tx, account, now);
  const { numDeletedRows } = await tx
    .deleteFrom('passwords')
    .where('authId', '=', account.authId)
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0n;
}

/** The verified account of an address whose owner is known to be asking. Opens it if need be. */
export async function claimAddress(
  tx: Tx,
  { email, language }: { email: string; language?: Language },
  now: Date,
): Promise<{ account: Credentials; passwordDropped: boolean }> {
  const account =
    (await openAccount(tx, { email, language, createdAt: now })) ??
    (await lockAccount(tx, { email }));
  // The account was erased, or moved to another address, between those two statements.
  if (!account) throw new Refusal('unavailable');
  return { account, passwordDropped: await claimAccount(tx, account, now) };
}
