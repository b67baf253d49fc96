import { CallFailure, type CheckoutRequest, type ReplyOf } from '@tajhiz/contract';
import { SECOND_MS } from '@tajhiz/rules';
import { onlineManager, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { nanoid } from 'nanoid/non-secure';
import { takeAccountCart, useCartStore } from '@/stores/cart';
import { noteCheckout, useCheckoutStore } from '@/stores/checkout';
import { useSession, useUserId } from '@/stores/session';
import { cache } from './cache';
import { syncCart } from './cart';
import { api } from './client';
import { keys } from './keys';
import { refreshOrders } from './orders';

export type CheckoutOutcome = ReplyOf<'settleCheckout'>;

const ASK_AGAIN_MS = 5 * SECOND_MS;

/** A 4xx says that nothing was ordered. No answer, or a 5xx, leaves that open. */
function isRefusal(error: unknown): error is CallFailure {
  return error instanceof CallFailure && error.status !== null && error.status < 500;
}

/**
 * Sends the order, and returns the key under which its outcome is to be read, whether or not the
 * server answered. It throws only when nothing was ordered.
 */
export async function sendCheckout(body: CheckoutRequest): Promise<string> {
  const { userId } = useSession.getState();
  const { openKey } = useCheckoutStore.getState();
  if (openKey !== null) return openKey;
  if (!onlineManager.isOnline()) {
    throw new CallFailure(null, { code: 'unreachable', message: 'The phone is offline' });
  }
  if (Object.keys(useCartStore.getState().unsent).length > 0) await syncCart();

  const key = nanoid();
  noteCheckout(userId, { openKey: key });
  try {
    const outcome = await api.checkOutCart({ headers: { 'idempotency-key': key }, body });
    cache.setQueryData(keys.checkoutOutcome(userId, key), outcome);
  } catch (error) {
    if (useSession.getState().userId !== userId) throw error;
    if (!isRefusal(error)) return key;
    noteCheckout(userId, { openKey: null });
    // Whatever the server objected to, the screen should now show it.
    await Promise.allSettled([
      syncCart(),
      cache.invalidateQueries({ queryKey: keys.addresses(userId) }),
    ]);
    throw error;
  }
  return key;
}

/** Asks until the server answers. Asking closes an unused key, so the answer is final. */
export function useCheckoutOutcome(key: string): UseQueryResult<CheckoutOutcome> {
  return useQuery({
    queryKey: keys.checkoutOutcome(useUserId(), key),
    queryFn: ({ signal }) => api.settleCheckout({ headers: { 'idempotency-key': key }, signal }),
    refetchInterval: ({ state }) =>
      state.data === undefined && !isRefusal(state.error) && ASK_AGAIN_MS,
    meta: { saved: false },
  });
}

/** Once the buyer has seen the outcome, another checkout may start. */
export function concludeCheckout(key: string, { orders }: CheckoutOutcome): void {
  if (useCheckoutStore.getState().openKey !== key) return;
  const { userId } = useSession.getState();
  noteCheckout(userId, { openKey: null });
  if (orders.length === 0) return;
  noteCheckout(userId, { draft: {} });
  const ordered = orders.flatMap((order) => order.lines);
  const remaining = Object.values(useCartStore.getState().lines).filter(
    (line) => !ordered.some(({ offerId }) => offerId === line.offerId),
  );
  takeAccountCart(remaining, []);
  void cache.invalidateQueries({ queryKey: keys.cartSync(userId) });
  refreshOrders(userId);
  for (const { productId } of ordered) {
    void cache.invalidateQueries({ queryKey: keys.product(productId), refetchType: 'none' });
  }
}
