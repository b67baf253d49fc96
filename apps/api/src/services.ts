import type { Logger } from 'pino';
import type { Clock } from './clock';
import type { Database } from './db/database';
import type { SignalBus } from './db/signals';
import type { JobQueue } from './jobs/job';
import type { Settings } from './settings';

/** Everything that a handler, job or command may reach. */
export interface Services {
  settings: Settings;
  clock: Clock;
  log: Logger;
  db: Database;
  jobs: JobQueue;
  signals: SignalBus;
}

/** State made once for each running server. Tests run several servers in one process. */
export function perServer<State>(
  create: (services: Services) => State,
): (services: Services) => State {
  const states = new WeakMap<Services, State>();
  return (services) => {
    const state = states.get(services) ?? create(services);
    states.set(services, state);
    return state;
  };
}
