import type { RouteTable } from '@tajhiz/contract';
import { accountHandlers } from '../accounts/handlers';
import { cityHandlers } from '../catalog/cities';
import { requestHandlers } from '../hospitality/requestHandlers';
import { noticeHandlers } from '../notices/handlers';
import { cartHandlers } from '../ordering/cartHandlers';
import { checkoutHandlers } from '../ordering/checkoutHandlers';
import { orderHandlers } from '../ordering/orderHandlers';
import { purchaseHandlers } from '../purchases/purchaseHandlers';
import type { HandlersFor } from './handler';
import { systemHandlers } from './system';

export const handlerTable: Partial<HandlersFor<RouteTable>> = {
  ...accountHandlers,
  ...cartHandlers,
  ...checkoutHandlers,
  ...cityHandlers,
  ...noticeHandlers,
  ...orderHandlers,
  ...purchaseHandlers,
  ...requestHandlers,
  ...systemHandlers,
};
