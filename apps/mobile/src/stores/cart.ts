/** The cart as this phone shows it. Every edit applies at once and waits in `unsent` for the server. */
import {
  MAX_CART_LINES,
  withEdits,
  type CartEdit,
  type CartLine,
  type CartOffer,
  type OfferedLine,
} from '@tajhiz/rules';
import { replaceEqualDeep } from '@tanstack/react-query';
import { nanoid } from 'nanoid/non-secure';
import { forgetCheckout } from './checkout';
import { createSavedStore } from './savedStore';
import { useSession } from './session';

export type LinesByOffer = Record<string, OfferedLine>;

interface Cart {
  /** Null for a guest, whose edits go nowhere until sign-in. */
  owner: string | null;
  /** Names this cart to the server, and tells a late reply that it is for another. */
  deviceId: string;
  lines: LinesByOffer;
  unsent: Record<string, CartEdit>;
  lastEditAt: number;
}

interface CartState extends Cart {
  /** The cart of a user whose session ended by itself. Only that user gets it back. */
  setAside: Cart | null;
}

function emptyCart(owner: string | null): Cart {
  return { owner, deviceId: nanoid(), lines: {}, unsent: {}, lastEditAt: 0 };
}

export const useCartStore = createSavedStore<CartState>({
  name: 'cart',
  version: 1,
  initial: { ...emptyCart(null), setAside: null },
});

function byOffer<Line extends CartLine>(lines: readonly Line[]): Record<string, Line> {
  return Object.fromEntries(lines.map((line) => [line.offerId, line]));
}

function edited(cart: Cart, changes: readonly OfferedLine[]): Cart {
  // The server orders one device's edits by their time, so no two share one.
  const lastEditAt = Math.max(Date.now(), cart.lastEditAt + 1);
  const updatedAt = new Date(lastEditAt).toISOString();
  const edits = changes.map(({ offerId, quantity, priceAtAdd, stockAtAdd }) => {
    return { offerId, quantity, priceAtAdd, stockAtAdd, updatedAt };
  });
  return {
    ...cart,
    lastEditAt,
    lines: byOffer(withEdits(Object.values(cart.lines), changes)),
    unsent: cart.owner === null ? {} : { ...cart.unsent, ...byOffer(edits) },
  };
}

/** Returns false, and changes nothing, if the new lines would not fit. */
export function putCartLines(changes: readonly OfferedLine[]): boolean {
  const before = useCartStore.getState();
  const after = edited(before, changes);
  const room = Math.max(MAX_CART_LINES, Object.keys(before.lines).length);
  if (Object.keys(after.lines).length > room) return false;
  useCartStore.setState(after);
  return true;
}

/** Sets each quantity, at the price and stock that the buyer has just seen. */
export function putInCart(wanted: readonly { offer: CartOffer; quantity: number }[]): boolean {
  return putCartLines(
    wanted.map(({ offer, quantity }) => {
      const seen = { priceAtAdd: offer.priceMad, stockAtAdd: offer.stock };
      return { offerId: offer.id, quantity, offer, ...seen };
    }),
  );
}

export function changeCartLine(offerId: string, change: Partial<Omit<CartLine, 'offerId'>>): void {
  const line = useCartStore.getState().lines[offerId];
  if (line) putCartLines([{ ...line, ...change }]);
}

/** Unchanged lines keep their identity, so that their rows do not render again. */
function showLines(lines: readonly OfferedLine[], unsent: Cart['unsent']): void {
  useCartStore.setState((cart) => ({
    lines: replaceEqualDeep(cart.lines, byOffer(lines)),
    unsent,
  }));
}

/** Takes the account's cart as it is after `answered`, under the edits that were made since. */
export function takeAccountCart(
  stored: readonly OfferedLine[],
  answered: readonly CartEdit[],
): void {
  const { lines, unsent } = useCartStore.getState();
  const waiting = Object.values(unsent).filter((edit) => !answered.includes(edit));
  const fresh = byOffer(stored);
  const newer = waiting.flatMap(({ offerId, quantity, priceAtAdd, stockAtAdd }) => {
    const offer = (fresh[offerId] ?? lines[offerId])?.offer;
    return offer ? [{ offerId, quantity, priceAtAdd, stockAtAdd, offer }] : [];
  });
  showLines(withEdits(stored, newer), byOffer(waiting));
}

/** Refreshes a guest's cart. An offer that was asked for and is missing has been withdrawn. */
export function takeOfferTerms(asked: readonly string[], offers: readonly CartOffer[]): void {
  const lines = Object.values(useCartStore.getState().lines).map((line) => {
    if (!asked.includes(line.offerId)) return line;
    const offer = offers.find(({ id }) => id === line.offerId);
    return { ...line, offer: offer ?? { ...line.offer, available: false } };
  });
  showLines(lines, {});
}

/** Leaves nothing of the cart or of a checkout on this phone. */
export function wipeCart(): void {
  useCartStore.setState({ ...emptyCart(useSession.getState().userId), setAside: null });
  forgetCheckout();
}

function followSession({ userId }: { userId: string | null }): void {
  const { setAside, ...cart } = useCartStore.getState();
  if (userId === cart.owner) return;
  if (userId === null) {
    const worthKeeping = Object.keys({ ...cart.lines, ...cart.unsent }).length > 0;
    useCartStore.setState({ ...emptyCart(null), setAside: worthKeeping ? cart : null });
    return;
  }
  // A guest's lines count as written now, so that what is on screen at sign-in stays on screen.
  const guestLines = cart.owner === null ? Object.values(cart.lines) : [];
  const own = setAside?.owner === userId ? setAside : emptyCart(userId);
  useCartStore.setState({ ...edited(own, guestLines), setAside: null });
}

followSession(useSession.getState());
useSession.subscribe(followSession);
