import type { accountRoutes } from '@tajhiz/contract';
import type { HandlersFor } from '../http/handler';
import { addressHandlers } from './addresses';
import { profileHandlers } from './profile';
import { securityHandlers } from './security';
import { signInHandlers } from './signIn';

export const accountHandlers: HandlersFor<typeof accountRoutes> = {
  ...signInHandlers,
  ...profileHandlers,
  ...addressHandlers,
  ...securityHandlers,
};
