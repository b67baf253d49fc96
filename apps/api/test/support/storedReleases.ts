/** What each release stored, as that release wrote it. `pnpm -C e2e store-release` adds one. */
import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { brotliCompressSync, brotliDecompressSync, constants } from 'node:zlib';
import * as tar from 'tar';
import { restoreBackup } from '../../src/backup/restoreBackup';
import { openEmbeddedOnDisk } from '../../src/db/embedded';
import type { Engine } from '../../src/db/engine';
import { withSchemaLock } from '../../src/db/migrate';
import { shippedFile } from '../../src/paths';
import { scratchFolder } from './command';
import { createTestClock } from './testClock';
import { copyOfDatabase } from './testDatabase';
import { serveTestDatabase } from './testServer';

const FOLDER = shippedFile('test/releases');

export function releaseFiles(version: string) {
  const folder = join(FOLDER, version);
  return {
    folder,
    database: join(folder, 'database.tar.br'),
    backup: join(folder, 'backup.jsonl.gz'),
    phone: join(folder, 'phone.json'),
    record: join(folder, 'record.json'),
  };
}

/** Each release's files, and its record of who is in them and what its API answered. */
export function storedReleases() {
  return readdirSync(FOLDER).map((version) => {
    const files = releaseFiles(version);
    return { version, files, ...JSON.parse(readFileSync(files.record, 'utf8')) };
  });
}

export function migrationDigests(folder: string) {
  const digestOf = (name) =>
    createHash('sha256')
      .update(readFileSync(join(folder, name)))
      .digest('hex');
  return Object.fromEntries(readdirSync(folder).map((name) => [name, digestOf(name)]));
}

export async function packDatabase(dataDir: string, file: string) {
  const archive = await buffer(
    Readable.from(tar.create({ cwd: dataDir, portable: true }, ['database'])),
  );
  // The widest window lets the template databases and the log share their pages.
  const params = { [constants.BROTLI_PARAM_LGWIN]: 24, [constants.BROTLI_PARAM_QUALITY]: 10 };
  writeFileSync(file, brotliCompressSync(archive, { params }));
}

export async function storedFolder(release) {
  const dataDir = scratchFolder();
  tar
    .extract({ cwd: dataDir, sync: true })
    .end(brotliDecompressSync(readFileSync(release.files.database)));
  const drop = async () => rmSync(dataDir, { recursive: true });
  return { engine: await openEmbeddedOnDisk(dataDir), url: undefined, drop };
}

/** A backup holds no jobs, and a database that is upgraded where it stands does. */
async function copyJobs(release, target: Engine) {
  const source = await storedFolder(release);
  const { rows } = await source.engine.pool.query(
    'select jsonb_agg(job)::text as jobs, array_agg(distinct name) as queues from pgboss.job',
  );
  await source.engine.close().finally(source.drop);
  await withSchemaLock(target, rows[0].queues, async (client) => {
    await client.query(
      'insert into pgboss.job select * from jsonb_populate_recordset(null::pgboss.job, $1)',
      [rows[0].jobs],
    );
  });
}

async function restoredBackup(release, withJobs: boolean) {
  const database = await copyOfDatabase('empty');
  await restoreBackup(database.engine, release.files.backup, false);
  if (withJobs) await copyJobs(release, database.engine);
  return database;
}

/** Today's server, on the day that the release's data was stored: sessions and deletions age. */
export async function serveRelease(release, from: 'folder' | 'backup', { withJobs = false } = {}) {
  const database = await (from === 'folder'
    ? storedFolder(release)
    : restoredBackup(release, withJobs));
  const clock = createTestClock();
  clock.advance(Date.parse(release.storedAt) - Date.now());
  return serveTestDatabase(database, {}, clock);
}
