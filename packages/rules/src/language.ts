export const LANGUAGES = ['fr', 'ar'] as const;
export type Language = (typeof LANGUAGES)[number];
export const DEFAULT_LANGUAGE: Language = 'fr';

/** Catalog text is always in French and sometimes in Arabic too. */
export function inLanguage(language: Language, french: string, arabic: string | null): string {
  return language === 'ar' && arabic ? arabic : french;
}
