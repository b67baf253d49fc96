/** The database writes most of these answers as JSON, which the server passes on without reading it. */
import { machineKeys, partKeys, type Facts } from '@tajhiz/specs';
import { CompiledQuery } from 'kysely';
import type { Sql } from '../db/transaction';
import { ReadyJson } from '../http/readyJson';
import { found } from '../http/refusal';
import { indexAt, LATEST_EDITION } from '../search/memory/currentIndex';
import { matching } from '../search/memory/matcher';
import type { ProductIndex } from '../search/memory/productIndex';
import { pageOfProducts, type Hit } from '../search/productPage';
import { anyOf, lexeme, mark } from '../search/text/match';
import type { Services } from '../services';
import { cardsJson } from './cards';

const MOST_RELATED = 30;

function instant(column: string): string {
  return `to_char(${column}, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

const SALE = `
  select min(price_mad)::text as "lowestPriceMad", count(*) as "offerCount",
    coalesce(bool_or(o.stock > 0), false) as "inStock",
    coalesce(array_to_json(array_agg(offer order by price_mad, delivery_days, o.id)), '[]') as offers
  from offers_on_sale o, lateral (
    select id, product_id as "productId", vendor_id as "vendorId", vendor_name as "vendorName",
      vendor_rating as "vendorRating", price_mad::text as "priceMad", vat_percent as "vatPercent",
      stock, delivery_days as "deliveryDays", delivers_everywhere as "deliversEverywhere",
      delivery_cities as "deliveryCities", warranty_months as "warrantyMonths",
      delivery_fee_mad::text as "deliveryFeeMad",
      free_delivery_from_mad::text as "freeDeliveryFromMad",
      accepts_transfer as "acceptsTransfer", ${instant('updated_at')} as "updatedAt") offer
  where o.product_id = p.id`;

const OFFERS = `select offers::text from products p, lateral (${SALE}) sale where p.id = $1`;

/** A card ends with its few facts, in place of which the sheet has them all. */
const SHEET = `
  select ${LATEST_EDITION} as edition, number as entry, brand, model, facts,
    left(card, strpos(card, ',"facts":{')) || '"facts":' || facts || ','
      || btrim(to_json(more)::text, '{}') as members
  from products p join product_entries on product_id = p.id, lateral (
    select description, description_ar as "descriptionAr", image_keys as "imageKeys", specs,
      ${instant('created_at')} as "createdAt", sale.*
    from (${SALE}) sale) more
  where p.id = $1`;

interface StoredSheet {
  edition: number;
  entry: number;
  brand: string;
  model: string;
  facts: string;
  members: string;
}

function othersMarked(products: ProductIndex, entry: number, marks: string[]): Hit[] {
  const present = marks.filter((text) => products.postings.of(text).length > 0);
  if (present.length === 0) return [];
  const match = anyOf(present.map((text) => lexeme(text)));
  const prices = products.lowestPrice;
  return matching(products, (matcher) => {
    const docs = matcher.narrow(products.onSale, [match]);
    docs.remove(products.docOf(entry) as number);
    const page = { offset: 0, limit: MOST_RELATED };
    return pageOfProducts(products, { docs, prices, order: { by: prices }, ...page });
  });
}

export async function readProductSheet(services: Services, id: string): Promise<ReadyJson> {
  const { rows } = await services.db.guest.executeQuery<StoredSheet>(
    CompiledQuery.raw(SHEET, [id]),
  );
  const { edition, entry, brand, model, facts, members } = found(rows[0]);
  const { products } = await indexAt(services, edition);
  const related = (marks: string[]): Promise<string> =>
    cardsJson(services.db.guest, products, othersMarked(products, entry, marks));
  const [parts, machines] = await Promise.all([
    related(machineKeys(brand, model).map(mark.fitsModel)),
    related(partKeys(JSON.parse(facts) as Facts).map(mark.model)),
  ]);
  return new ReadyJson(`${members},"parts":${parts},"machines":${machines}}`);
}

export async function readOffersOnSale(db: Sql, id: string): Promise<ReadyJson> {
  const { rows } = await db.executeQuery<{ offers: string }>(CompiledQuery.raw(OFFERS, [id]));
  return new ReadyJson(`{"items":${found(rows[0]).offers}}`);
}
