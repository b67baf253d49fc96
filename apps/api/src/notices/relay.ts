/**
 * Carries committed changes to the sockets of every server. It does so just after their commit and
 * not within it, because PostgreSQL commits the transactions that notify one at a time.
 */
import type { TradeChange, TradeEvent, TradeSide } from '@tajhiz/contract';
import DataLoader from 'dataloader';
import { sendSignal, type SignalKind } from '../db/signals';
import { perServer, type Services } from '../services';
import { vendorStaff } from './audience';

const GATHER_MS = 10;
const DELIVERIES_PER_SIGNAL = 30;

export interface Concerned {
  change: TradeChange;
  by: TradeSide;
  /** The buyer, unless their account has been erased. */
  userId: string | null;
  vendorId: string;
}

type Delivery = [userId: string, event: TradeEvent];

export const socketDeliveries: SignalKind<Delivery[]> = { topic: 'socket-deliveries' };

function broadcast({ db }: Services, changes: readonly Concerned[]): Promise<null[]> {
  return db.asJobs(async (tx) => {
    const vendorIds = changes.map(({ vendorId }) => vendorId);
    const staff = await vendorStaff(tx, vendorIds).select(['id', 'vendorId']).execute();
    const deliveries = changes.flatMap(({ change, by, userId, vendorId }) => {
      const forVendor = staff
        .filter((user) => user.vendorId === vendorId)
        .map(({ id }): Delivery => [id, { ...change, by, side: 'vendor' }]);
      return userId
        ? [[userId, { ...change, by, side: 'buyer' }] as Delivery, ...forVendor]
        : forVendor;
    });
    while (deliveries.length > 0) {
      await sendSignal(tx, socketDeliveries, deliveries.splice(0, DELIVERIES_PER_SIGNAL));
    }
    return changes.map(() => null);
  });
}

const relay = perServer((services) => ({
  last: Promise.resolve(),
  batches: new DataLoader<Concerned, null>((changes) => broadcast(services, changes), {
    cache: false,
    batchScheduleFn: (flush) => setTimeout(flush, GATHER_MS),
  }),
}));

export function relayToSockets(services: Services, changes: Concerned[]): void {
  const state = relay(services);
  const sent = Promise.all(changes.map((change) => state.batches.load(change))).catch(
    (err: unknown) => services.log.warn({ err }, 'socket events were not relayed'),
  );
  state.last = state.last.then(async () => void (await sent));
}

/** Resolves once every change committed so far has been handed to the database. */
export function relayFinished(services: Services): Promise<void> {
  return relay(services).last;
}
