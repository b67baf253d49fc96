import type { ServerRoutes } from '@tajhiz/contract/office';
import { accountHandlers } from '../accounts/handlers';
import { cityHandlers } from '../catalog/cities';
import { listingHandlers } from '../hospitality/listings';
import { requestHandlers } from '../hospitality/requestHandlers';
import { noticeHandlers } from '../notices/handlers';
import { catalogHandlers } from '../catalog/handlers';
import { dataSheetHandlers } from '../datasheet/dataSheetHandlers';
import { deletionHandlers } from '../erasure/deletionHandlers';
import { officeHandlers } from '../office/handlers';
import { cartHandlers } from '../ordering/cartHandlers';
import { checkoutHandlers } from '../ordering/checkoutHandlers';
import { orderHandlers } from '../ordering/orderHandlers';
import { privacyHandlers } from '../privacy/handlers';
import { purchaseHandlers } from '../purchases/purchaseHandlers';
import { favoriteHandlers } from '../favorites/handlers';
import type { HandlersFor } from './handler';
import { systemHandlers } from './system';

export const handlerTable: HandlersFor<ServerRoutes> = {
  ...accountHandlers,
  ...cartHandlers,
  ...catalogHandlers,
  ...checkoutHandlers,
  ...cityHandlers,
  ...deletionHandlers,
  ...favoriteHandlers,
  ...listingHandlers,
  ...noticeHandlers,
  ...dataSheetHandlers,
  ...officeHandlers,
  ...orderHandlers,
  ...privacyHandlers,
  ...purchaseHandlers,
  ...requestHandlers,
  ...systemHandlers,
};
