import { z } from 'zod';
import { replyAmount, replyId } from './replies';

/** Every error code, with its HTTP status and English message. The app translates from the code. */
export const REFUSALS = {
  unreadable_request: [400, 'The request could not be read'],
  session_gone: [401, 'Sign in to continue'],
  forbidden: [403, 'This account may not do that'],
  deletion_pending: [403, 'This account is awaiting deletion'],
  not_found: [404, 'Not found'],
  body_too_large: [413, 'The request is too large'],
  invalid_fields: [422, 'Some fields are not valid'],
  rate_limited: [429, 'Too many requests. Try again in a minute'],
  server_fault: [500, 'Something went wrong on our side'],
  unavailable: [503, 'The service is unavailable. Try again shortly'],

  // Accounts

  // Cart and checkout

  // Orders
  move_not_allowed: [409, "The order's status does not allow this"],

  // Hospitality

  // Back office
} as const satisfies Record<string, readonly [status: number, message: string]>;

export type RefusalCode = keyof typeof REFUSALS;

/** One cart line that stops a checkout. */
const refusedLine = z.object({
  offerId: replyId,
  code: z.string(),
  message: z.string(),
  stock: z.number().optional(),
  priceMad: replyAmount.optional(),
});
export type RefusedLine = z.output<typeof refusedLine>;

export const refusalReply = z.object({
  code: z.string(),
  message: z.string(),
  fields: z
    .record(z.string(), z.string())
    .optional()
    .meta({ description: 'An error code for each field' }),
  lines: z.array(refusedLine).optional(),
});
export type RefusalReply = z.output<typeof refusalReply>;
