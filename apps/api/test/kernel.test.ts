import { serverRoutes } from '@tajhiz/contract/office';
import { sql } from 'kysely';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { sendSignal } from '../src/db/signals';
import { transact } from '../src/db/transaction';
import { tidyEmbeddedDatabase } from '../src/db/upkeep';
import { queueMail } from '../src/mail/queueMail';
import { postgresUrl } from './support';
import { serverForFile } from './support/serverForFile';

const server = await serverForFile();
const { services } = server;
const { db } = services;
const letterTo = (to) => ({
  to,
  language: 'ar',
  subject: 'مرحبا',
  paragraphs: ['<b>Café</b> & co'],
});

describe('HTTP', () => {
  it('lists the cities of a new installation', async () => {
    const { items } = await server.guest.listCities();
    expect(items.length).toBeGreaterThanOrEqual(80);
    expect(items).toContainEqual(
      expect.objectContaining({ id: 'fes', name: 'Fès', nameAr: 'فاس' }),
    );
  });

  it('describes every route in the OpenAPI document', async () => {
    const { paths } = await (await fetch(`${server.url}/openapi.json`)).json();
    const operations = Object.values(paths).flatMap((path) => Object.values(path));
    expect(operations.map((operation) => operation.operationId).sort()).toEqual(
      Object.keys(serverRoutes).sort(),
    );
  });

  it.each([
    ['/nowhere', 404, 'not_found'],
    ['/%E0%A4%A', 400, 'unreadable_request'],
  ])('answers %s with a refusal', async (path, status, code) => {
    const response = await fetch(server.url + path);
    expect([response.status, (await response.json()).code]).toEqual([status, code]);
  });

  it.each(['/health', '/me', '/nowhere', '/privacy'])(
    'protects the answer to %s, for any origin',
    async (path) => {
      const { headers } = await fetch(server.url + path);
      expect(Object.fromEntries(headers)).toMatchObject({
        'access-control-allow-origin': '*',
        'content-security-policy': expect.stringContaining("default-src 'self'"),
        'strict-transport-security': expect.stringContaining('max-age='),
        'x-content-type-options': 'nosniff',
        'x-frame-options': 'SAMEORIGIN',
      });
    },
  );

  it('lets a page of another origin send a token with a PUT', async () => {
    const { status, headers } = await fetch(`${server.url}/cart`, {
      method: 'OPTIONS',
      headers: {
        origin: 'http://localhost:8081',
        'access-control-request-method': 'PUT',
        'access-control-request-headers': 'authorization',
      },
    });
    const allowed = ['origin', 'methods', 'headers'].map((what) =>
      headers.get(`access-control-allow-${what}`),
    );
    expect([status, ...allowed]).toEqual([204, '*', 'GET, POST, PUT, DELETE', 'authorization']);
  });

  it('logs a request by its id and route, without its query or address', async () => {
    const response = await fetch(`${server.url}/cities?q=secret`);
    const id = response.headers.get('x-request-id');
    await expect
      .poll(() => server.logLines.find((line) => line.includes(id)))
      .toContain('"route":"/cities"');
    expect(server.logLines.filter((line) => line.includes('reqId')).join()).not.toMatch(
      /secret|127\.0\.0\.1/,
    );
  });
});

