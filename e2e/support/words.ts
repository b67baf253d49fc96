import type { Page } from '@playwright/test';
import { createInstance } from 'i18next';
import { readdirSync, readFileSync } from 'node:fs';

function localeOf(language: 'fr' | 'ar') {
  const folder = new URL(`../../apps/mobile/src/locales/${language}/`, import.meta.url);
  const areas = readdirSync(folder)
    .filter((file) => file.endsWith('.json'))
    .map((file) => [file.slice(0, -5), JSON.parse(readFileSync(new URL(file, folder), 'utf8'))]);
  return Object.fromEntries(areas);
}

/** Every phrase of a language, by its key. */
export function phrasesIn(language: 'fr' | 'ar') {
  const under = (tree: object, prefix = ''): [string, string][] =>
    Object.entries(tree).flatMap(([name, value]) =>
      typeof value === 'string' ? [[prefix + name, value]] : under(value, `${prefix}${name}.`),
    );
  return new Map<string, string>(under(localeOf(language)));
}

/** The app's own `t`, so that one journey can run in either language. */
export function wordsIn(language: 'fr' | 'ar') {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    resources: { [language]: { translation: localeOf(language) } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return i18n.t;
}

/** Text on the screen in front. Those under it stay in the page, where `getByText` finds them too. */
export function shown(page: Page, text: string | RegExp) {
  return page.getByText(text).and(page.locator(':visible:not([aria-hidden="true"] *)'));
}
