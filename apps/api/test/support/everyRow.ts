import { CompiledQuery } from 'kysely';
import type { Engine } from '../../src/db/engine';
import { asOwner } from '../../src/db/owner';

/** A count and a checksum of each table's rows, apart from the installation's own facts. */
export function everyRowOf(engine: Engine) {
  return asOwner(engine, async (tx) => {
    const run = async (text: string) => (await tx.executeQuery(CompiledQuery.raw(text))).rows;
    const tables = await run(
      `select tablename from pg_tables where schemaname = 'public' and tablename <> 'installation'`,
    );
    const sums = {};
    await run(`set local timezone = 'UTC'`);
    for (const { tablename } of tables) {
      [sums[tablename]] = await run(`
        select count(*), md5(string_agg(sum, '' order by sum))
        from (select md5(to_jsonb(stored)::text) as sum from ${tablename} stored) sums`);
    }
    return sums;
  });
}
