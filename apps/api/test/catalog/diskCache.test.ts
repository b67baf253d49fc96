import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, it, onTestFinished, vi } from 'vitest';
import { DiskCache } from '../../src/media/diskCache';

function newFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'tajhiz-cache-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  return folder;
}

it('makes a file once, and past its size removes the least recently read', async () => {
  const folder = newFolder();
  writeFileSync(join(folder, 'left-by-an-earlier-run'), Buffer.alloc(40));
  const cache = new DiskCache(folder, 100, expect.unreachable);
  const make = vi.fn(async () => Buffer.alloc(40));
  for (const name of ['a', 'b', 'a', 'c']) await cache.read(name, make);
  expect(make).toHaveBeenCalledTimes(3);
  await expect.poll(() => readdirSync(folder).sort()).toEqual(['a', 'c']);
});

it('still answers when the folder cannot be written', async () => {
  const file = join(newFolder(), 'not-a-folder');
  writeFileSync(file, '');
  const onTrouble = vi.fn();
  const bytes = await new DiskCache(file, 100, onTrouble).read('a', async () => Buffer.from('ok'));
  expect(String(bytes)).toBe('ok');
  expect(onTrouble).toHaveBeenCalled();
});

it('keeps what fits across a restart of several processes, which together stay within the size', async () => {
  const folder = newFolder();
  for (const name of 'abcdef') writeFileSync(join(folder, name), Buffer.alloc(10));
  const caches = [1, 2].map(() => new DiskCache(folder, 80, expect.unreachable, 2));
  const addToEach = (round) =>
    Promise.all(caches.map((cache, at) => cache.read(round + at, async () => Buffer.alloc(10))));
  await addToEach('x');
  expect(readdirSync(folder)).toHaveLength(8);
  await addToEach('y');
  await expect.poll(() => readdirSync(folder).sort().join(' ')).toBe('c d e f x0 x1 y0 y1');
});
