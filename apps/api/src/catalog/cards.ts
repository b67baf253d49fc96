import type { ProductSummary } from '@tajhiz/contract';
import { sql, type Expression, type RawBuilder } from 'kysely';

/** A product's card, as a column of any query. Its price is null when nothing of it is on sale. */
export function productCardJson(productId: Expression<unknown>): RawBuilder<ProductSummary> {
  return sql`(select card::json from shown_cards where shown_cards.product_id = ${productId})`;
}
