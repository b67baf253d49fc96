import { expect, it } from 'vitest';
import {
  emailedCodeField,
  emailField,
  freeText,
  iceField,
  lineOfText,
  orBlank,
  phoneField,
  routeTable,
  typedAmountField,
} from '.';

const problemWith = (field, value) =>
  field.safeParse(value).error?.issues.map((issue) => issue.message);

it('gives each problem as one code', () => {
  expect(problemWith(lineOfText(2, 5), undefined)).toEqual(['required']);
  expect(problemWith(lineOfText(2, 5), '  ')).toEqual(['required']);
  expect(problemWith(lineOfText(2, 5), 'a')).toEqual(['too_short']);
  expect(problemWith(lineOfText(2, 5), 'abcdef')).toEqual(['too_long']);
  expect(problemWith(emailField, '')).toEqual(['required']);
  expect(problemWith(emailField, 'cafe@')).toEqual(['invalid_email']);
  expect(problemWith(phoneField, '06 12')).toEqual(['invalid_phone']);
  expect(problemWith(orBlank(iceField), '123')).toEqual(['invalid_ice']);
  expect(problemWith(typedAmountField, '1.250')).toEqual(['ambiguous_amount']);
});

it('reads fields as people type them', () => {
  expect(emailField.parse(' Cafe@Example.test ')).toBe('cafe@example.test');
  expect(emailedCodeField.parse('١٢٣ 456')).toBe('123456');
  expect(typedAmountField.parse('12 500,5 DH')).toBe('12500.50');
  expect([undefined, null, ' '].map((blank) => orBlank(iceField).parse(blank))).toEqual([
    null,
    null,
    null,
  ]);
});

it('drops what a database cannot store, and keeps emoji', () => {
  expect(lineOfText(1, 20).parse('a\u0000b\r\n c\ud800 ☕😀')).toBe('ab c ☕😀');
  expect(freeText(1, 20).parse(' a\r\nb ')).toBe('a\nb');
});

it('has one route for each method and path', () => {
  const addresses = Object.values(routeTable).map((route) => `${route.method} ${route.path}`);
  expect(new Set(addresses).size).toBe(addresses.length);
});
