/** The one call by which orders and requests reach sockets, phones and mailboxes. */
import type { OrderSlip, TradeChange, TradeSide } from '@tajhiz/contract';
import type { Tx } from '../db/transaction';
import type { Services } from '../services';
import { noticeJob } from './fanOut';
import { occasionOf, type Occasion } from './occasions';
import { relayToSockets, type Concerned } from './relay';

export interface Happening extends Concerned {
  /** Where the change alone does not tell. */
  occasion?: Occasion;
}

/** Costs the transaction one statement. Nothing leaves unless it commits. */
export async function announce(services: Services, tx: Tx, ...all: Happening[]): Promise<void> {
  if (all.length === 0) return;
  const notices = all.flatMap(({ change, by, occasion = occasionOf(change) }) =>
    occasion ? [{ change, by, occasion }] : [],
  );
  await services.jobs.add(tx, noticeJob, notices);
  tx.afterCommit(() => relayToSockets(services, all));
}

export function orderHappening(order: OrderSlip, by: TradeSide, occasion?: Occasion): Happening {
  const { id, number, status, userId, vendorId } = order;
  const type = status === 'placed' ? 'order.created' : 'order.updated';
  const change: TradeChange = { type, orderId: id, number, status };
  return { change, by, occasion, userId, vendorId };
}
