import { deliversTo, type DeliveryArea } from './delivery';

export const MAX_QUANTITY = 999;

export type OrderObstacle = 'out_of_stock' | 'short_stock' | 'city_not_served';

/** Why an offer cannot be ordered. With no city chosen yet, only the stock is judged. */
export function obstaclesToOrdering(
  offer: DeliveryArea & { stock: number },
  quantity: number,
  city: string | null,
): OrderObstacle[] {
  const obstacles: OrderObstacle[] = [];
  if (city !== null && !deliversTo(offer, city)) obstacles.push('city_not_served');
  if (offer.stock < quantity) obstacles.push(offer.stock === 0 ? 'out_of_stock' : 'short_stock');
  return obstacles;
}
