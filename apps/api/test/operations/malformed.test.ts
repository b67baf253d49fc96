/** Seeded malformed input, shaped from each route's own schema so that much of it passes validation. */
import { fillPath, SOCKET_CLOSE, SOCKET_PATH } from '@tajhiz/contract';
import { serverRoutes } from '@tajhiz/contract/office';
import fc from 'fast-check';
import { once } from 'node:events';
import { request } from 'node:http';
import { expect, it } from 'vitest';
import { z } from 'zod';
import { openSession } from '../../src/accounts/sessions';
import { demoUser, listenAs, openSocket } from '../support';
import { serverForFile } from '../support/serverForFile';

const server = await serverForFile('demo');
const { db, clock } = server.services;
const buyer = await demoUser(server, 'buyer');
// One account may call everything, and owns orders as a buyer and as a vendor.
await server.sql(
  `update users set is_admin = true, vendor_id = (select vendor_id from orders order by number limit 1) where id = $1`,
  [buyer.id],
);
const freshToken = () => db.asSignIn((tx) => openSession(tx, buyer.id, null, clock.now()));
const realIds = await server.sql(
  ['products', 'offers', 'vendors', 'categories', 'listings', 'orders', 'addresses']
    .map((table) => `(select id from ${table} order by id limit 1)`)
    .join(' union all '),
);

const TEXTS = [
  '',
  ' ',
  '\u0000',
  'a\u0000b',
  "'; drop table users; --",
  '%_\\',
  '& | ! :* (',
  '<b>',
  '-1',
  '1e99',
  '12.50',
  '9999999999999.99',
  'fes',
  'nowhere',
  'فرن',
  'x'.repeat(3000),
  '0000-01-01T00:00:00Z',
  '9999-12-31T23:59:59-23:59',
  '0612345678',
  'a@example.test',
  '../../etc',
  '__proto__',
];
const text = fc.constantFrom(...TEXTS);
const number = fc.constantFrom(0, 1, -1, 1.5, 999, 2 ** 31, 2 ** 53, 1e308);
const id = fc.constantFrom('00000000-0000-0000-0000-000000000000', ...realIds.map((row) => row.id));
const junk = fc.oneof(text, number, fc.jsonValue({ maxDepth: 2 }));

function shapedLike(schema) {
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (schema.anyOf) return fc.oneof(...schema.anyOf.map(shapedLike));
  if (schema.type === 'array') return fc.array(shapedLike(schema.items ?? {}), { maxLength: 3 });
  if (schema.properties) {
    const fields = Object.entries(schema.properties).map(([name, field]) => [
      name,
      shapedLike(field),
    ]);
    return fc.record(Object.fromEntries(fields), { requiredKeys: schema.required ?? [] });
  }
  if (/uid$/.test(schema.format ?? '')) return id;
  const matching = TEXTS.filter((each) => new RegExp(schema.pattern ?? '').test(each));
  const string = fc.constantFrom(...(matching.length > 0 ? matching : TEXTS));
  return { string, number, integer: number, boolean: fc.boolean() }[schema.type] ?? junk;
}

function inputsFor(part) {
  if (!part) return fc.constant(undefined);
  return shapedLike(z.toJSONSchema(part, { io: 'input', unrepresentable: 'any' }));
}

it.each(Object.entries(serverRoutes))('%s never answers 500', async (_, route) => {
  const token = await freshToken();
  const body = route.body
    ? fc.oneof({ arbitrary: inputsFor(route.body), weight: 4 }, junk)
    : inputsFor();
  const requests = fc.sample(fc.tuple(inputsFor(route.params), inputsFor(route.query), body), {
    seed: 212,
    numRuns: route.params || route.query || route.body ? 25 : 1,
  });
  for (const [params, query, sent] of requests) {
    const pairs = Object.entries(query ?? {}).flatMap(([name, values]) =>
      [values]
        .flat()
        .map((value) => [name, typeof value === 'string' ? value : JSON.stringify(value)]),
    );
    const address = `${fillPath(route.path, params)}?${new URLSearchParams(pairs)}`;
    const reply = await fetch(server.url + address, {
      method: route.method,
      headers: {
        authorization: `Bearer ${token}`,
        'content-type': route.maxBodyBytes ? 'application/octet-stream' : 'application/json',
        'idempotency-key': crypto.randomUUID(),
      },
      body: JSON.stringify(sent),
    });
    await reply.arrayBuffer();
    expect(reply.status, `${address} ${JSON.stringify(sent)}`.slice(0, 600)).toBeLessThan(500);
  }
});

