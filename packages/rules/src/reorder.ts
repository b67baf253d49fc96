import { priceLine, type CartFlag, type CartOffer } from './cartPricing';

/** A line as it was bought. */
export interface PastLine {
  offerId: string;
  quantity: number;
  unitPriceMad: string;
}

export interface ReorderedLine<Line extends PastLine = PastLine> {
  line: Line;
  /** The same vendor's offer today, or null once it is withdrawn. No other ever stands in for it. */
  offer: CartOffer | null;
  /** As many as last time, or as are left. */
  quantity: number;
  changes: CartFlag[];
}

/** What buying these lines again gives today, and how each differs from last time. */
export function planReorder<Line extends PastLine>(
  lines: readonly Line[],
  offersToday: readonly CartOffer[],
  city: string | null,
): ReorderedLine<Line>[] {
  return lines.map((line) => {
    const offer = offersToday.find(({ id, available }) => id === line.offerId && available);
    if (!offer) return { line, offer: null, quantity: 0, changes: ['withdrawn'] };
    if (offer.stock === 0) return { line, offer, quantity: 0, changes: ['out_of_stock'] };
    const { offerId, quantity, unitPriceMad } = line;
    const { flags } = priceLine({ offerId, quantity, priceAtAdd: unitPriceMad, offer }, city);
    return { line, offer, quantity: Math.min(quantity, offer.stock), changes: flags };
  });
}
