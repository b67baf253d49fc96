import * as SecureStore from 'expo-secure-store';

const KEY = 'session-token';
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenVault = {
  read(): string | null {
    try {
      return SecureStore.getItem(KEY, OPTIONS);
    } catch {
      // Android's keystore can lose its key after a system update. The user signs in again.
      return null;
    }
  },
  write: (token: string): Promise<void> => SecureStore.setItemAsync(KEY, token, OPTIONS),
  erase: (): Promise<void> => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