const PAGES = ['/privacy', '/delete-account', '/app/x', '/office/x', '/openapi.json', SOCKET_PATH];
const everyRoute = [
  ...Object.values(serverRoutes),
  ...PAGES.map((path) => ({ method: 'GET', path })),
  { method: 'POST', path: '/delete-account' },
];

/** Node's own client, because fetch refuses to send much of this. */
async function statusOf(method, path, headers, body = '') {
  const call = request(server.url, {
    method,
    path,
    agent: false,
    headers: { 'content-length': Buffer.byteLength(body), ...headers },
  });
  const [reply] = await once(call.end(body), 'response');
  call.destroy();
  return reply.statusCode;
}

it('refuses oversized and unreadable requests on every route and page', async () => {
  for (const { method, path, body, maxBodyBytes } of everyRoute) {
    const authorization = `Bearer ${await freshToken()}`;
    const filled = (value) => path.replace(/:\w+/g, value);
    const send = (address, headers = {}, sent = '') =>
      statusOf(
        method,
        address,
        { authorization, 'content-type': 'application/json', ...headers },
        sent,
      );
    const plain = filled(realIds[0].id);
    const statuses = [
      await send(`${filled('x'.repeat(2000))}?q=${'x'.repeat(6000)}`),
      await send(`${filled('%E0%A4%00')}?q=%ff&lang[]=%00&${'page=1&'.repeat(500)}`),
      await send(plain, { authorization: `Bearer \u00ff${'x'.repeat(6000)}` }),
    ];
    if (method !== 'GET') {
      statuses.push(
        await send(plain, {}, '{"email":'),
        await send(plain, {}, '['.repeat(30_000) + ']'.repeat(30_000)),
        await send(plain, { 'content-type': 'application/x-www-form-urlencoded' }, 'email=%00%ff'),
      );
    }
    expect(Math.max(...statuses), `${method} ${path}`).toBeLessThan(500);
    expect(await send(plain, { cookie: 'x'.repeat(20_000) })).toBe(431);
    // The length alone is refused, before any of the body is read.
    const length = (maxBodyBytes ?? 256 * 1024) + 1;
    if (body) expect(await send(plain, { 'content-length': length }), path).toBe(413);
  }
});

it('closes a socket that is sent malformed or oversized frames, and keeps the others', async () => {
  const token = await freshToken();
  const witness = await listenAs(server, { token });
  const frame = fc.oneof(
    text,
    junk.map((value) => JSON.stringify(value)),
    junk.map((value) => JSON.stringify({ token: value })),
    fc.uint8Array({ maxLength: 2000, size: 'max' }),
    fc.constantFrom('['.repeat(1000), 'x'.repeat(1_000_000)),
  );
  const attempts = fc.record({
    frame,
    binary: fc.boolean(),
    framed: fc.boolean(),
    greets: fc.boolean(),
  });
  const codes = new Set();
  for (const { frame, binary, framed, greets } of fc.sample(attempts, {
    seed: 212,
    numRuns: 150,
  })) {
    const line = await (greets
      ? listenAs(server, { token: await freshToken() })
      : openSocket(server));
    if (framed) line.socket.send(frame, { binary });
    else line.socket._socket.end(frame);
    codes.add(await line.closed);
  }
  const { badFrame, sessionGone } = SOCKET_CLOSE;
  const [brokenFrame, cut, brokenText, tooBig] = [1002, 1006, 1007, 1009];
  expect([...codes].sort()).toEqual([brokenFrame, cut, brokenText, tooBig, badFrame, sessionGone]);
  witness.socket.ping();
  await once(witness.socket, 'pong');
  expect(server.logLines.filter((line) => line.startsWith('{"level":50'))).toEqual([]);
});
