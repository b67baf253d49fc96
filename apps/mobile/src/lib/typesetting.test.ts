import { bindMeasures, isolateMeasures } from './typesetting';

const marked = (text) =>
  text
    .replace(/\u2066/g, '[')
    .replace(/\u2069/g, ']')
    .replace(/\u00a0/g, '~');

test.each([
  ['صينية 600×400 مم', 'صينية [600×400] مم'],
  ['طاولة 120 × 70 × 85,5', 'طاولة [120 × 70 × 85,5]'],
  ['مبرد -2/+8 °C', 'مبرد [-2/+8 °C]'],
  ['حتى -18 درجة', 'حتى [-18] درجة'],
  ['الطلبية C-2041', 'الطلبية C-2041'],
  ['اتصل \u2066+212 6\u2069', 'اتصل [+212 6]'],
])('a measure keeps its order in %s', (text, expected) => {
  expect(marked(isolateMeasures(text))).toBe(expected);
});

test('a name breaks between words, not inside a measure', () => {
  expect(marked(bindMeasures('Four 6 niveaux GN 2/3 inox 435 × 315'))).toBe(
    'Four 6~niveaux GN~2/3 inox 435~×~315',
  );
});
