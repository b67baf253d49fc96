import type { Tx } from '../db/transaction';
import type { Services } from '../services';

/** A server runs this many jobs of a kind together. */
export const JOBS_AT_ONCE = 20;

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

/** Work that waits in a table of its own, for when a job for each item would cost too much. */
export interface Outbox {
  name: string;
  /** How long it lets items gather once it is woken. */
  gatherMs: number;
  batchSize: number;
  /** Takes the oldest items and says how many there were. */
  workBatch(services: Services): Promise<number>;
}

export interface JobQueue {
  /** Starts this server's worker at the commit. Failing that, any server's next poll finds the work. */
  wake(tx: Tx, work: { name: string }): void;
  /** Queues one job for each item, in one statement. */
  add<Data extends object>(
    tx: Tx,
    kind: JobKind<Data>,
    items: Data[],
    options?: { delaySeconds: number },
  ): Promise<void>;
}
