import type { Engine } from '../db/engine';
import { openEngine } from '../db/openEngine';
import { limitHeapGrowth } from '../heapGrowth';
import { openServices, type OpenServices } from '../openServices';
import type { Settings } from '../settings';
import { startServer } from '../startServer';
import { stopRequested } from './stopRequested';

/** Gives a command the services, and closes the database however the command ends. */
export async function withServices(
  settings: Settings,
  work: (services: OpenServices) => Promise<void>,
  open: (settings: Settings) => Promise<Engine> = openEngine,
): Promise<void> {
  const engine = await open(settings);
  try {
    await work(await openServices(settings, engine));
  } finally {
    await engine.close();
  }
}

export async function serveUntilStopped(
  services: OpenServices,
  onReady: (url: string) => void | Promise<void>,
): Promise<void> {
  limitHeapGrowth();
  const server = await startServer(services);
  const stopping = stopRequested();
  try {
    await onReady(server.url);
    await stopping;
  } finally {
    await server.stop();
  }
}
