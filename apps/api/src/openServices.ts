import type { DestinationStream } from 'pino';
import { systemClock, type Clock } from './clock';
import { openDatabase } from './db/database';
import type { Engine } from './db/engine';
import { migrate } from './db/migrate';
import { openSignalBus } from './db/signals';
import { jobKinds } from './jobs/jobList';
import { openJobQueue, type WorkableQueue } from './jobs/queue';
import { createLog } from './log';
import type { Services } from './services';
import type { Settings } from './settings';
import { startTasks } from './startTasks';

export interface OpenServices extends Services {
  jobs: WorkableQueue;
}

export interface Surroundings {
  clock?: Clock;
  logTo?: DestinationStream;
}

/** Brings the database up to date and readies everything but HTTP and the workers. */
export async function openServices(
  settings: Settings,
  engine: Engine,
  { clock = systemClock, logTo }: Surroundings = {},
): Promise<OpenServices> {
  await migrate(
    engine,
    jobKinds.map((kind) => kind.name),
  );
  const log = createLog(settings, logTo);
  const db = openDatabase(engine);
  const services = {
    settings,
    clock,
    log,
    db,
    jobs: openJobQueue(db, log),
    signals: await openSignalBus(engine, log),
  };
  for (const task of startTasks) await task(services);
  return services;
}
