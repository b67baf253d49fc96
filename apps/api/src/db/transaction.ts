import { Kysely } from 'kysely';
import type pg from 'pg';
import { dialectOver } from './dialect';
import type { DB } from './rows.generated';

/** Something to run queries on, inside a transaction or not. */
export type Sql = Kysely<DB>;

/** An open transaction. Throwing out of it rolls everything back. */
export type Tx = Sql & {
  /** Runs once the transaction has committed, and never if it does not. */
  afterCommit(effect: () => void): void;
};

export type TxWork<Result> = (tx: Tx) => Promise<Result>;

/** Runs `work` on a client that it then releases. `opening` shares BEGIN's round trip. */
export async function transact<Result>(
  client: pg.PoolClient,
  opening: string,
  work: TxWork<Result>,
): Promise<Result> {
  const effects: (() => void)[] = [];
  let open = true;
  const acquire = async (): Promise<pg.PoolClient> => {
    if (!open) throw new Error('The transaction has ended');
    return client;
  };
  const tx: Tx = Object.assign(new Kysely<DB>({ dialect: dialectOver(acquire, () => {}) }), {
    afterCommit: (effect: () => void) => void effects.push(effect),
  });
  let result: Result;
  try {
    await client.query(`begin; ${opening}`);
    result = await work(tx).finally(() => (open = false));
    // After a swallowed SQL error, PostgreSQL answers COMMIT with ROLLBACK and no error.
    const { command } = await client.query('commit');
    if (command !== 'COMMIT')
      throw new Error('The transaction was rolled back by an earlier error');
  } catch (error) {
    // Only a lost connection fails here, and the pool drops those.
    await client.query('rollback').catch(() => {});
    throw error;
  } finally {
    client.release();
  }
  for (const effect of effects) effect();
  return result;
}
