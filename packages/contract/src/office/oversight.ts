/** What the administrator reads and cannot change. */
import { ORDER_STATUSES } from '@tajhiz/rules';
import { z } from 'zod';
import { paymentMethodField } from '../orders';
import { replyAmount, replyId, replyInstant } from '../replies';
import type { RouteGroup } from '../route';
import { officeSearch } from './fields';
import { listRoute } from './recordRoutes';

export const oversightRoutes = {
  searchOrders: listRoute(
    'orders',
    officeSearch.extend({ status: z.enum(ORDER_STATUSES).optional() }),
    z.object({
      id: replyId,
      number: z.string(),
      status: z.enum(ORDER_STATUSES),
      vendorName: z.string(),
      businessName: z.string().nullable().meta({ description: 'Null once the buyer is erased' }),
      cityName: z.string(),
      paymentMethod: paymentMethodField,
      totalMad: replyAmount,
      createdAt: replyInstant,
    }),
  ),
  searchErasures: listRoute(
    'erasures',
    officeSearch.extend({ state: z.enum(['pending', 'late']).default('pending') }),
    z.object({
      id: replyId,
      email: z.string(),
      requestedAt: replyInstant,
      eraseAt: replyInstant,
      late: z.boolean(),
    }),
  ),
  searchErasureRecords: listRoute(
    'erasure-records',
    officeSearch,
    z.object({
      id: replyId,
      requestedOn: z.iso.date(),
      completedOn: z.iso.date().nullable(),
      cancelledOn: z.iso.date().nullable(),
    }),
  ),
} as const satisfies RouteGroup;
