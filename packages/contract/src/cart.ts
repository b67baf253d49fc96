import { CART_FLAGS, MAX_CART_LINES, MAX_QUANTITY, type CartOffer } from '@tajhiz/rules';
import { z } from 'zod';
import { cityField, idField, repeatedParam, wireAmountField, wireInstantField } from './fields';
import { listOf, replyAmount, replyId, replyInstant } from './replies';
import type { RouteGroup } from './route';

/** A phone may hold removals on top of a full cart. It sends a longer backlog in turns. */
export const MAX_EDITS_AT_ONCE = 2 * MAX_CART_LINES;

export const cartOfferReply = z.object({
  id: replyId,
  productId: replyId,
  productName: z.string(),
  productNameAr: z.string().nullable(),
  imageKey: z.string().nullable(),
  vendorId: replyId,
  vendorName: z.string(),
  acceptsTransfer: z.boolean(),
  priceMad: replyAmount,
  stock: z.number(),
  deliveryDays: z.number(),
  deliversEverywhere: z.boolean(),
  deliveryCities: z.array(z.string()).readonly(),
  deliveryFeeMad: replyAmount,
  freeDeliveryFromMad: replyAmount.nullable(),
  available: z.boolean(),
}) satisfies z.ZodType<CartOffer>;

const cartLine = z.object({
  id: replyId,
  offerId: replyId,
  quantity: z.number(),
  priceAtAdd: replyAmount,
  stockAtAdd: z.number().nullable(),
  updatedAt: replyInstant,
  unitPriceMad: replyAmount,
  lineTotalMad: replyAmount,
  flags: z.array(z.enum(CART_FLAGS)).meta({ description: 'All but stock_changed stop a checkout' }),
  offer: cartOfferReply,
});

const totals = { subtotalMad: replyAmount, deliveryFeeMad: replyAmount, totalMad: replyAmount };

const cartReply = z.object({
  groups: z.array(
    z.object({ vendorId: replyId, vendorName: z.string(), lines: z.array(cartLine), ...totals }),
  ),
  ...totals,
});

const cartEdit = z.object({
  offerId: idField,
  quantity: z.int().min(0).max(MAX_QUANTITY).meta({ description: '0 removes the line' }),
  priceAtAdd: wireAmountField.max('99999999.99'.length, 'amount_too_large'),
  stockAtAdd: z.int32().min(0).nullish(),
  updatedAt: wireInstantField,
});

const cartEdits = z.object({
  lines: z.array(cartEdit).max(MAX_EDITS_AT_ONCE),
  sentAt: wireInstantField.optional().meta({ description: "The sender's clock, as it sends" }),
  deviceId: z
    .string()
    .regex(/^[\w-]{1,40}$/)
    .optional()
    .meta({
      description: "Keeps one sender's edits in order, however late or often each arrives",
    }),
});
export type CartEdits = z.output<typeof cartEdits>;

export const cartRoutes = {
  readCart: {
    method: 'GET',
    path: '/cart',
    summary: "The cart by vendor, at today's prices, flagged for delivery to a city",
    access: 'user',
    query: z.object({ city: cityField.optional() }),
    reply: cartReply,
  },
  editCart: {
    method: 'PUT',
    path: '/cart',
    summary: 'Merges edits into the cart. The last write wins, line by line',
    access: 'user',
    body: cartEdits,
    reply: cartReply,
  },
  listCartOffers: {
    method: 'GET',
    path: '/cart/offers',
    summary: "Today's terms for the offers in a guest's cart. Withdrawn offers are left out",
    access: 'public',
    query: z.object({ id: repeatedParam(idField, MAX_CART_LINES) }),
    reply: listOf(cartOfferReply),
  },
} as const satisfies RouteGroup;
