/** A user who has addresses has exactly one default. Each change holds their row's lock to keep it so. */
import {
  MAX_ADDRESSES,
  type addressForm,
  type addressRoutes,
  type SiteAddress,
} from '@tajhiz/contract';
import type { z } from 'zod';
import type { Tx } from '../db/transaction';
import type { HandlersFor } from '../http/handler';
import { found, Refusal } from '../http/refusal';
import { lockOwnRow, refuseUnknownCity } from './profile';

type AddressFields = z.output<typeof addressForm>;

/** The default first, then the oldest. `tx` runs as that user. */
async function readAddresses(tx: Tx, userId: string): Promise<SiteAddress[]> {
  const rows = await tx
    .selectFrom('addresses')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('isDefault', 'desc')
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
  return rows.map(({ supply, amperes, gas, doorMm, ...address }) => ({
    ...address,
    premises: { supply, amperes, gas, doorMm },
  }));
}

async function lockAddresses(tx: Tx, userId: string): Promise<SiteAddress[]> {
  await lockOwnRow(tx, userId);
  return readAddresses(tx, userId);
}

async function makeDefault(tx: Tx, userId: string, id: string): Promise<void> {
  const own = tx.updateTable('addresses').where('userId', '=', userId);
  // Two statements, because the unique index is checked row by row.
  await own.set({ isDefault: false }).where('isDefault', '=', true).execute();
  await own.set({ isDefault: true }).where('id', '=', id).execute();
}

export async function addAddress(
  tx: Tx,
  userId: string,
  { premises, ...fields }: AddressFields,
  now: Date,
): Promise<SiteAddress> {
  const others = await lockAddresses(tx, userId);
  if (others.length >= MAX_ADDRESSES) throw new Refusal('too_many_addresses');
  const { id } = await tx
    .insertInto('addresses')
    .values({ ...fields, ...premises, userId, isDefault: false, createdAt: now })
    .returning('id')
    .executeTakeFirstOrThrow()
    .catch(refuseUnknownCity);
  const isDefault = fields.isDefault || others.length === 0;
  if (isDefault) await makeDefault(tx, userId, id);
  return { ...fields, id, userId, premises, isDefault };
}

export const addressHandlers: HandlersFor<typeof addressRoutes> = {
  listAddresses: async ({ actor: { userId } }, { db }) => ({
    items: await db.asUser(userId, (tx) => readAddresses(tx, userId)),
  }),

  addAddress: ({ actor: { userId }, body }, { db, clock }) =>
    db.asUser(userId, (tx) => addAddress(tx, userId, body, clock.now())),

  saveAddress: ({ actor: { userId }, params: { id }, body }, { db }) =>
    db.asUser(userId, async (tx) => {
      const before = found((await lockAddresses(tx, userId)).find((site) => site.id === id));
      const { premises, isDefault, ...fields } = body;
      await tx
        .updateTable('addresses')
        .set({ ...fields, ...premises })
        .where('id', '=', id)
        .execute()
        .catch(refuseUnknownCity);
      if (isDefault && !before.isDefault) await makeDefault(tx, userId, id);
      return { ...body, id, userId, isDefault: isDefault || before.isDefault };
    }),

  removeAddress: ({ actor: { userId }, params: { id } }, { db }) =>
    db.asUser(userId, async (tx) => {
      const sites = await lockAddresses(tx, userId);
      const removed = found(sites.find((site) => site.id === id));
      const heir = sites.find((site) => site.id !== id);
      if (!heir) throw new Refusal('only_address');
      await tx.deleteFrom('addresses').where('id', '=', id).execute();
      if (removed.isDefault) await makeDefault(tx, userId, heir.id);
      return { items: await readAddresses(tx, userId) };
    }),
};
