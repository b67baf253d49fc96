/** Two servers on one PostgreSQL. A lock held from outside fixes the order of each race. */
import { DAY_MS } from '@tajhiz/rules';
import { rmSync } from 'node:fs';
import pg from 'pg';
import { describe, expect, onTestFinished, test } from 'vitest';
import { erasureJob } from '../../src/erasure/erasureJob';
import { noticeJob } from '../../src/notices/fanOut';
import { checkoutCall, fillCart, openTrade, outcomeOf, postgresUrl, shelfOf } from '../support';
import { scratchFolder, startCommand } from '../support/command';
import { serverForFile } from '../support/serverForFile';
import { erasureSteps } from './steps';

const server = postgresUrl && (await serverForFile('empty'));
const twin = server && (await server.startTwin());

describe.runIf(postgresUrl)('on two servers', () => {
  const { leave, signIn, rowsOf, subjectsTo, after, tablesHolding } = erasureSteps(server);

  async function holdLock(statement, values = []) {
    const holder = new pg.Client(server.databaseUrl);
    await holder.connect();
    await holder.query('begin');
    await holder.query(statement, values);
    return () => holder.end();
  }

  async function untilWaiting(count) {
    const waiting = () =>
      server.sql(
        `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
      );
    await expect.poll(waiting, { timeout: 90_000 }).toHaveLength(count);
  }

  /** Lets each reach the user's row and wait there, then lets them through in that order. */
  async function race(user, ...runners) {
    const release = await holdLock('select from users where id = $1 for no key update', [user.id]);
    const running = [];
    for (const run of runners) await untilWaiting(running.push(run()));
    await release();
    return Promise.all(running);
  }

  async function dueBuyer() {
    const trade = await openTrade(server);
    await trade.order();
    await leave(trade.buyer);
    await drainBoth();
    const api = await signIn(trade.buyer);
    server.clock.advance(21 * DAY_MS);
    return { ...trade, cancel: () => outcomeOf(api.cancelDeletion()) };
  }

  async function buyerAtCheckout() {
    const trade = await openTrade(server);
    await fillCart(trade.buyer.api, [trade.offer, 1]);
    const call = await checkoutCall(trade.buyer.api);
    return {
      ...trade,
      checkOut: () => outcomeOf(twin.caller(trade.buyer.token).checkOutCart(call)),
    };
  }

  const erase = () => erasureJob.run(twin.services);
  const lastMails = async (user) =>
    (await subjectsTo(user)).filter((subject) => subject.endsWith('est supprimé'));
  /** Either server may have taken a letter from the queue. */
  const drainBoth = () => Promise.all([server.workers.drain(), twin.workers.drain()]);

  test('a cancellation just before erasure keeps the account and its order', async () => {
    const { buyer, offer, cancel } = await dueBuyer();
    expect(await race(buyer, cancel, erase)).toEqual([200, undefined]);
    expect(await rowsOf(buyer)).toMatchObject([{ eraseAt: null }]);
    expect((await shelfOf(server, offer)).reserved).toBe(2);
  });

  test('a cancellation just after erasure is refused', async () => {
    const { buyer, cancel } = await dueBuyer();
    expect(await race(buyer, erase, cancel)).toEqual([undefined, 401]);
    expect(await tablesHolding(buyer.id)).toEqual([]);
  });

  test('an account that both erase at once is erased once', async () => {
    const { buyer, offer } = await dueBuyer();
    await race(buyer, erase, () => erasureJob.run(server.services));
    await drainBoth();
    expect(await lastMails(buyer)).toHaveLength(1);
    expect(await shelfOf(server, offer)).toEqual({ onHand: 500, reserved: 0 });
  });

  test('a notice that is addressed during an erasure reaches no erased buyer', async () => {
    const { buyer, order } = await openTrade(server);
    const { id: orderId, number, status } = await order('confirmed');
    await leave(buyer);
    await drainBoth();
    server.clock.advance(21 * DAY_MS);
    const change = { type: 'order.updated', orderId, number, status };
    const notices = [{ change, by: 'vendor', occasion: status }];
    const earlier = await subjectsTo(buyer);

    const release = await holdLock('lock erasure_records');
    const erasing = erase();
    await untilWaiting(1);
    const addressing = noticeJob.run({ notices }, server.services);
    await untilWaiting(2);
    await Promise.all([release(), erasing, addressing]);
    await drainBoth();
    expect(await subjectsTo(buyer)).toEqual([...earlier, 'Votre compte est supprimé']);
  });

  test('a checkout just before the request is named in the receipt, and erased with the rest', async () => {
    const { buyer, offer, checkOut } = await buyerAtCheckout();
    expect((await race(buyer, checkOut, () => leave(buyer)))[0]).toBe(200);
    await drainBoth();
    const mails = await server.mailTo(buyer.email);
    expect(mails.find((mail) => /suppression/.test(mail.subject)).text).toContain('en cours : C-');
    await after(21 * DAY_MS);
    expect(await tablesHolding(buyer.id)).toEqual([]);
    expect((await shelfOf(server, offer)).reserved).toBe(0);
  });

  test('a checkout just after the request is refused', async () => {
    const { buyer, offer, checkOut } = await buyerAtCheckout();
    expect([401, 403]).toContain((await race(buyer, () => leave(buyer), checkOut))[1]);
    expect((await shelfOf(server, offer)).reserved).toBe(0);
  });

  test('a server killed in the middle of an erasure leaves it whole for the other', async () => {
    const { buyer, offer, order } = await openTrade(server);
    await order();
    await leave(buyer);
    // The process that is killed goes by the real time.
    await server.sql(`update users set erase_at = now() where id = $1`, [buyer.id]);
    const before = await rowsOf(buyer);
    // The register is written last, once the orders are blanked and the user is deleted.
    const release = await holdLock('lock erasure_records');
    const DATA_DIR = scratchFolder();
    const doomed = await startCommand('serve', {
      DATA_DIR,
      DATABASE_URL: server.databaseUrl,
      SMTP_URL: server.mailbox.url,
      PUBLIC_URL: server.url,
    });
    onTestFinished(async () => {
      await doomed.end('SIGKILL');
      rmSync(DATA_DIR, { recursive: true, force: true });
    });
    await untilWaiting(1);
    await doomed.end('SIGKILL');
    await release();

    expect(await rowsOf(buyer)).toEqual(before);
    expect((await shelfOf(server, offer)).reserved).toBe(2);
    await erase();
    expect(await tablesHolding(buyer.id)).toEqual([]);
    expect((await shelfOf(server, offer)).reserved).toBe(0);
    await drainBoth();
    expect(await lastMails(buyer)).toHaveLength(1);
  });
});
