/** Seeded malformed input, shaped from each route's own schema so that much of it passes validation. */
import { fillPath } from '@tajhiz/contract';
import { serverRoutes } from '@tajhiz/contract/office';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { z } from 'zod';
import { openSession } from '../../src/accounts/sessions';
import { demoUser } from '../support';
import { serverForFile } from '../support/serverForFile';

const server = await serverForFile('demo');
const { db, clock } = server.services;
const buyer = await demoUser(server, 'buyer');
// One account may call everything, and owns orders as a buyer and as a vendor.
await server.sql(
  `update users set is_admin = true, vendor_id = (select vendor_id from orders order by number limit 1) where id = $1`,
  [buyer.id],
);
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
  const token = await db.asSignIn((tx) => openSession(tx, buyer.id, null, clock.now()));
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
