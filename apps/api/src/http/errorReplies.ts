import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { isDatabaseAway } from '../db/sqlErrors';
import { Refusal } from './refusal';

const MAX_FIELD_ERRORS = 50;

function asRefusal(error: FastifyError | Refusal): Refusal {
  if (error instanceof Refusal) return error;
  if (hasZodFastifySchemaValidationErrors(error)) {
    const fields = error.validation
      .slice(0, MAX_FIELD_ERRORS)
      .map(({ instancePath, message = 'invalid' }) => [
        instancePath.slice(1).replaceAll('/', '.') || error.validationContext,
        message,
      ]);
    // Reversed, so that a field's first problem is the one that stays.
    return new Refusal('invalid_fields', { fields: Object.fromEntries(fields.reverse()) });
  }
  if (error.statusCode === 404) return new Refusal('not_found');
  if (error.statusCode === 413) return new Refusal('body_too_large');
  if (error.statusCode === 429) return new Refusal('rate_limited');
  if (error.statusCode && error.statusCode < 500) return new Refusal('unreadable_request');
  return new Refusal(isDatabaseAway(error) ? 'unavailable' : 'server_fault');
}

/** What to answer, once a fault of the server's own is logged. */
export function refusalFor(error: FastifyError | Refusal, { id, log }: FastifyRequest): Refusal {
  const refusal = asRefusal(error);
  if (refusal.status >= 500) log.error({ reqId: id, err: error }, 'a request failed');
  return refusal;
}

export function replyWithError(
  error: FastifyError | Refusal,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const refusal = refusalFor(error, request);
  void reply.status(refusal.status).send(refusal.reply);
}
