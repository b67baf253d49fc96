import type { TradeEvent } from '@tajhiz/contract';
import { router } from 'expo-router';

export function screenOf(event: TradeEvent): string {
  const path = 'orderId' in event ? `/orders/${event.orderId}` : `/requests/${event.requestId}`;
  return event.side === 'vendor' ? `/vendor${path}` : path;
}

/** After a cold start nothing else is open, so the tabs are put under it. */
export function openScreenOf(event: TradeEvent): void {
  router.push(screenOf(event), { withAnchor: true });
}
