/**
 * The headers that every answer bears. They never vary, so they are worked out once: Fastify's helmet
 * and CORS plugins would do it again for each request.
 */
import cors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';
import { IncomingMessage, ServerResponse } from 'node:http';
import { Socket } from 'node:net';

const protect = helmet({
  // Pictures are public, and the app's development server shows them from another origin.
  crossOriginResourcePolicy: { policy: 'cross-origin' },
  contentSecurityPolicy: {
    directives: {
      imgSrc: ["'self'", 'data:', 'blob:'],
      fontSrc: ["'self'"],
      styleSrc: ["'self'", "'unsafe-inline'"],
      upgradeInsecureRequests: null,
    },
  },
});

export async function addStandingHeaders(app: FastifyInstance): Promise<void> {
  const sample = new ServerResponse(new IncomingMessage(new Socket()));
  protect(sample.req, sample, () => {});
  // Any origin may call: there are no cookies, so a page has only the token that it was given.
  const headers = Object.entries({ ...sample.getHeaders(), 'access-control-allow-origin': '*' });
  app.addHook('onRequest', (request, reply, done) => {
    for (const [name, value] of headers) reply.header(name, value);
    reply.header('x-request-id', request.id);
    done();
  });
  // In a scope of its own, the plugin sees only the preflight route that it adds.
  await app.register(async (scope) => {
    await scope.register(cors, { methods: ['GET', 'POST', 'PUT', 'DELETE'], maxAge: 7200 });
  });
}
