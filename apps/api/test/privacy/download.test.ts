import { expect, test } from 'vitest';
import { COLUMN_CLASSES } from '../../src/erasure/columnClasses';
import { askAbout, openTrade } from '../support';
import { serverForFile } from '../support/serverForFile';

const server = await serverForFile('demo');
const { buyer, seller, order } = await openTrade(server);
const delivered = await order('delivered');
const request = await askAbout(buyer.api, { orderId: delivered.id });
await server.sql(
  `insert into request_replies (request_id, by_user_id, from_vendor, message, at)
   values ($1, $2, true, 'Oui, dès lundi', $3)`,
  [request.id, seller.id, server.clock.now()],
);

async function download(user) {
  const text = Buffer.from(await user.api.exportMyData()).toString();
  return { text, data: JSON.parse(text) };
}

test("holds a buyer's profile, orders and requests, and no secret", async () => {
  const { text, data } = await download(buyer);
  expect(data.profile.email).toBe(buyer.email);
  expect(data.addresses).toHaveLength(1);
  expect(data.deviceSessions).toHaveLength(1);
  expect(data.orders).toMatchObject([{ number: delivered.number, orderLines: [{ quantity: 2 }] }]);
  expect(data.orders[0].orderEvents).toHaveLength(4);
  expect(data.serviceRequests).toMatchObject([{ requestReplies: [{ message: 'Oui, dès lundi' }] }]);
  expect(text).not.toMatch(/hash|argon2|token|authId/i);
  expect(text).not.toContain(seller.id);
});

test("gives a vendor's user their own work, and nothing of the buyer", async () => {
  const { text, data } = await download(seller);
  expect(data).toMatchObject({ orders: [], serviceRequests: [] });
  expect(data.repliesForVendor).toMatchObject([{ message: 'Oui, dès lundi' }]);
  expect(data.orderMovesForVendor).toHaveLength(3);
  expect(text).not.toContain(buyer.id);
  expect(text).not.toContain('Est-ce libre');
});

test('holds the whole of a history that is read in several batches, in order', async () => {
  const { buyer: regular, order: orderAgain } = await openTrade(server);
  const { id } = await orderAgain();
  await server.sql(
    `insert into service_requests (
       user_id, vendor_id, order_id, subject, message, contact_method, status, created_at, updated_at)
     select user_id, vendor_id, id, n, 'Bonjour', 'in_app', 'closed', created_at + n * interval '1 s', created_at
     from orders, generate_series(1, 501) n where id = $1`,
    [id],
  );
  const { text, data } = await download(regular);
  expect(data.serviceRequests.map(({ subject }) => Number(subject))).toEqual(
    Array.from({ length: 501 }, (_, index) => index + 1),
  );
  expect(text).toBe(JSON.stringify(data, null, 2));
});

const LEFT_OUT_TABLES = ['attemptTallies', 'checkouts', 'emailedCodes', 'passwords', 'pushTokens'];
/** Secrets, internal keys, and the user's own id, which the profile gives once. */
const LEFT_OUT_COLUMNS =
  /\.(userId|byUserId|authorId|authId|tokenHash|sendKey|lastLineId)$|^deviceSessions\.id$/;

test('holds every column that erasure takes, but for secrets and internal keys', async () => {
  const values = [buyer.id];
  await server.sql(
    `insert into muted_notices (user_id, kind, channel) values ($1, 'orders', 'push')`,
    values,
  );
  await server.sql(
    `insert into favorites (user_id, target_type, target_id, created_at)
     select $1, 'product', id, created_at from products limit 1`,
    values,
  );
  const { data } = await download(buyer);
  const tables = { ...data, ...data.orders[0], ...data.serviceRequests[0], users: [data.profile] };
  const missing = Object.entries(COLUMN_CLASSES)
    .filter(([table]) => !LEFT_OUT_TABLES.includes(table))
    .flatMap(([table, { erased = [], blanked = [] }]) =>
      [...erased, ...blanked]
        .filter((column) => tables[table]?.[0]?.[column] === undefined)
        .map((column) => `${table}.${column}`),
    );
  expect(missing.filter((column) => !LEFT_OUT_COLUMNS.test(column))).toEqual([]);
});
