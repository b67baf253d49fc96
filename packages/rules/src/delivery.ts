import { toCentimes } from './money';

export interface DeliveryTerms {
  deliveryFeeMad: string;
  /** The subtotal from which the vendor delivers for free. */
  freeDeliveryFromMad: string | null;
}

export interface DeliveryArea {
  deliversEverywhere: boolean;
  deliveryCities: readonly string[];
}

/** The fee for one vendor's order, in centimes. */
export function deliveryFeeFor(terms: DeliveryTerms, subtotalCentimes: number): number {
  const { deliveryFeeMad, freeDeliveryFromMad } = terms;
  const free = freeDeliveryFromMad !== null && subtotalCentimes >= toCentimes(freeDeliveryFromMad);
  return free || subtotalCentimes === 0 ? 0 : toCentimes(deliveryFeeMad);
}

/** An empty list of cities means nowhere. */
export function deliversTo(area: DeliveryArea, city: string): boolean {
  return area.deliversEverywhere || area.deliveryCities.includes(city);
}
