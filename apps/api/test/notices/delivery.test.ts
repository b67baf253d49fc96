import { expect, test } from 'vitest';
import {
  addDevice,
  addOffer,
  checkoutCall,
  fillCart,
  newBuyer,
  newVendorUser,
  placeOrders,
} from '../support';
import { serverForFile } from '../support/serverForFile';

const server = await serverForFile('empty', { EXPO_ACCESS_TOKEN: 'expo-secret' });

async function withDevice(user) {
  return { ...user, device: await addDevice(user.api) };
}

/** A buyer and a vendor, each with a phone, and an order between them. */
async function trade(buyerOptions = {}) {
  const offer = await addOffer(server, { name: 'Four mixte', priceMad: '1250.00' });
  const buyer = await withDevice(await newBuyer(server, buyerOptions));
  const vendor = await withDevice(await newVendorUser(server, offer.vendorId));
  const [order] = (await placeOrders(buyer.api, [[offer, 2]], { note: 'Sonnez chez le gardien' }))
    .orders;
  await server.workers.drain();
  const move = async (body) => {
    await vendor.api.moveVendorOrder({ params: { id: order.id }, body });
    await server.workers.drain();
  };
  return { offer, buyer, vendor, order, move };
}

const titles = async ({ device }) => (await server.pushesTo(device)).map((push) => push.title);
const subjects = async ({ email }) => (await server.mailTo(email)).map((mail) => mail.subject);
const hasDevice = async ({ device }) =>
  (await server.sql('select from push_tokens where token = $1', [device])).length > 0;

test('acceptance check 7: shipping sends the buyer a push and a mail with the tracking number', async () => {
  const { buyer, vendor, order, move } = await trade();
  await move({ status: 'confirmed' });
  await move({ status: 'shipped', trackingNumber: 'AM-778899' });

  expect((await server.pushesTo(buyer.device)).at(-1)).toMatchObject({
    title: `Commande ${order.number} expédiée`,
    data: { type: 'order.updated', orderId: order.id, status: 'shipped', side: 'buyer' },
  });
  expect(await subjects(buyer)).toEqual(
    ['passée', 'confirmée', 'expédiée'].map((word) => `Commande ${order.number} ${word}`),
  );
  expect((await server.mailTo(buyer.email)).at(-1).text).toContain('Numéro de suivi : AM-778899');
  expect(await titles(vendor)).toEqual([`Nouvelle commande ${order.number}`]);
  expect(server.push.requests.at(-1).authorization).toBe('Bearer expo-secret');

  const params = { id: order.id };
  await vendor.api.correctTracking({ params, body: { trackingNumber: 'AM-778800' } });
  await vendor.api.correctTracking({ params, body: { trackingNumber: 'AM-778800' } });
  expect((await titles(buyer)).slice(2)).toEqual([`Suivi de la commande ${order.number}`]);
});

test('no push and no mail to a vendor holds anything about the buyer', async () => {
  const { buyer, vendor, order } = await trade();
  await buyer.api.cancelOwnOrder({ params: { id: order.id } });
  const sent = [await server.pushesTo(vendor.device), await server.mailTo(vendor.email)];
  expect(sent.map((messages) => messages.length)).toEqual([2, 2]);
  expect(sent[1][0].text).toContain('2 × Four mixte');
  expect(JSON.stringify(sent)).not.toMatch(
    new RegExp(`Gérance|Atlas|Hassan|gardien|12345678|${buyer.id}`),
  );
});

test('each recipient is written to in their own language, and only at a verified address', async () => {
  const { buyer, move } = await trade({ verified: false });
  await buyer.api.saveLanguage({ body: { language: 'ar' } });
  await move({ status: 'rejected', reason: 'Rupture' });
  expect(await titles(buyer)).toEqual([expect.stringContaining('رُفضت الطلبية')]);
  expect((await subjects(buyer)).filter((subject) => /C-\d/.test(subject))).toEqual([]);
});

