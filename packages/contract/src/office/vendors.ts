import { z } from 'zod';
import {
  emailField,
  idField,
  idParams,
  lineOfText,
  orBlank,
  ribField,
  typedAmountField,
} from '../fields';
import { emptyReply, replyAmount, replyId, replyInstant } from '../replies';
import type { RouteGroup } from '../route';
import { archiveSearch, cityListField, typedNumber } from './fields';
import { addRoute, editRoute, listRoute, readRoute } from './recordRoutes';

const vendorKind = z.enum(['seller', 'service', 'both']);

export const vendorBody = z.object({
  name: lineOfText(2, 120),
  kind: vendorKind,
  cities: cityListField,
  rating: orBlank(
    z.string().pipe(typedNumber(z.number().min(0).max(5)) as z.ZodType<number, string>),
  ),
  deliveryFeeMad: typedAmountField,
  freeDeliveryFromMad: orBlank(typedAmountField),
  rib: orBlank(ribField),
  active: z.boolean().default(true),
});
export const vendorLinkBody = z.object({ email: emailField });

const vendorRow = z.object({
  id: replyId,
  name: z.string(),
  kind: vendorKind,
  cities: z.array(z.string()),
  rating: z.string().nullable(),
  deliveryFeeMad: replyAmount,
  freeDeliveryFromMad: replyAmount.nullable(),
  rib: z.string().nullable(),
  active: z.boolean(),
  unattended: z.boolean(),
  offerCount: z.number(),
  userCount: z.number(),
});

const vendorChange = z.object({
  id: z.number(),
  kind: z.enum(['rib', 'link', 'unlink']),
  oldRib: z.string().nullable(),
  newRib: z.string().nullable(),
  userEmail: z.string().nullable().meta({ description: 'Null once that account is erased' }),
  authorEmail: z.string().nullable().meta({ description: 'Null once that account is erased' }),
  at: replyInstant,
});

export const officeVendorRoutes = {
  searchVendors: listRoute('vendors', archiveSearch, vendorRow),
  openVendor: readRoute(
    'vendors',
    vendorRow.extend({
      users: z.array(z.object({ id: replyId, email: z.string(), fullName: z.string().nullable() })),
      changes: z.array(vendorChange),
    }),
  ),
  addVendor: addRoute('vendors', vendorBody),
  editVendor: editRoute('vendors', vendorBody),
  linkVendorUser: {
    method: 'POST',
    path: '/admin/vendors/:id/users',
    summary: 'Lets the account with this verified address act for the vendor',
    access: 'admin',
    params: idParams,
    body: vendorLinkBody,
    reply: emptyReply,
  },
  unlinkVendorUser: {
    method: 'DELETE',
    path: '/admin/vendors/:id/users/:userId',
    summary: 'Ends a link',
    access: 'admin',
    params: idParams.extend({ userId: idField }),
    reply: emptyReply,
  },
} as const satisfies RouteGroup;
