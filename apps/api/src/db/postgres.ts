import { SECOND_MS } from '@tajhiz/rules';
import { setTimeout as delay } from 'node:timers/promises';
import pg from 'pg';
import { describeError } from '../log';
import { OperatorError } from '../operatorError';
import type { ChannelListener, Engine } from './engine';

// A lost connection fails the query that was using it. Its 'error' event adds nothing, but would
// end the process if nobody heard it.
function ignoreLostConnection(): void {}

async function keepListening(
  config: pg.ClientConfig,
  channel: string,
  listener: ChannelListener,
  closing: AbortSignal,
): Promise<void> {
  const client = new pg.Client(config).on('error', ignoreLostConnection);
  const hangUp = (): void => void client.end();
  try {
    await client.connect();
    await client.query(`listen ${pg.escapeIdentifier(channel)}`);
    closing.throwIfAborted();
  } catch (error) {
    hangUp();
    throw error;
  }
  closing.addEventListener('abort', hangUp);
  client.on('notification', ({ payload = '' }) => listener.onMessage(payload));
  client.once('end', async () => {
    closing.removeEventListener('abort', hangUp);
    while (!closing.aborted) {
      try {
        await delay(SECOND_MS, null, { signal: closing });
        await keepListening(config, channel, listener, closing);
        return listener.onGap();
      } catch {
        // The database is still away.
      }
    }
  });
}

async function problemWith(pool: pg.Pool): Promise<string | undefined> {
  try {
    const { rows } = await pool.query<{ fit: boolean }>(`
      select current_setting('server_version_num')::int >= 150000
        and current_setting('server_encoding') = 'UTF8' as fit`);
    if (rows[0]?.fit) return undefined;
    return 'DATABASE_URL must name a database in UTF8, on PostgreSQL 15 or later.';
  } catch (error) {
    const { message, code } = describeError(error);
    return `Cannot connect to DATABASE_URL: ${message || code}`;
  }
}

export async function openPostgres(url: string, poolSize: number): Promise<Engine> {
  const config: pg.ClientConfig = {
    connectionString: url,
    connectionTimeoutMillis: 10 * SECOND_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: 30 * SECOND_MS,
  };
  // Connections are kept, because each holds its prepared statements.
  const pool = new pg.Pool({ ...config, max: poolSize, idleTimeoutMillis: 0 });
  pool.on('error', ignoreLostConnection);
  pool.on('connect', (client) => client.on('error', ignoreLostConnection));
  const problem = await problemWith(pool);
  if (problem) {
    await pool.end();
    throw new OperatorError(problem);
  }
  const closing = new AbortController();
  return {
    kind: 'postgres',
    pool,
    listen: (channel, listener) => keepListening(config, channel, listener, closing.signal),
    close() {
      closing.abort();
      return pool.end();
    },
  };
}
