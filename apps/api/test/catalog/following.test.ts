/** Lists and search after the catalog changes. */
import fc from 'fast-check';
import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { rebuildStaleIndex, refreshCatalog } from '../../src/catalog/refreshCatalog';
import { installVocabulary } from '../../src/search/vocabulary';
import { addOffer, addSeller, placeOrders } from '../support/ordering';
import { newBuyer } from '../support/people';
import { serverForFile } from '../support/serverForFile';
import { postgresUrl } from '../support/testDatabase';

const server = await serverForFile('empty');
const { db } = server.services;
const list = (query, on = server) => on.guest.listProducts({ query });
const edit = (statement, changes = {}) =>
  db.asOffice(async (tx) => {
    await statement.execute(tx);
    await refreshCatalog(tx, changes);
  });

/** A product in a category of its own, with an offer from a new vendor for each set of columns. */
async function addProduct(name, ...terms) {
  const offers = [];
  for (const columns of terms) {
    offers.push(await addOffer(server, { name, productId: offers[0]?.productId, ...columns }));
  }
  const id = offers[0].productId;
  await db.asOffice((tx) => refreshCatalog(tx, { productIds: [id] }));
  const { categoryId } = await server.guest.readProduct({ params: { id } });
  return { id, category: categoryId, offers };
}

it('meets the vendor, price and stock filters with one and the same offer', async () => {
  const vendorIds = [await addSeller(server), await addSeller(server), await addSeller(server)];
  const { id, category, offers } = await addProduct(
    'Sorbetière',
    ...vendorIds.map((vendorId) => ({ vendorId })),
  );
  const price = fc.integer({ min: 1, max: 5 });
  const maybe = (value) => fc.option(value, { nil: undefined });
  const terms = fc.record({ price, stock: fc.nat(1), active: fc.boolean() });
  const filters = fc.record({
    vendor: maybe(fc.constantFrom(...vendorIds)),
    minPrice: maybe(price.map(String)),
    maxPrice: maybe(price.map(String)),
    inStock: maybe(fc.boolean()),
    q: maybe(fc.constant('sorbetiere')),
  });
  const property = fc.asyncProperty(
    fc.tuple(terms, terms, terms),
    fc.array(filters, { minLength: 6, maxLength: 6 }),
    async (state, queries) => {
      for (const [at, { price, stock, active }] of state.entries()) {
        await server.sql(
          'update offers set price_mad = $2, on_hand = $3, active = $4 where id = $1',
          [offers[at].id, price, stock, active],
        );
      }
      const onSale = state.filter((offer) => offer.active);
      for (const query of queries) {
        const { vendor, minPrice = 0, maxPrice = 9, inStock } = query;
        const passing = state
          .filter((offer, at) => offer.active && (vendor ?? vendorIds[at]) === vendorIds[at])
          .filter(
            ({ price, stock }) => price >= minPrice && price <= maxPrice && (stock || !inStock),
          );
        const lowestPriceMad = `${Math.min(...passing.map((offer) => offer.price))}.00`;
        expect(await list({ ...query, category })).toMatchObject({
          total: Math.min(passing.length, 1),
          items: passing.length ? [{ id, lowestPriceMad, offerCount: onSale.length }] : [],
        });
      }
      const sellers = await server.guest.listVendors({ query: { category } });
      expect(sellers.items).toHaveLength(onSale.length);
    },
  );
  await fc.assert(property, { seed: 7, numRuns: 30 });
});

it('follows a checkout that sells out and its cancellation, and ignores one that does not', async () => {
  const { category, offers } = await addProduct('Gaufrier', { onHand: 3 });
  const { api } = await newBuyer(server);
  const edition = () => server.sql('select max(edition) from catalog_changes');
  const before = await edition();
  await placeOrders(api, [[offers[0], 2]]);
  expect(await edition()).toEqual(before);

  const { orders } = await placeOrders(api, [[offers[0], 1]]);
  expect((await list({ category, inStock: true })).total).toBe(0);
  expect((await list({ category })).items).toMatchObject([{ inStock: false }]);
  await api.cancelOwnOrder({ params: { id: orders[0].id } });
  expect((await list({ category, inStock: true })).total).toBe(1);
});

