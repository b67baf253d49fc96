import type { OfficeRoutes } from '@tajhiz/contract/office';
import type { HandlersFor } from '../http/handler';
import { priceListHandlers } from '../importing/handlers';
import { categoryHandlers } from './categories';
import { listingHandlers } from './listings';
import { offerHandlers } from './offers';
import { oversightHandlers } from './oversight';
import { productHandlers } from './products';
import { vendorHandlers } from './vendors';
import { wordHandlers } from './words';

export const officeHandlers: HandlersFor<OfficeRoutes> = {
  ...categoryHandlers,
  ...listingHandlers,
  ...offerHandlers,
  ...oversightHandlers,
  ...priceListHandlers,
  ...productHandlers,
  ...vendorHandlers,
  ...wordHandlers,
};
