import { PAGE_SIZE, type BoughtProduct, type PurchaseSort } from '@tajhiz/contract';
import { sql } from 'kysely';
import { inIndexOrder } from '../db/indexOrder';
import type { Tx } from '../db/transaction';
import { OFFER_IS_AVAILABLE } from '../ordering/cartOffers';

const ORDERINGS = {
  recent: sql`last_bought_at desc, tally.product_id`,
  frequent: sql`order_count desc, last_bought_at desc, tally.product_id`,
};

/** The page is cut from the tallies before anything is joined to it. */
export async function listBoughtProducts(
  tx: Tx,
  { sort, page }: { sort: PurchaseSort; page: number },
): Promise<BoughtProduct[]> {
  const query = sql<BoughtProduct>`
    select products.id, products.name as product_name, products.name_ar as product_name_ar,
      products.image_keys[1] as image_key, order_count, unit_count, last_bought_at,
      line.offer_id, line.quantity, line.unit_price_mad, vendors.name as vendor_name, offers.stock,
      case when ${OFFER_IS_AVAILABLE} then offers.price_mad end as price_today_mad
    from (
      select * from bought_products tally
      order by ${ORDERINGS[sort]} limit ${sql.lit(PAGE_SIZE)} offset ${(page - 1) * PAGE_SIZE}
    ) tally
    join order_lines line on line.id = tally.last_line_id
    join offers on offers.id = line.offer_id
    join products on products.id = offers.product_id
    join vendors on vendors.id = offers.vendor_id
    order by ${ORDERINGS[sort]}`;
  return (await tx.commitBehind(inIndexOrder(tx, () => query.execute(tx)))).rows;
}
