import type { CheckoutRequest } from '@tajhiz/contract';
import { priceCart } from '@tajhiz/rules';
import { randomUUID } from 'node:crypto';
import type { Tx } from '../db/transaction';
import { found, Refusal } from '../http/refusal';
import { lockCartLines } from './cartLines';
import { refuseUnlessOrderable } from './checkoutChecks';
import { claimKey } from './checkoutKeys';
import { writeOrders } from './checkoutWrites';

interface Attempt {
  userId: string;
  key: string;
  now: Date;
}

/**
 * Turns the user's cart into one order for each vendor, or throws and leaves everything as it was.
 * Locks are taken in one order everywhere: the user, then offers by id.
 * `repeated` means that this key had already placed these orders.
 */
export async function checkOut(
  tx: Tx,
  attempt: Attempt,
  request: CheckoutRequest,
): Promise<{ groupId: string; repeated: boolean }> {
  const groupId = randomUUID();
  const claim = await claimKey(tx, { ...attempt, groupId, addressId: request.addressId });
  if ('earlierGroupId' in claim) {
    if (claim.earlierGroupId === null) throw new Refusal('checkout_closed');
    return { groupId: claim.earlierGroupId, repeated: true };
  }
  const { buyer } = claim;
  // A profile is saved whole, so one of its fields speaks for all.
  if (buyer.businessName === null) throw new Refusal('profile_incomplete');
  const site = found(buyer.site);

  const cart = priceCart(await lockCartLines(tx, attempt.userId), site.city);
  refuseUnlessOrderable(cart, request);
  await writeOrders(tx, { ...attempt, groupId, buyer, site, request, cart });
  return { groupId, repeated: false };
}

/** The group that a key placed. If it placed none, it is closed, so the answer is final. */
export async function settleKey(tx: Tx, attempt: Attempt): Promise<string | null> {
  const claim = await claimKey(tx, { ...attempt, groupId: null, addressId: null });
  return 'earlierGroupId' in claim ? claim.earlierGroupId : null;
}
