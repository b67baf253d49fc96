import type { checkoutForm } from '@tajhiz/contract';
import type { z } from 'zod';
import { createSavedStore } from './savedStore';
import { useSession } from './session';

export type CheckoutDraft = z.input<typeof checkoutForm>;

interface CheckoutState {
  owner: string | null;
  /** The form as typed, so that a trip to the cart, a restart or a sign-in loses none of it. */
  draft: Partial<CheckoutDraft>;
  /** The key of a checkout whose outcome the buyer has not seen. No other may start meanwhile. */
  openKey: string | null;
}

const BLANK: CheckoutState = { owner: null, draft: {}, openKey: null };

export const useCheckoutStore = createSavedStore({ name: 'checkout', version: 1, initial: BLANK });

/** Does nothing once `owner` has left, so that a late reply leaves no trace on a shared phone. */
export function noteCheckout(owner: string | null, change: Partial<CheckoutState>): void {
  if (owner && owner === useSession.getState().userId) {
    useCheckoutStore.setState({ ...change, owner });
  }
}

export function forgetCheckout(): void {
  useCheckoutStore.setState(BLANK);
}

useSession.subscribe(({ userId }) => {
  if (userId !== null && userId !== useCheckoutStore.getState().owner) forgetCheckout();
});
