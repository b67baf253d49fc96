import { LISTING_SECTIONS } from '@tajhiz/contract';
import { expect, test } from 'vitest';
import { addListing, addSeller, newAdministrator } from '../support';
import { serverForFile } from '../support/serverForFile';

const server = await serverForFile('demo');
const list = (query) => server.guest.listListings({ query });
const prices = async (query) =>
  (await list(query)).items.map(({ priceMad, priceUnit }) => `${priceMad} ${priceUnit}`);

test('the demo has at least four listings with pictures in each section', async () => {
  for (const section of LISTING_SECTIONS) {
    const { items } = await list({ section });
    const pictured = items.filter((item) => item.section === section && item.imageKeys.length > 0);
    expect(pictured.length).toBeGreaterThanOrEqual(4);
  }
});

test('search forgives a typo, reads Arabic, takes the filters, and finds nothing for no word', async () => {
  const titles = async (query) => (await list(query)).items.map(({ title }) => title);
  const training = 'Formation barista dans votre établissement';
  expect(await titles({ q: 'formaton barista' })).toContain(training);
  expect(await titles({ q: 'تكوين باريستا' })).toContain(training);
  expect(await titles({ q: 'formation barista', city: 'fes' })).not.toContain(training);
  expect(await list({ q: '' })).toEqual({ items: [], total: 0 });
});

test('prices in different units are never compared', async () => {
  const vendor = await addSeller(server);
  for (const [priceMad, priceUnit] of [
    ['900.00', 'per_day'],
    ['300.00', 'per_day'],
    ['500.00', 'per_month'],
    [null, 'on_quote'],
  ]) {
    await addListing(server, { vendorId: vendor, priceMad, priceUnit });
  }
  const query = { vendor, section: 'rental' };
  expect(await prices({ ...query, maxPrice: '600' })).toEqual(['300.00 per_day']);
  expect(await prices({ ...query, minPrice: '400', priceUnit: 'per_month' })).toEqual([
    '500.00 per_month',
  ]);
  expect(await prices({ ...query, sort: 'price' })).toEqual([
    '300.00 per_day',
    '900.00 per_day',
    '500.00 per_month',
    'null on_quote',
  ]);
});

test('pages hold 20 listings and repeat none', async () => {
  const pages = await Promise.all([1, 2, 3, 4].map((page) => list({ page })));
  const ids = pages.flatMap(({ items }) => items.map(({ id }) => id));
  expect(pages[0].items).toHaveLength(20);
  expect(pages.map(({ total }) => total)).toEqual(pages.map(() => new Set(ids).size));
});

test.each(['listings', 'vendors'])(
  'a listing is hidden once its row in %s is inactive',
  async (table) => {
    const { id, vendorId } = await addListing(server);
    const isProvider = async () =>
      (await server.guest.listProviders()).items.some((one) => one.id === vendorId);
    expect(await isProvider()).toBe(true);
    await server.sql(`update ${table} set active = false where id = any($1)`, [[id, vendorId]]);
    expect((await list({ vendor: vendorId })).total).toBe(0);
    expect(await isProvider()).toBe(false);
    await expect(server.guest.readListing({ params: { id } })).rejects.toMatchObject({
      status: 404,
    });
  },
);

test('search follows a city’s names and spellings when they are edited', async () => {
  const { api } = await newAdministrator(server);
  const body = { name: 'Zaouiat Ifrane', nameAr: 'زاوية إفران', spellings: 'Ouaoumana' };
  const params = await api.addCity({ body });
  const { id } = await addListing(server, { city: params.id });
  const found = async (q) => (await list({ q })).items.map((item) => item.id);
  await api.editCity({ params, body });
  expect(await found('ouaoumana')).toEqual([id]);
  await api.editCity({ params, body: { ...body, spellings: 'Tighboula' } });
  expect([await found('tighboula'), await found('ouaoumana')]).toEqual([[id], []]);
});
