import type { officeOfferRoutes } from '@tajhiz/contract/office';
import { sql, type Selectable, type SelectQueryBuilder } from 'kysely';
import type { DB } from '../db/rows.generated';
import type { Sql } from '../db/transaction';
import type { HandlersFor } from '../http/handler';
import { found } from '../http/refusal';
import { findOffers } from './offerSearch';
import { checkCities, saving } from './saving';

type OfferRow = Selectable<DB['offers']> & { productName: string; vendorName: string };

function offerRows(db: Sql): SelectQueryBuilder<DB, 'offers' | 'products' | 'vendors', OfferRow> {
  return db
    .selectFrom('offers')
    .innerJoin('products', 'products.id', 'offers.productId')
    .innerJoin('vendors', 'vendors.id', 'offers.vendorId')
    .selectAll('offers')
    .select(['products.name as productName', 'vendors.name as vendorName']);
}

/** A trigger follows each change of an offer, so these need no `refreshCatalog`. */
export const offerHandlers: HandlersFor<typeof officeOfferRoutes> = {
  searchOffers: ({ query }, { db }) =>
    db.asOffice(async (tx) => {
      const page = await findOffers(tx, query);
      const ids = page.items.map(({ id }) => id);
      const items = await offerRows(tx)
        .where(sql<boolean>`offers.id = any (${ids}::uuid[])`)
        .orderBy(sql`array_position(${ids}::uuid[], offers.id)`)
        .execute();
      return { ...page, items };
    }),

  openOffer: async ({ params }, { db }) =>
    found(await offerRows(db.guest).where('offers.id', '=', params.id).executeTakeFirst()),

  addOffer: ({ body }, { db, clock }) =>
    saving(db, async (tx) => {
      await checkCities(tx, 'deliveryCities', body.deliveryCities);
      return tx
        .insertInto('offers')
        .values({ ...body, updatedAt: clock.now() })
        .returning('id')
        .executeTakeFirstOrThrow();
    }),

  editOffer: ({ params, body }, { db, clock }) =>
    saving(db, async (tx) => {
      await checkCities(tx, 'deliveryCities', body.deliveryCities);
      return found(
        await tx
          .updateTable('offers')
          .set({ ...body, updatedAt: clock.now() })
          .where('id', '=', params.id)
          .returning('id')
          .executeTakeFirst(),
      );
    }),
};
