import { cityRoutes } from './cities';
import { systemRoutes } from './system';

/** Every route of the API. The server, the caller, the OpenAPI document and the benchmark read it. */
export const routeTable = {
  ...cityRoutes,
  ...systemRoutes,
};

export type RouteTable = typeof routeTable;
export type RouteName = keyof RouteTable;
