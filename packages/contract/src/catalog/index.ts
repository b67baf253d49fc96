import { directoryRoutes } from './directory';
import { pictureRoutes } from './pictures';
import { productListRoutes } from './productLists';
import { productRoutes } from './products';

export * from './directory';
export * from './pictures';
export * from './productLists';
export * from './products';

export const catalogRoutes = {
  ...directoryRoutes,
  ...pictureRoutes,
  ...productListRoutes,
  ...productRoutes,
};
