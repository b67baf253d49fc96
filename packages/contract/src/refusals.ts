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
  wrong_credentials: [422, 'The email or the password is wrong'],
  wrong_password: [422, 'The password is wrong'],
  wrong_code: [422, 'The code is wrong or has expired'],
  email_taken: [422, 'This email already has an account'],
  too_many_attempts: [429, 'Too many attempts. Try again later'],
  only_address: [409, 'An account keeps at least one address'],
  too_many_addresses: [409, 'This account has as many addresses as it may'],
  too_many_favorites: [409, 'This account has as many favorites as it may'],

  // Cart and checkout
  cart_empty: [409, 'The cart is empty'],
  cart_blocked: [409, 'Some lines cannot be ordered'],
  total_changed: [409, 'The total has changed since it was shown'],
  checkout_closed: [409, 'This checkout was given up. Start a new one'],
  cart_full: [422, 'The cart has too many lines'],
  unknown_offer: [422, 'Some offers do not exist'],
  profile_incomplete: [422, 'Fill in the profile before ordering'],

  // Orders
  move_not_allowed: [409, "The order's status does not allow this"],

  // Hospitality
  request_closed: [409, 'This request is closed'],
  request_full: [409, 'This request has as many replies as it may. Close it and send a new one'],
  topic_withdrawn: [409, 'This listing or offer is no longer available'],
  key_reused: [422, 'This Idempotency-Key was used for another request'],
  too_many_messages: [429, 'Too many messages in the last hour. Try again later'],

  // Back office
  file_empty: [422, 'The file is empty'],
  file_unreadable: [422, 'The file is neither XLSX nor CSV, or is damaged. Save it again as XLSX'],
  file_quote_open: [422, 'A cell opens a quotation mark and never closes it'],
  file_too_large: [413, 'The file is past the limit of bytes, rows or columns. Split it'],
  columns_unclear: [422, 'Say what the columns hold'],
  rows_refused: [409, 'Some rows are refused, so nothing was imported'],
  picture_unreadable: [422, 'The picture is not JPEG, PNG or WebP, or is damaged'],
  picture_too_large: [413, 'The picture has too many pixels'],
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
