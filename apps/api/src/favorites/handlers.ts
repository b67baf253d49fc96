import { MAX_FAVORITES, type favoriteRoutes, type SavedFavorite } from '@tajhiz/contract';
import { sql } from 'kysely';
import { lockOwnRow } from '../accounts/profile';
import { productCardJson } from '../catalog/cards';
import type { Tx } from '../db/transaction';
import { readListingsById } from '../hospitality/listings';
import type { HandlersFor } from '../http/handler';
import { found, Refusal } from '../http/refusal';

type Target = Pick<SavedFavorite, 'targetType' | 'targetId'>;
type FavoriteRow = Omit<SavedFavorite, 'createdAt'> & { createdAt: Date };

/** Leaves out a favorite whose target never existed. Targets are archived, never deleted. */
async function readFavorites(
  tx: Tx,
  owned: { userId: string } & Partial<Target>,
): Promise<FavoriteRow[]> {
  const rows = await tx
    .selectFrom('favorites')
    .select(['id', 'targetType', 'targetId', 'createdAt'])
    .select(
      productCardJson(sql`case when target_type = 'product' then target_id end`).as('product'),
    )
    .where((where) => where.and(owned))
    .orderBy('createdAt', 'desc')
    .orderBy('id')
    .execute();
  const listingIds = rows.filter((row) => row.targetType === 'listing').map((row) => row.targetId);
  const listings = listingIds.length > 0 ? await readListingsById(tx, listingIds) : [];
  const listingOf = new Map(listings.map((listing) => [listing.id, listing]));
  return rows.flatMap((row) => {
    const listing = listingOf.get(row.targetId) ?? null;
    if (!listing && !row.product) return [];
    return { ...row, listing, available: listing?.active ?? row.product.lowestPriceMad !== null };
  });
}

export const favoriteHandlers: HandlersFor<typeof favoriteRoutes> = {
  listFavorites: async ({ actor: { userId } }, { db }) => ({
    items: await db.asUser(userId, (tx) => readFavorites(tx, { userId })),
  }),

  addFavorite: ({ actor: { userId }, body: { createdAt, ...target } }, { db, clock }) =>
    db.asUser(userId, async (tx) => {
      await lockOwnRow(tx, userId);
      const now = clock.now();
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
      return found((await readFavorites(tx, { userId, ...target }))[0]);
    }),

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
