import { MAX_FAVORITES, type favoriteRoutes, type SavedFavorite } from '@tajhiz/contract';
import { sql } from 'kysely';
import { lockOwnRow } from '../accounts/profile';
import { readCards } from '../catalog/cards';
import type { Sql } from '../db/transaction';
import { readListingsById } from '../hospitality/listings';
import type { HandlersFor } from '../http/handler';
import { found, Refusal } from '../http/refusal';
import type { Services } from '../services';

type Target = Pick<SavedFavorite, 'targetType' | 'targetId'>;
type Stored = Target & { id: string; createdAt: Date; entry: number | null };
type Favorite = Omit<SavedFavorite, 'createdAt'> & { createdAt: Date };

/** Leaves out a favorite whose target never existed. Targets are archived, never deleted. */
function readStored(db: Sql, owned: { userId: string } & Partial<Target>): Promise<Stored[]> {
  return db
    .selectFrom('favorites')
    .leftJoin('productEntries', (join) =>
      join.onRef('productId', '=', 'targetId').on('targetType', '=', 'product'),
    )
    .select(['id', 'targetType', 'targetId', 'createdAt', 'number as entry'])
    .where((where) => where.and(owned))
    .where(
      sql<boolean>`(number is not null or target_type = 'listing'
        and (select true from listings where listings.id = target_id))`,
    )
    .orderBy('createdAt', 'desc')
    .orderBy('id')
    .execute();
}

async function withTargets(services: Services, stored: Stored[]): Promise<Favorite[]> {
  const entries = stored.flatMap(({ entry }) => entry ?? []);
  const listingIds = stored.filter(({ entry }) => entry === null).map((row) => row.targetId);
  const [cards, listings] = await Promise.all([
    readCards(services, entries),
    listingIds.length > 0 ? readListingsById(services.db.guest, listingIds) : [],
  ]);
  const listingOf = new Map(listings.map((listing) => [listing.id, listing]));
  return stored.map(({ id, targetType, targetId, createdAt }) => {
    const product = cards.get(targetId) ?? null;
    const listing = listingOf.get(targetId) ?? null;
    const available = listing?.active ?? product?.lowestPriceMad !== null;
    return { id, targetType, targetId, createdAt, available, product, listing };
  });
}

export const favoriteHandlers: HandlersFor<typeof favoriteRoutes> = {
  listFavorites: async ({ actor: { userId } }, services) => ({
    items: await withTargets(services, await readStored(services.db.member(userId), { userId })),
  }),

  async addFavorite({ actor: { userId }, body: { createdAt, ...target } }, services) {
    const stored = await services.db.asUser(userId, async (tx) => {
      await lockOwnRow(tx, userId);
      const now = services.clock.now();
      const claimed = new Date(createdAt ?? now);
      await tx
        .insertInto('favorites')
        .values({
          userId,
          ...target,
          createdAt: claimed < now && claimed.getTime() > 0 ? claimed : now,
        })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
      const { count } = await tx
        .selectFrom('favorites')
        .select(sql<number>`count(*)`.as('count'))
        .where('userId', '=', userId)
        .executeTakeFirstOrThrow();
      if (count > MAX_FAVORITES) throw new Refusal('too_many_favorites');
      return found((await readStored(tx, { userId, ...target }))[0]);
    });
    return found((await withTargets(services, [stored]))[0]);
  },

  async removeFavorite({ actor: { userId }, params }, { db }) {
    await db.asUser(userId, (tx) =>
      tx
        .deleteFrom('favorites')
        .where((where) => where.and({ userId, ...params }))
        .execute(),
    );
    return {};
  },
};
