import { cityField, type cityRoutes } from '@tajhiz/contract';
import { z } from 'zod';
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

/** Gives a new installation its cities. From then on they are the administrator's. */
export async function installCities({ db }: Services): Promise<void> {
  if (await db.guest.selectFrom('cities').select('id').limit(1).executeTakeFirst()) return;
  const cities = await readShippedData('data/cities.yaml', shippedCities);
  await db.asOffice((tx) =>
    tx
      .insertInto('cities')
      .values(cities.map((city, sortOrder) => ({ ...city, sortOrder })))
      .onConflict((conflict) => conflict.doNothing())
      .execute(),
  );
}

export const cityHandlers: HandlersFor<typeof cityRoutes> = {
  listCities: async (_, { db }) => ({
    items: await db.guest
      .selectFrom('cities')
      .select(['id', 'name', 'nameAr', 'spellings'])
      .orderBy('sortOrder')
      .orderBy('name')
      .execute(),
  }),
};
