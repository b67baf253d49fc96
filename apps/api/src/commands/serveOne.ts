import { sql } from 'kysely';
import cluster from 'node:cluster';
import { isDemoDatabase } from '../db/installation';
import { OperatorError } from '../operatorError';
import type { Services } from '../services';
import type { Settings } from '../settings';
import { serveUntilStopped, withServices } from './lifetime';

/** Pools fill only under load, which is the worst time to learn that they do not fit. */
async function checkConnections({ db, settings }: Services): Promise<void> {
  const { rows } = await sql<{ allowed: number }>`
    select current_setting('max_connections')::int
      - current_setting('superuser_reserved_connections')::int as allowed`.execute(db.guest);
  const allowed = rows[0]?.allowed ?? 0;
  // Each process also keeps a connection on which it listens for signals.
  const needed = settings.PROCESSES * (settings.DATABASE_POOL + 1);
  if (needed > allowed) {
    throw new OperatorError(
      `${settings.PROCESSES} processes need ${needed} connections, and PostgreSQL allows ${allowed}. Lower PROCESSES or DATABASE_POOL.`,
    );
  }
}

export async function serveOne(settings: Settings): Promise<void> {
  const supervised = settings.PROCESSES > 1 ? cluster.worker : undefined;
  await withServices(settings, async (services) => {
    if (await isDemoDatabase(services.db.guest)) {
      throw new OperatorError(
        'The demo filled this database. Point DATA_DIR or DATABASE_URL at another.',
      );
    }
    if (supervised) await checkConnections(services);
    await serveUntilStopped(services, (url) => {
      if (supervised) supervised.send(url);
      else services.log.info({ url }, 'ready');
    });
  }).finally(() => supervised?.disconnect());
}
