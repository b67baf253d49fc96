import type { Tx } from '../db/transaction';
import type { Services } from '../services';

/** Work that is queued in a transaction, runs after its commit, and is retried when it throws. */
export interface JobKind<Data extends object> {
  name: string;
  /** Someone is waiting for it, so it starts at the commit and not at the next poll. */
  urgent?: true;
  run(data: Data, services: Services): Promise<void>;
}

/** Work that every server does at start and then at intervals, so it must be safe to overlap. */
export interface RecurringJob {
  name: string;
  everyMs: number;
  run(services: Services): Promise<void>;
}

export interface JobQueue {
  /** Queues one job for each item, in one statement. */
  add<Data extends object>(
    tx: Tx,
    kind: JobKind<Data>,
    items: Data[],
    options?: { delaySeconds: number },
  ): Promise<void>;
}
