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
async function readStored(db: Sql, owned: { userId: string } & Partial<Target>): Promise<Stored[]> {
  const rows = await db
    .selectFrom('favorites')
    .select(['id', 'targetType', 'targetId', 'createdAt'])
    .select(
      sql<number | null>`(select number from product_entries
        where product_id = target_id and target_type = 'product')`.as('entry'),
    )
    .select(
      sql<true | null>`(select true from listings
        where listings.id = target_id and target_type = 'listing')`.as('isListed'),
    )
    .where((where) => where.and(owned))
    .orderBy('createdAt', 'desc')
    .orderBy('id')
    .execute();
  return rows.filter(({ entry, isListed }) => entry !== null || isListed);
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
