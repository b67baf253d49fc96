import { SECOND_MS } from '@tajhiz/rules';
import type { FastifyInstance } from 'fastify';
import type { AddressInfo } from 'node:net';
import { buildApp } from './http/buildApp';
import { startWorkers, type Workers } from './jobs/workers';
import type { OpenServices } from './openServices';
import { OperatorError } from './operatorError';
import { prepareIndex } from './search/memory/currentIndex';

export interface RunningServer {
  url: string;
  workers: Workers;
  /** Finishes the requests and jobs in flight. The engine is its opener's to close. */
  stop(): Promise<void>;
}

/** Inside the 30 seconds that supervisors commonly wait before they kill. */
const FINISH_WITHIN_MS = 25 * SECOND_MS;

async function finishRequests(app: FastifyInstance): Promise<void> {
  // Closing waits for each connection, and one that is busy now would stay for a next request.
  app.server.keepAliveTimeout = 1;
  const cut = setTimeout(() => app.server.closeAllConnections(), FINISH_WITHIN_MS);
  await app.close().finally(() => clearTimeout(cut));
}

export async function startServer(services: OpenServices): Promise<RunningServer> {
  const { HOST, PORT } = services.settings;
  const app = await buildApp(services);
  await app.ready();
  try {
    await app.listen({ host: HOST, port: PORT });
  } catch (error) {
    throw new OperatorError(`Cannot listen. Change PORT or HOST: ${(error as Error).message}`);
  }
  const preparing = prepareIndex(services);
  const workers = startWorkers(services.jobs, services);
  const host = HOST.includes(':') ? `[${HOST}]` : HOST;
  return {
    url: `http://${host}:${(app.server.address() as AddressInfo).port}`,
    workers,
    stop: () => finishRequests(app).finally(() => Promise.all([workers.stop(), preparing])),
  };
}
