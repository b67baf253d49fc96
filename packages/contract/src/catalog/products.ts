import { z } from 'zod';
import { idParams } from '../fields';
import { listOf, replyAmount, replyId, replyInstant } from '../replies';
import type { RouteGroup } from '../route';
import { familyReply } from './directory';

export const productCardReply = z.object({
  id: replyId,
  categoryId: replyId,
  name: z.string(),
  nameAr: z.string().nullable(),
  brand: z.string(),
  model: z.string(),
  imageKey: z.string().nullable(),
  family: familyReply,
  facts: z
    .record(z.string(), z.union([z.number(), z.string(), z.boolean()]))
    .meta({ description: 'On a card: the key values, the pack and what fit needs' }),
  lowestPriceMad: replyAmount.nullable().meta({
    description:
      'Null when nothing is on sale, which never happens in a list of products. ' +
      'Under a vendor, price or stock filter, the lowest of the offers that pass it',
  }),
  offerCount: z.number(),
  inStock: z.boolean(),
});
export type ProductSummary = z.output<typeof productCardReply>;

export const vendorOfferReply = z.object({
  id: replyId,
  productId: replyId,
  vendorId: replyId,
  vendorName: z.string(),
  vendorRating: z.number().nullable(),
  priceMad: replyAmount,
  vatPercent: z.number(),
  stock: z.number(),
  deliveryDays: z.number(),
  deliversEverywhere: z.boolean(),
  deliveryCities: z.array(z.string()),
  warrantyMonths: z.number(),
  deliveryFeeMad: replyAmount,
  freeDeliveryFromMad: replyAmount.nullable(),
  acceptsTransfer: z.boolean(),
  updatedAt: replyInstant,
});
export type VendorOffer = z.output<typeof vendorOfferReply>;

const productSheet = productCardReply.extend({
  description: z.string(),
  descriptionAr: z.string().nullable(),
  imageKeys: z.array(z.string()),
  specs: z
    .array(z.object({ key: z.string(), value: z.string() }))
    .meta({ description: 'As the supplier wrote them' }),
  createdAt: replyInstant,
  offers: z.array(vendorOfferReply),
  parts: z.array(productCardReply).meta({ description: 'Spare parts that name this model' }),
  machines: z.array(productCardReply).meta({ description: 'The models that this part names' }),
});
export type ProductSheet = z.output<typeof productSheet>;

export const productRoutes = {
  readProduct: {
    method: 'GET',
    path: '/products/:id',
    summary: 'A product with all its facts and offers. An archived one answers with no offers',
    access: 'public',
    params: idParams,
    reply: productSheet,
  },
  listOffers: {
    method: 'GET',
    path: '/products/:id/offers',
    summary: 'The active offers of a product, lowest price first',
    access: 'public',
    params: idParams,
    reply: listOf(vendorOfferReply),
  },
} as const satisfies RouteGroup;
