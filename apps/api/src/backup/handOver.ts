/**
 * The embedded database admits one process. So that a backup needs no stop, the process that holds
 * it hands the lines to `tajhiz backup`, over a Unix socket in a folder that only its user can enter.
 */
import { SECOND_MS } from '@tajhiz/rules';
import { once } from 'node:events';
import { chmod, mkdir, rm } from 'node:fs/promises';
import { createServer, get, type IncomingMessage, type Server } from 'node:http';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { systemClock } from '../clock';
import type { Engine } from '../db/engine';
import { backupLines } from './backupLines';

/** The system would silently cut a longer path, and so put the socket in another folder. */
const MAX_PATH_BYTES = 103;
/** A reader that stalls would keep the database from the server. */
const STALLED_MS = 20 * SECOND_MS;

function socketIn(dataDir: string): string | undefined {
  // DATA_DIR may hold the operator's own files, so the folder bears our name.
  const path = join(dataDir, '.tajhiz', 'bk');
  const possible = process.platform !== 'win32' && Buffer.byteLength(path) <= MAX_PATH_BYTES;
  return possible ? path : undefined;
}

async function listenPrivately(server: Server, path: string): Promise<void> {
  await mkdir(dirname(path), { recursive: true, mode: 0o700 });
  await chmod(dirname(path), 0o700);
  // A holder that was killed leaves its socket behind.
  await rm(path, { force: true });
  await once(server.listen(path), 'listening');
}

/** For the holder of the folder's lock. Returns the way to stop. */
export async function offerBackups(engine: Engine, dataDir: string): Promise<() => void> {
  // A failure cuts the reply short, which the reader takes for an error.
  const server = createServer(
    (_, reply) => void pipeline(backupLines(engine, systemClock.now()), reply).catch(() => {}),
  ).setTimeout(STALLED_MS);
  const path = socketIn(dataDir);
  // Some mounted folders take no socket. A backup then needs the server stopped, and says so.
  if (path) await listenPrivately(server, path).catch(() => {});
  return () => server.close().closeAllConnections();
}

/** Undefined when no process offers them. */
export async function linesFromHolder(dataDir: string): Promise<IncomingMessage | undefined> {
  const socketPath = socketIn(dataDir);
  if (!socketPath) return undefined;
  const [reply] = await once(get({ socketPath, agent: false }), 'response').catch(() => []);
  return reply;
}
