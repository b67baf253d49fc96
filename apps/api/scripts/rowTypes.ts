/** Writes src/db/rows.generated.ts from the migrations. With --check, fails if it is stale. */
import { Kysely, PostgresDialect } from 'kysely';
import { generate, PostgresDialect as GeneratorDialect } from 'kysely-codegen';
import { openEmbeddedInMemory } from '../src/db/embedded';
import { migrate } from '../src/db/migrate';
import { shippedFile } from '../src/paths';

/** JSON columns are read as their value and written as its text. */
const JSON_COLUMNS = {
  'products.specs': 'JSONColumnType<{ key: string; value: string }[], string | undefined>',
};

const engine = await openEmbeddedInMemory();
await migrate(engine, []);
await generate({
  db: new Kysely({ dialect: new PostgresDialect({ pool: engine.pool }) }),
  dialect: new GeneratorDialect(),
  camelCase: true,
  includePattern: 'public.*',
  overrides: { columns: JSON_COLUMNS },
  outFile: shippedFile('src/db/rows.generated.ts'),
  verify: process.argv.includes('--check'),
});
await engine.close();
