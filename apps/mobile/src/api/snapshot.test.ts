import { dehydrate, QueryClient } from '@tanstack/react-query';
import { cacheOnDisk } from './cache';
import { writeSnapshot } from './snapshot';

function snapshotOf(client, since, limit) {
  const clientState = dehydrate(client, cacheOnDisk.dehydrateOptions);
  const text = writeSnapshot({ timestamp: 1, buster: '1', clientState }, since, limit);
  return JSON.parse(text).clientState.queries;
}

const newClient = () => new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });

test('the newest queries that fit are saved, and none that is too old', () => {
  const client = newClient();
  client.setQueryData(['expired'], 'x', { updatedAt: 1 });
  client.setQueryData(['older'], 'x'.repeat(3000), { updatedAt: 20 });
  client.setQueryData(['huge'], 'x'.repeat(9000), { updatedAt: 40 });
  client.setQueryData(['newer'], 'x'.repeat(3000), { updatedAt: 30 });
  expect(snapshotOf(client, 10, 5000).map((query) => query.queryKey[0])).toEqual(['newer']);
});

test('a query whose refresh failed is still saved, without its failure', async () => {
  const client = newClient();
  client.setQueryData(['orders'], [1], { updatedAt: 20 });
  await client.prefetchQuery({ queryKey: ['orders'], queryFn: () => Promise.reject(new Error()) });
  expect(snapshotOf(client, 10, 5000)[0].state).toMatchObject({
    data: [1],
    status: 'success',
    error: null,
  });
});
