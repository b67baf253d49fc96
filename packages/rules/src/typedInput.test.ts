import { expect, it } from 'vitest';
import { checkDigitsHold, foldText, formatPhone, readIce, readPhone, readRib, spellDate } from '.';

it.each([
  '06 12 34 56 78',
  '0612-345678',
  '+212 6 12 34 56 78',
  '00212612345678',
  '+212 (0)6 12 34 56 78',
  '212612345678',
  '٠٦١٢٣٤٥٦٧٨',
])('reads the phone number %s', (typed) => expect(readPhone(typed)).toBe('+212612345678'));

it('takes landlines and refuses what is not a number', () => {
  expect(formatPhone(readPhone('05.35.62.10.10'))).toBe('05 35 62 10 10');
  expect(['06 12', 'appelez le 0612345678', ''].map(readPhone)).toEqual([null, null, null]);
});

it('enforces the length of an ICE and a RIB, and keeps leading zeros', () => {
  expect(readIce('ICE : 001 234 567 0000 62')).toBe('001234567000062');
  expect(readIce('1234567000062')).toBeNull();
  expect(readRib('007 780 0001234567890123 45')).toBe('007780000123456789012345');
  expect([checkDigitsHold('000000000000097'), checkDigitsHold('000000000000098')]).toEqual([
    true,
    false,
  ]);
});

it('folds accents, ligatures, Arabic marks and letter variants', () => {
  expect(foldText('  Œuf  RÉFRIGÉRÉ d’été ')).toBe("oeuf refrigere d'ete");
  expect(foldText('آلَة القهـوة ٢')).toBe('اله القهوه 2');
});

it('spells dates in UTC, with Moroccan month names and Western digits', () => {
  expect(spellDate('2027-07-31T23:30:00Z', 'fr', 'moment')).toBe('31 juillet 2027, 23:30');
  expect(spellDate('2027-08-01T00:10:00Z', 'ar', 'day')).toBe('1 غشت 2027');
});
