import { HOUR_MS } from '@tajhiz/rules';
import { expect, test } from 'vitest';
import {
  addDevice,
  addListing,
  addOffer,
  askAbout,
  listenAs,
  newBuyer,
  newVendorUser,
  placeOrders,
  signedUpUser,
} from '../support';
import { serverForFile } from '../support/serverForFile';

const server = await serverForFile('empty');

async function parties() {
  const { id: listingId, vendorId } = await addListing(server);
  return {
    listingId,
    buyer: await newBuyer(server),
    vendor: await newVendorUser(server, vendorId),
  };
}

const saying = ({ id }, message, key?) => ({
  params: { id },
  headers: key ? { 'idempotency-key': key } : {},
  body: { message },
});
const refusalOf = (call) =>
  call.then(
    () => 'accepted',
    (failure) => [failure.status, failure.code],
  );

test('acceptance check 8: a message of 5 characters is refused, and one of 20 is listed as sent', async () => {
  const { listingId, buyer } = await parties();
  await expect(askAbout(buyer.api, { listingId, message: 'Salut' })).rejects.toMatchObject({
    status: 422,
    fields: { message: 'too_short' },
  });
  await askAbout(buyer.api, { listingId, message: 'x'.repeat(20), budgetMad: '1 500,5' });
  expect((await buyer.api.listOwnRequests()).items).toMatchObject([
    { status: 'sent', budgetMad: '1500.50', topicName: 'Location de chambre froide' },
  ]);
});

test('a request goes from sent to read, answered and closed, by socket and by push', async () => {
  const { listingId, buyer, vendor } = await parties();
  const [buyerPhone, vendorPhone] = [await addDevice(buyer.api), await addDevice(vendor.api)];
  const line = await listenAs(server, buyer);
  const request = await askAbout(buyer.api, { listingId });
  const at = { params: { id: request.id } };

  expect((await buyer.api.openOwnRequest(at)).status).toBe('sent');
  expect(await vendor.api.countUnreadRequests()).toEqual({ buyer: 0, vendor: 1 });
  expect((await vendor.api.openVendorRequest(at)).status).toBe('read');
  expect((await buyer.api.replyToOwnRequest(saying(request, 'Du 3 au 5'))).status).toBe('read');
  await vendor.api.replyToVendorRequest(saying(request, 'Oui, elle est libre'));
  expect((await vendor.api.openVendorRequest(at)).status).toBe('answered');
  expect((await buyer.api.listOwnRequests()).items).toMatchObject([
    { unread: true, lastReceived: 'Oui, elle est libre' },
  ]);
  const closed = await buyer.api.closeOwnRequest(at);
  await vendor.api.closeVendorRequest(at);

  expect(closed).toMatchObject({
    status: 'closed',
    replies: [{ fromVendor: false }, { fromVendor: true }],
  });
  expect(await refusalOf(vendor.api.replyToVendorRequest(saying(request, 'Et ?')))).toEqual([
    409,
    'request_closed',
  ]);
  await line.heard({ status: 'closed' });
  expect(line.events().map(({ type, status }) => `${type} ${status}`)).toEqual([
    'request.created sent',
    'request.status read',
    'request.reply read',
    'request.reply answered',
    'request.status answered',
    'request.status closed',
  ]);
  const pushed = async (token) => (await server.pushesTo(token)).map((push) => push.title).sort();
  expect(await pushed(buyerPhone)).toEqual(['Demande lue', 'Nouveau message']);
  expect(await pushed(vendorPhone)).toEqual([
    'Demande clôturée',
    'Nouveau message',
    'Nouvelle demande',
  ]);
  expect(JSON.stringify([server.push.received, server.mailbox.received])).not.toMatch(
    /libre|Atlas/,
  );
});

test('requests on one topic join the open one, also at once, until it is closed', async () => {
  const { listingId, buyer } = await parties();
  const sent = await Promise.all([1, 2, 3].map(() => askAbout(buyer.api, { listingId })));
  const at = { params: { id: sent[0].id } };
  expect(new Set(sent.map(({ id }) => id)).size).toBe(1);
  expect((await buyer.api.readOwnRequest(at)).replies).toHaveLength(2);
  await buyer.api.closeOwnRequest(at);
  expect((await askAbout(buyer.api, { listingId })).id).not.toBe(sent[0].id);
});

