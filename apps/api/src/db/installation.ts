import type { Sql, Tx } from './transaction';

/** Set by a restore, and blanked once erasure has allowed for what the backup does not know. */
export const RESTORED_FACT = 'restored';

/** Holds the names of the demo's finished steps. Its presence marks the database as a demo's. */
export const DEMO_FACT = 'demo';

export async function readInstallationFact(db: Sql, key: string): Promise<string | undefined> {
  const row = await db
    .selectFrom('installation')
    .select('value')
    .where('key', '=', key)
    .executeTakeFirst();
  return row?.value;
}

export async function writeInstallationFact(tx: Tx, key: string, value: string): Promise<void> {
  await tx
    .insertInto('installation')
    .values({ key, value })
    .onConflict((conflict) => conflict.column('key').doUpdateSet({ value }))
    .execute();
}

export async function isDemoDatabase(db: Sql): Promise<boolean> {
  return (await readInstallationFact(db, DEMO_FACT)) !== undefined;
}
