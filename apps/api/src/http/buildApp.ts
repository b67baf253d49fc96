import compress from '@fastify/compress';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import { BRAND, MINUTE_MS } from '@tajhiz/rules';
import fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { jsonSchemaTransform, validatorCompiler } from 'fastify-type-provider-zod';
import { randomUUID } from 'node:crypto';
import type { z } from 'zod';
import { version } from '../../../../package.json';
import { mountSocket } from '../notices/socket';
import { mountPublicPages } from '../privacy/publicPages';
import type { Services } from '../services';
import { replyWithError } from './errorReplies';
import { serveFrontEnds } from './frontEnds';
import { mountRoutes } from './mountRoutes';
import { ReadyJson } from './readyJson';
import { Refusal } from './refusal';

const MAX_BODY_BYTES = 256 * 1024;

async function protect(app: FastifyInstance, { settings }: Services): Promise<void> {
  await app.register(helmet, {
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
  // Any origin may call: there are no cookies, so a page has only the token that it was given.
  await app.register(cors, { methods: ['GET', 'POST', 'PUT', 'DELETE'], maxAge: 7200 });
  await app.register(rateLimit, { max: settings.RATE_LIMIT, timeWindow: MINUTE_MS });
}

async function describeApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: `${BRAND.fr} API`, version },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  app.get('/openapi.json', { schema: { hide: true } }, async () => app.swagger());
}

function readBodies(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  // Many clients name JSON on a call that has no body.
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, text, done) =>
      text === '' ? done(null, undefined) : void parseJson(request, text, done),
  );
  app.addContentTypeParser('application/octet-stream', { parseAs: 'buffer' }, (_, bytes, done) =>
    done(null, bytes),
  );
}

export async function buildApp(services: Services): Promise<FastifyInstance> {
  const app = fastify({
    loggerInstance: services.log as FastifyBaseLogger,
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => randomUUID(),
    trustProxy: services.settings.TRUST_PROXY,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: 2 * MINUTE_MS,
    frameworkErrors: replyWithError,
  });
  app.setValidatorCompiler(validatorCompiler);
  // Parsing drops whatever the contract does not name, so a wide SELECT cannot leak a column.
  app.setSerializerCompiler<z.ZodType>(
    ({ schema }) =>
      (answer) =>
        answer instanceof ReadyJson ? answer.text : JSON.stringify(schema.parse(answer)),
  );
  app.setErrorHandler(replyWithError);
  app.setNotFoundHandler(() => {
    throw new Refusal('not_found');
  });
  app.addHook('onRequest', (request, reply, done) => {
    reply.header('x-request-id', request.id);
    done();
  });
  app.addHook('onResponse', ({ log, method, routeOptions }, reply, done) => {
    log.info({
      method,
      route: routeOptions.url,
      status: reply.statusCode,
      ms: Math.round(reply.elapsedTime),
    });
    done();
  });
  readBodies(app);
  await protect(app, services);
  await app.register(compress, { encodings: ['br', 'gzip'], globalDecompression: false });
  await describeApi(app);
  await mountSocket(app, services);
  mountRoutes(app, services);
  await mountPublicPages(app, services);
  await serveFrontEnds(app);
  return app;
}
