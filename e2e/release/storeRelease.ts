/**
 * Lets a built release write a database, a backup and a phone's storage, for later releases to open
 * in their tests. The argument is the release's checkout, by default this one.
 */
import { expect } from '@playwright/test';
import {
  migrationDigests,
  packDatabase,
  releaseFiles,
  runCommand,
  scratchFolder,
  signInByCode,
  siteAt,
  startCommand,
  startMailbox,
  startPushService,
  verifiedBuyer,
} from '@tajhiz/api/testing';
import assert from 'node:assert/strict';
import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { stockShop } from './stockShop';
import { moveAsSeller, trade } from './trade';
import { usePhone } from './usePhone';

const checkout = resolve(process.argv[2] ?? '..');
const { version, bin } = JSON.parse(readFileSync(join(checkout, 'package.json'), 'utf8'));
const program = join(checkout, bin.tajhiz);
const files = releaseFiles(version);
assert(!existsSync(files.record), `${version} is stored already, and must stay as it is.`);

const [mailbox, push] = [await startMailbox(), await startPushService()];
const settings = {
  DATA_DIR: scratchFolder(),
  PUBLIC_URL: 'https://shop.example',
  SMTP_URL: mailbox.url,
  EXPO_PUSH_URL: push.url,
  EXPO_PROJECT_ID: '00000000-0000-4000-8000-000000000000',
};

async function run(...args: string[]) {
  const { status, stderr } = await runCommand(args, settings, program);
  assert.equal(status, 0, stderr);
}

async function enrol(url: string) {
  const site = siteAt(url);
  const verified = (name, profile) =>
    verifiedBuyer(site, mailbox, { email: `${name}@example.test`, profile });
  return {
    admin: await signInByCode(site, mailbox, 'admin@example.test'),
    buyer: await verified('buyer', { ice: '001525634000057' }),
    seller: await verified('seller', { fullName: 'Service commercial', businessName: 'Saïss' }),
    leaver: await verified('leaver', { fullName: 'إدارة الرياض', businessName: 'Riad Nour' }),
  };
}

async function recordAnswers(url: string, people, shop, placed) {
  const requests = (await people.buyer.api.listOwnRequests()).items;
  const paths = {
    buyer: [
      ...['/me', '/me/addresses', '/me/notifications', '/cart?city=fes', '/favorites', '/orders'],
      ...[`/orders/${placed.id}`, '/purchases', '/requests', '/requests/unread', '/categories'],
      ...requests.map(({ id }) => `/requests/${id}`),
      ...[`/products/${shop.oven.productId}/offers`, `/listings/${shop.listingId}`],
    ],
    seller: ['/vendor/orders?status=placed', '/vendor/requests'],
    admin: ['/admin/vendors', '/admin/offers', `/admin/products/${shop.oven.productId}`],
  };
  const answers = [];
  for (const [as, own] of Object.entries(paths)) {
    for (const path of own) {
      const headers = { authorization: `Bearer ${people[as].token}` };
      const reply = await fetch(url + path, { headers });
      assert(reply.ok, path);
      answers.push({ as, path, answer: await reply.json() });
    }
  }
  return answers;
}

async function fill(url: string) {
  const people = await enrol(url);
  const { admin, buyer, seller } = people;
  const shop = await stockShop(admin);
  await admin.api.linkVendorUser({ params: { id: shop.vendorId }, body: { email: seller.email } });
  const { placed, ...traded } = await trade(people, shop);
  const phone = await usePhone(url, buyer, shop);

  // What the next move has to tell stays in the queue.
  mailbox.setDown(true);
  push.down = true;
  const refused = push.requests.length;
  await moveAsSeller(seller, placed, 'confirmed');
  await expect.poll(() => push.requests.length, { timeout: 60_000 }).toBeGreaterThan(refused);
  await moveAsSeller(seller, placed, 'shipped');

  const record = {
    people: Object.fromEntries(
      Object.entries(people).map(([name, { id, email, token }]) => [name, { id, email, token }]),
    ),
    shop,
    ...traded,
    untoldOrder: placed.number,
    answers: await recordAnswers(url, people, shop, placed),
    migrations: migrationDigests(join(checkout, 'apps/api/migrations')),
    storedAt: new Date().toISOString(),
  };
  return { phone, record };
}

try {
  await run('admin', 'admin@example.test');
  const server = await startCommand('serve', settings, program);
  const { phone, record } = await fill(server.url).finally(() => server.end());
  await run('backup', files.backup);
  await packDatabase(settings.DATA_DIR, files.database);
  writeFileSync(files.phone, JSON.stringify(phone, null, 2));
  writeFileSync(files.record, JSON.stringify(record));
  console.log(`Stored ${files.folder}`);
} finally {
  await Promise.all([mailbox.close(), push.close()]);
  rmSync(settings.DATA_DIR, { recursive: true });
}