it('hides the offers of a vendor that a job leaves unattended', async () => {
  const { id, category, offers } = await addProduct('Samovar', { priceMad: '50.00' }, {});
  const abandon = ({ vendorId }) =>
    db.asJobs((tx) => sql`update vendors set unattended = true where id = ${vendorId}`.execute(tx));
  await abandon(offers[0]);
  expect((await list({ q: 'samovar' })).items).toMatchObject([{ lowestPriceMad: '100.00' }]);
  await abandon(offers[1]);
  expect(await list({ category })).toMatchObject({ items: [], total: 0 });
  const sheet = await server.guest.readProduct({ params: { id } });
  expect(sheet).toMatchObject({ lowestPriceMad: null, offerCount: 0, offers: [] });
});

it('follows a new name, a moved category and an archived product', async () => {
  const { id, category } = await addProduct('Yaourtière', {});
  const parent = await addProduct('Laiterie', {});
  const name = 'Écrémeuse "facts":{ \\';
  await edit(sql`update products set name = ${name} where id = ${id}`, { productIds: [id] });
  expect(await list({ q: 'ecremeuze' })).toMatchObject({
    correction: 'écrémeuse',
    items: [{ id }],
  });
  expect((await server.guest.readProduct({ params: { id } })).name).toBe(name);

  await edit(sql`update categories set parent_id = ${parent.category} where id = ${category}`, {
    categoryIds: [category],
  });
  await edit(sql`update categories set family = 'oven' where id = ${parent.category}`, {
    categoryIds: [parent.category],
  });
  const shelf = await list({ category: parent.category });
  expect(shelf).toMatchObject({ total: 2, items: [{ family: 'oven' }, { family: 'oven' }] });

  await edit(sql`update products set active = false where id = ${id}`, { productIds: [id] });
  expect((await list({ category: parent.category })).total).toBe(1);
  expect(await list({ q: 'ecremeuze' })).toMatchObject({ correction: null, total: 0 });
});

it('follows each change of a transaction, and none of one that rolls back', async () => {
  const [one, other] = [await addProduct('Wok', {}), await addProduct('Cloche', {})];
  const reprice = async (tx, price) => {
    for (const { id } of [one, other]) {
      await sql`update offers set price_mad = ${price} where product_id = ${id}`.execute(tx);
    }
  };
  await db.asOffice((tx) => reprice(tx, 7));
  await expect(
    db.asOffice((tx) => reprice(tx, 8).then(() => Promise.reject(new Error('undone')))),
  ).rejects.toThrow('undone');
  for (const { category } of [one, other]) {
    expect((await list({ category })).items).toMatchObject([{ lowestPriceMad: '7.00' }]);
  }
});

it('loads everything again when the log no longer goes back to what a server holds', async () => {
  const [missed, logged] = [await addProduct('Tamis', {}), await addProduct('Chinois', {})];
  await list({});
  await server.sql('update offers set price_mad = 7 where product_id = $1', [missed.id]);
  await server.sql(`select setval('catalog_editions', nextval('catalog_editions') + 10000)`);
  await server.sql('update offers set price_mad = 7 where product_id = $1', [logged.id]);
  expect(await server.sql('select ids from catalog_changes')).toEqual([{ ids: [logged.id] }]);
  for (const q of ['tamis', 'chinois']) {
    expect((await list({ q })).items).toMatchObject([{ lowestPriceMad: '7.00' }]);
  }
});

it('catches up after the database has failed it half way', async () => {
  const { id, category } = await addProduct('Spatule', {});
  await list({ category });
  await server.sql('update offers set price_mad = 7 where product_id = $1', [id]);
  await server.sql('revoke select on offers_on_sale from tajhiz_guest');
  await expect(list({ category })).rejects.toMatchObject({ status: 500 });
  await server.sql('grant select on offers_on_sale to tajhiz_guest');
  expect((await list({ category })).items).toMatchObject([{ lowestPriceMad: '7.00' }]);
});

