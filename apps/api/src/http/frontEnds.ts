import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { existsSync } from 'node:fs';
import { shippedFile } from '../paths';
import { Refusal } from './refusal';

const FRONT_ENDS = {
  '/app': shippedFile('../mobile/dist'),
  '/office': shippedFile('../office/dist'),
};
/** Both bundlers put only files with a hash in their name in these folders. */
const HASHED_FOLDER = /[\\/]dist[\\/](_expo|assets)[\\/]/;

function cacheRuleFor(path: string): string {
  if (HASHED_FOLDER.test(path)) return 'public, max-age=31536000, immutable';
  // A browser asks for the icon again each time the address changes.
  return path.endsWith('.ico') ? 'public, max-age=86400' : 'no-cache';
}

/** Serves the web builds that exist. Each routes in the browser, so any page is its index.html. */
export async function serveFrontEnds(app: FastifyInstance): Promise<void> {
  app.get('/', (_, reply) => reply.redirect('/app'));
  for (const [prefix, root] of Object.entries(FRONT_ENDS).filter(([, folder]) =>
    existsSync(folder),
  )) {
    await app.register(
      async (scope) => {
        await scope.register(fastifyStatic, {
          root,
          // Metro keeps the paths of pnpm's `.pnpm` folder in the names of fonts.
          dotfiles: 'allow',
          preCompressed: true,
          cacheControl: false,
          setHeaders: (reply, path) => reply.header('cache-control', cacheRuleFor(path)),
        });
        scope.setNotFoundHandler((request, reply) => {
          const isPage =
            request.method === 'GET' && !/\.\w+$/.test(request.url.split('?')[0] ?? '');
          if (!isPage) throw new Refusal('not_found');
          return reply.sendFile('index.html');
        });
      },
      { prefix },
    );
  }
}
