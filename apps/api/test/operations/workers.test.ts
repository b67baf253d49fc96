import { expect, it, vi } from 'vitest';
import { relayJob } from '../../src/notices/relay';
import { serverForFile } from '../support/serverForFile';

const server = await serverForFile('empty');

it('stops after the batch in hand, whatever the relay’s backlog', async () => {
  let stopping;
  let fullBatches = 5;
  const workBatch = vi.spyOn(relayJob, 'workBatch').mockImplementation(async () => {
    stopping ??= server.workers.stop();
    return fullBatches-- > 0 ? relayJob.batchSize : 0;
  });
  await server.workers.drain();
  await stopping;
  expect(workBatch).toHaveBeenCalledTimes(1);
});
