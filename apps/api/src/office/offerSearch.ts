import { PAGE_SIZE } from '@tajhiz/contract';
import type { officeOfferRoutes } from '@tajhiz/contract/office';
import { sql, type RawBuilder } from 'kysely';
import type { z } from 'zod';
import type { Tx } from '../db/transaction';
import { countOf } from './recordCounts';
import { COUNTED_AHEAD, pageOfQuery, productHolds, type Page } from './search';

type OfferSearch = z.output<typeof officeOfferRoutes.searchOffers.query>;
type Identified = { id: string };

/** The last character of Unicode. */
const AFTER_ALL = String.fromCodePoint(0x10ffff);

function chosenBy({ state, vendor, product }: OfferSearch): RawBuilder<boolean> {
  const conditions = [
    sql`active = ${sql.lit(state === 'active')}`,
    vendor && sql`vendor_id = ${vendor}`,
    product && sql`product_id = ${product}`,
  ];
  return sql`${sql.join(conditions.filter(Boolean), sql` and `)}`;
}

function latestOffers(tx: Tx, search: OfferSearch): Promise<Page<Identified>> {
  const { state, vendor, product, page } = search;
  // OFFSET keeps the planner from walking every vendor's offers by date in search of one vendor's.
  const offers = sql<Identified>`(
    select id, sku, updated_at from offers where ${chosenBy(search)}
    ${vendor ? sql`offset 0` : sql``})`;
  return pageOfQuery(
    tx,
    tx
      .selectFrom(offers.as('chosen'))
      .select('id')
      .orderBy(sql`updated_at desc, sku, id`),
    page,
    product ? 'all' : countOf({ kind: 'offers', state: state === 'active', vendorId: vendor }),
  );
}

/** Those that the query is the reference of, then those of the newest products that hold its words. */
async function matchingOffers(tx: Tx, search: OfferSearch): Promise<Page<Identified>> {
  const { q, vendor, product, page } = search;
  const offset = (page - 1) * PAGE_SIZE;
  const most = offset + COUNTED_AHEAD;
  // Among all vendors only its start can be looked up, and as a range, since LIKE is prepared blind.
  const isReference =
    vendor || product
      ? sql`strpos(lower(sku), lower(${q})) > 0`
      : sql`lower(sku) ~>=~ lower(${q}) and lower(sku) ~<~ lower(${q + AFTER_ALL})`;
  const holdsQuery = await productHolds(tx, q);
  const [byReference, byName] = await Promise.all([
    sql<Identified>`
      select id from offers where ${chosenBy(search)} and ${isReference}
      order by lower(sku) using ~<~, id limit ${most}`.execute(tx),
    sql<Identified>`
      select offer.id
      from (
        select id, created_at from products where ${holdsQuery} order by created_at desc, id offset 0
      ) product, lateral (
        select id from offers
        where product_id = product.id and ${chosenBy(search)} and (${isReference}) is not true
        order by vendor_id offset 0
      ) offer
      order by product.created_at desc, product.id limit ${most}`.execute(tx),
  ]);
  const matches = [...byReference.rows, ...byName.rows].slice(0, most);
  return {
    items: matches.slice(offset, offset + PAGE_SIZE),
    total: matches.length,
    totalIsPartial: matches.length === most,
  };
}

export function findOffers(tx: Tx, search: OfferSearch): Promise<Page<Identified>> {
  return search.q === '' ? latestOffers(tx, search) : matchingOffers(tx, search);
}
