import { expect, it } from 'vitest';
import { serverForFile } from '../support/serverForFile';

const server = await serverForFile('empty', { RATE_LIMIT: '100', TRUST_PROXY: 'loopback' });

async function statusesFrom(address, count, path, init = {}) {
  const statuses = [];
  for (let sent = 0; sent < count; sent += 1) {
    const headers = { 'x-forwarded-for': address, 'content-type': 'application/json' };
    const reply = await fetch(server.url + path, { ...init, headers });
    await reply.arrayBuffer();
    statuses.push(reply.status);
  }
  return statuses;
}

it('limits each address behind a trusted proxy, before it looks at a token', async () => {
  expect(await statusesFrom('192.0.2.1', 101, '/me')).toEqual([...Array(100).fill(401), 429]);
  expect(await statusesFrom('192.0.2.2', 1, '/me')).toEqual([401]);
});

it('gives a costly route a twenty-fifth of the limit', async () => {
  const signIn = { method: 'POST', body: '{}' };
  expect(await statusesFrom('192.0.2.3', 5, '/auth/signin', signIn)).toEqual([
    422, 422, 422, 422, 429,
  ]);
});

it('refuses a body past 256 KiB', async () => {
  const body = JSON.stringify({ email: 'a'.repeat(256 * 1024) });
  expect(await statusesFrom('192.0.2.4', 1, '/auth/signin', { method: 'POST', body })).toEqual([
    413,
  ]);
});
