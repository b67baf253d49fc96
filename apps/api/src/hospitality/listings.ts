import {
  filterUnitsOf,
  PAGE_SIZE,
  type ListingListQuery,
  type listingRoutes,
  type TradeListing,
} from '@tajhiz/contract';
import { sql, type RawBuilder } from 'kysely';
import type { Sql } from '../db/transaction';
import type { HandlersFor } from '../http/handler';
import { found } from '../http/refusal';
import { searchListings } from '../search/listingSearch';
import type { Services } from '../services';

const COLUMNS = sql`
  l.id, l.section, l.vendor_id, v.name as vendor_name, l.title, l.title_ar, l.description,
  l.description_ar, l.city, l.price_mad, l.price_unit, l.image_keys, l.active and v.visible as active`;
const LISTINGS = sql`listings l join vendors v on v.id = l.vendor_id`;
const SHOWN = sql`l.active and v.visible`;

/** Inactive ones too, so that a favorite can say that it is no longer available. */
export async function readListingsById(db: Sql, ids: string[]): Promise<TradeListing[]> {
  const { rows } = await sql<TradeListing>`
    select ${COLUMNS} from ${LISTINGS} where l.id = any(${ids}::uuid[])`.execute(db);
  return rows;
}

function conditionsOf(query: ListingListQuery): RawBuilder<unknown> {
  const { section, city, vendor, minPrice, maxPrice } = query;
  // A day's rent and a month's cannot be compared, so a price range is always in one unit.
  const usualUnit = minPrice || maxPrice ? (filterUnitsOf(section)[0] ?? 'total') : undefined;
  const unit = query.priceUnit ?? usualUnit;
  const conditions = [
    SHOWN,
    section && sql`l.section = ${section}`,
    city && sql`l.city = ${city}`,
    vendor && sql`l.vendor_id = ${vendor}`,
    unit && sql`l.price_unit = ${unit}`,
    minPrice && sql`l.price_mad >= ${minPrice}`,
    maxPrice && sql`l.price_mad <= ${maxPrice}`,
  ];
  return sql.join(conditions.filter(Boolean), sql` and `);
}

async function findListings(
  services: Services,
  query: ListingListQuery,
): Promise<{ items: TradeListing[]; total: number }> {
  const search = query.q === undefined ? undefined : await searchListings(services, query.q);
  const matches = sql`
    ${LISTINGS} ${search ? sql`join ${search.hits} hit on hit.listing_id = l.id` : sql``}
    where ${conditionsOf(query)}`;
  const ranking = search && !query.sort ? sql`hit.rank,` : sql``;
  const order = query.sort === 'price' ? sql`l.price_unit, l.price_mad,` : ranking;
  const offset = (query.page - 1) * PAGE_SIZE;
  const [{ rows: items }, counted] = await Promise.all([
    sql<TradeListing>`
      select ${COLUMNS} from ${matches} order by ${order} l.created_at desc, l.id
      limit ${sql.lit(PAGE_SIZE)} offset ${offset}`.execute(services.db.guest),
    sql<{ count: number }>`select count(*) from ${matches}`.execute(services.db.guest),
  ]);
  return { items, total: found(counted.rows[0]).count };
}

export const listingHandlers: HandlersFor<typeof listingRoutes> = {
  listListings: ({ query }, services) => findListings(services, query),

  readListing: async ({ params }, { db }) =>
    found((await readListingsById(db.guest, [params.id])).find((listing) => listing.active)),

  async listProviders(_, { db }) {
    const { rows } = await sql<{ id: string; name: string }>`
      select id, name from vendors v
      where exists (select from listings l where l.vendor_id = v.id and ${SHOWN}) order by name
    `.execute(db.guest);
    return { items: rows };
  },
};
