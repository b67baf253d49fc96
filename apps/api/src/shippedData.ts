import { readFile } from 'node:fs/promises';
import type { z } from 'zod';
import { shippedFile } from './paths';

/** Reads one of the YAML files in `data/` or `demo/`. */
export async function readShippedData<Schema extends z.ZodType>(
  path: string,
  schema: Schema,
): Promise<z.output<Schema>> {
  const { default: yaml } = await import('yaml');
  return schema.parse(yaml.parse(await readFile(shippedFile(path), 'utf8')));
}
