/** Compresses the web build's script once, harder than a server can afford at each request. */
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';

const FOLDER = 'dist/_expo/static/js/web';

for (const name of readdirSync(FOLDER).filter((file) => file.endsWith('.js'))) {
  const path = join(FOLDER, name);
  writeFileSync(`${path}.br`, brotliCompressSync(readFileSync(path)));
}
