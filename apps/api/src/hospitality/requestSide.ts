import type { OrderSide } from '../ordering/orderSide';

/** A request has the same two sides as an order, and on each it is always a user who acts. */
export type RequestSide = OrderSide & { userId: string };

export function buyerSide({ userId }: { userId: string }): RequestSide {
  return { party: 'buyer', userId };
}

export function vendorSide({
  userId,
  vendorId,
}: {
  userId: string;
  vendorId: string;
}): RequestSide {
  return { party: 'vendor', userId, vendorId };
}
