import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { factsVersion } from '../src';

const STORED_BY_THE_SERVER = [
  'card.ts',
  'derived.ts',
  'facets.ts',
  'fit.ts',
  'parts.ts',
  'query.ts',
];

it('knows the digest of its readers (after changing one, run `vitest run -u`)', async () => {
  const readers = readdirSync(new URL('../src/reading', import.meta.url));
  const code = [...readers.sort().map((name) => `reading/${name}`), ...STORED_BY_THE_SERVER]
    .map((path) => readFileSync(new URL(`../src/${path}`, import.meta.url), 'utf8'))
    .join('')
    .replace(/\s/g, '');
  const digest = createHash('sha256').update(code).digest('hex').slice(0, 12);
  await expect(`{ "digest": "${digest}" }\n`).toMatchFileSnapshot('../src/readers.json');
  expect(factsVersion()).toMatch(/^\w+-\w+$/);
});
