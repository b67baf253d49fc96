import { z } from 'zod';
import { productCardReply } from './catalog';
import { idField, wireInstantField } from './fields';
import { listingReply } from './hospitality';
import { emptyReply, listOf, replyId, replyInstant } from './replies';
import type { RouteGroup } from './route';

export const MAX_FAVORITES = 500;

const targetType = z.enum(['product', 'listing']);
const target = z.object({ targetType, targetId: idField });

const favoriteReply = z.object({
  id: replyId,
  targetType,
  targetId: replyId,
  createdAt: replyInstant,
  available: z.boolean(),
  product: productCardReply.nullable(),
  listing: listingReply.nullable(),
});
export type SavedFavorite = z.output<typeof favoriteReply>;

export const favoriteRoutes = {
  listFavorites: {
    method: 'GET',
    path: '/favorites',
    summary: 'Every favorite, newest first, including what is no longer available',
    access: 'user',
    reply: listOf(favoriteReply),
  },
  addFavorite: {
    method: 'POST',
    path: '/favorites',
    summary: 'Saves a product or a listing. Saving it again changes nothing',
    access: 'user',
    body: target.extend({
      createdAt: wireInstantField
        .optional()
        .meta({ description: 'Puts a removed favorite back in its place' }),
    }),
    reply: favoriteReply,
  },
  removeFavorite: {
    method: 'DELETE',
    path: '/favorites/:targetType/:targetId',
    summary: 'Removes a favorite, if it is one',
    access: 'user',
    params: target,
    reply: emptyReply,
  },
} as const satisfies RouteGroup;
