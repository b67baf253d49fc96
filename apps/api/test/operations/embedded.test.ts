import fs, { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, describe, expect, it, vi } from 'vitest';
import { openEmbeddedOnDisk } from '../../src/db/embedded';
import { postgresUrl } from '../support';

describe.skipIf(postgresUrl)('the embedded database on disk', () => {
  const dataDir = mkdtempSync(join(tmpdir(), 'tajhiz-'));
  afterAll(() => rmSync(dataDir, { recursive: true }));

  it('syncs each commit, lets in one opener at a time, and keeps its rows', async () => {
    const first = await openEmbeddedOnDisk(dataDir);
    await first.pool.query('create table kept (n int)');
    const fsync = vi.spyOn(fs, 'fsyncSync');
    for (const n of [1, 2, 3]) await first.pool.query('insert into kept values ($1)', [n]);
    expect(fsync.mock.calls.length).toBeGreaterThanOrEqual(3);
    fsync.mockRestore();

    const intruder = openEmbeddedOnDisk(dataDir);
    // Blocks this thread past the lock's stale time, as a long statement does.
    Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, 7000);
    await expect(intruder).rejects.toThrow('Another process is using the database');
    await first.close();

    const second = await openEmbeddedOnDisk(dataDir);
    const { rows } = await second.pool.query('select sum(n) from kept');
    await second.close();
    expect(Number(rows[0].sum)).toBe(6);
  });
});
