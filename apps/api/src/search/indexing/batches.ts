import { setImmediate as otherWork } from 'node:timers/promises';

/** Small enough that the server answers other requests between two batches. */
const BATCH_SIZE = 250;

interface Steps<Item, Source, Derived> {
  read(items: Item[]): Promise<Source[]>;
  derive(source: Source): Derived;
  write(rows: Derived[]): Promise<void>;
}

/** Derives each batch while the database writes the one before and reads the one after. */
export async function inBatches<Item, Source, Derived>(
  items: Item[],
  { read, derive, write }: Steps<Item, Source, Derived>,
): Promise<void> {
  let sources: Source[] = [];
  let derived: Derived[] = [];
  for (let at = 0; at < items.length || sources.length + derived.length > 0; at += BATCH_SIZE) {
    const deriving = sources;
    [, sources, derived] = await Promise.all([
      derived.length > 0 && write(derived),
      at < items.length ? read(items.slice(at, at + BATCH_SIZE)) : [],
      otherWork().then(() => deriving.map(derive)),
    ]);
  }
}
