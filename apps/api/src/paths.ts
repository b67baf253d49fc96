import { fileURLToPath } from 'node:url';

/** A file that ships with the server. The sources and the bundle both sit one folder below its root. */
export function shippedFile(path: string): string {
  return fileURLToPath(new URL(`../${path}`, import.meta.url));
}
