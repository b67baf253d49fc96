import { foldText } from '@tajhiz/rules';
import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { parse } from 'yaml';
import { serverForFile } from '../support/serverForFile';

const server = await serverForFile('demo');
const kinds = parse(readFileSync(new URL('queries.yaml', import.meta.url), 'utf8'));
const search = (q, filters = {}) => server.guest.listProducts({ query: { q, ...filters } });

describe.each(Object.entries(kinds))('the first product for %s queries', (_, cases) => {
  it.each(Object.entries(cases))('%s', async (q, first) => {
    const { items } = await search(q);
    expect(foldText(items[0]?.name ?? '')).toMatch(new RegExp(first));
  });
});

const names = ({ items }) => items.map((item) => item.name);

describe('ranking', () => {
  it.each(['FM-623', 'fm623', 'fm 623', 'Ourika FM.623', 'four fm-623'])(
    'puts the exact model first for %s',
    async (q) => expect((await search(q)).items[0].model).toBe('FM-623'),
  );

  it.each(['four mixte', 'lave vaisselle frontal', 'friteuse', 'frigo', 'moulin'])(
    'puts every machine before its parts and cleaners for %s',
    async (q) => {
      const families = (await search(q)).items.map((item) => item.family);
      const isSupply = families.map((family) => ['spare_part', 'hygiene'].includes(family));
      expect(isSupply[0]).toBe(false);
      expect(isSupply).toEqual(isSupply.toSorted());
    },
  );

  it('puts a whole word before a longer one, and a name before a synonym', async () => {
    expect(names(await search('four')).join()).not.toContain('Fourchette');
    expect(names(await search('tabouret')).join()).not.toContain('Chaise');
    expect(names(await search('cafe'))[0]).toMatch(/^Machine à café/);
    expect(names(await search('mixeur'))[0]).toMatch(/^Mixeur/);
  });
});

describe('corrections', () => {
  it('says how it respelt the query', async () => {
    expect((await search('Chaises terasse')).correction).toBe('Chaises terrasse');
  });

  it.each(['tour', 'four mi', 'frigo', 'bainmarie', 'FM-624', '6233', 'voiture'])(
    'leaves %s as typed',
    async (q) => expect((await search(q)).correction).toBeNull(),
  );

  it('does not take one code for another', async () => {
    expect((await search('FM-624')).total).toBe(0);
  });

  it('tells of no correction to a word that it then left out', async () => {
    expect(await search('tlaja kbira')).toMatchObject({
      correction: null,
      ignoredWords: ['kbira'],
    });
  });

  it('names the words that it left out', async () => {
    const page = await search('chaise xylophone');
    expect(page.ignoredWords).toEqual(['xylophone']);
    expect(page.total).toBe((await search('chaise')).total);
  });
});

describe('measures', () => {
  it('finds ovens marked 230 V for 220v, until the buyer removes the measure', async () => {
    const page = await search('four mixte 220v');
    expect(page.measures).toEqual([{ typed: '220v', token: expect.any(String), applied: true }]);
    const ovens = page.items.filter((item) => item.family === 'oven');
    expect(new Set(ovens.map((oven) => oven.facts.supplyV))).toEqual(new Set([230]));

    const removed = await search('four mixte 220v', { without: [page.measures[0].token] });
    expect(removed).toEqual(await search('four mixte'));
  });

  it('drops only the measure that nothing matches, in the list and its facets alike', async () => {
    const q = 'four mixte 110v 6 niveaux';
    const page = await search(q);
    expect(page.measures.map(({ typed, applied }) => [typed, applied])).toEqual([
      ['110v', false],
      ['6 niveaux', true],
    ]);
    expect(names(page)).toEqual(names(await search('four mixte 6 niveaux')));
    expect((await server.guest.countFacets({ query: { q } })).total).toBe(page.total);
  });

  it('keeps a measure when it is a filter that leaves nothing', async () => {
    const page = await search('four mixte 400v', { maxPrice: '1' });
    expect(page).toMatchObject({ total: 0, measures: [{ applied: true }] });
    expect(page.suggestions[0].name).toBe('Fours mixtes');
  });
});

it('acceptance check 10: a price filter narrows "four mixte"', async () => {
  const [all, some] = [
    await search('four mixte'),
    await search('four mixte', { minPrice: '40 000' }),
  ];
  expect(some.total).toBeGreaterThan(0);
  expect(some.total).toBeLessThan(all.total);
  for (const item of some.items) expect(Number(item.lowestPriceMad)).toBeGreaterThanOrEqual(40_000);
});

describe('queries that mean nothing', () => {
  it.each(['', '  ', '?!', `'":*&|!()<->\\`, '%_', '\u0000', '😀', 'ـــ', 'zzzzqq'])(
    'answers %j with categories to try',
    async (q) => {
      const page = await search(q);
      expect(page).toMatchObject({ items: [], total: 0 });
      expect(page.suggestions).toHaveLength(4);
    },
  );

  it('refuses an enormous one', async () => {
    await expect(search('four '.repeat(500))).rejects.toMatchObject({ status: 422 });
  });

  it('never fails, whatever is typed', async () => {
    const piece = fc.oneof(
      fc.string({ unit: 'grapheme', maxLength: 4 }),
      fc.constantFrom(...`four de la l 9ahwa 220v 1,5 fm- gn 1/1 ال ء ﷺ ² ½ İ ' \\ * :`.split(' ')),
    );
    const query = fc.array(fc.tuple(piece, fc.constantFrom('', ' ')), { maxLength: 8 });
    await fc.assert(
      fc.asyncProperty(query, async (pieces) => {
        const q = pieces.flat().join('');
        const { total } = await search(q);
        expect((await server.guest.countFacets({ query: { q } })).total).toBe(total);
        await server.guest.listListings({ query: { q } });
      }),
      { seed: 7, numRuns: 150 },
    );
  });
});
