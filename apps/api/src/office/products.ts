import type { officeProductRoutes, productBody } from '@tajhiz/contract/office';
import { sql, type Selectable, type SelectQueryBuilder } from 'kysely';
import type { z } from 'zod';
import { refreshCatalog } from '../catalog/refreshCatalog';
import type { DB } from '../db/rows.generated';
import type { Sql, Tx } from '../db/transaction';
import type { HandlersFor } from '../http/handler';
import { fieldRefusal, found } from '../http/refusal';
import { storePicture } from './pictures';
import { countOf } from './recordCounts';
import { checkPictures } from './saving';
import { pageOfQuery, productHolds } from './search';

type ProductRow = Selectable<DB['products']> & { categoryName: string; offerCount: number };

function productRows(db: Sql): SelectQueryBuilder<DB, 'products', ProductRow> {
  return db
    .selectFrom('products')
    .selectAll()
    .select([
      sql<string>`(select name from categories where id = category_id)`.as('categoryName'),
      sql<number>`(select count(*) from offers where product_id = products.id and active)`.as(
        'offerCount',
      ),
    ]);
}

async function checkProduct(tx: Tx, product: z.output<typeof productBody>): Promise<void> {
  const category = await tx
    .selectFrom('categories')
    .select('active')
    .where('id', '=', product.categoryId)
    .executeTakeFirst();
  if (!category) throw fieldRefusal('categoryId', 'unknown_choice');
  if (product.active && !category.active) throw fieldRefusal('categoryId', 'category_archived');
  await checkPictures(tx, 'imageKeys', product.imageKeys);
}

export const productHandlers: HandlersFor<typeof officeProductRoutes> = {
  searchProducts: ({ query: { q, page, state } }, { db }) =>
    db.asOffice(async (tx) => {
      const active = state === 'active';
      const products = productRows(tx)
        .where('active', '=', sql.lit(active))
        .orderBy('createdAt', 'desc')
        .orderBy('id');
      return q === ''
        ? pageOfQuery(tx, products, page, countOf({ kind: 'products', state: active }))
        : pageOfQuery(tx, products.where(await productHolds(tx, q)), page, 'ahead');
    }),

  openProduct: async ({ params }, { db }) =>
    found(await productRows(db.guest).where('id', '=', params.id).executeTakeFirst()),

  addProduct: ({ body }, { db, clock }) =>
    db.asOffice(async (tx) => {
      await checkProduct(tx, body);
      const { id } = await tx
        .insertInto('products')
        .values({ ...body, specs: JSON.stringify(body.specs), createdAt: clock.now() })
        .returning('id')
        .executeTakeFirstOrThrow();
      await refreshCatalog(tx, { productIds: [id] });
      return { id };
    }),

  editProduct: ({ params: { id }, body }, { db }) =>
    db.asOffice(async (tx) => {
      await checkProduct(tx, body);
      found(
        await tx
          .updateTable('products')
          .set({ ...body, specs: JSON.stringify(body.specs) })
          .where('id', '=', id)
          .returning('id')
          .executeTakeFirst(),
      );
      await refreshCatalog(tx, { productIds: [id] });
      return { id };
    }),

  uploadPicture: async ({ body }, { db }) => ({ key: await storePicture(db, body) }),
};
