import fc from 'fast-check';
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { shippedFile } from '../../src/paths';
import { stemsIn } from '../../src/search/text/normalise';

it.each([
  ['Armoires réfrigérées', 'armoire refrigere'],
  ['ŒUFS', 'oeuf'],
  ['plateaux à thé', 'plateau the'],
  ['Adoucisseur d’eau', "adoucisseur d'eau"],
  ['FM-623X', 'fm 623 x'],
  ['1,2 L', '1.2l'],
  ['carton de 1 000', 'carton 1000'],
  ['الثَّلاجات', 'ثلاجه'],
  ['آلات القهوة', 'الة ديال قهوه'],
  ['٦ مستويات', '6 مستويات'],
  ['ڤيترين', 'فيترين'],
])('reads %s as it reads %s', (one, other) => {
  expect(stemsIn(one)).not.toEqual([]);
  expect(stemsIn(one)).toEqual(stemsIn(other));
});

it.each([
  ['tour', 'four'],
  ['glace', 'glaçon'],
  ['1,2 L', '12 L'],
  ['GN 1/1 600', 'GN 1 1600'],
])('tells %s from %s', (one, other) => expect(stemsIn(one)).not.toEqual(stemsIn(other)));

it('gives stems that cannot be taken for a mark or a prefix', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (text) => {
      for (const stem of stemsIn(text)) expect(stem).toMatch(/^[\p{L}\d.]+$/u);
    }),
    { seed: 7, numRuns: 2000 },
  );
});

const SHAPES_THE_INDEX = [
  'text/normalise.ts',
  'text/document.ts',
  'text/match.ts',
  'indexing/productEntry.ts',
  'indexing/indexListings.ts',
  'rank.ts',
  '../../../../packages/rules/src/text.ts',
];

it('knows the digest of the code that shapes the index (after a change, run `vitest run -u`)', async () => {
  const code = SHAPES_THE_INDEX.map((path) =>
    readFileSync(shippedFile(`src/search/${path}`), 'utf8'),
  );
  const digest = createHash('sha256').update(code.join().replace(/\s/g, '')).digest('hex');
  await expect(`{ "digest": "${digest.slice(0, 12)}" }\n`).toMatchFileSnapshot(
    '../../src/search/indexing/format.json',
  );
});
