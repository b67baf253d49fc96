import type { CartOffer } from '@tajhiz/rules';
import { sql } from 'kysely';
import type { Sql } from '../db/transaction';

export const OFFER_IS_AVAILABLE = sql<boolean>`offers.active and products.active and vendors.visible`;

/** The columns of a `CartOffer`, from `offers` joined to `products` and `vendors`. */
export const CART_OFFER_COLUMNS = [
  'offers.id',
  'offers.productId',
  'products.name as productName',
  'products.nameAr as productNameAr',
  sql<string | null>`products.image_keys[1]`.as('imageKey'),
  'offers.vendorId',
  'vendors.name as vendorName',
  sql<boolean>`vendors.rib is not null`.as('acceptsTransfer'),
  'offers.priceMad',
  'offers.stock',
  'offers.deliveryDays',
  'offers.deliversEverywhere',
  'offers.deliveryCities',
  'vendors.deliveryFeeMad',
  'vendors.freeDeliveryFromMad',
  OFFER_IS_AVAILABLE.as('available'),
] as const;

/** Today's terms for these offers. Withdrawn ones come too, with `available` false. */
export function readCartOffers(db: Sql, offerIds: readonly string[]): Promise<CartOffer[]> {
  return db
    .selectFrom('offers')
    .innerJoin('products', 'products.id', 'offers.productId')
    .innerJoin('vendors', 'vendors.id', 'offers.vendorId')
    .select(CART_OFFER_COLUMNS)
    .where(sql<boolean>`offers.id = any(${offerIds})`)
    .execute();
}
