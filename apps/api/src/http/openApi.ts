import swagger from '@fastify/swagger';
import { isFileReply, type RouteSpec } from '@tajhiz/contract';
import { serverRoutes } from '@tajhiz/contract/office';
import { BRAND } from '@tajhiz/rules';
import fastify from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import { z } from 'zod';
import { version } from '../../../../package.json';
import { schemaOf } from './mountRoutes';

function fileAnswer(mediaType: string): object {
  return { content: { [mediaType]: { schema: z.string().meta({ format: 'binary' }) } } };
}

/** Read off an app that never listens, so that the real one starts without this module. */
export async function describeApi(): Promise<object> {
  const app = fastify();
  app.setValidatorCompiler(validatorCompiler).setSerializerCompiler(serializerCompiler);
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: `${BRAND.fr} API`, version },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  for (const [name, route] of Object.entries<RouteSpec>(serverRoutes)) {
    const { response, ...parts } = schemaOf(route);
    const schema = {
      operationId: name,
      summary: route.summary,
      tags: [route.access],
      security: route.access === 'public' ? [] : [{ bearer: [] }],
      ...parts,
      response: isFileReply(route.reply)
        ? { 200: fileAnswer(route.reply.mediaType), ...response }
        : response,
    };
    app.route({ method: route.method, url: route.path, schema, handler() {} });
  }
  await app.ready();
  return app.swagger();
}
