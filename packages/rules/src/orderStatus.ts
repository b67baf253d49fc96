export const ORDER_STATUSES = [
  'placed',
  'confirmed',
  'shipped',
  'delivered',
  'cancelled',
  'rejected',
] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];
export type OrderParty = 'buyer' | 'vendor';

export const OPEN_ORDER_STATUSES: readonly OrderStatus[] = ['placed', 'confirmed', 'shipped'];

const MOVES: Record<OrderParty, Partial<Record<OrderStatus, readonly OrderStatus[]>>> = {
  buyer: { placed: ['cancelled'] },
  vendor: { placed: ['confirmed', 'rejected'], confirmed: ['shipped'], shipped: ['delivered'] },
};

/** The statuses to which this party may move an order. No other move exists. */
export function allowedMoves(party: OrderParty, from: OrderStatus): readonly OrderStatus[] {
  return MOVES[party][from] ?? [];
}
