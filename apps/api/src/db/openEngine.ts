import type { Settings } from '../settings';
import type { Engine } from './engine';
import { openPostgres } from './postgres';

export async function openEngine(settings: Settings): Promise<Engine> {
  if (settings.DATABASE_URL) return openPostgres(settings.DATABASE_URL, settings.DATABASE_POOL);
  // Loaded on demand, so that a server on PostgreSQL does not pay for it.
  const { openEmbeddedOnDisk } = await import('./embedded');
  const { offerBackups } = await import('../backup/handOver');
  const engine = await openEmbeddedOnDisk(settings.DATA_DIR);
  const stopOffering = await offerBackups(engine, settings.DATA_DIR);
  return {
    ...engine,
    close() {
      stopOffering();
      return engine.close();
    },
  };
}
