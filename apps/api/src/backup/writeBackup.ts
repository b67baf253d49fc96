import { createWriteStream } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import { dirname } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { OperatorError } from '../operatorError';

/** The file appears only once it is whole. */
export async function writeBackup(lines: AsyncIterable<string>, file: string): Promise<void> {
  const partial = `${file}.part`;
  try {
    await mkdir(dirname(file), { recursive: true, mode: 0o700 });
    await pipeline(lines, createGzip(), createWriteStream(partial, { mode: 0o600, flush: true }));
    await rename(partial, file);
  } catch (error) {
    await rm(partial, { force: true }).catch(() => {});
    if (error instanceof OperatorError) throw error;
    throw new OperatorError(`No backup was written to ${file}: ${(error as Error).message}`);
  }
}
