/** Checkouts keep coming while servers are killed and the database crashes. */
import { CallFailure } from '@tajhiz/contract';
import { randomUUID } from 'node:crypto';
import { rmSync } from 'node:fs';
import { setTimeout as delay } from 'node:timers/promises';
import pg from 'pg';
import { expect, it, onTestFinished } from 'vitest';
import { startScratchPostgres } from '../../../../scripts/scratchPostgres.mjs';
import { openEmbeddedOnDisk } from '../../src/db/embedded';
import { checkedCaller, checkoutCall, fillCart, newBuyer, postgresUrl } from '../support';
import { scratchFolder, startCommand } from '../support/command';

const BUYERS = 6;
const ORDERS_BETWEEN_FAULTS = 15;
const PATIENCE = { timeout: 90_000 };

/** Starts servers on one database, and ends whichever are left when the test does. */
function serversOn(environment) {
  const DATA_DIR = scratchFolder();
  const all = [];
  const alive = new Set();
  onTestFinished(async () => {
    await Promise.all(all.map((server) => server.end('SIGKILL')));
    rmSync(DATA_DIR, { recursive: true, force: true });
  });
  return {
    dataDir: DATA_DIR,
    /** In turn, as a load balancer would. A dead server stays listed until another is up. */
    nextUrl: (turn) => ([...alive][turn % alive.size] ?? all.at(-1)).url,
    async start() {
      const server = await startCommand('demo', { DATA_DIR, ...environment });
      all.push(server);
      alive.add(server);
      return server;
    },
    end: (server, signal) => server.end(signal).finally(() => alive.delete(server)),
  };
}

/** One well-stocked offer from each of two vendors, which every buyer competes for. */
async function plentifulOffers(guest) {
  const byVendor = new Map();
  for (const { id } of (await guest.listProducts({ query: { sort: 'price' } })).items) {
    for (const offer of (await guest.listOffers({ params: { id } })).items) {
      const reachesFes = offer.deliversEverywhere || offer.deliveryCities.includes('fes');
      if (reachesFes && offer.stock > (byVendor.get(offer.vendorId)?.stock ?? 0))
        byVendor.set(offer.vendorId, offer);
    }
  }
  return [...byVendor.values()].sort((a, b) => b.stock - a.stock).slice(0, 2);
}

async function startShopping(servers) {
  const url = servers.nextUrl(0);
  const site = { guest: checkedCaller(url), caller: (token) => checkedCaller(url, token) };
  const offers = await plentifulOffers(site.guest);
  const buyers = await Promise.all(
    Array.from({ length: BUYERS }, () => newBuyer(site, { verified: false })),
  );
  const confirmed = [];
  let wanted = 0;
  let turn = 0;
  let interrupted = 0;

  /** Repeats a call that got no answer, as the app does. Any refusal fails the test. */
  async function insist(buyer, call) {
    for (let tries = 0; ; tries += 1) {
      try {
        return await call(checkedCaller(servers.nextUrl(turn++), buyer.token));
      } catch (error) {
        if (!(error instanceof CallFailure) || ![null, 503].includes(error.status) || tries > 600)
          throw error;
        interrupted += 1;
        await delay(100);
      }
    }
  }

  async function shop(buyer) {
    while (wanted > 0) {
      wanted -= 1;
      await insist(buyer, (api) => fillCart(api, ...offers.map((offer) => [offer, 1])));
      const call = await insist(buyer, (api) => checkoutCall(api, { key: randomUUID() }));
      confirmed.push((await insist(buyer, (api) => api.checkOutCart(call))).groupId);
    }
  }

  return {
    buyers,
    /** Causes the fault in the middle of a run of checkouts, and waits for both to end. */
    async through(fault) {
      const before = confirmed.length;
      wanted = ORDERS_BETWEEN_FAULTS + BUYERS * 2;
      const shopping = Promise.all(buyers.map(shop));
      const struck = expect
        .poll(() => confirmed.length, { ...PATIENCE, interval: 1 })
        .toBeGreaterThan(before + 2)
        .then(fault);
      await Promise.all([shopping, struck]);
    },
    async expectBooksToBalance(database) {
      const { rows: groups } = await database.query(
        `select group_id, count(*)::int as orders from orders where user_id = any($1) group by 1`,
        [buyers.map((buyer) => buyer.id)],
      );
      expect(groups.map((group) => group.group_id).sort()).toEqual([...confirmed].sort());
      expect(groups.every((group) => group.orders === 2)).toBe(true);
      const { rows: unbalanced } = await database.query(`
        select id from offers where reserved <> (
          select coalesce(sum(quantity), 0) from order_lines join orders on orders.id = order_id
          where offer_id = offers.id and status in ('placed', 'confirmed'))`);
      expect(unbalanced).toEqual([]);
      console.log(
        `${confirmed.length} checkouts, ${interrupted} calls repeated, none lost or doubled`,
      );
    },
  };
}

it.runIf(postgresUrl)(
  'two servers on PostgreSQL lose no order to a kill or a database crash',
  async () => {
    const postgres = await startScratchPostgres({ durable: true });
    onTestFinished(() => postgres.remove());
    const servers = serversOn({ DATABASE_URL: postgres.url });
    const first = await servers.start();
    await servers.start();
    const shoppers = await startShopping(servers);

    await shoppers.through(() => servers.end(first, 'SIGKILL'));
    await servers.start();
    await shoppers.through(() => postgres.crashAndRestart());

    const database = new pg.Client(postgres.url);
    await database.connect();
    await shoppers.expectBooksToBalance(database).finally(() => database.end());
  },
  240_000,
);

it.skipIf(postgresUrl)(
  'one server on PGlite loses no order to a kill',
  async () => {
    const servers = serversOn({});
    let server = await servers.start();
    const shoppers = await startShopping(servers);

    await shoppers.through(async () => {
      await servers.end(server, 'SIGKILL');
      server = await servers.start();
    });
    expect((await servers.end(server, 'SIGTERM')).status).toBe(0);

    const engine = await openEmbeddedOnDisk(servers.dataDir);
    await shoppers.expectBooksToBalance(engine.pool).finally(() => engine.close());
  },
  240_000,
);