describe('a transaction', () => {
  it('never runs as the owner, and leaves no role behind', async () => {
    const role = async (on) => (await sql`select current_user as name`.execute(on)).rows[0].name;
    expect([await db.asOffice(role), await role(db.guest)]).toEqual([
      'tajhiz_office',
      'tajhiz_guest',
    ]);
  });

  it('fails when an error inside it was swallowed', async () => {
    const swallowing = db.asOffice((tx) => sql`select 1 / 0`.execute(tx).catch(() => {}));
    await expect(swallowing).rejects.toThrow('rolled back');
  });

  it('runs statements started together in order, and commits behind them', async () => {
    const put = (tx, key) => sql`insert into installation values (${key}, '')`.execute(tx);
    const find = (on, key) => sql`select key from installation where key = ${key}`.execute(on);
    const [, { rows }] = await db.asOffice((tx) =>
      tx.commitBehind(Promise.all([put(tx, 'kept'), find(tx, 'kept')])),
    );
    expect(rows).toEqual([{ key: 'kept' }]);

    const effects = [];
    const failing = db.asOffice((tx) => {
      tx.afterCommit(() => effects.push('undone'));
      return tx.commitBehind(Promise.all([put(tx, 'undone'), put(tx, 'kept'), find(tx, 'kept')]));
    });
    await expect(failing).rejects.toMatchObject({ code: '23505' });
    expect([effects, (await find(db.guest, 'undone')).rows]).toEqual([[], []]);
    expect((await find(db.guest, 'kept')).rows).toHaveLength(1);
  });

  it.each([0, 50])(
    'commits nothing behind a statement that fails to be built, %i promises deep',
    async (depth) => {
      const key = `half ${depth}`;
      const effects = [];
      const unbuilt = async () => {
        for (let step = 0; step < depth; step += 1) await Promise.resolve();
        throw new Error('unbuilt');
      };
      const failing = db.asOffice(async (tx) => {
        await sql`insert into installation values (${key}, '')`.execute(tx);
        tx.afterCommit(() => effects.push(key));
        const sibling = sql`insert into installation values (${`${key} too`}, '')`.execute(tx);
        return tx.commitBehind(Promise.all([unbuilt(), sibling]));
      });
      await expect(failing).rejects.toThrow('unbuilt');
      const { rows } = await sql`select from installation where key like 'half%'`.execute(db.guest);
      expect([effects, rows]).toEqual([[], []]);
    },
  );

  it('spends one round trip from BEGIN to a COMMIT sent behind', async () => {
    const client = await server.engine.pool.connect();
    const trips = vi.spyOn(client, 'query');
    onTestFinished(() => trips.mockRestore());
    await transact(client, { role: 'tajhiz_office' }, (tx) =>
      tx.commitBehind(sql`select 1`.execute(tx)),
    );
    const [first] = trips.mock.calls[0];
    expect(first.calls.map(({ statement }) => statement.text).slice(-2)).toEqual([
      'select 1',
      'commit',
    ]);
  });

  it('rolls back the statements still under way when it throws, and refuses later ones', async () => {
    let leaked;
    const failing = db.asOffice(async (tx) => {
      leaked = tx;
      sql`insert into installation values (${'stray'}, '')`.execute(tx).catch(() => {});
      sql`select 1 / ${0}::int`.execute(tx).catch(() => {});
      throw new Error('no');
    });
    await expect(failing).rejects.toThrow('no');
    await expect(sql`select 1`.execute(leaked)).rejects.toThrow('has ended');
    const { rows } = await sql`select from installation where key = 'stray'`.execute(db.guest);
    expect(rows).toEqual([]);
  });

  it('can reuse a statement whose first run failed', async () => {
    const share = (by) => sql`select 12 / ${by}::int as each_share`.execute(db.guest);
    await expect(share(0)).rejects.toMatchObject({ code: '22012' });
    expect((await share(3)).rows).toEqual([{ eachShare: 4 }]);
    expect((await share(4)).rows).toEqual([{ eachShare: 3 }]);
  });

  it('acts for a user during one statement only', async () => {
    const who = async (on) =>
      (await sql`select current_user as role, acting_user() as id`.execute(on)).rows[0];
    const id = crypto.randomUUID();
    expect([await who(db.member(id)), await who(db.guest)]).toEqual([
      { role: 'tajhiz_member', id },
      { role: 'tajhiz_guest', id: null },
    ]);
  });

  it('sends its mail and signals only if it commits', async () => {
    const heard = [];
    services.signals.on({ topic: 'test' }, (data) => heard.push(data));
    const announce = async (tx, name) => {
      await queueMail(services, tx, letterTo(`${name}@example.test`));
      await sendSignal(tx, { topic: 'test' }, name);
    };
    const failing = db.asSignIn((tx) =>
      announce(tx, 'undone').then(() => Promise.reject(new Error('no'))),
    );
    await expect(failing).rejects.toThrow('no');
    await db.asSignIn((tx) => announce(tx, 'done'));

    await expect.poll(() => heard).toEqual(['done']);
    expect(await server.mailTo('undone@example.test')).toEqual([]);
    const [mail] = await server.mailTo('done@example.test');
    expect(mail.subject).toBe('مرحبا');
    expect(mail.html).toContain('dir="rtl"><p>&lt;b&gt;Café&lt;/b&gt; &amp; co</p>');
  });
});

it('retries mail after an outage, then keeps no copy and logs no address', async () => {
  server.mailbox.setDown(true);
  await db.asSignIn((tx) => queueMail(services, tx, letterTo('late@example.test')));
  expect(await server.mailTo('late@example.test')).toEqual([]);

  server.mailbox.setDown(false);
  await server.runWaitingJobs();
  expect(await server.mailTo('late@example.test')).toHaveLength(1);
  expect(await server.sql('select data from pgboss.job')).toEqual([]);
  expect(server.logLines.join()).toContain('a job failed');
  expect(server.logLines.join()).not.toContain('late@');
});

it.skipIf(postgresUrl)(
  'analyses the embedded database’s tables once they have changed',
  async () => {
    await server.sql(`insert into installation select n::text, '' from generate_series(1, 500) n`);
    await tidyEmbeddedDatabase(db);
    const [{ reltuples }] = await server.sql(
      `select reltuples from pg_class where relname = 'installation'`,
    );
    expect(reltuples).toBeGreaterThanOrEqual(500);
  },
);
