import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  beforeVat,
  formatMad,
  MAX_PRICE_CENTIMES,
  readAmount,
  toCentimes,
  toMad,
  withVat,
} from './money';

const centimes = fc.integer({ min: 0, max: MAX_PRICE_CENTIMES });
const seeded = { seed: 212 };

describe('money', () => {
  it('crosses the wire unchanged', () => {
    fc.assert(
      fc.property(centimes, (amount) => toCentimes(toMad(amount)) === amount),
      seeded,
    );
  });

  it('reads back what it formats, in both languages', () => {
    fc.assert(
      fc.property(centimes, fc.constantFrom('fr', 'ar'), (amount, language) => {
        expect(readAmount(formatMad(toMad(amount), language))).toEqual({ centimes: amount });
      }),
      seeded,
    );
  });

  it('writes groups and the currency with no-break spaces', () => {
    expect(formatMad('1250.00', 'fr')).toBe('1\u00a0250,00\u00a0MAD');
    expect(formatMad('1234567.50', 'ar')).toBe('\u20661\u00a0234\u00a0567,50\u2069\u00a0د.م.');
  });

  it('takes off the VAT that it added', () => {
    fc.assert(
      fc.property(centimes, fc.constantFrom(0, 5.5, 7, 10, 14, 20), (amount, rate) => {
        expect(beforeVat(withVat(amount, rate), rate)).toBe(amount);
      }),
      seeded,
    );
    expect(withVat(256, 5.5)).toBe(270);
    expect(beforeVat(120_000, 20)).toBe(100_000);
  });

  it.each([
    ['12,50', 1250],
    ['12.5', 1250],
    ['12 500,00 DH', 1_250_000],
    ['MAD 1,800.00', 180_000],
    ['1.800,5 dhs', 180_050],
    ['1.250.000', 125_000_000],
    ['١٢٥٠٫٥٠ درهم', 125_050],
    ['3\u202f400', 340_000],
  ])('reads %s', (typed, expected) => {
    expect(readAmount(typed)).toEqual({ centimes: expected });
  });

  it.each([
    ['1.250', 'ambiguous_amount'],
    ['1,800', 'ambiguous_amount'],
    ['12 50', 'not_an_amount'],
    ['-5', 'not_an_amount'],
    ['sur devis', 'not_an_amount'],
    ['', 'not_an_amount'],
    ['100000000', 'amount_too_large'],
  ])('refuses %s', (typed, problem) => {
    expect(readAmount(typed)).toEqual({ problem });
  });
});
