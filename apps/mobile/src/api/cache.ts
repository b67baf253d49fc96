import { CallFailure } from '@tajhiz/contract';
import { DAY_MS, SECOND_MS } from '@tajhiz/rules';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, type Query } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';
import { deviceStorage } from '@/lib/deviceStorage';
import { useSession } from '@/stores/session';
import { PRIVATE_ROOT } from './keys';
import { writeSnapshot } from './snapshot';

declare module '@tanstack/react-query' {
  interface Register {
    /** `saved: false` keeps a query off the disk. */
    queryMeta: { saved?: false };
  }
}

/** Buyers come back weekly, and expect what they opened last time to be there with no network. */
const KEPT_MS = 14 * DAY_MS;
const SNAPSHOT_KEY = 'queries';
const SNAPSHOT_CHARACTERS = 1_500_000;
/** Raise it when a reply changes shape, so that no screen reads an old one. */
const SNAPSHOT_VERSION = '1';

/** A refusal would only be repeated, and a timeout has already kept the user waiting. */
function isWorthRetrying(error: Error): boolean {
  return error instanceof CallFailure && (error.code === 'unreachable' || error.status === 503);
}

/** Such as what a late callback wrote for a user who has signed out since. */
function isAnotherUsers({ queryKey: [root, user] }: Query): boolean {
  return root === PRIVATE_ROOT && user !== useSession.getState().userId;
}

export const cache = new QueryClient({
  defaultOptions: {
    queries: {
      gcTime: KEPT_MS,
      staleTime: 30 * SECOND_MS,
      retry: (failures, error) => failures < 1 && isWorthRetrying(error),
    },
    // A write fails at once when offline. Queued, it would fire later, when nobody expects it.
    mutations: { networkMode: 'always' },
  },
});

const disk = createAsyncStoragePersister({
  key: SNAPSHOT_KEY,
  storage: deviceStorage,
  throttleTime: 0,
  serialize: (client) => writeSnapshot(client, Date.now() - KEPT_MS, SNAPSHOT_CHARACTERS),
});

let unsaved: PersistedClient | null = null;

/** The persister's own throttle saves the first change at once, between a touch and its frame. */
function saveSoon(client: PersistedClient): void {
  if (unsaved === null) {
    setTimeout(() => {
      if (unsaved) void disk.persistClient(unsaved);
      unsaved = null;
    }, SECOND_MS);
  }
  unsaved = client;
}

export const cacheOnDisk = {
  buster: SNAPSHOT_VERSION,
  maxAge: KEPT_MS,
  persister: { ...disk, persistClient: saveSoon },
  dehydrateOptions: {
    // By default a failed refresh drops its query from the disk, just when it is needed.
    shouldDehydrateQuery: (query: Query) =>
      query.state.data !== undefined && query.meta?.saved !== false && !isAnotherUsers(query),
    shouldDehydrateMutation: () => false,
  },
};

/** Cancels and drops every private query. The public ones are saved again within a second. */
export function forgetPrivateQueries(): void {
  cache.removeQueries({ queryKey: [PRIVATE_ROOT] });
  cache.getMutationCache().clear();
  deviceStorage.removeItem(SNAPSHOT_KEY);
}
