/** The database writes these answers as JSON, which the server passes on without reading it. */
import { sql } from 'kysely';
import type { Sql } from '../db/transaction';
import { ReadyJson } from '../http/readyJson';
import { found } from '../http/refusal';

const MOST_RELATED = 30;

function instant(column: string): string {
  return `to_char(${column}, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

function cardsMatching(query: string): string {
  return `case when ${query} is null then '' else array_to_string(array(
    select (select card from shown_cards where product_id = related.product_id)
    from (
      select product_id from product_index
      where words @@ ${query} and prices is not null and product_id <> p.id
      order by prices[1], product_id limit ${MOST_RELATED}
    ) related), ',') end`;
}

const OFFERS = `array_to_json(array(
  select offer from (
    select id, product_id as "productId", vendor_id as "vendorId", vendor_name as "vendorName",
      vendor_rating as "vendorRating", price_mad::text as "priceMad", vat_percent as "vatPercent",
      stock, delivery_days as "deliveryDays", delivers_everywhere as "deliversEverywhere",
      delivery_cities as "deliveryCities", warranty_months as "warrantyMonths",
      delivery_fee_mad::text as "deliveryFeeMad",
      free_delivery_from_mad::text as "freeDeliveryFromMad",
      accepts_transfer as "acceptsTransfer", ${instant('updated_at')} as "updatedAt"
    from offers_on_sale where product_id = p.id order by price_mad, delivery_days, id
  ) offer))::text`;

/** A card ends with its few facts, in place of which the sheet has them all. */
const SHEET = `card_json(
  left(c.members, strpos(c.members, ',"facts":{')) || '"facts":' || c.facts
    || ',"description":' || to_json(p.description)::text
    || ',"descriptionAr":' || coalesce(to_json(p.description_ar)::text, 'null')
    || ',"imageKeys":' || to_json(p.image_keys)::text
    || ',"specs":' || p.specs::text
    || ',"createdAt":"' || ${instant('p.created_at')}
    || '","offers":' || ${OFFERS}
    || ',"parts":[' || ${cardsMatching('c.parts')}
    || '],"machines":[' || ${cardsMatching('c.machines')} || ']',
  i.prices[1], cardinality(i.prices), i.stocked_prices is not null)`;

export async function readProductSheet(db: Sql, id: string): Promise<ReadyJson> {
  const { rows } = await sql<{ sheet: string }>`
    select ${sql.raw(SHEET)} as sheet
    from products p
    join product_cards c on c.product_id = p.id
    join product_index i on i.product_id = p.id
    where p.id = ${id}`.execute(db);
  return new ReadyJson(found(rows[0]).sheet);
}

export async function readOffersOnSale(db: Sql, id: string): Promise<ReadyJson> {
  const { rows } = await sql<{ offers: string }>`
    select ${sql.raw(OFFERS)} as offers from products p where p.id = ${id}`.execute(db);
  return new ReadyJson(`{"items":${found(rows[0]).offers}}`);
}
