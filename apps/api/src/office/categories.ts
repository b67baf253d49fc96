import {
  MAX_CATEGORY_DEPTH,
  type categoryBody,
  type OfficeCategory,
  type officeCategoryRoutes,
} from '@tajhiz/contract/office';
import { CATEGORY_ICONS } from '@tajhiz/look';
import { foldText } from '@tajhiz/rules';
import { sql } from 'kysely';
import type { z } from 'zod';
import { refreshCatalog } from '../catalog/refreshCatalog';
import type { Tx } from '../db/transaction';
import type { HandlersFor } from '../http/handler';
import { fieldRefusal, found } from '../http/refusal';
import { readCategoryTree } from './categoryTree';
import { pageOfList } from './search';

type CategoryFields = z.output<typeof categoryBody>;

/** Changes to the tree take turns, or two moves that are each sound could make a loop. */
async function lockTree(tx: Tx): Promise<OfficeCategory[]> {
  await sql`select pg_advisory_xact_lock(hashtext('category tree'))`.execute(tx);
  return readCategoryTree(tx);
}

function branchOf(tree: OfficeCategory[], top: OfficeCategory): OfficeCategory[] {
  return [
    top,
    ...tree.filter(({ parentId }) => parentId === top.id).flatMap((child) => branchOf(tree, child)),
  ];
}

function checkPlace(tree: OfficeCategory[], fields: CategoryFields, old?: OfficeCategory): void {
  if (!CATEGORY_ICONS.some((icon) => icon === fields.iconKey)) {
    throw fieldRefusal('iconKey', 'unknown_choice');
  }
  const parent = tree.find(({ id }) => id === fields.parentId);
  if (fields.parentId && !parent) throw fieldRefusal('parentId', 'unknown_choice');
  if (fields.active && parent?.active === false)
    throw fieldRefusal('parentId', 'category_archived');
  const branch = old ? branchOf(tree, old) : [];
  if (parent && branch.includes(parent)) throw fieldRefusal('parentId', 'own_ancestor');
  const levelsBelow = old
    ? Math.max(...branch.map(({ path }) => path.length)) - old.path.length
    : 0;
  if ((parent?.path.length ?? 0) + 1 + levelsBelow > MAX_CATEGORY_DEPTH) {
    throw fieldRefusal('parentId', 'too_deep');
  }
  const siblings = tree.filter((other) => other !== old && other.parentId === fields.parentId);
  if (siblings.some(({ name }) => foldText(name) === foldText(fields.name))) {
    throw fieldRefusal('name', 'name_taken');
  }
}

/** Products left in an archived category would be on sale with no way to browse to them. */
async function checkEmpty(tx: Tx, tree: OfficeCategory[], id: string): Promise<void> {
  const product = await tx
    .selectFrom('products')
    .select('id')
    .where('categoryId', '=', id)
    .where('active', '=', true)
    .limit(1)
    .executeTakeFirst();
  if (product || tree.some(({ parentId, active }) => parentId === id && active)) {
    throw fieldRefusal('active', 'category_in_use');
  }
}

export const categoryHandlers: HandlersFor<typeof officeCategoryRoutes> = {
  searchCategories: async ({ query }, { db }) =>
    pageOfList(
      (await readCategoryTree(db.guest)).filter(
        ({ active }) => active === (query.state === 'active'),
      ),
      ({ path, nameAr }) => [...path, nameAr],
      query,
    ),

  openCategory: async ({ params }, { db }) =>
    found((await readCategoryTree(db.guest)).find(({ id }) => id === params.id)),

  addCategory: ({ body }, { db }) =>
    db.asOffice(async (tx) => {
      checkPlace(await lockTree(tx), body);
      return tx.insertInto('categories').values(body).returning('id').executeTakeFirstOrThrow();
    }),

  editCategory: ({ params: { id }, body }, { db }) =>
    db.asOffice(async (tx) => {
      const tree = await lockTree(tx);
      const old = found(tree.find((category) => category.id === id));
      checkPlace(tree, body, old);
      if (!body.active) await checkEmpty(tx, tree, id);
      await tx.updateTable('categories').set(body).where('id', '=', id).execute();
      const indexed = ['parentId', 'name', 'nameAr', 'family'] as const;
      if (indexed.some((field) => body[field] !== old[field])) {
        await refreshCatalog(tx, { categoryIds: [id] });
      }
      return { id };
    }),
};
