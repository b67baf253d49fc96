/**
 * Morocco has kept UTC+0 since 2026-09-20. Node 20 and older phones do not know that and show
 * Africa/Casablanca an hour late, so every date is formatted here, in UTC.
 */
import dayjs from 'dayjs';
import moroccanArabic from 'dayjs/locale/ar-ma.js';
import french from 'dayjs/locale/fr.js';
import utc from 'dayjs/plugin/utc.js';
import type { Language } from './language';

dayjs.extend(utc);

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const LOCALES = { fr: french, ar: moroccanArabic };
const PATTERNS = {
  day: 'D MMMM YYYY',
  dayInYear: 'D MMMM',
  moment: 'D MMMM YYYY, HH:mm',
  month: 'MMMM YYYY',
  shortMonth: 'MMM',
  numeric: 'DD/MM/YYYY',
  time: 'HH:mm',
};
export type DateStyle = keyof typeof PATTERNS;

export function spellDate(
  at: Date | string | number,
  language: Language,
  style: DateStyle,
): string {
  return dayjs.utc(at).locale(LOCALES[language]).format(PATTERNS[style]);
}

export function shiftDate(at: Date, milliseconds: number): Date {
  return new Date(at.getTime() + milliseconds);
}
