import type { NoticeChannel, NoticeKind, TradeChange, TradeSide } from '@tajhiz/contract';
import type { OrderStatus } from '@tajhiz/rules';

/** A reason to send a push or a mail. */
export type Occasion =
  OrderStatus | 'tracking' | 'request_sent' | 'request_read' | 'request_reply' | 'request_closed';

type OrderChange = Extract<TradeChange, { orderId: string }>;

/** What a transaction announces. The relay adds an order's number, and finds out who is concerned. */
export interface Happening {
  change: Omit<OrderChange, 'number'> | Exclude<TradeChange, OrderChange>;
  by: TradeSide;
  /** Where the change alone does not tell. */
  occasion?: Occasion;
}

/** A notice in the queue. It names no user, and the job finds out who is concerned. */
export interface QueuedNotice {
  change: TradeChange;
  by: TradeSide;
  occasion: Occasion;
}

export function occasionOf(change: TradeChange): Occasion | undefined {
  if ('orderId' in change) return change.status;
  if (change.type === 'request.reply') return 'request_reply';
  // The reply that answers a request is news enough.
  return change.status === 'answered' ? undefined : `request_${change.status}`;
}

export function kindOf(change: TradeChange, side: TradeSide): NoticeKind {
  const kind = 'orderId' in change ? 'orders' : 'requests';
  return side === 'vendor' ? `vendor_${kind}` : kind;
}

/** Whoever acted already knows, and gets only the receipt of an order that they placed. */
export function channelsFor({ occasion, by }: QueuedNotice, side: TradeSide): NoticeChannel[] {
  if (side === by) return occasion === 'placed' ? ['email'] : [];
  return occasion === 'request_read' ? ['push'] : ['push', 'email'];
}
