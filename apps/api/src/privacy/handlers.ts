import type { privacyRoutes } from '@tajhiz/contract';
import type { HandlersFor } from '../http/handler';
import { gatherPersonalData } from './personalData';

export const privacyHandlers: HandlersFor<typeof privacyRoutes> = {
  exportMyData: async ({ actor }, services) => ({
    name: 'mes-donnees.json',
    bytes: await gatherPersonalData(services, actor.userId),
  }),
};
