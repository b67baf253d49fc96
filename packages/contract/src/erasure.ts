import { z } from 'zod';
import { profileReply, withProof } from './accounts';
import type { RouteGroup } from './route';

const eraseAt = profileReply.shape.eraseAt.unwrap();

export const erasureRoutes = {
  previewDeletion: {
    method: 'GET',
    path: '/me/deletion',
    summary: 'What erasure would remove, and the date that is set or that a request would get',
    access: 'user',
    whileLeaving: true,
    reply: z.object({
      eraseAt,
      addresses: z.int(),
      favorites: z.int(),
      cartLines: z.int(),
      requests: z.int(),
      orders: z.int(),
      openOrders: z.int(),
    }),
  },
  requestDeletion: {
    method: 'DELETE',
    path: '/me',
    summary: 'Sets the date of erasure and ends every session. Asking again keeps the date',
    access: 'user',
    whileLeaving: true,
    costly: true,
    body: withProof({}),
    reply: z.object({ eraseAt }),
  },
  cancelDeletion: {
    method: 'POST',
    path: '/me/deletion/cancel',
    summary: 'Keeps the account, whole',
    access: 'user',
    whileLeaving: true,
    reply: profileReply,
  },
} as const satisfies RouteGroup;
