import type { Language } from './language';

/** The working name, set here and nowhere else. */
export const BRAND: Record<Language, string> = { fr: 'Tajhiz', ar: 'تجهيز' };
