import { ORDER_STATUSES } from '@tajhiz/rules';
import { expect, it } from 'vitest';
import { fillDemoOrders } from '../../src/demo/orders';
import { demoUser } from '../support';
import { serverForFile } from '../support/serverForFile';

const server = await serverForFile('demo');

it('gives the demo buyer a past in every status, once, and mails nobody about it', async () => {
  const buyer = await demoUser(server, 'buyer');
  const { items } = await buyer.api.listOwnOrders();
  expect(new Set(items.map((order) => order.status))).toEqual(new Set(ORDER_STATUSES));
  const lastEvents = items.map((order) => Date.parse(order.events.at(-1).at));
  expect(Math.max(...lastEvents)).toBeLessThan(server.clock.now().getTime());

  const { months } = await buyer.api.readSpending();
  expect(months.filter((month) => month.orderCount > 0).length).toBeGreaterThan(5);
  const bought = (await buyer.api.listPurchases({ query: { sort: 'frequent' } })).items;
  expect(bought.find((product) => product.productName.startsWith('Gobelet'))).toMatchObject({
    orderCount: 4,
    unitPriceMad: '185.00',
    priceTodayMad: '195.00',
    stock: 51,
  });
  expect((await buyer.api.readCart()).groups).toEqual([]);
  expect(await server.mailTo(buyer.email)).toEqual([]);

  await fillDemoOrders(server.services);
  expect((await buyer.api.listOwnOrders()).items).toEqual(items);
});

it('leaves the demo vendor an order to confirm and one to deliver', async () => {
  const vendor = await demoUser(server, 'vendor');
  const { items } = await vendor.api.listVendorOrders({ query: { status: ['placed', 'shipped'] } });
  expect(items.map((order) => order.status)).toEqual(['placed', 'shipped']);
});
