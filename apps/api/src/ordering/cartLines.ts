import type { CartEdits } from '@tajhiz/contract';
import {
  editTimeOnServer,
  latestEdits,
  MAX_CART_LINES,
  type CartOffer,
  type OfferedLine,
} from '@tajhiz/rules';
import { sql, type Expression, type RawBuilder, type Selectable } from 'kysely';
import { compiledOnce } from '../db/compiledOnce';
import type { CartLines } from '../db/rows.generated';
import type { Sql, Tx } from '../db/transaction';
import { Refusal } from '../http/refusal';
import { CART_OFFER_COLUMNS } from './cartOffers';

export interface StoredLine extends OfferedLine<
  CartOffer & { vatPercent: string; rib: string | null }
> {
  id: string;
  stockAtAdd: number | null;
  updatedAt: Date;
}

type Owner = { userId: string };
type LineRow = StoredLine['offer'] &
  Omit<StoredLine, 'id' | 'offerId' | 'offer'> & { lineId: string };

/**
 * A user's lines, less the removed ones. OFFSET keeps the join out of this plan, which could otherwise
 * prefer the index that is sorted by offer and holds every line that the user ever had.
 */
export function heldLines(userId: Expression<string>): RawBuilder<Selectable<CartLines>> {
  return sql`(select * from cart_lines where user_id = ${userId} and quantity > 0 offset 0)`;
}

function linesReader({
  lock,
}: {
  lock: boolean;
}): (on: Sql, userId: string) => Promise<StoredLine[]> {
  const read = compiledOnce<Owner, LineRow>(({ userId }, db) =>
    db
      .selectFrom(heldLines(userId).as('cartLines'))
      .innerJoin('offers', 'offers.id', 'cartLines.offerId')
      .innerJoin('products', 'products.id', 'offers.productId')
      .innerJoin('vendors', 'vendors.id', 'offers.vendorId')
      .select(CART_OFFER_COLUMNS)
      .select(['offers.vatPercent', 'vendors.rib', 'cartLines.id as lineId', 'cartLines.updatedAt'])
      .select(['quantity', 'priceAtAdd', 'stockAtAdd'])
      .$if(lock, (query) => query.orderBy('offers.id').forNoKeyUpdate('offers')),
  );
  return async (on, userId) =>
    (await read(on, { userId })).map((row) => ({
      id: row.lineId,
      offerId: row.id,
      quantity: row.quantity,
      priceAtAdd: row.priceAtAdd,
      stockAtAdd: row.stockAtAdd,
      updatedAt: row.updatedAt,
      offer: row,
    }));
}

/** The user's lines with their offers. */
export const readCartLines = linesReader({ lock: false });

/**
 * Also holds the offers until the transaction ends. It takes them by id, as every writer of stock
 * does, so that none waits on another in a circle.
 */
export const lockCartLines = linesReader({ lock: true });

// The lock on the user keeps an edit out of the middle of a checkout.
const storeEdits = compiledOnce<Owner & { edits: string }, { offerId: string }>(
  ({ userId, edits }) => sql`
    with buyer as (select id from users where id = ${userId} for no key update),
    edit as (
      select *, (select true from offers where offers.id = offer_id) as known
      from json_populate_recordset(null::cart_lines, ${edits})
    ),
    unknown as (select offer_id from edit where known is null and quantity > 0),
    kept as (
      insert into cart_lines as stored
        (user_id, offer_id, quantity, price_at_add, stock_at_add, updated_at, device_id, device_time)
      select buyer.id, offer_id, quantity, price_at_add, stock_at_add, updated_at, device_id, device_time
      from buyer, edit where known and not exists (select from unknown)
      on conflict (user_id, offer_id) do update
      set quantity = excluded.quantity, price_at_add = excluded.price_at_add,
        stock_at_add = excluded.stock_at_add, updated_at = excluded.updated_at,
        device_id = excluded.device_id, device_time = excluded.device_time
      where case when excluded.device_id = stored.device_id
          then excluded.device_time > stored.device_time
          else excluded.updated_at >= stored.updated_at end
        and excluded.updated_at >= coalesce(stored.ordered_at, '-infinity')
    )
    select offer_id from unknown`,
);

// Only a plain index scan marks the entries of past lines as dead. Without one, each read of a cart
// would visit every line that its owner has changed since the last vacuum.
const scanPlainly = compiledOnce<object>(
  () => sql`select set_config('enable_bitmapscan', ${'off'}, true)`,
);

const limitLines = compiledOnce<Owner>(
  ({ userId }) => sql`
    select fail_when(count(*) > ${MAX_CART_LINES}, 'cart_full')
    from cart_lines where user_id = ${userId} and quantity > 0`,
);

/**
 * Keeps, for each line, the later of the stored edit and the one sent. Between two devices that is
 * judged on the server's clock. A slow request makes its edits look later than they are, so between
 * two edits of one device that device's clock judges. Nothing older than a checkout undoes it.
 * It is one round trip, and the database keeps nothing of refused edits, so COMMIT may travel with it.
 */
export async function applyCartEdits(
  tx: Tx,
  userId: string,
  { lines, sentAt, deviceId }: CartEdits,
  now: Date,
): Promise<void> {
  const edits = latestEdits(lines).map((edit) => ({
    offer_id: edit.offerId,
    quantity: edit.quantity,
    price_at_add: edit.priceAtAdd,
    stock_at_add: edit.stockAtAdd,
    updated_at: editTimeOnServer(edit.updatedAt, sentAt, now),
    device_id: deviceId,
    device_time: Date.parse(edit.updatedAt),
  }));
  const [unknown] = await Promise.all([
    storeEdits(tx, { userId, edits: JSON.stringify(edits) }),
    scanPlainly(tx, {}),
    limitLines(tx, { userId }),
  ]);
  if (unknown.length > 0) {
    throw new Refusal('unknown_offer', {
      lines: unknown.map(({ offerId }) => ({
        offerId,
        code: 'not_found',
        message: 'No such offer',
      })),
    });
  }
}
