/** Compares a product's offers by what each would cost once delivered. */
import { obstaclesToOrdering, type OrderObstacle } from './availability';
import { deliveryFeeFor, type DeliveryArea, type DeliveryTerms } from './delivery';
import { toCentimes, toMad } from './money';

export const OFFER_SORTS = ['delivered', 'price', 'delay'] as const;
export type OfferSort = (typeof OFFER_SORTS)[number];

interface ComparableOffer extends DeliveryTerms, DeliveryArea {
  priceMad: string;
  stock: number;
  deliveryDays: number;
}

interface Need {
  quantity: number;
  city: string | null;
  sort: OfferSort;
}

export interface ComparedOffer<Offer> {
  offer: Offer;
  subtotalMad: string;
  deliveryFeeMad: string;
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
  { quantity, city, sort }: Need,
): ComparedOffer<Offer>[] {
  const quotes = offers.map((offer) => {
    const price = toCentimes(offer.priceMad);
    const fee = deliveryFeeFor(offer, price * quantity);
    const obstacles = obstaclesToOrdering(offer, quantity, city);
    const delivered = price * quantity + fee;
    return { offer, obstacles, fee, price, delivered, delay: offer.deliveryDays };
  });
  const orderable = quotes.filter((quote) => quote.obstacles.length === 0);
  const bestTotal = winning(orderable.map((quote) => quote.delivered));
  const bestDelay = winning(orderable.map((quote) => quote.delay));

  quotes.sort(
    (a, b) =>
      Math.sign(a.obstacles.length) - Math.sign(b.obstacles.length) ||
      TIE_BREAKS[sort].reduce((order, figure) => order || a[figure] - b[figure], 0),
  );
  return quotes.map(({ offer, obstacles, fee, delivered, delay }) => {
    const canOrder = obstacles.length === 0;
    const extra = canOrder && bestTotal !== null ? delivered - bestTotal : 0;
    return {
      offer,
      subtotalMad: toMad(delivered - fee),
      deliveryFeeMad: toMad(fee),
      totalMad: toMad(delivered),
      obstacles,
      cheapest: canOrder && delivered === bestTotal,
      fastest: canOrder && delay === bestDelay,
      extraMad: extra > 0 ? toMad(extra) : null,
    };
  });
}
