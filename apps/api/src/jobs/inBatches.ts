import DataLoader from 'dataloader';
import { perServer, type Services } from '../services';
import type { JobKind } from './job';

/**
 * A job's `run` that does the jobs of one fetch together. Throwing retries them all, and returning
 * a map retries only those that it gives an error.
 */
export function inBatches<Data extends object>(
  runAll: (items: readonly Data[], services: Services) => Promise<Map<Data, Error>> | Promise<void>,
): JobKind<Data>['run'] {
  const gatherer = perServer(
    (services) =>
      new DataLoader<Data, void>(
        async (items) => {
          const failures = await runAll(items, services);
          return items.map((item) => (failures instanceof Map ? failures.get(item) : undefined));
        },
        { cache: false },
      ),
  );
  return (data, services) => gatherer(services).load(data);
}
