import { once } from 'node:events';
import { rmSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';
import { migrate } from '../../src/db/migrate';
import { openPostgres } from '../../src/db/postgres';
import { checkedCaller, createPostgresDatabase, postgresUrl, TEST_PASSWORD } from '../support';
import { runCommand, scratchFolder, startCommand } from '../support/command';
import { serverForFile } from '../support/serverForFile';

const DATA_DIR = scratchFolder();
afterAll(() => rmSync(DATA_DIR, { recursive: true }));

it('serve names the settings that it lacks', async () => {
  const { status, stderr } = await runCommand(['serve'], { DATA_DIR });
  expect(status).toBe(1);
  expect(stderr).toMatch(/PUBLIC_URL is required\n.*SMTP_URL is required/);
});

it('serve refuses several processes on the embedded database', async () => {
  const addresses = { PUBLIC_URL: 'https://shop.example', SMTP_URL: 'smtp://mail.example' };
  const { status, stderr } = await runCommand(['serve'], {
    DATA_DIR,
    ...addresses,
    PROCESSES: '2',
  });
  expect([status, stderr]).toEqual([1, expect.stringContaining('needs DATABASE_URL')]);
});

describe.runIf(postgresUrl)('on PostgreSQL', async () => {
  const demo = postgresUrl && (await serverForFile('demo'));
  const settingsFor = (DATABASE_URL) => ({
    DATA_DIR,
    DATABASE_URL,
    PUBLIC_URL: 'https://shop.example',
    SMTP_URL: demo.mailbox.url,
  });
  const newDatabase = async () => {
    const database = await createPostgresDatabase();
    onTestFinished(database.drop);
    return database.url;
  };

  it('serve refuses a database that the demo filled, also after a backup and a restore', async () => {
    const file = join(DATA_DIR, 'demo.gz');
    const copy = settingsFor(await newDatabase());
    expect(await runCommand(['backup', file], settingsFor(demo.databaseUrl))).toMatchObject({
      status: 0,
    });
    expect(await runCommand(['restore', file], copy)).toMatchObject({ status: 0 });
    const { status, stderr } = await runCommand(['serve'], copy);
    expect([status, stderr]).toEqual([1, expect.stringContaining('The demo filled this database')]);
  });

  it('serve shares connections between its processes, replaces one that dies, and stops them all', async () => {
    const server = await startCommand('serve', {
      ...settingsFor(await newDatabase()),
      PROCESSES: '2',
    });
    onTestFinished(() => server.end());
    const answering = async () => {
      server.printed.stdout = '';
      for (let sent = 0; sent < 4; sent += 1) {
        const [reply] = await once(
          request(`${server.url}/ready`, { agent: false }).end(),
          'response',
        );
        expect(reply.resume().statusCode).toBe(200);
      }
      const logged = () =>
        server.printed.stdout.split('\n').filter((line) => line.includes('"/ready"'));
      await expect.poll(logged).toHaveLength(4);
      return [...new Set(logged().map((line) => JSON.parse(line).pid))];
    };
    const bothAnswering = async () => {
      await expect.poll(answering, { timeout: 60_000, interval: 250 }).toHaveLength(2);
      return answering();
    };
    const [dying, lasting] = await bothAnswering();

    process.kill(dying, 'SIGKILL');
    await expect.poll(() => server.printed.stdout).toContain('a server process ended');
    const alive = await bothAnswering();
    expect(alive).toContain(lasting);

    expect(await server.end()).toMatchObject({ status: 0, stderr: '' });
    for (const pid of alive) expect(() => process.kill(pid, 0)).toThrow('ESRCH');
  });

  it('serve says once that its processes need more connections than PostgreSQL allows', async () => {
    const settings = { ...settingsFor(await newDatabase()), PROCESSES: '64', DATABASE_POOL: '200' };
    const { status, stderr } = await runCommand(['serve'], settings);
    expect([status, stderr.match(/need 12864 connections/g)?.length]).toEqual([1, 1]);
  });

  it('names DATABASE_URL when its database has the wrong encoding, or its user too few rights', async () => {
    for (const encoding of ['LATIN1', 'SQL_ASCII']) {
      const unfit = await createPostgresDatabase('template0', `encoding '${encoding}' locale 'C'`);
      onTestFinished(unfit.drop);
      await expect(openPostgres(unfit.url, 2)).rejects.toThrow(/DATABASE_URL .* UTF8/);
    }

    const url = await newDatabase();
    const engine = await openPostgres(url, 2);
    await engine.pool.query(`revoke create on database ${url.split('/').at(-1)} from current_user`);
    const migrating = migrate(engine, []).finally(() => engine.close());
    await expect(migrating).rejects.toThrow('The user in DATABASE_URL must own');
  });

  it('two servers start together on a new database, and one finishes its request when stopped', async () => {
    const settings = settingsFor(await newDatabase());
    const [leaving, staying] = await Promise.all([1, 2].map(() => startCommand('serve', settings)));
    onTestFinished(() => Promise.all([leaving.end(), staying.end()]));

    const account = { email: 'cafe@example.test', password: TEST_PASSWORD };
    const headers = { 'content-type': 'application/json', expect: '100-continue' };
    const signUp = request(`${leaving.url}/auth/signup`, { method: 'POST', headers });
    await once(signUp, 'continue');
    const ended = leaving.end();
    await expect
      .poll(() =>
        fetch(`${leaving.url}/ready`).then(
          (reply) => reply.ok,
          () => false,
        ),
      )
      .toBe(false);
    const [reply] = await once(signUp.end(JSON.stringify(account)), 'response');
    expect(reply.resume().statusCode).toBe(200);
    expect((await ended).status).toBe(0);

    const { user } = await checkedCaller(staying.url).signIn({ body: account });
    expect(user.email).toBe(account.email);
    const demoStart = await runCommand(['demo'], settings);
    expect(demoStart.stderr).toContain('real accounts');
  });
});
