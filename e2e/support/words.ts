import type { Page } from '@playwright/test';
import { createInstance } from 'i18next';
import { readdirSync, readFileSync } from 'node:fs';

/** The app's own `t`, so that one journey can run in either language. */
export function wordsIn(language: 'fr' | 'ar') {
  const folder = new URL(`../../apps/mobile/src/locales/${language}/`, import.meta.url);
  const areas = readdirSync(folder)
    .filter((file) => file.endsWith('.json'))
    .map((file) => [file.slice(0, -5), JSON.parse(readFileSync(new URL(file, folder), 'utf8'))]);
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    resources: { [language]: { translation: Object.fromEntries(areas) } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return i18n.t;
}

/** Text on the screen in front. Those under it stay in the page, where `getByText` finds them too. */
export function shown(page: Page, text: string | RegExp) {
  return page.getByText(text).and(page.locator(':visible:not([aria-hidden="true"] *)'));
}
