import type { CheckoutRequest } from '@tajhiz/contract';
import { priceCart } from '@tajhiz/rules';
import { randomUUID } from 'node:crypto';
import type { Tx } from '../db/transaction';
import { found, Refusal } from '../http/refusal';
import { lockCartLines } from './cartLines';
import { refuseUnlessOrderable } from './checkoutChecks';
import { claimKey } from './checkoutKeys';
import type { Purchase } from './checkoutWrites';

interface Attempt {
  userId: string;
  key: string;
  now: Date;
}

/**
 * Checks the user's cart in one round trip, and gives what `writeOrders` is to write, or the group that
 * this key has already placed. Locks are taken in one order everywhere: the user, then offers by id.
 */
export async function reviewCheckout(
  tx: Tx,
  attempt: Attempt,
  request: CheckoutRequest,
): Promise<Purchase | { earlierGroupId: string }> {
  const { userId, key, now } = attempt;
  const groupId = randomUUID();
  const [claim, lines] = await Promise.all([
    claimKey(tx, { userId, key, now, groupId, addressId: request.addressId }),
    lockCartLines(tx, userId),
  ]);
  if ('earlierGroupId' in claim) {
    if (claim.earlierGroupId === null) throw new Refusal('checkout_closed');
    return { earlierGroupId: claim.earlierGroupId };
  }
  const { buyer } = claim;
  // A profile is saved whole, so one of its fields speaks for all.
  if (buyer.businessName === null) throw new Refusal('profile_incomplete');
  const site = found(buyer.site);

  const cart = priceCart(lines, site.city);
  refuseUnlessOrderable(cart, request);
  const groups = cart.groups.map((group) => ({ id: randomUUID(), ...group }));
  return { userId, now, groupId, buyer, site, request, groups };
}

/** The group that a key placed. If it placed none, it is closed, so the answer is final. */
export async function settleKey(tx: Tx, attempt: Attempt): Promise<string | null> {
  const claim = await claimKey(tx, { ...attempt, groupId: null, addressId: null });
  return 'earlierGroupId' in claim ? claim.earlierGroupId : null;
}
