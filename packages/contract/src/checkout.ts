import { z } from 'zod';
import { freeText, idField, orBlank, phoneField, wireAmountField } from './fields';
import { orderReply, paymentMethodField } from './orders';
import { replyId } from './replies';
import type { RouteGroup } from './route';

export const ORDER_NOTE_LENGTH = 500;

export const checkoutForm = z.object({
  addressId: idField,
  phone: phoneField,
  note: orBlank(freeText(1, ORDER_NOTE_LENGTH)),
  paymentMethod: paymentMethodField,
});

const checkoutRequest = checkoutForm.extend({ expectedTotalMad: wireAmountField });
export type CheckoutRequest = z.output<typeof checkoutRequest>;

const keyHeader = z.looseObject({ 'idempotency-key': z.string().regex(/^[ -~]{1,200}$/) });

export const checkoutRoutes = {
  checkOutCart: {
    method: 'POST',
    path: '/checkout',
    summary: 'Places one order for each vendor, or none. The same key returns the same orders',
    access: 'user',
    headers: keyHeader,
    body: checkoutRequest,
    reply: z.object({ groupId: replyId, orders: z.array(orderReply) }),
  },
  settleCheckout: {
    method: 'POST',
    path: '/checkout/outcome',
    summary: 'The orders that a key placed. A key that placed none is closed, and never will',
    access: 'user',
    headers: keyHeader,
    reply: z.object({ groupId: replyId.nullable(), orders: z.array(orderReply) }),
  },
} as const satisfies RouteGroup;
