import * as arabic from './ar';
import * as french from './fr';

const PLURAL = /_(zero|one|two|few|many|other)$/;

function flatten(tree, prefix = '') {
  return Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flatten(value, `${prefix}${name}.`),
  );
}

const texts = { fr: new Map(flatten(french)), ar: new Map(flatten(arabic)) };
const stems = (language) => new Set([...texts[language].keys()].map((k) => k.replace(PLURAL, '')));
const missingFrom = (have, wanted) => [...wanted].filter((key) => !have.has(key));

test('both languages have the same keys', () => {
  expect(missingFrom(stems('ar'), stems('fr'))).toEqual([]);
  expect(missingFrom(stems('fr'), stems('ar'))).toEqual([]);
});

test.each([
  ['fr', ['one', 'other']],
  ['ar', ['zero', 'one', 'two', 'few', 'many', 'other']],
])('every plural has all of its forms in %s', (language, forms) => {
  const plurals = [...texts.fr.keys(), ...texts.ar.keys()].filter((key) => PLURAL.test(key));
  const wanted = plurals.flatMap((key) => forms.map((form) => key.replace(PLURAL, `_${form}`)));
  expect(missingFrom(texts[language], new Set(wanted))).toEqual([]);
});

test('a translation takes the same values as its French', () => {
  // Arabic says one and two in words, so the count may be left out.
  const valuesIn = (text) => String(text.match(/{{(?!count)\w+/g)?.sort() ?? []);
  const differing = [...texts.fr].filter(
    ([key, text]) => texts.ar.has(key) && valuesIn(text) !== valuesIn(texts.ar.get(key)),
  );
  expect(differing).toEqual([]);
});

test('an error code is translated by one area only', () => {
  const codes = Object.values(french).flatMap((area) => Object.keys(area.errors));
  expect(codes.filter((code, index) => codes.indexOf(code) !== index)).toEqual([]);
});
