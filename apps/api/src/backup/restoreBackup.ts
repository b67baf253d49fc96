import { createReadStream } from 'node:fs';
import { createGunzip } from 'node:zlib';
import { pipeline } from 'node:stream/promises';
import pg from 'pg';
import split from 'split2';
import type { Engine } from '../db/engine';
import { RESTORED_FACT } from '../db/installation';
import { applyMigrations, withSchemaLock } from '../db/migrate';
import { lacksPrivilege } from '../db/sqlErrors';
import { OperatorError } from '../operatorError';
import { backupHeading, storedTables, type BackupHeading } from './format';

const BATCH_CHARACTERS = 2_000_000;
/** Orders placed after the backup are lost, but vendors and banks still know their numbers. */
const ORDER_NUMBERS_SKIPPED = 10_000;

async function holdsData(client: pg.PoolClient): Promise<boolean> {
  if ((await storedTables(client)).size === 0) return false;
  const { rowCount } = await client.query(
    'select from users union all select from vendors limit 1',
  );
  return rowCount !== 0;
}

async function rebuildSchema(client: pg.PoolClient, heading: BackupHeading): Promise<void> {
  await client.query('drop schema public cascade; create schema public; delete from pgboss.job');
  await applyMigrations(client, heading.migrations);
  for (const [name, value] of Object.entries(heading.sequences)) {
    await client.query('select setval($1, $2)', [name, value]);
  }
}

/** Lifts foreign keys and triggers, so that rows load in any order and exactly as they were. */
async function loosen(client: pg.PoolClient): Promise<() => Promise<unknown>> {
  const { rows } = await client.query<{ lift: string; putBack: string }>(`
    select format('alter table %s drop constraint %I', conrelid::regclass, conname) as lift,
      format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as "putBack"
    from pg_constraint where contype = 'f' and connamespace = 'public'::regnamespace
    union all
    select format('alter table %s disable trigger %I', tgrelid::regclass, tgname),
      format('alter table %s enable trigger %I', tgrelid::regclass, tgname)
    from pg_trigger join pg_class c on c.oid = tgrelid
    where not tgisinternal and c.relnamespace = 'public'::regnamespace`);
  await client.query(rows.map((row) => row.lift).join(';'));
  return () => client.query(rows.map((row) => row.putBack).join(';'));
}

async function loadRows(client: pg.PoolClient, lines: AsyncIterable<string>): Promise<void> {
  const tables = await storedTables(client);
  let table = '';
  let batch = '';
  const flush = async (): Promise<void> => {
    if (batch === '') return;
    const [name, columns] = [pg.escapeIdentifier(table), tables.get(table)];
    await client.query(
      `insert into ${name} (${columns}) overriding system value
       select ${columns} from jsonb_populate_recordset(null::${name}, $1)`,
      [`[${batch.slice(1)}]`],
    );
    batch = '';
  };
  for await (const line of lines) {
    const namesTable = line.startsWith('"');
    if (namesTable || batch.length > BATCH_CHARACTERS) await flush();
    if (!namesTable) {
      batch += `,${line}`;
      continue;
    }
    table = JSON.parse(line) as string;
    // A migration may have put rows there already.
    await client.query(`truncate ${pg.escapeIdentifier(table)}`);
  }
  await flush();
}

async function restoreLines(
  client: pg.PoolClient,
  lines: AsyncIterableIterator<string>,
): Promise<void> {
  const heading = backupHeading.parse(JSON.parse((await lines.next()).value));
  await rebuildSchema(client, heading);
  const tighten = await loosen(client);
  await loadRows(client, lines);
  await tighten();
  await client.query(
    `select setval('order_numbers', nextval('order_numbers') + ${ORDER_NUMBERS_SKIPPED})`,
  );
  await client.query(
    'insert into installation values ($1, $2) on conflict (key) do update set value = $2',
    [RESTORED_FACT, heading.madeAt],
  );
  await client.query('analyze');
}

/** All or nothing: a damaged file leaves the database as it was. */
export function restoreBackup(engine: Engine, file: string, replace: boolean): Promise<void> {
  return withSchemaLock(engine, [], async (client) => {
    if (!replace && (await holdsData(client))) {
      throw new OperatorError(
        'The database holds data. Restore into an empty one, or add --replace to discard it.',
      );
    }
    let restoring = Promise.resolve();
    try {
      await pipeline(createReadStream(file), createGunzip(), split(), (lines) => {
        restoring = restoreLines(
          client,
          lines[Symbol.asyncIterator]() as AsyncIterableIterator<string>,
        );
        return restoring;
      });
    } catch (error) {
      // A read error ends the pipeline at once. No statement may follow the rollback.
      await restoring.catch(() => {});
      if (error instanceof OperatorError || lacksPrivilege(error)) throw error;
      throw new OperatorError(
        `Nothing was restored. ${file} is not a whole backup: ${(error as Error).message}`,
      );
    }
  });
}
