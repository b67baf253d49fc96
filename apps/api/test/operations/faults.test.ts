/** Checkouts keep coming while mail and push are down, servers are killed and the database crashes. */
import { SOCKET_CLOSE } from '@tajhiz/contract';
import { expect, it, onTestFinished } from 'vitest';
import { startScratchPostgres } from '../../../../scripts/scratchPostgres.mjs';
import { openEngine } from '../../src/db/openEngine';
import { readSettings } from '../../src/settings';
import { listenAs, postgresUrl, serveTestDatabase } from '../support';
import { startFleet } from './fleet';
import { startShopping } from './shoppers';

async function expectEventToCross(shoppers, from, to) {
  const line = await listenAs(to, shoppers.vendor);
  const order = await shoppers.checkOut(shoppers.buyers[0], from);
  await line.heard({ type: 'order.created', orderId: order.id });
  return line;
}

async function expectBooksToBalance(server, { buyers, confirmed }) {
  const stored = await server.sql('select id from orders where user_id = any($1)', [
    buyers.map((buyer) => buyer.id),
  ]);
  const idsOf = (orders) => orders.map((order) => order.id).sort();
  expect(idsOf(stored)).toEqual(idsOf(confirmed.flatMap(({ orders }) => orders)));
  expect(stored).toHaveLength(confirmed.length * 2);
  const unbalanced = await server.sql(`
    select id from offers where reserved <> (
      select coalesce(sum(quantity), 0) from order_lines join orders on orders.id = order_id
      where offer_id = offers.id and status in ('placed', 'confirmed'))`);
  expect(unbalanced).toEqual([]);
}

async function expectBacklogToDrain(server, fleet, { confirmed, vendor }) {
  // A killed server's jobs are taken back once their time is up.
  await server.workers.drain();
  await server.sql(`update pgboss.job set started_on = started_on - interval '1 hour'`);
  await server.workers.runRecurring();
  await server.runWaitingJobs();

  const mailed = fleet.mailbox.received.map((mail) => `${mail.to} ${mail.subject}`);
  const pushed = fleet.push.received.map((push) => `${push.to} ${push.title}`);
  for (const { buyer, orders } of confirmed) {
    for (const { number, vendorId } of orders) {
      expect(mailed).toContain(`${buyer.email} Commande ${number} passée`);
      if (vendorId === vendor.vendorId)
        expect(pushed).toContain(`${vendor.pushToken} Nouvelle commande ${number}`);
    }
  }
}

/** Ends the outage, and lets a server that the test can look into take over from the others. */
async function expectNothingLost(fleet, shoppers) {
  for (const { status } of await fleet.stopAll()) expect(status).toBe(0);
  expect(fleet.push.received).toEqual([]);
  fleet.setOutage(false);
  const engine = await openEngine(readSettings(fleet.settings));
  const server = await serveTestDatabase({ engine, drop: async () => {} }, fleet.settings);
  try {
    await expectBooksToBalance(server, shoppers);
    await expectBacklogToDrain(server, fleet, shoppers);
  } finally {
    await server.stop();
  }
}

it.runIf(postgresUrl)(
  'two servers on PostgreSQL lose no order, event, mail or push to a kill or a database crash',
  async () => {
    const postgres = await startScratchPostgres({ durable: true });
    onTestFinished(() => postgres.remove());
    const fleet = await startFleet({ DATABASE_URL: postgres.url });
    const [killed, survivor] = [await fleet.start(), await fleet.start()];
    const shoppers = await startShopping(fleet);
    fleet.setOutage(true);

    await shoppers.through(() => fleet.end(killed, 'SIGKILL'));
    const newcomer = await fleet.start();
    const bothWays = async () => [
      await expectEventToCross(shoppers, survivor, newcomer),
      await expectEventToCross(shoppers, newcomer, survivor),
    ];
    const lines = await bothWays();

    await shoppers.through(() => postgres.crashAndRestart());
    for (const line of lines) expect(await line.closed).toBe(SOCKET_CLOSE.comeBack);
    await bothWays();
    await expectNothingLost(fleet, shoppers);
  },
  300_000,
);

it.skipIf(postgresUrl)(
  'one server on PGlite loses no order, event, mail or push to a kill',
  async () => {
    const fleet = await startFleet();
    let server = await fleet.start();
    const shoppers = await startShopping(fleet);
    fleet.setOutage(true);

    await shoppers.through(async () => {
      await fleet.end(server, 'SIGKILL');
      server = await fleet.start();
    });
    await expectEventToCross(shoppers, server, server);
    await expectNothingLost(fleet, shoppers);
  },
  300_000,
);
