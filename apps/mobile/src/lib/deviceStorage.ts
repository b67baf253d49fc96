import { createMMKV } from 'react-native-mmkv';

const mmkv = createMMKV({ id: 'tajhiz' });

/** The phone's key-value store, in the shape that zustand and the query persister both take. */
export const deviceStorage = {
  getItem: (key: string): string | null => mmkv.getString(key) ?? null,
  setItem: (key: string, value: string): void => mmkv.set(key, value),
  removeItem: (key: string): void => void mmkv.remove(key),
};
