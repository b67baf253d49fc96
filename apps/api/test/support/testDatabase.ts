/**
 * Each test server gets a copy of a database that is migrated, and perhaps filled, only once for each
 * state of the sources. With TEST_DATABASE_URL the copies are on that PostgreSQL, otherwise in memory.
 */
import { PGlite } from '@electric-sql/pglite';
import { createHash, randomUUID } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import pg from 'pg';
import lockfile from 'proper-lockfile';
import { embeddedEngine } from '../../src/db/embedded';
import type { Engine } from '../../src/db/engine';
import { openPostgres } from '../../src/db/postgres';
import { fillDemo } from '../../src/demo/fillDemo';
import { openServices } from '../../src/openServices';
import { shippedFile } from '../../src/paths';
import { readSettings } from '../../src/settings';

export const DEMO_PASSWORD = 'demo-password';
export const postgresUrl = process.env.TEST_DATABASE_URL;
export type Contents = 'empty' | 'demo';

const CACHE = shippedFile('node_modules/.cache/test-databases');
const SOURCES = [
  'src',
  'migrations',
  'data',
  'demo',
  '../../packages/rules/src',
  '../../packages/specs/src',
];

function sourcesFingerprint() {
  const hash = createHash('sha256').update(new Date().toDateString());
  for (const folder of SOURCES.map(shippedFile).filter(existsSync)) {
    for (const name of readdirSync(folder, { recursive: true }).sort()) {
      const path = join(folder, name);
      if (!name.endsWith('.test.ts') && statSync(path).isFile()) hash.update(readFileSync(path));
    }
  }
  return hash.digest('hex').slice(0, 12);
}

async function prepare(engine: Engine, contents: Contents) {
  const settings = readSettings({
    DEMO_PASSWORD,
    DATA_DIR: join(CACHE, 'data'),
    LOG_LEVEL: 'error',
  });
  const services = await openServices(settings, engine);
  if (contents === 'demo') await fillDemo(services);
}

async function oneProcessAtATime<Result>(work: () => Promise<Result>) {
  mkdirSync(CACHE, { recursive: true });
  const unlock = await lockfile.lock(CACHE, {
    stale: 90_000,
    retries: { retries: 1500, factor: 1, minTimeout: 200 },
  });
  return work().finally(unlock);
}

async function embeddedCopy(contents: Contents) {
  const file = join(CACHE, `${contents}_${sourcesFingerprint()}.tar`);
  const build = async () => {
    if (existsSync(file)) return;
    const stale = readdirSync(CACHE).filter((name) => name.startsWith(contents));
    stale.forEach((name) => rmSync(join(CACHE, name)));
    const pglite = new PGlite();
    const engine = await embeddedEngine(pglite);
    await prepare(engine, contents);
    await pglite.exec('set role none; checkpoint');
    writeFileSync(
      `${file}.part`,
      Buffer.from(await (await pglite.dumpDataDir('none')).arrayBuffer()),
    );
    renameSync(`${file}.part`, file);
    await engine.close();
  };
  if (!existsSync(file)) await oneProcessAtATime(build);
  const engine = await embeddedEngine(new PGlite({ loadDataDir: new Blob([readFileSync(file)]) }));
  return { engine, url: undefined, drop: async () => {} };
}

async function administer(statement: string) {
  const client = new pg.Client(postgresUrl);
  await client.connect();
  return client.query(statement).finally(() => client.end());
}

/** A new database on the tests' PostgreSQL, with nothing in it unless a template is named. */
export async function createPostgresDatabase(template = 'template0', options = '') {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name} template ${template} ${options}`);
  const url = Object.assign(new URL(postgresUrl), { pathname: name }).href;
  return {
    name,
    url,
    async drop() {
      // FORCE is refused to anyone but a superuser while autovacuum is at work in the database.
      await administer(`select pg_terminate_backend(pid) from pg_stat_activity
        where datname = '${name}' and usename = current_user and backend_type = 'client backend'`);
      await administer(`drop database ${name}`);
    },
  };
}

async function postgresCopy(contents: Contents) {
  const template = `template_${contents}_${sourcesFingerprint()}`;
  await oneProcessAtATime(async () => {
    if ((await administer(`select from pg_database where datname = '${template}'`)).rowCount)
      return;
    const draft = await createPostgresDatabase();
    const engine = await openPostgres(draft.url, 2);
    await prepare(engine, contents).finally(() => engine.close());
    await administer(`alter database ${draft.name} rename to ${template}`);
  });
  const { url, drop } = await createPostgresDatabase(template);
  return { engine: await openPostgres(url, 10), url, drop };
}

export function copyOfDatabase(contents: Contents) {
  return postgresUrl ? postgresCopy(contents) : embeddedCopy(contents);
}
