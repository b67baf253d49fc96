// Hermes has no Intl.PluralRules, and without them i18next silently picks wrong Arabic plurals.
import 'intl-pluralrules';
import { DEFAULT_LANGUAGE } from '@tajhiz/rules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import * as arabic from '@/locales/ar';
import * as french from '@/locales/fr';
import { usePreferences } from '@/stores/preferences';
import { applyDirection } from './direction';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof french };
  }
}

/** Components use `useTranslation`. This is for code that runs outside them. */
export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: usePreferences.getState().language,
  fallbackLng: DEFAULT_LANGUAGE,
  resources: { fr: { translation: { ...french } }, ar: { translation: { ...arabic } } },
  initAsync: false,
  interpolation: { escapeValue: false },
});

applyDirection(usePreferences.getState().language);

usePreferences.subscribe(({ language }, before) => {
  if (language === before.language) return;
  void i18n.changeLanguage(language);
  // Listeners run before the store is saved, and a reload must come after.
  queueMicrotask(() => applyDirection(language));
});
