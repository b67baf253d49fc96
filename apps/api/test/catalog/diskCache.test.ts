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
