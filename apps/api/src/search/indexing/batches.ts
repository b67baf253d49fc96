import { setImmediate as otherWork } from 'node:timers/promises';

/** Small enough that the server answers other requests between two batches. */
const BATCH_SIZE = 250;

interface Steps<Item, Source, Derived> {
  read(items: Item[]): Promise<Source[]>;
  derive(source: Source): Derived;
  write(rows: Derived[]): Promise<void>;
}

/**
 * While a batch is derived, the database is at work on the next, and the statements for the one after
 * are queued before it runs out of work.
 */
export async function inBatches<Item, Source, Derived>(
  items: Item[],
  { read, derive, write }: Steps<Item, Source, Derived>,
): Promise<void> {
  let at = 0;
  const trips: Promise<Source[]>[] = [];
  function send(derived: Derived[]): void {
    const batch = items.slice(at, (at += BATCH_SIZE));
    if (derived.length + batch.length === 0) return;
    const trip = Promise.all([
      derived.length > 0 && write(derived),
      batch.length > 0 ? read(batch) : [],
    ]);
    const sources = trip.then(([, rows]) => rows);
    // A failure is thrown when its turn comes.
    sources.catch(() => {});
    trips.push(sources);
  }
  try {
    send([]);
    send([]);
    for (let trip = trips.shift(); trip; trip = trips.shift()) {
      const sources = await trip;
      await otherWork();
      send(sources.map(derive));
    }
  } finally {
    await Promise.allSettled(trips);
  }
}
