import { accountRoutes } from './accounts';
import { cartRoutes } from './cart';
import { catalogRoutes } from './catalog';
import { checkoutRoutes } from './checkout';
import { cityRoutes } from './cities';
import { dataSheetRoutes } from './dataSheets';
import { erasureRoutes } from './erasure';
import { favoriteRoutes } from './favorites';
import { hospitalityRoutes } from './hospitality';
import { noticeRoutes } from './notices';
import { orderRoutes } from './orders';
import { privacyRoutes } from './privacy';
import { purchaseRoutes } from './purchases';
import { systemRoutes } from './system';

/** Every route of the API. The server, the caller, the OpenAPI document and the benchmark read it. */
export const routeTable = {
  ...accountRoutes,
  ...cartRoutes,
  ...catalogRoutes,
  ...checkoutRoutes,
  ...cityRoutes,
  ...dataSheetRoutes,
  ...erasureRoutes,
  ...favoriteRoutes,
  ...hospitalityRoutes,
  ...noticeRoutes,
  ...orderRoutes,
  ...privacyRoutes,
  ...purchaseRoutes,
  ...systemRoutes,
};

export type RouteTable = typeof routeTable;
export type RouteName = keyof RouteTable;
