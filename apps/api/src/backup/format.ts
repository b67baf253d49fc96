/**
 * A backup is gzipped lines of JSON, the same from either engine: a heading, then for each table a
 * line with its name (a string) and a line for each row (an object). Gzip's checksum shows a cut.
 */
import type pg from 'pg';
import { z } from 'zod';

export const backupHeading = z.object({
  format: z.literal(1),
  madeAt: z.iso.datetime(),
  /** The schema that the rows fit. A restore builds that one, then migrates onward. */
  migrations: z.array(z.string()),
  sequences: z.record(z.string(), z.string()),
});
export type BackupHeading = z.output<typeof backupHeading>;

/** Each table of the product, with its quoted columns that are stored and not generated. */
export async function storedTables(client: pg.PoolClient): Promise<Map<string, string>> {
  const { rows } = await client.query<{ name: string; columns: string }>(`
    select c.relname as name, string_agg(quote_ident(a.attname), ', ' order by a.attnum) as columns
    from pg_class c join pg_attribute a on a.attrelid = c.oid
    where c.relnamespace = 'public'::regnamespace and c.relkind = 'r'
      and c.relname <> 'applied_migrations'
      and a.attnum > 0 and not a.attisdropped and a.attgenerated = ''
    group by 1 order by 1`);
  return new Map(rows.map(({ name, columns }) => [name, columns]));
}
