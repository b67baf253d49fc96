import type { catalogRoutes } from '@tajhiz/contract';
import type { HandlersFor } from '../http/handler';
import { readPicture } from '../media/pictures';
import { countFacets } from '../search/facets';
import { readCategoryTree, readSellers } from './directory';
import { listProducts } from './productLists';
import { readOffersOnSale, readProductSheet } from './productSheet';

export const catalogHandlers: HandlersFor<typeof catalogRoutes> = {
  listCategories: async (_, services) => ({ items: await readCategoryTree(services) }),
  listVendors: async ({ query }, services) => ({
    items: await readSellers(services, query.category),
  }),
  listProducts: ({ query }, services) => listProducts(services, query),
  countFacets: ({ query }, services) => countFacets(services, query),
  readProduct: ({ params }, services) => readProductSheet(services, params.id),
  listOffers: ({ params }, { db }) => readOffersOnSale(db.guest, params.id),
  readPicture: async ({ params, query }, services) => ({
    bytes: await readPicture(services, params.key, query.w),
    immutable: true,
  }),
};
