import type { CheckoutRequest, RefusedLine } from '@tajhiz/contract';
import {
  blockedLines,
  blocksCheckout,
  toCentimes,
  vendorsWithoutTransfer,
  type BlockingFlag,
  type CartOffer,
  type PricedCart,
} from '@tajhiz/rules';
import { fieldRefusal, Refusal } from '../http/refusal';

const onlyLeft = ({ stock }: CartOffer): string => `Only ${stock} left`;

const LINE_MESSAGES: Record<BlockingFlag, (offer: CartOffer) => string> = {
  withdrawn: () => 'No longer available',
  city_not_served: () => 'Not delivered to this city',
  out_of_stock: onlyLeft,
  short_stock: onlyLeft,
  price_changed: ({ priceMad }) => `The price is now ${priceMad} MAD`,
};

function refusedLines(cart: PricedCart): RefusedLine[] {
  return blockedLines(cart).flatMap(({ offer, flags }) =>
    flags.filter(blocksCheckout).map((code) => ({
      offerId: offer.id,
      code,
      message: LINE_MESSAGES[code](offer),
      ...(offer.available && { stock: offer.stock, priceMad: offer.priceMad }),
    })),
  );
}

/** Refuses a cart that differs in any way from what the buyer agreed to, naming every bad line. */
export function refuseUnlessOrderable(cart: PricedCart, request: CheckoutRequest): void {
  if (cart.groups.length === 0) throw new Refusal('cart_empty');
  const lines = refusedLines(cart);
  if (lines.length > 0) {
    const message = [...new Set(lines.map((line) => line.message))].join('; ');
    throw new Refusal('cart_blocked', { message, lines });
  }
  if (toCentimes(request.expectedTotalMad) !== toCentimes(cart.totalMad)) {
    throw new Refusal('total_changed', { message: `The total is now ${cart.totalMad} MAD` });
  }
  if (request.paymentMethod === 'transfer' && vendorsWithoutTransfer(cart).length > 0) {
    throw fieldRefusal('paymentMethod', 'transfer_unavailable');
  }
}
