import type { officeListingRoutes } from '@tajhiz/contract/office';
import { sql, type Selectable, type SelectQueryBuilder } from 'kysely';
import { refreshCatalog } from '../catalog/refreshCatalog';
import type { DB } from '../db/rows.generated';
import type { Sql } from '../db/transaction';
import type { HandlersFor } from '../http/handler';
import { found } from '../http/refusal';
import { checkPictures, saving } from './saving';
import { holdsWords, pageOfQuery } from './search';

type ListingRow = Selectable<DB['listings']> & { vendorName: string; cityName: string };

function listingRows(
  db: Sql,
): SelectQueryBuilder<DB, 'listings' | 'vendors' | 'cities', ListingRow> {
  return db
    .selectFrom('listings')
    .innerJoin('vendors', 'vendors.id', 'listings.vendorId')
    .innerJoin('cities', 'cities.id', 'listings.city')
    .selectAll('listings')
    .select(['vendors.name as vendorName', 'cities.name as cityName']);
}

export const listingHandlers: HandlersFor<typeof officeListingRoutes> = {
  searchListings: ({ query }, { db }) =>
    pageOfQuery(
      db.guest,
      listingRows(db.guest)
        .where('listings.active', '=', query.state === 'active')
        .where(
          holdsWords(
            sql`concat_ws(' ', plain_title, vendors.plain_name, cities.plain_name)`,
            query.q,
          ),
        )
        .orderBy('createdAt', 'desc')
        .orderBy('listings.id'),
      query.page,
    ),

  openListing: async ({ params }, { db }) =>
    found(await listingRows(db.guest).where('listings.id', '=', params.id).executeTakeFirst()),

  addListing: ({ body }, { db, clock }) =>
    saving(db, async (tx) => {
      await checkPictures(tx, 'imageKeys', body.imageKeys);
      const { id } = await tx
        .insertInto('listings')
        .values({ ...body, createdAt: clock.now() })
        .returning('id')
        .executeTakeFirstOrThrow();
      await refreshCatalog(tx, { listingIds: [id] });
      return { id };
    }),

  editListing: ({ params: { id }, body }, { db }) =>
    saving(db, async (tx) => {
      await checkPictures(tx, 'imageKeys', body.imageKeys);
      found(
        await tx
          .updateTable('listings')
          .set(body)
          .where('id', '=', id)
          .returning('id')
          .executeTakeFirst(),
      );
      await refreshCatalog(tx, { listingIds: [id] });
      return { id };
    }),
};
