import { CompiledQuery } from 'kysely';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Engine } from '../../src/db/engine';
import { asOwner } from '../../src/db/owner';
import { openPostgres } from '../../src/db/postgres';
import { openServices } from '../../src/openServices';
import { readSettings, type Environment } from '../../src/settings';
import { startServer } from '../../src/startServer';
import { checkedCaller } from './checkedCaller';
import { startMailbox } from './mailbox';
import { startPushService } from './pushService';
import { createTestClock } from './testClock';
import { copyOfDatabase, DEMO_PASSWORD, type Contents } from './testDatabase';

/** The real server on a loopback port, with its own database, clock and SMTP server. */
export async function startTestServer(
  contents: Contents = 'empty',
  environment: Environment = {},
  beforeStart?: (engine: Engine) => Promise<void>,
) {
  const database = await copyOfDatabase(contents);
  await beforeStart?.(database.engine);
  return serveTestDatabase(database, environment);
}

/** The same, on a database that the caller has opened. Stopping the server drops it. */
export async function serveTestDatabase(
  database: Awaited<ReturnType<typeof copyOfDatabase>>,
  environment: Environment = {},
  clock = createTestClock(),
) {
  const mailbox = await startMailbox();
  const push = await startPushService();
  const logLines: string[] = [];
  const dataDir = mkdtempSync(join(tmpdir(), 'tajhiz-'));
  const settings = readSettings({
    PORT: '0',
    DATA_DIR: dataDir,
    SMTP_URL: mailbox.url,
    EXPO_PUSH_URL: push.url,
    EXPO_PROJECT_ID: '00000000-0000-4000-8000-000000000000',
    RATE_LIMIT: '1000000',
    DEMO_PASSWORD,
    ...environment,
  });
  const logTo = {
    write(line: string) {
      logLines.push(line);
      if (line.startsWith('{"level":50')) process.stderr.write(line);
    },
  };
  const stops: (() => Promise<void>)[] = [];

  async function launch(engine: Engine) {
    const services = await openServices(settings, engine, { clock, logTo });
    const { url, workers, stop } = await startServer(services);
    stops.push(() => stop().finally(() => engine.close()));
    const caller = (token?: string) => checkedCaller(url, token);
    return { url, services, workers, caller, guest: caller() };
  }

  const first = await launch(database.engine);

  /** Runs SQL as the owner, past every policy. Column names come back in camelCase. */
  const sql = async (text: string, values: unknown[] = []) =>
    (await asOwner(database.engine, (tx) => tx.executeQuery(CompiledQuery.raw(text, values)))).rows;

  return {
    ...first,
    engine: database.engine,
    databaseUrl: database.url,
    clock,
    mailbox,
    push,
    logLines,
    sql,
    /** Every mail sent to an address, oldest first, once the queue is empty. */
    async mailTo(address: string) {
      await first.workers.drain();
      return mailbox.received.filter((mail) => mail.to === address);
    },
    /** Every push accepted for a token, oldest first, once the queue is empty. */
    async pushesTo(token: string) {
      await first.workers.drain();
      return push.received.filter((message) => message.to === token);
    },
    /** Makes delayed and failed jobs due, then works them. pg-boss keeps the database's time. */
    async runWaitingJobs() {
      await first.workers.drain();
      await sql(`update pgboss.job set start_after = now() - interval '1 second'`);
      await first.workers.drain();
    },
    /** A second server on the same database. Only on PostgreSQL. */
    startTwin: async () => launch(await openPostgres(database.url, 5)),
    async stop() {
      for (const stop of stops.reverse()) await stop();
      await Promise.all([mailbox.close(), push.close(), database.drop()]);
      rmSync(dataDir, { recursive: true, force: true });
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
