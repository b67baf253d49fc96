import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { deviceStorage } from '@/lib/deviceStorage';

interface SavedStoreOptions<State> {
  name: string;
  /** Raise it when the state changes shape. */
  version: number;
  initial: State;
  /** Carries over what an older version saved. Without it, the store starts afresh. */
  migrate?: (saved: unknown, version: number) => State;
}

/** A store of plain data that survives a restart, and is ready before the first render. */
export function createSavedStore<State extends object>({
  name,
  version,
  initial,
  migrate = () => initial,
}: SavedStoreOptions<State>): UseBoundStore<StoreApi<State>> {
  return create<State>()(
    persist(() => initial, {
      name,
      version,
      migrate,
      storage: createJSONStorage(() => deviceStorage),
    }),
  );
}
