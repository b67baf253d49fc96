import { setImmediate as nextTurn } from 'node:timers/promises';

interface Sliceable<Slice> {
  length: number;
  slice(start: number, end: number): Slice;
}

/** Goes through something long a slice at a time, and lets the server answer others in between. */
export async function* slicesOf<Slice>(whole: Sliceable<Slice>, size = 500): AsyncGenerator<Slice> {
  for (let start = 0; start < whole.length; start += size) {
    yield whole.slice(start, start + size);
    await nextTurn();
  }
}
