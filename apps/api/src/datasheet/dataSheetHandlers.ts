import { dataSheetName, type dataSheetRoutes } from '@tajhiz/contract';
import { FAMILY_IDS } from '@tajhiz/specs';
import type { HandlersFor } from '../http/handler';
import { found } from '../http/refusal';
import { printPdf } from '../pdf/printPdf';

export const dataSheetHandlers: HandlersFor<typeof dataSheetRoutes> = {
  async readDataSheet({ params, query }, { db, clock }) {
    const { language, supply = null, amperes = null, gas = null, doorMm = null } = query;
    const product = found(
      await db.guest
        .selectFrom('products')
        .innerJoin('productEntries', 'productEntries.productId', 'products.id')
        .select(['name', 'nameAr', 'brand', 'model', 'specs', 'family'])
        .where('products.id', '=', params.id)
        .executeTakeFirst(),
    );
    const family = FAMILY_IDS.find((id) => id === product.family) ?? null;
    const premises = { supply, amperes, gas, doorMm };
    return {
      name: dataSheetName(product, language),
      bytes: await printPdf('dataSheet', { ...product, family }, premises, language, clock.now()),
    };
  },
};
