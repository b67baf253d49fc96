import { existsSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeEach, expect, it, vi } from 'vitest';
import { runImport } from '../../src/commands/import';
import { withServices } from '../../src/commands/lifetime';
import { readSettings } from '../../src/settings';

const folder = mkdtempSync(join(tmpdir(), 'tajhiz-import-'));
const [file, DATA_DIR] = [join(folder, 'tarif.csv'), join(folder, 'data')];
writeFileSync(file, 'Code;Truc;Prix\n007;Four;100\n008;Bac;1.250');
afterAll(() => rmSync(folder, { recursive: true }));

const options = {
  vendor: 'saiss',
  json: true,
  column: ['Truc=name'],
  tax: 'ht',
  category: 'Fours',
};
let printed;
beforeEach(() => {
  vi.stubEnv('DATA_DIR', DATA_DIR).stubEnv('DATABASE_URL', '');
  vi.spyOn(console, 'log').mockImplementation((json) => (printed = JSON.parse(json)));
  vi.spyOn(console, 'error').mockImplementation(() => {});
});

it('prints every row in a dry run, with no vendor and no database, and makes none', async () => {
  await runImport(file, { ...options, dryRun: true });
  expect(printed).toMatchObject([
    { sku: '007', name: 'Four', priceMad: '120.00', outcome: 'new' },
    { sku: '008', priceMad: null, problems: [{ message: expect.stringContaining('ambiguous') }] },
  ]);
  expect(existsSync(DATA_DIR)).toBe(false);
});

it('imports past a refused row only when told to', { timeout: 120_000 }, async () => {
  await withServices(readSettings({ DATA_DIR }), ({ db }) =>
    db.asOffice(async (tx) => {
      await tx.insertInto('vendors').values({ name: 'Saïss', kind: 'seller' }).execute();
      await tx
        .insertInto('categories')
        .values({ name: 'Fours', nameAr: 'أفران', iconKey: 'cooking' })
        .execute();
    }),
  );
  await expect(runImport(file, options)).rejects.toThrow('--skip-refused');
  await runImport(file, { ...options, skipRefused: true });
  expect(printed).toMatchObject([{ outcome: 'new' }, { outcome: 'refused' }]);
  await runImport(file, { ...options, dryRun: true });
  expect(printed).toMatchObject([{ outcome: 'unchanged' }, { outcome: 'refused' }]);
});
