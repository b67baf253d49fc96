/** The one call by which orders and requests reach sockets, phones and mailboxes. */
import type { OrderSlip, TradeSide } from '@tajhiz/contract';
import { sql } from 'kysely';
import { compiledOnce } from '../db/compiledOnce';
import type { Tx } from '../db/transaction';
import type { Services } from '../services';
import type { Happening, Occasion } from './occasions';
import { relayJob } from './relay';

const store = compiledOnce<{ happenings: string }>(
  ({ happenings }) => sql`select from announce(${happenings})`,
);

/** Costs the transaction one statement. Nothing leaves unless it commits, and then all of it does. */
export async function announce({ jobs }: Services, tx: Tx, ...all: Happening[]): Promise<void> {
  if (all.length === 0) return;
  jobs.wake(tx, relayJob);
  await store(tx, { happenings: JSON.stringify(all) });
}

export function orderHappening(
  { id, status }: Pick<OrderSlip, 'id' | 'status'>,
  by: TradeSide,
  occasion?: Occasion,
): Happening {
  const type = status === 'placed' ? 'order.created' : 'order.updated';
  return { change: { type, orderId: id, status }, by, occasion };
}
