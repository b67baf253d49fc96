import { PICTURE_WIDTHS, PRODUCT_SORTS } from '@tajhiz/contract';
import { dependsOnPremises, judgeFit, NO_PREMISES, readFacts } from '@tajhiz/specs';
import { createHash, randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { serverForFile } from '../support/serverForFile';

const server = await serverForFile('demo');
const { guest } = server;
const categories = (await guest.listCategories()).items;
const idOf = (name) => categories.find((category) => category.name === name).id;

async function everyPage(query) {
  const items = [];
  for (let page = 1; ; page++) {
    const answer = await guest.listProducts({ query: { ...query, page } });
    items.push(...answer.items);
    if (answer.items.length > 0) continue;
    expect(items).toHaveLength(answer.total);
    return items;
  }
}

const sheetOf = async (q) =>
  guest.readProduct({ params: { id: (await guest.listProducts({ query: { q } })).items[0].id } });

describe('lists', () => {
  it('counts in each category the products that it lists', async () => {
    for (const { id, productCount, imageKey } of categories) {
      expect((await guest.listProducts({ query: { category: id } })).total).toBe(productCount);
      expect(imageKey).not.toBeNull();
    }
    const [{ count }] = await server.sql('select count(*) from products');
    const roots = categories.filter((category) => category.parentId === null);
    expect(roots.reduce((sum, root) => sum + root.productCount, 0)).toBe(count);
  });

  it.each(PRODUCT_SORTS)('neither repeats nor skips a product when paging by %s', async (sort) => {
    const category = idOf('Cuisine');
    const shelf = await everyPage({ category, sort });
    const found = await everyPage({ q: 'inox', sort });
    for (const items of [shelf, found]) {
      expect(items.length).toBeGreaterThan(40);
      expect(new Set(items.map((item) => item.id)).size).toBe(items.length);
      const prices = items.map((item) => Number(item.lowestPriceMad));
      const direction = { price: 1, price_desc: -1 }[sort] ?? 0;
      expect(prices).toEqual(prices.toSorted((a, b) => direction * (a - b)));
    }
    // A filter that excludes nothing takes the other query to the same list.
    expect(await everyPage({ category, sort, minPrice: '0,01' })).toEqual(shelf);
  });

  it('keeps exactly what fits the premises', async () => {
    const category = idOf('Cuisine');
    const all = await everyPage({ category });
    for (const premises of [
      { supply: 'single_phase', amperes: 16, doorMm: 800 },
      { supply: 'three_phase', gas: 'none' },
      { gas: 'butane' },
    ]) {
      const fitting = all.filter(
        ({ facts, family }) =>
          dependsOnPremises(facts, family) &&
          (judgeFit(facts, family, { ...NO_PREMISES, ...premises })?.verdict ?? 'fits') === 'fits',
      );
      expect(fitting.length).toBeGreaterThan(5);
      expect(await everyPage({ category, ...premises })).toEqual(fitting);
    }
  });

  it('counts no spare part as fitting', async () => {
    const category = idOf('Pièces');
    expect(await everyPage({ category })).not.toEqual([]);
    expect(await everyPage({ category, doorMm: 800 })).toEqual([]);
  });
});

describe('facets', () => {
  it('counts for each option what choosing it would list, under the other filters', async () => {
    const query = { category: idOf('Fours'), maxPrice: '60000', spec: ['phases:1', 'levels:6'] };
    const { family, facets, total } = await guest.countFacets({ query });
    const totalWith = async (spec) =>
      (await guest.listProducts({ query: { ...query, spec } })).total;
    expect(family).toBe('oven');
    expect(total).toBe(await totalWith(query.spec));
    for (const id of ['levels', 'trayFormat', 'widthMm']) {
      const { options, lacking } = facets.find((facet) => facet.id === id);
      const others = query.spec.filter((token) => !token.startsWith(id));
      for (const { token, count } of options)
        expect(await totalWith([...others, token])).toBe(count);
      const stating = await totalWith([...others, ...options.map((option) => option.token)]);
      expect(lacking).toBe((await totalWith(others)) - stating);
    }
  });

  it('takes the family from what was searched for, and not from its parts', async () => {
    const familyOf = async (q) => (await guest.countFacets({ query: { q } })).family;
    expect(await familyOf('frigo')).toBe('fridge');
    expect(await familyOf('fm-623')).toBe('oven');
    expect(await familyOf('joint four')).toBe('spare_part');
  });

  it('takes no wildcard in a token', async () => {
    expect((await guest.listProducts({ query: { spec: ['levels:%'] } })).total).toBe(0);
  });
});

describe('a product', () => {
  it('has its specifications as written, their facts and its offers by price', async () => {
    const oven = await sheetOf('FM-623');
    const [row] = await server.sql('select specs from products where id = $1', [oven.id]);
    expect(oven.specs).toEqual(row.specs);
    expect(oven.facts).toEqual(readFacts(row.specs));
    expect(oven).toMatchObject({ family: 'oven', offerCount: 4, lowestPriceMad: '28900.00' });
    expect(oven.offers[0]).toMatchObject({ vendorName: 'Anfa Cuisines Pro', priceMad: '28900.00' });
    expect((await guest.listOffers({ params: { id: oven.id } })).items).toEqual(oven.offers);
  });

  it('lists its parts, each of which names it in turn', async () => {
    const oven = await sheetOf('FM-623');
    expect(oven.parts.map((part) => part.model)).toContain('JP-623');
    for (const { id } of oven.parts) {
      const { machines } = await guest.readProduct({ params: { id } });
      expect(machines.map((machine) => machine.id)).toContain(oven.id);
    }
  });

  it('is a 404 when there is none', async () => {
    const params = { id: randomUUID() };
    await expect(guest.readProduct({ params })).rejects.toMatchObject({ status: 404 });
    await expect(guest.listOffers({ params })).rejects.toMatchObject({ status: 404 });
  });
});

describe('pictures', () => {
  const get = (path) => fetch(`${server.url}/media/${path}`);

  it('serves a drawing as WebP at the next fixed width, to be cached for good', async () => {
    const answer = await get('combi-oven?w=300');
    expect(answer.headers.get('content-type')).toBe('image/webp');
    expect(answer.headers.get('cache-control')).toContain('immutable');
    const picture = await sharp(await answer.arrayBuffer()).metadata();
    expect(picture).toMatchObject({ format: 'webp', width: 384 });
    const widest = await (await get('combi-oven?w=99999')).arrayBuffer();
    expect((await sharp(widest).metadata()).width).toBe(PICTURE_WIDTHS.at(-1));
  });

  it('keeps a busy photograph light enough for a list of twenty', async () => {
    const grain = Buffer.concat(
      Array.from({ length: 3750 }, (_, index) => createHash('sha256').update(`${index}`).digest()),
    ).map((byte) => 96 + (byte >> 2));
    const photo = await sharp(grain, { raw: { width: 200, height: 200, channels: 3 } })
      .png()
      .toBuffer();
    await server.sql(
      "insert into images (key, bytes, media_type) values ('busy', $1, 'image/png')",
      [photo],
    );
    const usual = await sharp(photo).resize(192).webp({ quality: 80, effort: 2 }).toBuffer();
    expect(usual.length).toBeGreaterThan(8000);
    expect((await (await get('busy?w=192')).arrayBuffer()).byteLength).toBeLessThan(8000);
  });

  it('refuses an unknown key, a path and a bad width, and lets none be cached', async () => {
    const answers = await Promise.all(['nothing', '..%2Fsecret', 'fryer?w=abc'].map(get));
    expect(answers.map((answer) => answer.status)).toEqual([404, 422, 422]);
    expect(answers[0].headers.get('cache-control') ?? '').not.toContain('immutable');
  });
});
