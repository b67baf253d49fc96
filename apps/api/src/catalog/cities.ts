import { cityField, type City, type cityRoutes } from '@tajhiz/contract';
import { z } from 'zod';
import type { Sql } from '../db/transaction';
import type { HandlersFor } from '../http/handler';
import type { Services } from '../services';
import { readShippedData } from '../shippedData';

const shippedCities = z.array(
  z.object({
    id: cityField,
    name: z.string(),
    nameAr: z.string(),
    spellings: z.array(z.string()).default([]),
  }),
);

export function readShippedCities(): Promise<City[]> {
  return readShippedData('data/cities.yaml', shippedCities);
}

/** Gives a new installation its cities. From then on they are the administrator's. */
export async function installCities({ db }: Services): Promise<void> {
  if (await db.guest.selectFrom('cities').select('id').limit(1).executeTakeFirst()) return;
  const cities = await readShippedCities();
  await db.asOffice((tx) =>
    tx
      .insertInto('cities')
      .values(cities.map((city, sortOrder) => ({ ...city, sortOrder })))
      .onConflict((conflict) => conflict.doNothing())
      .execute(),
  );
}

export function readCities(db: Sql): Promise<City[]> {
  return db
    .selectFrom('cities')
    .select(['id', 'name', 'nameAr', 'spellings'])
    .orderBy('sortOrder')
    .orderBy('name')
    .execute();
}

export const cityHandlers: HandlersFor<typeof cityRoutes> = {
  listCities: async (_, { db }) => ({ items: await readCities(db.guest) }),
};
