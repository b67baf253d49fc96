import type { NoticeChannel, NoticeKind } from '@tajhiz/contract';
import type { Language } from '@tajhiz/rules';
import { sql, type Expression, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { DB } from '../db/rows.generated';
import type { Tx } from '../db/transaction';

export interface Recipient {
  id: string;
  /** Null while the address is not verified. */
  email: string | null;
  language: Language;
  tokens: string[];
  muted: `${NoticeKind} ${NoticeChannel}`[];
}

type Users = SelectQueryBuilder<DB, 'users', object>;

/** A condition on `users`. It is tested for each event, so that unlinking a user silences them at once. */
export function worksFor(vendorId: Expression<unknown>): Expression<SqlBool> {
  return sql`users.vendor_id = ${vendorId} and users.erase_at is null`;
}

export function vendorStaff(tx: Tx, vendorIds: string[]): Users {
  return tx.selectFrom('users').where(worksFor(sql`any(${vendorIds}::uuid[])`));
}

export function usersAmong(tx: Tx, ids: (string | null)[]): Users {
  return tx.selectFrom('users').where(sql<boolean>`id = any(${ids}::uuid[])`);
}

/** An erasure then either comes first, or finds the jobs that this transaction queues for its user. */
export function holdOffErasure(tx: Tx, ids: (string | null)[]): Promise<unknown> {
  return usersAmong(tx, ids).select('id').where('eraseAt', 'is not', null).forKeyShare().execute();
}

export function readRecipients(users: Users): Promise<(Recipient & { vendorId: string | null })[]> {
  return users
    .select([
      'id',
      'vendorId',
      'language',
      sql<string | null>`case when email_verified_at is not null then email end`.as('email'),
      sql<string[]>`array(select token from push_tokens where user_id = users.id)`.as('tokens'),
      sql<Recipient['muted']>`
        array(select kind || ' ' || channel from muted_notices where user_id = users.id)`.as(
        'muted',
      ),
    ])
    .execute();
}
