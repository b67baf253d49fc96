import { ORDER_STATUSES } from '@tajhiz/rules';
import { z } from 'zod';
import {
  freeText,
  idParams,
  languageField,
  lineOfText,
  orBlank,
  pageParam,
  repeatedParam,
} from './fields';
import { listOf, pageOf, replyAmount, replyId, replyInstant } from './replies';
import type { RouteGroup } from './route';

export const paymentMethodField = z.enum(['cod', 'transfer']);
export type PaymentMethod = z.output<typeof paymentMethodField>;

const orderStatusField = z.enum(ORDER_STATUSES);

const orderLine = z.object({
  id: replyId,
  orderId: replyId,
  offerId: replyId,
  productId: replyId,
  productName: z.string(),
  productNameAr: z.string().nullable(),
  imageKey: z.string().nullable(),
  unitPriceMad: replyAmount,
  vatPercent: z.number(),
  quantity: z.number(),
  lineTotalMad: replyAmount,
});
export type OrderSlipLine = z.output<typeof orderLine>;

const orderEvent = z.object({
  id: replyId,
  orderId: replyId,
  status: orderStatusField,
  at: replyInstant,
  byUserId: replyId.nullable(),
});

/** A whole order. Every field about the buyer is null once the buyer's account is erased. */
export const orderReply = z.object({
  id: replyId,
  number: z.string().meta({ description: 'Short, and the reference of a bank transfer' }),
  userId: replyId.nullable(),
  vendorId: replyId,
  vendorName: z.string(),
  groupId: replyId,
  status: orderStatusField,
  paymentMethod: paymentMethodField,
  vendorRib: z.string().nullable(),
  buyerName: z.string().nullable(),
  businessName: z.string().nullable(),
  ice: z.string().nullable(),
  addressSnapshot: z.string().nullable(),
  city: z.string(),
  phone: z.string().nullable(),
  note: z.string().nullable(),
  subtotalMad: replyAmount,
  deliveryFeeMad: replyAmount,
  totalMad: replyAmount,
  trackingNumber: z.string().nullable(),
  rejectionReason: z.string().nullable(),
  estimatedDeliveryAt: replyInstant.nullable().meta({ description: 'Null once the order ends' }),
  createdAt: replyInstant,
  updatedAt: replyInstant,
  lines: z.array(orderLine),
  events: z.array(orderEvent),
});
export type OrderSlip = z.output<typeof orderReply>;

export const ORDER_SEARCH_LENGTH = 80;

const orderListQuery = z.object({
  status: repeatedParam(orderStatusField, ORDER_STATUSES.length),
  q: lineOfText(0, ORDER_SEARCH_LENGTH).default(''),
  page: pageParam,
});

/** No total: counting a long history would cost more than reading one page of it. */
const orderPage = listOf(orderReply);

export const trackingForm = z.object({ trackingNumber: orBlank(lineOfText(1, 60)) });
export const rejectionForm = z.object({ reason: freeText(3, 300) });

const vendorMove = z.discriminatedUnion('status', [
  z.object({ status: z.enum(['confirmed', 'delivered']) }),
  trackingForm.extend({ status: z.literal('shipped') }),
  rejectionForm.extend({ status: z.literal('rejected') }),
]);
export type VendorMove = z.output<typeof vendorMove>;

export const orderRoutes = {
  listOwnOrders: {
    method: 'GET',
    path: '/orders',
    summary: "The buyer's orders, newest first, by status or by number, product or vendor",
    access: 'user',
    whileLeaving: true,
    query: orderListQuery,
    reply: orderPage,
  },
  listOrdersUnderWay: {
    method: 'GET',
    path: '/orders/under-way',
    summary: 'The three newest unfinished orders, and how many there are',
    access: 'user',
    whileLeaving: true,
    reply: pageOf(orderReply),
  },
  readOwnOrder: {
    method: 'GET',
    path: '/orders/:id',
    summary: 'One order, with its lines and events',
    access: 'user',
    whileLeaving: true,
    params: idParams,
    reply: orderReply,
  },
  cancelOwnOrder: {
    method: 'POST',
    path: '/orders/:id/cancel',
    summary: 'Cancels an order that the vendor has not confirmed, and releases its stock',
    access: 'user',
    whileLeaving: true,
    params: idParams,
    reply: orderReply,
  },
  printOrderSummary: {
    method: 'GET',
    path: '/orders/:id/summary.pdf',
    summary: "The order's summary, with the business name, ICE and VAT",
    access: 'user',
    whileLeaving: true,
    costly: true,
    params: idParams,
    query: z.object({ language: languageField.optional() }),
    reply: { mediaType: 'application/pdf' },
  },
  listVendorOrders: {
    method: 'GET',
    path: '/vendor/orders',
    summary: 'The orders that the vendor has received, newest first',
    access: 'vendor',
    query: orderListQuery,
    reply: orderPage,
  },
  readVendorOrder: {
    method: 'GET',
    path: '/vendor/orders/:id',
    summary: 'One order that the vendor has received',
    access: 'vendor',
    params: idParams,
    reply: orderReply,
  },
  moveVendorOrder: {
    method: 'POST',
    path: '/vendor/orders/:id/status',
    summary: 'Confirms, rejects, ships or delivers an order',
    access: 'vendor',
    params: idParams,
    body: vendorMove,
    reply: orderReply,
  },
  correctTracking: {
    method: 'PUT',
    path: '/vendor/orders/:id/tracking',
    summary: 'Sets, corrects or removes the tracking number of a shipped order',
    access: 'vendor',
    params: idParams,
    body: trackingForm,
    reply: orderReply,
  },
} as const satisfies RouteGroup;
