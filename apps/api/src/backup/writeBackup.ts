import { createWriteStream } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import { dirname } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import pg from 'pg';
import type { Engine } from '../db/engine';
import { appliedMigrations } from '../db/migrate';
import { OperatorError } from '../operatorError';
import { storedTables, type BackupHeading } from './format';

/** Pictures are large, so few are held at once. */
const rowsAtOnce = (table: string): number => (table === 'images' ? 20 : 1000);

async function* backupLines(client: pg.PoolClient, now: Date): AsyncGenerator<string> {
  const tables = await storedTables(client);
  if (tables.size === 0)
    throw new OperatorError('There is nothing to back up. Check DATA_DIR or DATABASE_URL.');
  const sequences = await client.query<[string, string]>({
    text: `select sequencename, last_value::text from pg_sequences where schemaname = 'public' and last_value is not null`,
    rowMode: 'array',
  });
  const heading: BackupHeading = {
    format: 1,
    madeAt: now.toISOString(),
    migrations: await appliedMigrations(client),
    sequences: Object.fromEntries(sequences.rows),
  };
  yield `${JSON.stringify(heading)}\n`;
  for (const [table, columns] of tables) {
    yield `${JSON.stringify(table)}\n`;
    await client.query(`declare dump cursor for
      select to_jsonb(stored)::text as line from (select ${columns} from ${pg.escapeIdentifier(table)}) stored`);
    for (;;) {
      const { rows } = await client.query<{ line: string }>(`fetch ${rowsAtOnce(table)} from dump`);
      if (rows.length === 0) break;
      yield rows.map(({ line }) => `${line}\n`).join('');
    }
    await client.query('close dump');
  }
}

/** Writes one consistent snapshot, also while servers work. The file appears only once it is whole. */
export async function writeBackup(engine: Engine, file: string, now: Date): Promise<void> {
  const partial = `${file}.part`;
  await mkdir(dirname(file), { recursive: true, mode: 0o700 });
  const client = await engine.pool.connect();
  try {
    await client.query('begin isolation level repeatable read read only; set local role none');
    await pipeline(
      backupLines(client, now),
      createGzip(),
      createWriteStream(partial, { mode: 0o600, flush: true }),
    );
    await rename(partial, file);
  } finally {
    await rm(partial, { force: true });
    await client.query('rollback').finally(() => client.release());
  }
}
