import { DAY_MS } from '@tajhiz/rules';
import { mkdirSync, readFileSync, readdirSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { afterAll, expect, it, onTestFinished } from 'vitest';
import { backupLines } from '../../src/backup/backupLines';
import { linesFromHolder, offerBackups } from '../../src/backup/handOver';
import { keptBackupFile } from '../../src/backup/keptBackups';
import { restoreBackup } from '../../src/backup/restoreBackup';
import { writeBackup } from '../../src/backup/writeBackup';
import { openEmbeddedInMemory } from '../../src/db/embedded';
import { demoUser, newBuyer, placeOrders, startTestServer } from '../support';
import { runCommand, scratchFolder } from '../support/command';
import { everyRowOf } from '../support/everyRow';
import { serverForFile } from '../support/serverForFile';

const source = await serverForFile('demo');
const folder = scratchFolder();
afterAll(() => rmSync(folder, { recursive: true }));
const file = join(folder, 'backup.gz');

const buyer = await demoUser(source, 'buyer');
await source.workers.drain();
await writeBackup(backupLines(source.engine, source.clock.now()), file);
const original = await everyRowOf(source.engine);

it('is readable by its owner alone', () => {
  expect(statSync(file).mode & 0o077).toBe(0);
});

// Under PostgreSQL's run this crosses engines twice, and is the way from embedded to PostgreSQL.
it('carries every row through the embedded engine into a server that goes on working', async () => {
  const embedded = await openEmbeddedInMemory();
  const second = join(folder, 'second.gz');
  await restoreBackup(embedded, file, false);
  await writeBackup(backupLines(embedded, source.clock.now()), second).finally(() =>
    embedded.close(),
  );

  const target = await startTestServer('empty', {}, (engine) =>
    restoreBackup(engine, second, false),
  );
  try {
    expect(await everyRowOf(target.engine)).toEqual(original);
    expect(await target.caller(buyer.token).listOwnOrders()).toEqual(
      await buyer.api.listOwnOrders(),
    );

    const [product] = (
      await target.guest.listProducts({ query: { q: 'four mixte', inStock: true } })
    ).items;
    const picture = { params: { key: product.imageKey }, query: {} };
    expect(await target.guest.readPicture(picture)).toEqual(
      await source.guest.readPicture(picture),
    );

    const { items } = await target.guest.listOffers({ params: { id: product.id } });
    const offer = items.find(
      (each) => each.stock > 0 && (each.deliversEverywhere || each.deliveryCities.includes('fes')),
    );
    const { orders } = await placeOrders((await newBuyer(target)).api, [[offer, 1]]);
    expect(Number(orders[0].number.slice(2))).toBeGreaterThan(20_000);
  } finally {
    await target.stop();
  }
});

it('leaves a database alone unless told to replace it, and when the file is damaged', async () => {
  const target = await startTestServer('empty');
  await newBuyer(target);
  await target.workers.stop();
  const before = await everyRowOf(target.engine);
  const whole = readFileSync(file);
  const [cut, stranger] = [join(folder, 'cut.gz'), join(folder, 'stranger.gz')];
  writeFileSync(cut, whole.subarray(0, whole.length - 2000));
  writeFileSync(stranger, 'not a backup');
  try {
    await expect(restoreBackup(target.engine, file, false)).rejects.toThrow('--replace');
    for (const damaged of [cut, stranger, join(folder, 'missing.gz')]) {
      await expect(restoreBackup(target.engine, damaged, true)).rejects.toThrow(
        'Nothing was restored',
      );
    }
    expect(await everyRowOf(target.engine)).toEqual(before);
    await restoreBackup(target.engine, file, true);
    expect(await everyRowOf(target.engine)).toEqual(original);
  } finally {
    await target.stop();
  }
});

it('takes a backup from the process that holds the embedded database, and none that is cut', async () => {
  const bystanders = ['run', '.tajhiz'].map((name) => join(folder, name, 'notes'));
  for (const path of bystanders) {
    mkdirSync(join(path, '..'), { mode: 0o755 });
    writeFileSync(path, 'kept');
  }
  const stopOffering = await offerBackups(source.engine, folder);
  onTestFinished(stopOffering);
  expect(bystanders.map((path) => readFileSync(path, 'utf8'))).toEqual(['kept', 'kept']);
  expect(statSync(join(folder, '.tajhiz')).mode & 0o077).toBe(0);
  const { status, stdout } = await runCommand(['backup'], { DATA_DIR: folder });
  expect(status).toBe(0);
  const lines = (path) => gunzipSync(readFileSync(path)).toString().split('"images"\n');
  const [rows, images] = lines(stdout.trim());
  expect(rows).toContain(buyer.email);
  expect(images).toBe(lines(file)[1]);

  const cut = await linesFromHolder(folder);
  stopOffering();
  await expect(writeBackup(cut, join(folder, 'short.gz'))).rejects.toThrow('No backup was written');
  expect(readdirSync(folder).join()).not.toContain('short');
  await source.guest.checkReadiness();
});

it('deletes the backups that it keeps after 7 days, and no other file', async () => {
  const { settings } = source.services;
  const kept = join(settings.DATA_DIR, 'backups');
  mkdirSync(kept);
  writeFileSync(keptBackupFile(settings, source.clock.now()), '');
  writeFileSync(join(kept, 'notes.txt'), '');

  const filesAfter = async (days) => {
    source.clock.advance(days * DAY_MS);
    await source.workers.runRecurring();
    return readdirSync(kept);
  };
  expect(await filesAfter(6.9)).toHaveLength(2);
  expect(await filesAfter(0.2)).toEqual(['notes.txt']);
});
