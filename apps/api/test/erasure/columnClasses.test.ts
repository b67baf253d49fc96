import { expect, test } from 'vitest';
import { COLUMN_CLASSES } from '../../src/erasure/columnClasses';
import { serverForFile } from '../support/serverForFile';

const server = await serverForFile('empty');

test('every column of every table is classed, once', async () => {
  const columns = await server.sql(
    `select table_name || '.' || column_name as name
     from information_schema.columns join information_schema.tables using (table_schema, table_name)
     where table_schema = 'public' and table_type = 'BASE TABLE'`,
  );
  const inSchema = columns.map(({ name }) =>
    name.replace(/_(.)/g, (_, letter) => letter.toUpperCase()),
  );
  const classed = Object.entries(COLUMN_CLASSES).flatMap(([table, classes]) =>
    Object.values(classes).flatMap((names) => names.map((name) => `${table}.${name}`)),
  );
  expect(classed.sort()).toEqual(inSchema.sort());
});
