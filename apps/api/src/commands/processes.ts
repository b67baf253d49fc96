/** `serve` on several cores. This process only hands out connections and keeps the servers alive. */
import { SECOND_MS } from '@tajhiz/rules';
import cluster, { type Worker } from 'node:cluster';
import { setTimeout as delay } from 'node:timers/promises';
import { createLog } from '../log';
import { OperatorError } from '../operatorError';
import type { Settings } from '../settings';
import { stopRequested } from './stopRequested';

/** A server that cannot start, as while the database is away, is not forked in a tight loop. */
const REPLACE_AFTER_MS = SECOND_MS;

/** Resolves with the server's address, or with nothing if it ends before it listens. */
function addressOf(server: Worker): Promise<string | undefined> {
  return new Promise((resolve) =>
    server.once('message', resolve).once('exit', () => resolve(undefined)),
  );
}

export async function superviseServers(settings: Settings): Promise<void> {
  if (!settings.DATABASE_URL) {
    throw new OperatorError(
      'PROCESSES above 1 needs DATABASE_URL: only one process can open the embedded database.',
    );
  }
  const log = createLog(settings);
  let stopping = false;
  function stop(): void {
    stopping = true;
    for (const server of Object.values(cluster.workers ?? {})) server?.process.kill();
  }
  void stopRequested().then(stop);

  // Handing a connection to a server that has just died is an error, and its exit follows.
  const fork = (): Worker =>
    cluster.fork().on('error', (err) => log.warn({ err }, 'a server was out of reach'));

  async function keepAlive(first: Worker): Promise<void> {
    for (let server = first; ; server = fork()) {
      await new Promise((resolve) => server.once('exit', resolve));
      if (stopping) return;
      const { pid, exitCode, signalCode } = server.process;
      log.error({ server: pid, exitCode, signalCode }, 'a server process ended');
      await delay(REPLACE_AFTER_MS);
      if (stopping) return;
    }
  }

  // One goes first, so that it migrates alone and a bad setting is reported once.
  const first = fork();
  const url = await addressOf(first);
  if (stopping) return;
  if (url === undefined) throw new OperatorError('The server did not start.');
  const others = Array.from({ length: settings.PROCESSES - 1 }, () => fork());
  const kept = Promise.all([first, ...others].map(keepAlive));
  await Promise.all(others.map(addressOf));
  if (!stopping) log.info({ url, processes: settings.PROCESSES }, 'ready');
  await kept;
}
