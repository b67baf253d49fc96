import { isFileReply, refusalReply, type RouteSpec } from '@tajhiz/contract';
import { serverRoutes, type ServerRoutes } from '@tajhiz/contract/office';
import { create as contentDisposition } from 'content-disposition';
import type { FastifyInstance, FastifyReply, FastifySchema } from 'fastify';
import type { Actor } from '../accounts/sessions';
import type { Services } from '../services';
import { admit } from './admit';
import type { ServedFile } from './handler';
import { handlerTable } from './handlerTable';

declare module 'fastify' {
  interface FastifyRequest {
    actor: Actor | null;
  }
}

/** A costly route gets this share of RATE_LIMIT, counted on its own. */
const COSTLY_SHARE = 1 / 25;

type AnyHandler = (request: object, services: Services) => Promise<unknown>;

export function schemaOf(route: RouteSpec): FastifySchema & { response: object } {
  const { params, query, headers, body, reply } = route;
  return {
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(headers && { headers }),
    ...(body && { body }),
    response: { ...(!isFileReply(reply) && { 200: reply }), default: refusalReply },
  };
}

function sendFile(reply: FastifyReply, mediaType: string, file: ServedFile): FastifyReply {
  if (file.name) reply.header('content-disposition', contentDisposition(file.name));
  if (file.immutable) reply.header('cache-control', 'public, max-age=31536000, immutable');
  return reply.type(mediaType).send(file.bytes);
}

export function costlyLimitOf({ settings }: Services): { max: number } {
  return { max: Math.ceil(settings.RATE_LIMIT * COSTLY_SHARE) };
}

export function mountRoutes(app: FastifyInstance, services: Services): void {
  const costlyLimit = costlyLimitOf(services);
  app.decorateRequest('actor', null);
  for (const [name, route] of Object.entries<RouteSpec>(serverRoutes)) {
    const handle = handlerTable[name as keyof ServerRoutes] as AnyHandler;
    app.route({
      method: route.method,
      url: route.path,
      schema: schemaOf(route),
      bodyLimit: route.maxBodyBytes,
      config: route.costly && { rateLimit: costlyLimit },
      // After the rate limit, so that a flood of made-up tokens never reaches the database.
      preParsing:
        route.access === 'public'
          ? []
          : async (request, reply): Promise<void> => {
              reply.header('cache-control', 'no-store');
              request.actor = await admit(services, route, request.headers.authorization);
            },
      async handler(request, reply) {
        const answer = await handle(request, services);
        return isFileReply(route.reply)
          ? sendFile(reply, route.reply.mediaType, answer as ServedFile)
          : answer;
      },
    });
  }
}
