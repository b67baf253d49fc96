/** The administrator's routes. They are a second entry, so that the phone does not bundle them. */
import { routeTable } from '../routeTable';
import { officeCategoryRoutes } from './categories';
import { officeListingRoutes } from './listings';
import { oversightRoutes } from './oversight';
import { priceListRoutes } from './priceLists';
import { officeOfferRoutes, officeProductRoutes } from './products';
import { officeVendorRoutes } from './vendors';
import { officeWordRoutes } from './words';

export * from './categories';
export * from './fields';
export * from './listings';
export * from './oversight';
export * from './priceLists';
export * from './products';
export * from './vendors';
export * from './words';

export const officeRoutes = {
  ...officeCategoryRoutes,
  ...officeListingRoutes,
  ...officeOfferRoutes,
  ...officeProductRoutes,
  ...officeVendorRoutes,
  ...officeWordRoutes,
  ...oversightRoutes,
  ...priceListRoutes,
};
export type OfficeRoutes = typeof officeRoutes;

/** Every route that the server answers. */
export const serverRoutes = { ...routeTable, ...officeRoutes };
export type ServerRoutes = typeof serverRoutes;
