import { afterAll } from 'vitest';
import { startTestServer } from './testServer';

/** One server for a Vitest file: `const server = await serverForFile('demo')`. */
export async function serverForFile(...options: Parameters<typeof startTestServer>) {
  const server = await startTestServer(...options);
  afterAll(() => server.stop());
  return server;
}
