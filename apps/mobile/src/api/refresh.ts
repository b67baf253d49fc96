import { hashKey, type QueryKey } from '@tanstack/react-query';
import { cache } from './cache';

const GATHER_MS = 250;

const waiting = new Set<string>();

/** A change is heard of twice, in its answer and on the socket, and a checkout once for each order. */
export function refreshOnce(queryKey: QueryKey): void {
  const hash = hashKey(queryKey);
  if (waiting.has(hash)) return;
  waiting.add(hash);
  setTimeout(() => {
    waiting.delete(hash);
    void cache.invalidateQueries({ queryKey });
  }, GATHER_MS);
}