it('shows a write to the very next request, however many others are in flight', async () => {
  const { id, category } = await addProduct('Mandoline', {});
  const other = postgresUrl ? await server.startTwin() : server;
  let isWriting = true;
  const readers = Array.from({ length: 4 }, async () => {
    while (isWriting) await list({ category }, other);
  });
  try {
    for (let price = 1; price <= 25; price++) {
      await server.sql('update offers set price_mad = $2 where product_id = $1', [id, price]);
      const { items } = await list({ category }, other);
      expect(items).toMatchObject([{ lowestPriceMad: `${price}.00` }]);
    }
  } finally {
    isWriting = false;
    await Promise.all(readers);
  }
});

it('uses an added synonym at once on every server, and keeps it through an upgrade', async () => {
  const { id } = await addProduct('Percolateur', {});
  const other = postgresUrl ? await server.startTwin() : server;
  expect((await list({ q: 'zemzouma' }, other)).total).toBe(0);
  await edit(sql`insert into search_vocabulary (term, added) values ('percolateur', '{zemzouma}')`);
  expect((await list({ q: 'zemzouma' }, other)).items).toMatchObject([{ id }]);

  await server.sql(`update installation set value = 'older' where key = 'vocabulary'`);
  await installVocabulary(server.services);
  expect((await list({ q: 'zemzouma' }, other)).items).toMatchObject([{ id }]);
});

it('derives the facts again when they were read by another release', async () => {
  const { id } = await addProduct('Étuve', {});
  const specs = JSON.stringify([{ key: 'Tension', value: '380 V' }]);
  await server.sql('update products set specs = $2 where id = $1', [id, specs]);
  await server.sql(`update installation set value = 'older' where key = 'index'`);
  await rebuildStaleIndex(server.services);
  expect((await server.guest.readProduct({ params: { id } })).facts).toEqual({ supplyV: 400 });
});

describe.runIf(postgresUrl)('writers at the same time', () => {
  it('are both followed when the first to write is the last to commit', async () => {
    const [slow, quick] = [await addProduct('Fouet', {}), await addProduct('Louche', {})];
    const reprice = (tx, { id }) =>
      sql`update offers set price_mad = 7 where product_id = ${id}`.execute(tx);
    const priceOf = async ({ category }) => (await list({ category })).items[0].lowestPriceMad;
    await db.asOffice(async (tx) => {
      await reprice(tx, slow);
      await refreshCatalog(tx, { productIds: [slow.id] });
      await db.asOffice((beside) => reprice(beside, quick));
      expect([await priceOf(slow), await priceOf(quick)]).toEqual(['100.00', '7.00']);
    });
    expect(await priceOf(slow)).toBe('7.00');
  });

  it('neither deadlock nor leave a product stale', async () => {
    const products = [
      await addProduct('Siphon', {}, {}, {}),
      await addProduct('Moule', {}, {}, {}),
    ];
    const productIds = products.map((product) => product.id);
    for (const onHand of [0, 5, 0, 5, 0]) {
      const waiting = [];
      const everyoneHasWritten = () =>
        new Promise((proceed) => waiting.push(proceed) === 3 && waiting.forEach((go) => go()));
      // Each has its own offer of both products, and they do not all take them in one order.
      const writers = [products, products.toReversed(), products].map((order, writer) =>
        (writer === 2 ? db.asOffice : db.asJobs)(async (tx) => {
          for (const { offers } of order) {
            await sql`update offers set on_hand = ${onHand} where id = ${offers[writer].id}`.execute(
              tx,
            );
          }
          await everyoneHasWritten();
          if (writer === 2) await refreshCatalog(tx, { productIds });
        }),
      );
      await Promise.all(writers);
      for (const { category, offers } of products) {
        for (const { vendorId: vendor } of offers) {
          expect((await list({ category, vendor, inStock: true })).total).toBe(Math.sign(onHand));
        }
      }
    }
  });
});
