import type { officeVendorRoutes } from '@tajhiz/contract/office';
import { sql, type Insertable, type Selectable, type SelectQueryBuilder } from 'kysely';
import type { DB } from '../db/rows.generated';
import type { Tx } from '../db/transaction';
import type { HandlersFor } from '../http/handler';
import { fieldRefusal, found } from '../http/refusal';
import { countOf } from './recordCounts';
import { checkCities, saving } from './saving';
import { holdsWords, pageOfQuery } from './search';

type VendorRow = Selectable<DB['vendors']> & { offerCount: number; userCount: number };

function vendorRows(tx: Tx): SelectQueryBuilder<DB, 'vendors', VendorRow> {
  return tx
    .selectFrom('vendors')
    .selectAll()
    .select([
      countOf({ kind: 'offers', state: true, vendorId: sql`vendors.id` }).as('offerCount'),
      sql<number>`(select count(*) from users where vendor_id = vendors.id)`.as('userCount'),
    ]);
}

async function record(tx: Tx, change: Insertable<DB['vendorChanges']>): Promise<void> {
  await tx.insertInto('vendorChanges').values(change).execute();
}

export const vendorHandlers: HandlersFor<typeof officeVendorRoutes> = {
  searchVendors: ({ query }, { db }) =>
    db.asOffice((tx) =>
      pageOfQuery(
        tx,
        vendorRows(tx)
          .where('active', '=', query.state === 'active')
          .where(holdsWords(sql`plain_name`, query.q))
          .orderBy('plainName')
          .orderBy('id'),
        query.page,
      ),
    ),

  openVendor: ({ params: { id } }, { db }) =>
    db.asOffice(async (tx) => ({
      ...found(await vendorRows(tx).where('id', '=', id).executeTakeFirst()),
      users: await tx
        .selectFrom('users')
        .select(['id', 'email', 'fullName'])
        .where('vendorId', '=', id)
        .orderBy('email')
        .execute(),
      changes: await tx
        .selectFrom('vendorChanges as change')
        .leftJoin('users as linked', 'linked.id', 'change.userId')
        .leftJoin('users as author', 'author.id', 'change.authorId')
        .selectAll('change')
        .select(['linked.email as userEmail', 'author.email as authorEmail'])
        .where('change.vendorId', '=', id)
        .orderBy('change.id', 'desc')
        .execute(),
    })),

  addVendor: ({ body, actor }, { db, clock }) =>
    saving(db, async (tx) => {
      await checkCities(tx, 'cities', body.cities);
      const { id } = await tx
        .insertInto('vendors')
        .values(body)
        .returning('id')
        .executeTakeFirstOrThrow();
      if (body.rib) {
        await record(tx, {
          vendorId: id,
          kind: 'rib',
          newRib: body.rib,
          authorId: actor.userId,
          at: clock.now(),
        });
      }
      return { id };
    }),

  editVendor: ({ params: { id }, body, actor }, { db, clock }) =>
    saving(db, async (tx) => {
      const { rib: oldRib } = found(
        await tx
          .selectFrom('vendors')
          .select('rib')
          .where('id', '=', id)
          .forNoKeyUpdate()
          .executeTakeFirst(),
      );
      await checkCities(tx, 'cities', body.cities);
      await tx.updateTable('vendors').set(body).where('id', '=', id).execute();
      if (body.rib !== oldRib) {
        await record(tx, {
          vendorId: id,
          kind: 'rib',
          oldRib,
          newRib: body.rib,
          authorId: actor.userId,
          at: clock.now(),
        });
      }
      return { id };
    }),

  linkVendorUser: ({ params: { id }, body, actor }, { db, clock }) =>
    db.asOffice(async (tx) => {
      // Locked, so that a deletion or a change of address cannot slip in after the checks.
      const user = await tx
        .selectFrom('users')
        .select(['id', 'vendorId', 'emailVerifiedAt', 'eraseAt'])
        .where('email', '=', body.email)
        .forNoKeyUpdate()
        .executeTakeFirst();
      if (!user) throw fieldRefusal('email', 'no_such_account');
      if (!user.emailVerifiedAt) throw fieldRefusal('email', 'address_unverified');
      if (user.eraseAt) throw fieldRefusal('email', 'account_leaving');
      if (user.vendorId === id) return {};
      if (user.vendorId) throw fieldRefusal('email', 'linked_elsewhere');
      found(
        await tx
          .updateTable('vendors')
          .set({ unattended: false })
          .where('id', '=', id)
          .returning('id')
          .executeTakeFirst(),
      );
      await tx.updateTable('users').set({ vendorId: id }).where('id', '=', user.id).execute();
      await record(tx, {
        vendorId: id,
        kind: 'link',
        userId: user.id,
        authorId: actor.userId,
        at: clock.now(),
      });
      return {};
    }),

  unlinkVendorUser: ({ params: { id, userId }, actor }, { db, clock }) =>
    db.asOffice(async (tx) => {
      found(
        await tx
          .updateTable('users')
          .set({ vendorId: null })
          .where('id', '=', userId)
          .where('vendorId', '=', id)
          .returning('id')
          .executeTakeFirst(),
      );
      await record(tx, {
        vendorId: id,
        kind: 'unlink',
        userId,
        authorId: actor.userId,
        at: clock.now(),
      });
      return {};
    }),
};
