/** An order counts as a purchase from its confirmation, and is dated the day it was placed. */
import { z } from 'zod';
import { pageParam } from './fields';
import { listOf, replyAmount, replyId, replyInstant } from './replies';
import type { RouteGroup } from './route';

export const PURCHASE_SORTS = ['recent', 'frequent'] as const;
export type PurchaseSort = (typeof PURCHASE_SORTS)[number];

/** One product that the buyer has bought. All but the two counts is about the last time. */
const boughtProduct = z.object({
  id: replyId.meta({ description: "The product's id" }),
  productName: z.string(),
  productNameAr: z.string().nullable(),
  imageKey: z.string().nullable(),
  orderCount: z.number(),
  unitCount: z.number(),
  lastBoughtAt: replyInstant,
  offerId: replyId,
  vendorName: z.string(),
  quantity: z.number(),
  unitPriceMad: replyAmount,
  priceTodayMad: replyAmount.nullable().meta({ description: 'Null once that offer is withdrawn' }),
  stock: z.number(),
});
export type BoughtProduct = z.output<typeof boughtProduct>;

const periodSpending = z.object({
  period: z.string().meta({ description: 'YYYY-MM, or YYYY' }),
  orderCount: z.number(),
  totalMad: replyAmount,
});
export type PeriodSpending = z.output<typeof periodSpending>;

const spendingReply = z.object({
  months: z.array(periodSpending).meta({ description: 'The last twelve, oldest first' }),
  years: z.array(periodSpending).meta({ description: 'Those with a purchase, newest first' }),
});
export type SpendingHistory = z.output<typeof spendingReply>;

export const purchaseRoutes = {
  listPurchases: {
    method: 'GET',
    path: '/purchases',
    summary: 'Each product bought: when, how often, and at what price then and today',
    access: 'user',
    query: z.object({ sort: z.enum(PURCHASE_SORTS).default('recent'), page: pageParam }),
    reply: listOf(boughtProduct),
  },
  readSpending: {
    method: 'GET',
    path: '/purchases/spending',
    summary: 'Spending by month and by year, with VAT and delivery',
    access: 'user',
    reply: spendingReply,
  },
  exportPurchases: {
    method: 'GET',
    path: '/purchases/export.csv',
    summary: "A year's or a month's purchases, line by line, for French Excel",
    access: 'user',
    costly: true,
    query: z.object({ period: z.string().regex(/^2\d{3}(-(0[1-9]|1[0-2]))?$/) }),
    reply: { mediaType: 'text/csv; charset=utf-8' },
  },
} as const satisfies RouteGroup;
