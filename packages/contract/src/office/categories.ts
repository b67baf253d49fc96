import { FAMILY_IDS } from '@tajhiz/specs';
import { z } from 'zod';
import { idField, lineOfText, orBlank } from '../fields';
import { replyId } from '../replies';
import type { RouteGroup } from '../route';
import { archiveSearch, typedCount } from './fields';
import { addRoute, editRoute, listRoute, readRoute } from './recordRoutes';

export const MAX_CATEGORY_DEPTH = 4;

export const categoryBody = z.object({
  parentId: orBlank(idField),
  name: lineOfText(2, 80),
  nameAr: lineOfText(2, 80),
  iconKey: lineOfText(1, 40),
  family: orBlank(z.string().pipe(z.enum(FAMILY_IDS))),
  sortOrder: typedCount(100_000).default(0),
  active: z.boolean().default(true),
});

const categoryRow = z.object({
  id: replyId,
  parentId: replyId.nullable(),
  name: z.string(),
  nameAr: z.string(),
  path: z.array(z.string()).meta({ description: 'The names from the top of the tree to its own' }),
  iconKey: z.string(),
  family: z.enum(FAMILY_IDS).nullable(),
  appliedFamily: z.enum(FAMILY_IDS).nullable().meta({ description: 'Its own, or an ancestor’s' }),
  sortOrder: z.number(),
  active: z.boolean(),
});
export type OfficeCategory = z.output<typeof categoryRow>;

export const officeCategoryRoutes = {
  searchCategories: listRoute('categories', archiveSearch, categoryRow),
  openCategory: readRoute('categories', categoryRow),
  addCategory: addRoute('categories', categoryBody),
  editCategory: editRoute('categories', categoryBody),
} as const satisfies RouteGroup;
