/** Compares a product's offers by what each would cost once delivered. */
import { obstaclesToOrdering, type OrderObstacle } from './availability';
import { deliveryFeeFor, type DeliveryArea, type DeliveryTerms } from './delivery';
import { toCentimes, toMad } from './money';

export const OFFER_SORTS = ['delivered', 'price', 'delay'] as const;
export type OfferSort = (typeof OFFER_SORTS)[number];

interface ComparableOffer extends DeliveryTerms, DeliveryArea {
  vendorId: string;
  priceMad: string;
  stock: number;
  deliveryDays: number;
}

interface Need {
  quantity: number;
  city: string | null;
  sort: OfferSort;
  /** The subtotal of the cart's other products, by vendor. A vendor delivers them all for one fee. */
  alongside?: Readonly<Record<string, string>>;
}

export interface ComparedOffer<Offer> {
  offer: Offer;
  subtotalMad: string;
  /** What it adds to the cart's delivery fees. */
  deliveryFeeMad: string;
  /** Its vendor's fee is already counted for other products in the cart. */
  sharesDelivery: boolean;
  /** The fee that it takes off the cart by reaching free delivery, up to its own subtotal. */
  savedFeeMad: string | null;
  totalMad: string;
  obstacles: OrderObstacle[];
  cheapest: boolean;
  fastest: boolean;
  /** How much more it costs, delivered, than the cheapest offer that can be ordered. */
  extraMad: string | null;
}

const TIE_BREAKS: Record<OfferSort, readonly OfferSort[]> = {
  delivered: ['delivered', 'delay', 'price'],
  price: ['price', 'delivered', 'delay'],
  delay: ['delay', 'delivered', 'price'],
};

/** The lowest figure, unless all are alike and so none deserves a mark. */
function winning(figures: number[]): number | null {
  const lowest = Math.min(...figures);
  return figures.some((figure) => figure > lowest) ? lowest : null;
}

/** Offers that cannot be ordered come last and take no mark. */
export function compareOffers<Offer extends ComparableOffer>(
  offers: readonly Offer[],
  { quantity, city, sort, alongside = {} }: Need,
): ComparedOffer<Offer>[] {
  const quotes = offers.map((offer) => {
    const price = toCentimes(offer.priceMad);
    const subtotal = price * quantity;
    const others = toCentimes(alongside[offer.vendorId] ?? '0.00');
    const feeSoFar = deliveryFeeFor(offer, others);
    const fee = Math.max(deliveryFeeFor(offer, others + subtotal) - feeSoFar, -subtotal);
    const obstacles = obstaclesToOrdering(offer, quantity, city);
    const delivered = subtotal + fee;
    return { offer, obstacles, fee, feeSoFar, price, delivered, delay: offer.deliveryDays };
  });
  const orderable = quotes.filter((quote) => quote.obstacles.length === 0);
  const bestTotal = winning(orderable.map((quote) => quote.delivered));
  const bestDelay = winning(orderable.map((quote) => quote.delay));

  quotes.sort(
    (a, b) =>
      Math.sign(a.obstacles.length) - Math.sign(b.obstacles.length) ||
      TIE_BREAKS[sort].reduce((order, figure) => order || a[figure] - b[figure], 0),
  );
  return quotes.map(({ offer, obstacles, fee, feeSoFar, delivered, delay }) => {
    const canOrder = obstacles.length === 0;
    const extra = canOrder && bestTotal !== null ? delivered - bestTotal : 0;
    return {
      offer,
      subtotalMad: toMad(delivered - fee),
      deliveryFeeMad: toMad(Math.max(fee, 0)),
      sharesDelivery: feeSoFar > 0 && fee === 0,
      savedFeeMad: fee < 0 ? toMad(-fee) : null,
      totalMad: toMad(delivered),
      obstacles,
      cheapest: canOrder && delivered === bestTotal,
      fastest: canOrder && delay === bestDelay,
      extraMad: extra > 0 ? toMad(extra) : null,
    };
  });
}
