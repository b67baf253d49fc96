import type { RouteTable } from '@tajhiz/contract';
import { cityHandlers } from '../catalog/cities';
import type { HandlersFor } from './handler';
import { systemHandlers } from './system';

export const handlerTable: Partial<HandlersFor<RouteTable>> = {
  ...cityHandlers,
  ...systemHandlers,
};
