import { SOCKET_BEAT_MS, SOCKET_CLOSE } from '@tajhiz/contract';
import { once } from 'node:events';
import { expect, test } from 'vitest';
import { announce, orderHappening } from '../../src/notices/announce';
import { socketDeliveries } from '../../src/notices/relay';
import { sendSignal } from '../../src/db/signals';
import { addOffer, listenAs, newBuyer, newVendorUser, openSocket, placeOrders } from '../support';
import { serverForFile } from '../support/serverForFile';

const server = await serverForFile('empty');
const [offer, rivalOffer] = [await addOffer(server), await addOffer(server)];
const buyer = await newBuyer(server);
const vendor = await newVendorUser(server, offer.vendorId);
const rival = await newVendorUser(server, rivalOffer.vendorId);
const ABRUPT = 1006;

const order = async (from = offer) => (await placeOrders(buyer.api, [[from, 1]])).orders[0];

test('both sides hear an order move, and one vendor never hears of another’s', async () => {
  const [ofBuyer, ofVendor, ofRival] = await Promise.all(
    [buyer, vendor, rival].map((user) => listenAs(server, user)),
  );
  const { id, number } = await order();
  await vendor.api.moveVendorOrder({ params: { id }, body: { status: 'confirmed' } });
  const own = await order(rivalOffer);
  // Events arrive in order, so by the last one each socket has had all that it will get.
  await Promise.all([ofRival, ofBuyer].map((line) => line.heard({ orderId: own.id })));
  await ofVendor.heard({ status: 'confirmed' });

  expect(ofVendor.events()).toEqual([
    { type: 'order.created', orderId: id, number, status: 'placed', by: 'buyer', side: 'vendor' },
    {
      type: 'order.updated',
      orderId: id,
      number,
      status: 'confirmed',
      by: 'vendor',
      side: 'vendor',
    },
  ]);
  expect(ofBuyer.events().map((event) => event.side)).toEqual(['buyer', 'buyer', 'buyer']);
  expect(ofRival.events().map((event) => event.orderId)).toEqual([own.id]);
});

test('linking and unlinking take effect on an open socket', async () => {
  const clerk = await newVendorUser(server, offer.vendorId);
  const [ofClerk, ofVendor] = [await listenAs(server, clerk), await listenAs(server, vendor)];
  await server.sql('update users set vendor_id = $2 where id = $1', [clerk.id, rival.vendorId]);
  await ofVendor.heard({ orderId: (await order()).id });
  const { id } = await order(rivalOffer);
  await ofClerk.heard({ orderId: id });
  expect(ofClerk.events()).toHaveLength(1);
});

test('nothing leaves a transaction that rolls back', async () => {
  const first = await order();
  const line = await listenAs(server, buyer);
  const undone = server.services.db.asUser(buyer.id, async (tx) => {
    await announce(server.services, tx, orderHappening({ ...first, status: 'shipped' }, 'vendor'));
    throw new Error('undone');
  });
  await expect(undone).rejects.toThrow('undone');
  await line.heard({ orderId: (await order()).id });
  expect(line.events().map((event) => event.status)).not.toContain('shipped');
  expect((await server.mailTo(buyer.email)).map((mail) => mail.subject).join()).not.toMatch(
    /expédiée/,
  );
});

test('what a server commits just before it dies still reaches the socket and the mailbox', async () => {
  const first = await order();
  const line = await listenAs(server, buyer);
  const { services } = server;
  const dying = { ...services, jobs: { ...services.jobs, wake() {} } };
  await services.db.asUser(buyer.id, (tx) =>
    announce(dying, tx, orderHappening({ ...first, status: 'delivered' }, 'vendor')),
  );
  await line.heard({ number: first.number, status: 'delivered', side: 'buyer' });
  const subjects = (await server.mailTo(buyer.email)).map((mail) => mail.subject);
  expect(subjects).toContain(`Commande ${first.number} livrée`);
  expect(await server.sql('select from announcements')).toEqual([]);
});

test('signing out closes that session’s sockets and no others', async () => {
  const user = await newBuyer(server);
  const other = await server.guest.signIn({ body: { email: user.email, password: user.password } });
  const [here, there] = [await listenAs(server, user), await listenAs(server, other)];
  await user.api.signOut();
  expect(await here.closed).toBe(SOCKET_CLOSE.sessionGone);
  await placeOrders(server.caller(other.token), [[offer, 1]]);
  await there.heard({ type: 'order.created' });
});

test.each([
  ['an unknown token', JSON.stringify({ token: 'unknown' }), SOCKET_CLOSE.sessionGone],
  ['no token', '{}', SOCKET_CLOSE.badFrame],
  ['text that is not JSON', 'hello', SOCKET_CLOSE.badFrame],
  ['too many bytes', 'x'.repeat(2000), 1009],
])('a first frame with %s closes the socket', async (_, frame, code) => {
  const { socket, closed } = await openSocket(server);
  socket.send(frame);
  expect(await closed).toBe(code);
});

test('silent and dead sockets are dropped, and live ones kept', async () => {
  const silent = await openSocket(server);
  const dead = await listenAs(server, buyer, { autoPong: false });
  const live = await listenAs(server, buyer);
  const sweepLater = () => (server.clock.advance(SOCKET_BEAT_MS), server.workers.runRecurring());

  await Promise.all([once(live.socket, 'ping'), sweepLater()]);
  expect(await silent.closed).toBe(ABRUPT);
  await live.heard({ type: 'beat' });
  // The server answers this after it has read the pong.
  live.socket.ping();
  await once(live.socket, 'pong');
  await sweepLater();
  expect(await dead.closed).toBe(ABRUPT);
  await live.heard({ orderId: (await order()).id });
});

test('a socket that does not read is dropped instead of filling memory', async () => {
  const user = await newBuyer(server);
  const slow = await listenAs(server, user);
  slow.socket.pause();
  // Enough to fill the kernel's buffers at both ends.
  const bulky = { type: 'beat', padding: 'x'.repeat(7000) };
  await server.services.db.asJobs(async (tx) => {
    for (let count = 0; count < 2000; count++) {
      await sendSignal(tx, socketDeliveries, [[user.id, { ...bulky, count }]]);
    }
  });
  const witness = await listenAs(server, buyer);
  await witness.heard({ orderId: (await order()).id });
  slow.socket.resume();
  expect(await slow.closed).toBe(ABRUPT);
});

test('a session’s eleventh socket replaces its oldest', async () => {
  const user = await newBuyer(server);
  const oldest = await listenAs(server, user);
  await Promise.all(Array.from({ length: 10 }, () => listenAs(server, user)));
  expect(await oldest.closed).toBe(SOCKET_CLOSE.tooManySockets);
});

test.runIf(server.databaseUrl)('events and sign-outs cross two servers', async () => {
  const twin = await server.startTwin();
  const user = await newBuyer(server);
  const line = await listenAs(twin, user);
  const { orders } = await placeOrders(user.api, [[offer, 1]]);
  await line.heard({ type: 'order.created', orderId: orders[0].id });
  await user.api.signOut();
  expect(await line.closed).toBe(SOCKET_CLOSE.sessionGone);
});

test.runIf(server.databaseUrl)(
  'sockets are told to come back when signals were missed',
  async () => {
    const line = await listenAs(server, buyer);
    await server.sql(
      `select pg_terminate_backend(pid) from pg_stat_activity
     where datname = current_database() and query like 'listen %'`,
    );
    expect(await line.closed).toBe(SOCKET_CLOSE.comeBack);
  },
);
