/**
 * Money is whole centimes in arithmetic and a string with two decimals on the wire and in SQL.
 * A fraction of a dirham never passes through a float.
 */
import type { Language } from './language';
import { foldText, isolateLtr } from './text';

export const WIRE_AMOUNT = /^\d{1,13}\.\d{2}$/;
/** What a decimal(10,2) column holds. */
export const MAX_PRICE_CENTIMES = 99_999_999_99;
export const CURRENCY_MARK: Record<Language, string> = { fr: 'MAD', ar: 'د.م.' };

const NO_BREAK_SPACE = '\u00a0';

/** `"1250.00"` → `125000`. */
export function toCentimes(mad: string): number {
  if (!WIRE_AMOUNT.test(mad)) throw new RangeError('An amount must have exactly two decimals');
  return Number(mad.replace('.', ''));
}

/** `125000` → `"1250.00"`. */
export function toMad(centimes: number): string {
  if (!Number.isSafeInteger(centimes) || centimes < 0) {
    throw new RangeError('An amount must be a whole, non-negative number of centimes');
  }
  const digits = String(centimes).padStart(3, '0');
  return `${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

/** `"1250.00"` → `1 250,00`. Intl is no use here: its separators differ in fr, fr-MA and ar. */
export function formatFigure(mad: string): string {
  return mad.replace('.', ',').replace(/\B(?=(\d{3})+,)/g, NO_BREAK_SPACE);
}

/** `1 250,00 MAD` or `1 250,00 د.م.`, safe to put inside a sentence. */
export function formatMad(mad: string, language: Language): string {
  const figure = language === 'ar' ? isolateLtr(formatFigure(mad)) : formatFigure(mad);
  return `${figure}${NO_BREAK_SPACE}${CURRENCY_MARK[language]}`;
}

/** The part of a VAT-inclusive amount that is not tax, to the nearest centime. */
export function beforeVat(centimes: number, vatPercent: number): number {
  const divisor = BigInt(Math.round((100 + vatPercent) * 100));
  return Number((BigInt(centimes) * 20_000n + divisor) / (2n * divisor));
}

/** An amount before tax with its VAT added, to the nearest centime. */
export function withVat(centimes: number, vatPercent: number): number {
  const factor = BigInt(Math.round((100 + vatPercent) * 100));
  return Number((BigInt(centimes) * factor + 5_000n) / 10_000n);
}

export type AmountProblem = 'not_an_amount' | 'ambiguous_amount' | 'amount_too_large';
export type AmountReading = { centimes: number } | { problem: AmountProblem };

const CURRENCY_WORD = /^(mad|dhs?)\.? ?| ?(mad|dhs?|dirhams?|درهم|دراهم|د\.? ?م)\.?$/g;
const SPELLINGS = [
  /^(\d+)(?:[.,](\d{0,2}))?$/,
  /^(\d{1,3}(?:[ ']\d{3})+)(?:[.,](\d{0,2}))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d{0,2}))?$/,
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{0,2}))?$/,
];

/** Reads an amount as people type it. `1.250` may be 1,25 or 1 250, so it is refused, not guessed. */
export function readAmount(typed: string): AmountReading {
  const text = foldText(typed).replace(CURRENCY_WORD, '');
  if (/^\d{1,3}[.,]\d{3}$/.test(text)) return { problem: 'ambiguous_amount' };
  for (const spelling of SPELLINGS) {
    const [, dirhams, fraction = ''] = spelling.exec(text) ?? [];
    if (dirhams === undefined) continue;
    const centimes = Number(dirhams.replace(/\D/g, '') + fraction.padEnd(2, '0'));
    return centimes > MAX_PRICE_CENTIMES ? { problem: 'amount_too_large' } : { centimes };
  }
  return { problem: 'not_an_amount' };
}
