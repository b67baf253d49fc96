import { z } from 'zod';
import { imageKeyField } from '../catalog';
import { bytesField, freeText, idField, lineOfText, orBlank } from '../fields';
import { replyAmount, replyId, replyInstant } from '../replies';
import type { RouteGroup } from '../route';
import {
  archiveSearch,
  CATALOG_LIMITS as MOST,
  cityListField,
  pictureListField,
  priceField,
  typedCount,
  vatField,
} from './fields';
import { addRoute, editRoute, listRoute, readRoute } from './recordRoutes';

export const PICTURE_LIMITS = { bytes: 10 * 1024 * 1024, pixels: 50_000_000 } as const;

export const productBody = z.object({
  categoryId: idField,
  name: lineOfText(1, MOST.name),
  nameAr: orBlank(lineOfText(1, MOST.name)),
  brand: lineOfText(0, MOST.code),
  model: lineOfText(0, MOST.code),
  description: freeText(0, MOST.description).default(''),
  descriptionAr: orBlank(freeText(1, MOST.description)),
  specs: z
    .array(z.object({ key: lineOfText(1, MOST.specKey), value: lineOfText(1, MOST.specValue) }))
    .max(MOST.specRows)
    .default([]),
  imageKeys: pictureListField.default([]),
  active: z.boolean().default(true),
});

export const offerBody = z.object({
  productId: idField,
  vendorId: idField,
  sku: orBlank(lineOfText(1, MOST.code)),
  priceMad: priceField,
  vatPercent: vatField.default(20),
  onHand: typedCount(MOST.onHand),
  deliveryDays: typedCount(MOST.deliveryDays),
  deliveryCities: cityListField.default([]),
  deliversEverywhere: z.boolean(),
  warrantyMonths: typedCount(MOST.warrantyMonths).default(0),
  active: z.boolean().default(true),
});

const productRow = z.object({
  id: replyId,
  name: z.string(),
  brand: z.string(),
  model: z.string(),
  categoryName: z.string(),
  imageKeys: z.array(z.string()),
  offerCount: z.number(),
  active: z.boolean(),
});

const offerRow = z.object({
  id: replyId,
  productId: replyId,
  productName: z.string(),
  vendorId: replyId,
  vendorName: z.string(),
  sku: z.string().nullable(),
  priceMad: replyAmount,
  vatPercent: z.string(),
  onHand: z.number(),
  reserved: z.number(),
  deliveryDays: z.number(),
  deliveryCities: z.array(z.string()),
  deliversEverywhere: z.boolean(),
  warrantyMonths: z.number(),
  active: z.boolean(),
  updatedAt: replyInstant,
});

export const officeProductRoutes = {
  searchProducts: listRoute('products', archiveSearch, productRow),
  openProduct: readRoute(
    'products',
    productRow.extend({
      categoryId: replyId,
      nameAr: z.string().nullable(),
      description: z.string(),
      descriptionAr: z.string().nullable(),
      specs: z.array(z.object({ key: z.string(), value: z.string() })),
    }),
  ),
  addProduct: addRoute('products', productBody),
  editProduct: editRoute('products', productBody),

  uploadPicture: {
    method: 'POST',
    path: '/admin/pictures',
    summary: 'Re-encodes and stores a JPEG, PNG or WebP picture',
    access: 'admin',
    body: bytesField,
    maxBodyBytes: PICTURE_LIMITS.bytes,
    reply: z.object({ key: imageKeyField }),
  },
} as const satisfies RouteGroup;

export const officeOfferRoutes = {
  searchOffers: listRoute(
    'offers',
    archiveSearch.extend({ vendor: idField.optional(), product: idField.optional() }),
    offerRow,
  ),
  openOffer: readRoute('offers', offerRow),
  addOffer: addRoute('offers', offerBody),
  // Orders point at the product and the vendor. Shipping lowers `onHand`, so only a recount sends it.
  editOffer: editRoute(
    'offers',
    offerBody.omit({ productId: true, vendorId: true }).partial({ onHand: true }),
  ),
} as const satisfies RouteGroup;
