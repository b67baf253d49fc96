import type { profileReply, profileRoutes } from '@tajhiz/contract';
import { sql } from 'kysely';
import type { z } from 'zod';
import { violates } from '../db/sqlErrors';
import type { Sql, Tx } from '../db/transaction';
import type { HandlersFor } from '../http/handler';
import { fieldRefusal, Refusal } from '../http/refusal';

export type ProfileRow = z.input<typeof profileReply>;

/** `tx` runs as that user. */
export async function readProfile(tx: Sql, userId: string): Promise<ProfileRow> {
  const { rows } = await sql<ProfileRow>`
    select u.id, u.auth_id, u.email, u.full_name, u.business_name, u.business_type, u.city, u.phone,
      u.ice, u.language, u.vendor_id, u.is_admin, u.deletion_requested_at, u.erase_at, u.created_at,
      u.email_verified_at is not null as email_verified,
      (select name from vendors where id = u.vendor_id) as vendor_name,
      exists (select from passwords where auth_id = u.auth_id) as has_password,
      num_nulls(u.full_name, u.business_name, u.business_type, u.city, u.phone) = 0
        and exists (select from addresses where user_id = u.id) as is_complete
    from users u where u.id = ${userId}`.execute(tx);
  if (!rows[0]) throw new Refusal('session_gone');
  return rows[0];
}

/** Makes one user's writes take turns, for a rule that spans their rows. */
export async function lockOwnRow(tx: Tx, userId: string): Promise<void> {
  await tx.selectFrom('users').select('id').where('id', '=', userId).forNoKeyUpdate().execute();
}

/** For a statement's `catch`: the foreign key is what knows the cities. */
export function refuseUnknownCity(error: unknown): never {
  const unknown = violates(error, 'users_city_fkey') || violates(error, 'addresses_city_fkey');
  throw unknown ? fieldRefusal('city', 'invalid') : error;
}

export const profileHandlers: HandlersFor<typeof profileRoutes> = {
  readProfile: ({ actor: { userId } }, { db }) => readProfile(db.member(userId), userId),

  saveProfile: ({ actor: { userId }, body }, { db }) =>
    db.asUser(userId, async (tx) => {
      const update = tx.updateTable('users').set(body).where('id', '=', userId);
      await update.execute().catch(refuseUnknownCity);
      return readProfile(tx, userId);
    }),

  async saveLanguage({ actor: { userId }, body }, { db }) {
    await db.asUser(userId, (tx) =>
      tx.updateTable('users').set(body).where('id', '=', userId).execute(),
    );
    return {};
  },
};
