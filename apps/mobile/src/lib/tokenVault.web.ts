import { deviceStorage } from './deviceStorage';

const KEY = 'session-token';

/** A browser has no keychain. */
export const tokenVault = {
  read: (): string | null => deviceStorage.getItem(KEY),
  write: (token: string): Promise<void> => Promise.resolve(deviceStorage.setItem(KEY, token)),
  erase: (): Promise<void> => Promise.resolve(deviceStorage.removeItem(KEY)),
};
