import type { Scheme } from '@tajhiz/look';
import { DEFAULT_LANGUAGE, type Language } from '@tajhiz/rules';
import { createSavedStore } from './savedStore';

interface Preferences {
  language: Language;
  appearance: Scheme | 'system';
  /** The id of the city that offers and the cart are priced for. */
  deliverTo: string | null;
}

export const usePreferences = createSavedStore<Preferences>({
  name: 'preferences',
  version: 1,
  initial: { language: DEFAULT_LANGUAGE, appearance: 'system', deliverTo: null },
});

export function setPreferences(change: Partial<Preferences>): void {
  usePreferences.setState(change);
}

export function useLanguage(): Language {
  return usePreferences((preferences) => preferences.language);
}

export function useRightToLeft(): boolean {
  return useLanguage() === 'ar';
}

export function useDeliverTo(): string | null {
  return usePreferences((preferences) => preferences.deliverTo);
}
