import { CallFailure, MAX_EDITS_AT_ONCE, type ReplyOf } from '@tajhiz/contract';
import { SECOND_MS, type CartEdit, type OfferedLine } from '@tajhiz/rules';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { changeCartLine, takeAccountCart, takeOfferTerms, useCartStore } from '@/stores/cart';
import { useUserId } from '@/stores/session';
import { isLeaving } from './account';
import { api } from './client';
import { keys } from './keys';

const RETRY_MS = 15 * SECOND_MS;

function linesOf(cart: ReplyOf<'readCart'>): OfferedLine[] {
  return cart.groups
    .flatMap((group) => group.lines)
    .map(({ offerId, quantity, priceAtAdd, stockAtAdd, offer }) => {
      return { offerId, quantity, priceAtAdd, stockAtAdd, offer };
    });
}

/** Removals go first, to make room. */
function nextEdits(): CartEdit[] {
  return Object.values(useCartStore.getState().unsent)
    .sort((a, b) => a.quantity - b.quantity)
    .slice(0, MAX_EDITS_AT_ONCE);
}

async function exchange(): Promise<void> {
  const { owner, deviceId, lines } = useCartStore.getState();
  const sameCart = (): boolean => useCartStore.getState().deviceId === deviceId;

  if (owner === null) {
    const id = Object.keys(lines);
    if (id.length === 0) return;
    const { items } = await api.listCartOffers({ query: { id } });
    if (sameCart()) takeOfferTerms(id, items);
    return;
  }

  // The edits wait for the deletion to be cancelled.
  if (isLeaving()) return;
  const edits = nextEdits();
  try {
    const body = { lines: edits, deviceId, sentAt: new Date().toISOString() };
    const cart = await (edits.length > 0 ? api.editCart({ body }) : api.readCart());
    if (!sameCart()) return;
    takeAccountCart(linesOf(cart), edits);
    if (nextEdits().length === 0) return;
  } catch (error) {
    if (!sameCart()) return;
    if (!(error instanceof CallFailure && error.code === 'unknown_offer')) throw error;
    // Lost with a restored backup, say. Kept, such a line would hold up every other edit for good.
    for (const { offerId } of error.lines) changeCartLine(offerId, { quantity: 0 });
  }
  return exchange();
}

let lastTurn: Promise<unknown> = Promise.resolve();
let nextTurn: Promise<void> | null = null;

/** Sends the waiting edits and takes today's prices. One exchange runs at a time. */
export function syncCart(): Promise<void> {
  if (!nextTurn) {
    nextTurn = lastTurn.then(() => {
      nextTurn = null;
      return exchange();
    });
    lastTurn = nextTurn.catch(() => undefined);
  }
  return nextTurn;
}

/** As a query, the sync runs at start, on foreground and when the connection returns. */
export function useCartSync(): UseQueryResult<null> {
  return useQuery({
    queryKey: keys.cartSync(useUserId()),
    queryFn: () => syncCart().then(() => null),
    staleTime: 0,
    refetchInterval: ({ state }) => state.status === 'error' && RETRY_MS,
  });
}
