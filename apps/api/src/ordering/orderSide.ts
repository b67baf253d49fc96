import type { OrderSlip } from '@tajhiz/contract';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { Sql } from '../db/transaction';
import { found } from '../http/refusal';
import { readOrders } from './readOrders';

/** Who acts, and on which side. One user may buy on one screen and sell on another. */
export type OrderSide =
  { party: 'buyer'; userId: string } | { party: 'vendor'; userId: string | null; vendorId: string };

export function asBuyer({ userId }: { userId: string }): OrderSide {
  return { party: 'buyer', userId };
}

export function asVendor({ userId, vendorId }: { userId: string; vendorId: string }): OrderSide {
  return { party: 'vendor', userId, vendorId };
}

export function belongsTo(side: OrderSide): Expression<SqlBool> {
  return side.party === 'buyer' ? sql`user_id = ${side.userId}` : sql`vendor_id = ${side.vendorId}`;
}

/** An order that is not this side's is a 404. */
export async function readOrderOf(tx: Sql, side: OrderSide, id: string): Promise<OrderSlip> {
  const [order] = await readOrders(tx, (all) => all.where('id', '=', id).where(belongsTo(side)));
  return found(order);
}
