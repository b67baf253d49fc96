import { addressRoutes } from './addresses';
import { profileRoutes } from './profile';
import { securityRoutes } from './security';
import { signInRoutes } from './signIn';

export * from './addresses';
export * from './credentials';
export * from './profile';
export * from './security';
export * from './signIn';

export const accountRoutes = {
  ...signInRoutes,
  ...profileRoutes,
  ...addressRoutes,
  ...securityRoutes,
};
