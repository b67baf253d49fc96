import type { OrderSlip } from '@tajhiz/contract';
import { DAY_MS } from '@tajhiz/rules';

export interface OrderOutlook {
  kind: 'estimated' | 'overdue' | 'delivered' | 'cancelled' | 'rejected';
  at: string;
}

const dayOf = (time: number): number => Math.floor(time / DAY_MS);

/** The one date that matters about an order: when it should arrive, or when it ended. */
export function orderOutlook(order: OrderSlip, now = Date.now()): OrderOutlook {
  const { status, estimatedDeliveryAt } = order;
  if (status === 'delivered' || status === 'cancelled' || status === 'rejected') {
    return { kind: status, at: order.events.at(-1)?.at ?? order.updatedAt };
  }
  const at = estimatedDeliveryAt ?? order.createdAt;
  return { kind: dayOf(Date.parse(at)) < dayOf(now) ? 'overdue' : 'estimated', at };
}