test('settings are obeyed by kind and by channel', async () => {
  const { buyer, move } = await trade();
  const set = (kind, channel, enabled) =>
    buyer.api.setNoticeSwitch({ body: { kind, channel, enabled } });
  await set('requests', 'email', false);
  await set('orders', 'push', false);
  await move({ status: 'confirmed' });
  await set('orders', 'push', true);
  const { items } = await set('orders', 'email', false);
  await move({ status: 'shipped' });

  expect(items.filter((item) => !item.enabled).map((item) => item.kind)).toEqual([
    'orders',
    'requests',
  ]);
  expect(await titles(buyer)).toEqual([expect.stringContaining('expédiée')]);
  expect((await subjects(buyer)).at(-1)).toContain('confirmée');
});

test('a repeated checkout is announced once', async () => {
  const { offer, buyer, vendor } = await trade();
  await fillCart(buyer.api, [offer, 1]);
  const call = await checkoutCall(buyer.api);
  await buyer.api.checkOutCart(call);
  await buyer.api.checkOutCart(call);
  expect(await titles(vendor)).toHaveLength(2);
});

test('an outage of push and mail fails no order, and what is still owed leaves afterwards', async () => {
  server.push.down = true;
  server.mailbox.setDown(true);
  const { offer, buyer, vendor, order, move } = await trade();
  const clerk = await withDevice(await newVendorUser(server, offer.vendorId));
  await placeOrders(buyer.api, [[offer, 1]]);
  await move({ status: 'confirmed' });
  expect((await buyer.api.readOwnOrder({ params: { id: order.id } })).status).toBe('confirmed');
  await buyer.api.signOut();
  await server.sql('update users set vendor_id = null where id = $1', [clerk.id]);

  server.push.down = false;
  server.mailbox.setDown(false);
  await server.runWaitingJobs();
  expect(await titles(vendor)).toHaveLength(2);
  expect(await subjects(buyer)).toHaveLength(3);
  expect([await titles(buyer), await titles(clerk)]).toEqual([[], []]);
  expect(server.logLines.join()).toContain('The push service failed: 503');
  expect(server.logLines.join()).not.toContain('PushToken');
});

test('a shared phone gets the pushes of whoever registered it last', async () => {
  const { buyer, move } = await trade();
  await (await newBuyer(server)).api.savePushToken({ body: { token: buyer.device } });
  await move({ status: 'confirmed' });
  expect(await titles(buyer)).toEqual([]);
});

test('a token is dropped when its ticket or its receipt says that it is unregistered', async () => {
  const { buyer, vendor, move } = await trade();
  server.push.ticketErrors.set(buyer.device, 'DeviceNotRegistered');
  await move({ status: 'confirmed' });
  expect(await hasDevice(buyer)).toBe(false);

  server.push.receiptErrors.set(vendor.device, 'late');
  await server.runWaitingJobs();
  expect(await hasDevice(vendor)).toBe(true);
  server.push.receiptErrors.set(vendor.device, 'DeviceNotRegistered');
  await server.runWaitingJobs();
  expect(await hasDevice(vendor)).toBe(false);
});

test('a push that a device got too fast is sent again', async () => {
  const { vendor } = await trade();
  server.push.receiptErrors.set(vendor.device, 'MessageRateExceeded');
  await server.runWaitingJobs();
  server.push.receiptErrors.delete(vendor.device);
  await server.runWaitingJobs();
  expect(await titles(vendor)).toHaveLength(2);
});

test('pushes share a request, and a token of another project holds up nobody', async () => {
  const { offer, buyer, vendor } = await trade();
  const clerk = await withDevice(await newVendorUser(server, offer.vendorId));
  await placeOrders(buyer.api, [[offer, 1]]);
  await server.workers.drain();
  expect(server.push.requests.at(-1).body).toHaveLength(2);

  server.push.tokensOfAnotherProject.add(clerk.device);
  await placeOrders(buyer.api, [[offer, 1]]);
  expect(await titles(vendor)).toHaveLength(3);
});
