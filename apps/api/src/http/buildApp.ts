import compress from '@fastify/compress';
import rateLimit from '@fastify/rate-limit';
import { MINUTE_MS } from '@tajhiz/rules';
import fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { mountSocket } from '../notices/socket';
import { mountPublicPages } from '../privacy/publicPages';
import type { Services } from '../services';
import { replyWithError } from './errorReplies';
import { serveFrontEnds } from './frontEnds';
import { mountRoutes } from './mountRoutes';
import { ReadyJson } from './readyJson';
import { Refusal } from './refusal';
import { addStandingHeaders } from './standingHeaders';

const MAX_BODY_BYTES = 256 * 1024;
/** Up to a full list of favorites, a stream and its trips to another thread cost more than compressing. */
const COMPRESSED_AT_ONCE_BYTES = 384 * 1024;

function serveDescription(app: FastifyInstance): void {
  let description: Promise<object> | undefined;
  app.get(
    '/openapi.json',
    () => (description ??= import('./openApi').then((api) => api.describeApi())),
  );
}

/** Parsing drops whatever the contract does not name, so a wide SELECT cannot leak a column. */
function serializerOf({ schema }: { schema: z.ZodType }): (answer: unknown) => string {
  let compiled: z.ZodType | undefined;
  return (answer) =>
    answer instanceof ReadyJson
      ? answer.text
      : JSON.stringify((compiled ??= z.compile(schema)).parse(answer));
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
    // A logger made for each request costs more than its one line, so lines name their request.
    childLoggerFactory: (log) => log,
    genReqId: () => randomUUID(),
    trustProxy: services.settings.TRUST_PROXY,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: 2 * MINUTE_MS,
    frameworkErrors: replyWithError,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerOf);
  app.setErrorHandler(replyWithError);
  app.setNotFoundHandler(() => {
    throw new Refusal('not_found');
  });
  app.addHook('onResponse', ({ id, log, method, routeOptions }, reply, done) => {
    log.info({
      reqId: id,
      method,
      route: routeOptions.url,
      status: reply.statusCode,
      ms: Math.round(reply.elapsedTime),
    });
    done();
  });
  readBodies(app);
  await addStandingHeaders(app);
  await app.register(rateLimit, { max: services.settings.RATE_LIMIT, timeWindow: MINUTE_MS });
  await app.register(compress, {
    encodings: ['br', 'gzip'],
    globalDecompression: false,
    syncThreshold: COMPRESSED_AT_ONCE_BYTES,
  });
  serveDescription(app);
  await mountSocket(app, services);
  mountRoutes(app, services);
  await mountPublicPages(app, services);
  await serveFrontEnds(app);
  return app;
}
