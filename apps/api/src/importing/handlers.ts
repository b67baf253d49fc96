import type { ImportEvent, priceListRoutes } from '@tajhiz/contract/office';
import { PassThrough } from 'node:stream';
import { withRoomyHeap } from '../heapGrowth';
import type { HandlersFor } from '../http/handler';
import { found, Refusal } from '../http/refusal';
import { exportPriceList } from './exportPriceList';
import { commitImport, previewImport } from './importPriceList';

export const priceListHandlers: HandlersFor<typeof priceListRoutes> = {
  previewPriceList: ({ params, query, body }, services) =>
    previewImport(services, params.id, { file: body, choices: query }),

  // The answer starts with the first write, so whatever is refused before that gets its own status.
  importPriceList: ({ params, query, body }, services) =>
    new Promise((start, refuse) => {
      const events = new PassThrough();
      let started = false;
      const send = (event: ImportEvent): void => {
        events.write(`${JSON.stringify(event)}\n`);
        started = true;
        start({ bytes: events });
      };
      const { skipRefused } = query;
      const commit = { file: body, choices: query, skipRefused, onProgress: send };
      withRoomyHeap(() => commitImport(services, params.id, commit))
        .then(({ counts }) => send({ imported: counts }))
        .catch((err: unknown) => {
          if (!started) return refuse(err);
          services.log.error({ err }, 'an import failed');
          send({ refusal: new Refusal('server_fault').reply });
        })
        .finally(() => events.end());
    }),

  async exportPriceList({ params }, { db }) {
    const { name } = found(
      await db.guest
        .selectFrom('vendors')
        .select('name')
        .where('id', '=', params.id)
        .executeTakeFirst(),
    );
    return { bytes: await exportPriceList(db.guest, params.id), name: `Tarif ${name}.xlsx` };
  },
};
