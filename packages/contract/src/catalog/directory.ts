import { FAMILY_IDS } from '@tajhiz/specs';
import { z } from 'zod';
import { idField } from '../fields';
import { listOf, replyId } from '../replies';
import type { RouteGroup } from '../route';

export const familyReply = z.enum(FAMILY_IDS).nullable();

const category = z.object({
  id: replyId,
  parentId: replyId.nullable(),
  name: z.string(),
  nameAr: z.string(),
  iconKey: z.string(),
  family: familyReply.meta({ description: 'Its own, or else its nearest ancestor’s' }),
  sortOrder: z.number(),
  productCount: z.number().meta({ description: 'Products on sale in it and below it' }),
  imageKey: z.string().nullable().meta({ description: 'A picture of one of those products' }),
});
export type CatalogCategory = z.output<typeof category>;

const seller = z.object({ id: replyId, name: z.string(), rating: z.number().nullable() });
export type CatalogSeller = z.output<typeof seller>;

export const directoryRoutes = {
  listCategories: {
    method: 'GET',
    path: '/categories',
    summary: 'The category tree as a flat list, each parent before its children',
    access: 'public',
    reply: listOf(category),
  },
  listVendors: {
    method: 'GET',
    path: '/vendors',
    summary: 'Vendors with something on sale, by name',
    access: 'public',
    query: z.object({ category: idField.optional() }),
    reply: listOf(seller),
  },
} as const satisfies RouteGroup;
