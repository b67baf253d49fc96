import type { OfficeCategory } from '@tajhiz/contract/office';
import { sql } from 'kysely';
import type { Sql } from '../db/transaction';
import { readCategoryTree } from '../office/categoryTree';
import type { Coverage } from './reading/cityLists';
import type { ListedRow } from './reading/readRow';

export interface KnownProduct {
  id: string;
  categoryId: string;
  name: string;
  brand: string;
  model: string;
  hasSpecs: boolean;
  active: boolean;
}

/** All of an offer that a price list can set. */
export interface OfferTerms {
  sku: string | null;
  priceMad: string;
  vatPercent: number;
  onHand: number;
  deliveryDays: number;
  warrantyMonths: number;
  cities: Coverage;
  active: boolean;
}

export interface KnownOffer extends OfferTerms {
  id: string;
  product: KnownProduct;
}

/** The part of the catalog that one file is compared with. */
export interface KnownCatalog {
  vendorCities: string[];
  categories: OfficeCategory[];
  offers: KnownOffer[];
  /** Those that the rows may join, best first. */
  products: KnownProduct[];
}

export const EMPTY_CATALOG: KnownCatalog = {
  vendorCities: [],
  categories: [],
  offers: [],
  products: [],
};

const PRODUCT = sql`p.id, p.category_id as "categoryId", p.name, p.brand, p.model,
  p.specs <> '[]' as "hasSpecs", p.active`;

export async function offersOfVendor(db: Sql, vendorId: string): Promise<KnownOffer[]> {
  const { rows } = await sql<KnownOffer>`
    select o.id, sku, price_mad, vat_percent::float8, on_hand, delivery_days, warranty_months,
      o.active, (select to_json(product) from (select ${PRODUCT}) product) as product,
      case when delivers_everywhere then '"everywhere"' else to_json(delivery_cities) end as cities
    from offers o join products p on p.id = o.product_id
    where o.vendor_id = ${vendorId} order by o.active desc, sku, p.name, o.id`.execute(db);
  for (const { cities } of rows) if (Array.isArray(cities)) cities.sort();
  return rows;
}

async function productsLike(db: Sql, listed: ListedRow[]): Promise<KnownProduct[]> {
  const models = listed.flatMap(({ brand, model }) => (brand && model) ?? []);
  const { rows } = await sql<KnownProduct>`
    select ${PRODUCT} from products p
    where model_outline(model) = any (array(select model_outline(unnest(${models}::text[]))))
    order by active desc, created_at, id`.execute(db);
  return rows;
}

export async function readKnownCatalog(
  db: Sql,
  vendor: { id: string; cities: string[] } | undefined,
  listed: ListedRow[],
): Promise<KnownCatalog> {
  return {
    vendorCities: vendor?.cities.toSorted() ?? [],
    categories: (await readCategoryTree(db)).filter(({ active }) => active),
    offers: vendor ? await offersOfVendor(db, vendor.id) : [],
    products: await productsLike(db, listed),
  };
}
