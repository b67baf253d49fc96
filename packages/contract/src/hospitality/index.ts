import { listingRoutes } from './listings';
import { requestRoutes } from './requests';

export * from './listings';
export * from './requests';

export const hospitalityRoutes = { ...listingRoutes, ...requestRoutes };
