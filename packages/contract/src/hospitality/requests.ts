import { z } from 'zod';
import {
  freeText,
  idField,
  idParams,
  lineOfText,
  orBlank,
  pageParam,
  typedAmountField,
} from '../fields';
import { listOf, replyAmount, replyId, replyInstant } from '../replies';
import type { RouteGroup } from '../route';

export const REQUEST_SUBJECT_LENGTH = 200;
export const REQUEST_MESSAGE_LENGTH = 2000;
export const CONTACT_METHODS = ['in_app', 'phone', 'email'] as const;

const requestStatusField = z.enum(['sent', 'read', 'answered', 'closed']);
export type RequestStatus = z.output<typeof requestStatusField>;

export const requestForm = z.object({
  subject: lineOfText(1, REQUEST_SUBJECT_LENGTH),
  message: freeText(10, REQUEST_MESSAGE_LENGTH),
  contactMethod: z.enum(CONTACT_METHODS),
  budgetMad: orBlank(typedAmountField),
});

const newRequest = requestForm
  .extend({ listingId: idField.nullish(), orderId: idField.nullish(), offerId: idField.nullish() })
  .refine((body) => [body.listingId, body.orderId, body.offerId].filter(Boolean).length === 1, {
    path: ['listingId'],
    error: 'one_topic_needed',
  });
export type NewRequest = z.output<typeof newRequest>;

export const replyForm = z.object({ message: freeText(1, REQUEST_MESSAGE_LENGTH) });

/** With a key, sending again posts nothing more. */
const sendHeaders = z.looseObject({
  'idempotency-key': z
    .string()
    .regex(/^[ -~]{1,200}$/)
    .optional(),
});

const threadMessage = z.object({
  id: replyId,
  requestId: replyId,
  byUserId: replyId.nullable(),
  fromVendor: z.boolean(),
  message: z.string(),
  at: replyInstant,
});

const requestHead = z.object({
  id: replyId,
  userId: replyId,
  vendorId: replyId,
  vendorName: z.string(),
  senderName: z.string().nullable(),
  listingId: replyId.nullable(),
  orderId: replyId.nullable(),
  offerId: replyId.nullable(),
  productId: replyId.nullable().meta({ description: 'The product of the offer' }),
  topicName: z.string().meta({ description: "The listing's title, order's number or product" }),
  topicNameAr: z.string().nullable(),
  subject: z.string(),
  message: z.string(),
  contactMethod: z.enum(CONTACT_METHODS),
  contactDetail: z.string().nullable().meta({ description: 'The chosen phone or email only' }),
  budgetMad: replyAmount.nullable(),
  status: requestStatusField,
  unread: z
    .boolean()
    .meta({ description: 'Holds a message that the caller’s side has not opened' }),
  createdAt: replyInstant,
  updatedAt: replyInstant,
});

const requestSummary = requestHead.extend({
  lastReceived: z.string().nullable().meta({ description: 'The other side’s latest reply' }),
});
export type RequestSummary = z.output<typeof requestSummary>;

const requestThread = requestHead.extend({ replies: z.array(threadMessage) });
export type RequestThread = z.output<typeof requestThread>;

const listed = {
  method: 'GET',
  query: z.object({ page: pageParam }),
  reply: listOf(requestSummary),
} as const;
const read = { method: 'GET', params: idParams, reply: requestThread } as const;
const changed = { ...read, method: 'POST' } as const;
const replied = { ...changed, headers: sendHeaders, body: replyForm } as const;

export const requestRoutes = {
  sendRequest: {
    method: 'POST',
    path: '/requests',
    summary: 'Writes about a listing, an order or an offer. It joins an open request on the same',
    access: 'user',
    headers: sendHeaders,
    body: newRequest,
    reply: requestThread,
  },
  countUnreadRequests: {
    method: 'GET',
    path: '/requests/unread',
    summary: 'How many requests hold an unopened message, for the buyer and for their vendor',
    access: 'user',
    reply: z.object({ buyer: z.number(), vendor: z.number() }),
  },
  listOwnRequests: {
    ...listed,
    path: '/requests',
    summary: "The buyer's requests, by latest message",
    access: 'user',
  },
  readOwnRequest: {
    ...read,
    path: '/requests/:id',
    summary: 'One request, with its replies',
    access: 'user',
  },
  openOwnRequest: {
    ...changed,
    path: '/requests/:id/read',
    summary: 'Notes that the buyer has seen the replies',
    access: 'user',
  },
  replyToOwnRequest: {
    ...replied,
    path: '/requests/:id/replies',
    summary: "Adds the buyer's message to an open request",
    access: 'user',
  },
  closeOwnRequest: {
    ...changed,
    path: '/requests/:id/close',
    summary: 'Closes a request',
    access: 'user',
  },

  listVendorRequests: {
    ...listed,
    path: '/vendor/requests',
    summary: 'The requests that the vendor has received, by latest message',
    access: 'vendor',
  },
  readVendorRequest: {
    ...read,
    path: '/vendor/requests/:id',
    summary: 'One request that the vendor has received',
    access: 'vendor',
  },
  openVendorRequest: {
    ...changed,
    path: '/vendor/requests/:id/read',
    summary: 'Notes that the vendor has opened a request, which moves it from sent to read',
    access: 'vendor',
  },
  replyToVendorRequest: {
    ...replied,
    path: '/vendor/requests/:id/replies',
    summary: "Adds the vendor's reply, which makes the request answered",
    access: 'vendor',
  },
  closeVendorRequest: {
    ...changed,
    path: '/vendor/requests/:id/close',
    summary: 'Closes a request that the vendor has received',
    access: 'vendor',
  },
} as const satisfies RouteGroup;
