/** Bundles the command into dist/. The root package's dependencies are what cannot be bundled. */
import { build } from 'esbuild';
import { rm } from 'node:fs/promises';
import { dependencies } from '../../../package.json';
import { shippedFile } from '../src/paths';

await rm(shippedFile('dist'), { recursive: true, force: true });
await build({
  entryPoints: {
    tajhiz: shippedFile('src/cli.ts'),
    pdfThread: shippedFile('src/pdf/documents.ts'),
  },
  outdir: shippedFile('dist'),
  bundle: true,
  splitting: true,
  // Node keeps the source in memory. Names stay, and lines stay short, for stack traces.
  minifyWhitespace: true,
  minifySyntax: true,
  lineLimit: 200,
  legalComments: 'external',
  format: 'esm',
  platform: 'node',
  target: 'node20',
  external: [...Object.keys(dependencies), 'pg-native'],
  // CommonJS libraries call `require` for Node's own modules.
  banner: {
    js: `import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);`,
  },
  logLevel: 'warning',
});