test('a retry posts nothing more, even once the request is closed', async () => {
  const { listingId, buyer, vendor } = await parties();
  const [request] = await Promise.all([1, 2].map(() => askAbout(buyer.api, { listingId }, 'a')));
  await Promise.all([1, 2].map(() => askAbout(buyer.api, { listingId }, 'b')));
  await Promise.all([1, 2].map(() => vendor.api.replyToVendorRequest(saying(request, 'Oui', 'a'))));
  await buyer.api.closeOwnRequest({ params: { id: request.id } });
  await vendor.api.replyToVendorRequest(saying(request, 'Oui', 'a'));
  const again = await askAbout(buyer.api, { listingId }, 'b');
  expect([again.id, again.replies.length]).toEqual([request.id, 2]);
});

test('the vendor sees only the contact detail that the buyer chose last', async () => {
  const { listingId, buyer, vendor } = await parties();
  for (const [contactMethod, shown] of [
    ['phone', [buyer.phone]],
    ['email', [buyer.email]],
    ['in_app', []],
  ]) {
    const { id } = await askAbout(buyer.api, { listingId, contactMethod });
    const seen = JSON.stringify([
      await vendor.api.readVendorRequest({ params: { id } }),
      await vendor.api.listVendorRequests(),
    ]);
    expect([buyer.phone, buyer.email].filter((detail) => seen.includes(detail))).toEqual(shown);
  }
  const newcomer = await signedUpUser(server);
  await expect(askAbout(newcomer.api, { listingId, contactMethod: 'phone' })).rejects.toMatchObject(
    {
      fields: { contactMethod: 'no_phone' },
    },
  );
});

test('nobody else reads, answers or closes a request', async () => {
  const { listingId, buyer, vendor } = await parties();
  const { vendor: rival } = await parties();
  const request = await askAbout(buyer.api, { listingId });
  const call = saying(request, 'Bonjour');
  const at = { params: call.params };
  const attempts = [
    rival.api.readVendorRequest(at),
    rival.api.openVendorRequest(at),
    rival.api.replyToVendorRequest(call),
    rival.api.closeVendorRequest(at),
    rival.api.readOwnRequest(at),
    vendor.api.replyToOwnRequest(call),
  ];
  expect(await Promise.all(attempts.map(refusalOf))).toEqual(
    attempts.map(() => [404, 'not_found']),
  );
  expect((await rival.api.listVendorRequests()).items).toEqual([]);
});

test('a request names one topic: an active listing or offer, or an order of one’s own', async () => {
  const { listingId, buyer, vendor } = await parties();
  const offer = await addOffer(server, { name: 'Four mixte', vendorId: vendor.vendorId });
  const [order] = (await placeOrders(buyer.api, [[offer, 1]])).orders;
  const refusal = (topic, user = buyer) => refusalOf(askAbout(user.api, topic));

  expect((await askAbout(buyer.api, { offerId: offer.id })).topicName).toBe('Four mixte');
  expect(await refusal({})).toEqual([422, 'invalid_fields']);
  expect(await refusal({ listingId, orderId: order.id })).toEqual([422, 'invalid_fields']);
  expect(await refusal({ orderId: order.id }, vendor)).toEqual([404, 'not_found']);
  await server.sql('update vendors set active = false where id = $1', [vendor.vendorId]);
  expect(await refusal({ listingId })).toEqual([409, 'topic_withdrawn']);
  expect(await refusal({ offerId: offer.id })).toEqual([409, 'topic_withdrawn']);
  expect((await askAbout(buyer.api, { orderId: order.id })).topicName).toBe(order.number);
});

test('requests and replies are limited by the hour', async () => {
  const { listingId, buyer } = await parties();
  const request = await askAbout(buyer.api, { listingId });
  await server.sql(
    `insert into service_requests (user_id, vendor_id, listing_id, subject, message, contact_method, status, created_at, updated_at)
     select user_id, vendor_id, listing_id, subject, message, contact_method, 'closed', created_at, updated_at
     from service_requests, generate_series(1, 19) where id = $1`,
    [request.id],
  );
  await server.sql(
    `insert into request_replies (request_id, by_user_id, from_vendor, message, at)
     select $1, $2, false, 'Alors ?', $3 from generate_series(1, 120)`,
    [request.id, buyer.id, server.clock.now()],
  );
  const other = await addListing(server);
  const attempts = () =>
    Promise.all([
      refusalOf(askAbout(buyer.api, { listingId: other.id })),
      refusalOf(buyer.api.replyToOwnRequest(saying(request, 'Alors ?'))),
    ]);
  expect(await attempts()).toEqual([
    [429, 'too_many_messages'],
    [429, 'too_many_messages'],
  ]);
  server.clock.advance(HOUR_MS);
  expect(await attempts()).toEqual(['accepted', 'accepted']);
});
