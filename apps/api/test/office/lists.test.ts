import { expect, it } from 'vitest';
import { addOffer, addSeller, newAdministrator, openTrade } from '../support';
import { serverForFile } from '../support/serverForFile';

const server = await serverForFile('empty');
const { api } = await newAdministrator(server);

it('keeps its totals exact through additions, archiving, moves and folding', async () => {
  const { offer, order } = await openTrade(server);
  const archived = await addOffer(server, { vendorId: offer.vendorId });
  await addOffer(server);
  await server.sql('update offers set active = false where id = $1', [archived.id]);
  await server.sql('update products set active = false where id = $1', [archived.productId]);
  for (const status of ['placed', 'delivered', 'delivered', 'cancelled']) await order(status);

  const totalOf = async (list, query) => (await list({ query })).total;
  const totals = async () => [
    await totalOf(api.searchProducts, {}),
    await totalOf(api.searchProducts, { state: 'archived' }),
    await totalOf(api.searchOffers, {}),
    await totalOf(api.searchOffers, { state: 'archived', vendor: offer.vendorId }),
    (await api.openVendor({ params: { id: offer.vendorId } })).offerCount,
    await totalOf(api.searchOrders, {}),
    await totalOf(api.searchOrders, { status: 'delivered' }),
    await totalOf(api.searchOrders, { status: 'shipped' }),
  ];
  expect(await totals()).toEqual([2, 1, 2, 1, 1, 4, 2, 0]);
  await server.workers.runRecurring();
  expect(await totals()).toEqual([2, 1, 2, 1, 1, 4, 2, 0]);
  expect(await server.sql(`select from record_counts where state = 'delivered'`)).toHaveLength(1);
});

it('finds an offer by its reference or its product, once', async () => {
  const { id, vendorId } = await addOffer(server, { name: 'Salamandre SM-0450', sku: 'SM-0450/B' });
  const idsFor = async (query) => (await api.searchOffers({ query })).items.map((item) => item.id);
  for (const q of ['sm-0450', 'SM-0450/b', 'salam', '450 salamandre']) {
    expect(await idsFor({ q })).toEqual([id]);
  }
  expect(await idsFor({ q: '0/B', vendor: vendorId })).toEqual([id]);
  expect(await idsFor({ q: 'salam', vendor: await addSeller(server) })).toEqual([]);
});

it('says when a search stopped counting, and still pages to its end', async () => {
  const { productId, vendorId } = await addOffer(server, { name: 'Ramequin' });
  await server.sql(
    `with copies as (
       insert into products (category_id, name, brand, model, created_at)
       select category_id, name, brand, n, created_at from products, generate_series(1, 509) n
       where id = $1 returning id, created_at)
     insert into offers (product_id, vendor_id, price_mad, on_hand, delivery_days, updated_at)
     select id, $2, 10, 1, 1, created_at from copies`,
    [productId, vendorId],
  );
  for (const list of [api.searchProducts, api.searchOffers]) {
    const pageOf = (page) => list({ query: { q: 'ramequin', page } });
    expect(await pageOf(1)).toMatchObject({ total: 500, totalIsPartial: true });
    const last = await pageOf(26);
    expect([last.items.length, last.total, last.totalIsPartial]).toEqual([10, 510, false]);
  }
});

it('finds ended and open orders by number, vendor or business', async () => {
  const vendorId = await addSeller(server, { name: 'Comptoir Zéphyr' });
  const { order } = await openTrade(server, { vendorId });
  const numbers = [(await order('delivered')).number, (await order()).number].reverse();
  const search = (query) => api.searchOrders({ query });
  expect(await search({ q: 'zephyr snack' })).toMatchObject({
    items: numbers.map((number) => ({ number })),
    total: 2,
    totalIsPartial: false,
  });
  expect((await search({ q: numbers[1] })).items).toMatchObject([{ number: numbers[1] }]);
  expect((await search({ q: 'zéph', status: 'placed' })).total).toBe(1);
});
