import { sql } from 'kysely';
import { beforeAll, describe, expect, it } from 'vitest';
import { addOffer, addSeller, openTrade } from '../support';
import { serverForFile } from '../support/serverForFile';

const server = await serverForFile('empty');
const numbersOf = ({ items }) => items.map((order) => order.number);

it('pages newest first, filters by status and counts what is under way', async () => {
  const { buyer, seller, order } = await openTrade(server);
  const statuses = ['shipped', 'cancelled', 'delivered', ...Array(19).fill('placed')];
  const numbers = [];
  for (const status of statuses) numbers.unshift((await order(status)).number);

  for (const list of [buyer.api.listOwnOrders, seller.api.listVendorOrders]) {
    expect(numbersOf(await list())).toEqual(numbers.slice(0, 20));
    expect(numbersOf(await list({ query: { page: 2 } }))).toEqual(numbers.slice(20));
    expect(numbersOf(await list({ query: { status: 'cancelled' } }))).toEqual([numbers[20]]);
    expect(numbersOf(await list({ query: { status: ['shipped', 'delivered'] } }))).toEqual([
      numbers[19],
      numbers[21],
    ]);
  }
  const underWay = await buyer.api.listOrdersUnderWay();
  expect([numbersOf(underWay), underWay.total]).toEqual([numbers.slice(0, 3), 20]);
});

describe('search', () => {
  const orders = {};
  let search;

  beforeAll(async () => {
    const vendorId = await addSeller(server, { name: 'Saïss Équipement' });
    const { buyer, order } = await openTrade(server, { name: 'Théière inox 35 cl', vendorId });
    const plates = await addOffer(server, { name: 'Assiette plate' });
    await server.sql(`update products set name_ar = 'صحن مسطّح' where id = $1`, [plates.productId]);
    orders.teapot = (await order()).number;
    orders.plates = (await order('placed', [[plates, 1]])).number;
    search = async (q) => numbersOf(await buyer.api.listOwnOrders({ query: { q } }));
  });

  it.each([
    ['THEIERE', ['teapot']],
    ['thé', ['teapot']],
    ['inox saiss', ['teapot']],
    ['35cl', ['teapot']],
    ['assiettes plates', ['plates']],
    ['الصحن مسطح', ['plates']],
    ['assiette saiss', []],
    ['%', []],
    ["_' or 1=1 --", []],
    ['  ', ['plates', 'teapot']],
  ])('finds by product or vendor: %s', async (q, expected) => {
    expect(await search(q)).toEqual(expected.map((name) => orders[name]));
  });

  it('finds by number, however it is typed', async () => {
    const digits = orders.plates.slice(2);
    const arabic = digits.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[digit]);
    for (const q of [orders.plates, `c${digits}`, `n° C ${digits}`, `#${digits}`, digits, arabic]) {
      expect(await search(q)).toEqual([orders.plates]);
    }
  });
});

it('finds ended and open orders, recent or old, and nobody else’s', async () => {
  const { buyer, seller, order } = await openTrade(server, { name: 'Couscoussier alu 1250' });
  const other = await openTrade(server, { name: 'Couscoussier alu 1250' });
  await other.order('delivered');
  const oven = await addOffer(server, { name: 'Four' });
  await server.sql(`update products set name_ar = 'فرن بالغاز' where id = $1`, [oven.productId]);
  const gas = (await order('cancelled', [[oven, 1]])).number;
  const numbers = [];
  for (const status of ['delivered', 'rejected', 'shipped', ...Array(19).fill('cancelled')]) {
    numbers.unshift((await order(status)).number);
  }

  for (const list of [buyer.api.listOwnOrders, seller.api.listVendorOrders]) {
    const search = async (query) => numbersOf(await list({ query }));
    for (const q of ['cous', 'couscoussiers 125', 'al']) {
      expect([await search({ q }), await search({ q, page: 2 })].flat()).toEqual(numbers);
    }
    expect(await search({ q: 'alu', status: ['shipped', 'delivered'] })).toEqual([
      numbers[19],
      numbers[21],
    ]);
    expect(await search({ q: numbers[21] })).toEqual([numbers[21]]);
    expect(await search({ q: 'couscoussier inox' })).toEqual([]);
  }
  for (const q of ['غاز', 'الغاز', 'فرن بالغاز']) {
    expect(numbersOf(await buyer.api.listOwnOrders({ query: { q } }))).toEqual([gas]);
  }
  const { rows } = await sql`select own_ended_orders(${buyer.id}, '{}')`.execute(
    server.services.db.member(other.buyer.id),
  );
  expect(rows).toEqual([]);
});

it.each([
  ['مفرمة للحم', ['لحم', 'اللحم', 'للحم', 'مفرمة اللحم']],
  ['عصارة لليمون وللبرتقال', ['ليمون', 'الليمون', 'برتقال', 'البرتقال']],
  ['طاولة وكرسي لتقديم الشاي بالنعناع', ['كرسي', 'تقديم', 'شاي', 'النعناع']],
])('finds Arabic words behind what is joined to them: %s', async (name, queries) => {
  const vendorId = await addSeller(server);
  const { buyer, order } = await openTrade(server, { vendorId });
  const offer = await addOffer(server, { vendorId });
  await server.sql(`update products set name_ar = $2 where id = $1`, [offer.productId, name]);
  const ended = await order('delivered', [[offer, 1]]);
  const open = await order('placed', [[offer, 1]]);
  for (const q of queries) {
    const found = numbersOf(await buyer.api.listOwnOrders({ query: { q } }));
    expect(found, q).toEqual([open.number, ended.number]);
  }
});
