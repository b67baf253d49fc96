import { setImmediate as otherWork } from 'node:timers/promises';

/** Small enough that the server answers other requests between two batches. */
const BATCH_SIZE = 250;

interface Steps<Source, Derived> {
  read(ids: string[]): Promise<Source[]>;
  derive(source: Source): Derived;
  write(rows: Derived[]): Promise<void>;
}

/** Derives each batch while the database is writing the one before. */
export async function inBatches<Source, Derived>(
  ids: string[],
  { read, derive, write }: Steps<Source, Derived>,
): Promise<void> {
  const distinct = [...new Set(ids)];
  let derived: Derived[] = [];
  for (let at = 0; at < distinct.length; at += BATCH_SIZE) {
    const sources = await read(distinct.slice(at, at + BATCH_SIZE));
    [derived] = await Promise.all([
      otherWork().then(() => sources.map(derive)),
      derived.length > 0 && write(derived),
    ]);
  }
  if (derived.length > 0) await write(derived);
}
