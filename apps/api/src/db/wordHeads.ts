import { sql, type Expression } from 'kysely';
import type { Sql } from './transaction';

/** What the indexes of migrations/0015_long_lists.sql find a query by. Short words give nothing. */
export async function headsOf(db: Sql, plainQuery: Expression<unknown>): Promise<string[]> {
  const { rows } = await sql<{
    heads: string[];
  }>`select word_heads(${plainQuery}) as heads`.execute(db);
  return rows[0]?.heads ?? [];
}
