import { DAY_MS, HOUR_MS } from '@tajhiz/rules';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { erasureJob } from '../../src/erasure/erasureJob';
import { discardFiledLetters, postLetter } from '../../src/mail/postbox';
import { addListing, askAbout } from '../support/hospitality';
import { addDevice, listenAs } from '../support/notices';
import { checkoutCall, fillCart } from '../support/ordering';
import { newBuyer, signedUpUser } from '../support/people';
import { serverForFile } from '../support/serverForFile';
import { openTrade, outcomeOf, shelfOf } from '../support/trade';

const server = await serverForFile('empty');

const leave = ({ api, password }) => api.requestDeletion({ body: { password } });
const signIn = async ({ email, password }) =>
  server.caller((await server.guest.signIn({ body: { email, password } })).token);
const rowsOf = (user) => server.sql('select * from users where id = $1', [user.id]);
const subjectsTo = async (user) => (await server.mailTo(user.email)).map((mail) => mail.subject);

async function after(milliseconds) {
  server.clock.advance(milliseconds);
  await server.workers.runRecurring();
  await server.workers.drain();
}

async function tablesHolding(...needles) {
  const tables = await server.sql(
    `select format('%I.%I', schemaname, tablename) as name from pg_tables
     where schemaname not in ('pg_catalog', 'information_schema')`,
  );
  const holding = [];
  for (const { name } of tables) {
    const rows = await server.sql(`select 1 from ${name} t where t::text ~* $1`, [
      needles.join('|'),
    ]);
    if (rows.length > 0) holding.push(name);
  }
  return holding;
}

test('erasure leaves no marker and no id in any table or log, and spares everyone else', async () => {
  const mark = 'zqmarker';
  const [ice, phone] = ['009988776655443', '+212699887766'];
  const { buyer, seller, offer, order, move } = await openTrade(
    server,
    {},
    {
      email: `${mark}@example.test`,
      profile: { fullName: mark, businessName: mark, ice, phone },
      address: { label: mark, line: `1 rue ${mark}`, directions: mark, contactName: mark },
    },
  );
  const buy = (status, key) => order(status, [[offer, 2]], { note: mark, phone, key });
  const placed = await buy('placed', `${mark}-checkout-key-0001`);
  await move(await buy('confirmed'), 'shipped', { trackingNumber: mark });
  await move(await buy('placed'), 'rejected', { reason: mark });
  await fillCart(buyer.api, [offer, 1]);
  const listing = await addListing(server);
  await buyer.api.addFavorite({ body: { targetType: 'listing', targetId: listing.id } });
  await buyer.api.setNoticeSwitch({ body: { kind: 'orders', channel: 'push', enabled: false } });
  const device = await addDevice(buyer.api);
  const asked = await askAbout(buyer.api, {
    offerId: offer.id,
    subject: mark,
    message: mark.repeat(3),
  });
  const reply = { params: { id: asked.id }, headers: {}, body: { message: mark.repeat(3) } };
  await seller.api.replyToVendorRequest(reply);
  await buyer.api.replyToOwnRequest(reply);
  const line = await listenAs(server, buyer);
  const needles = [mark, buyer.id, ice, phone.slice(4), device.slice(18, -1)];
  expect(await tablesHolding(...needles)).toContain('public.orders');
  const kept = () =>
    Promise.all([
      rowsOf(seller),
      server.sql(
        `select number, total_mad, city, updated_at from orders where id <> $1 order by 1`,
        [placed.id],
      ),
    ]);
  const before = await kept();

  expect(await buyer.api.previewDeletion()).toMatchObject({
    addresses: 1,
    favorites: 1,
    cartLines: 1,
    requests: 1,
    orders: 3,
    openOrders: 2,
  });
  await leave(buyer);
  expect(await line.closed).toBe(4401);
  await after(18 * DAY_MS);
  await after(2 * DAY_MS);
  expect((await subjectsTo(buyer)).filter((one) => one.includes('bientôt'))).toHaveLength(1);
  expect((await subjectsTo(seller)).filter((one) => one.includes('effacées'))).toHaveLength(2);
  await signIn(buyer);
  await outcomeOf(signIn({ ...buyer, password: 'not the password' }));
  await after(DAY_MS);

  expect(await tablesHolding(...needles)).toEqual([]);
  expect(server.logLines.join()).not.toMatch(new RegExp(needles.join('|'), 'i'));
  expect(await kept()).toEqual(before);
  expect(await shelfOf(server, offer)).toEqual({ onHand: 498, reserved: 0 });
  expect((await subjectsTo(buyer)).at(-1)).toBe('Votre compte est supprimé');
  expect(
    await server.sql('select completed_on - requested_on >= 21 as waited from erasure_records'),
  ).toEqual([{ waited: true }]);
  const again = await signedUpUser(server, buyer.email);
  expect(await again.api.previewDeletion()).toMatchObject({ addresses: 0, orders: 0 });
});

test('a pending deletion keeps its date, refuses other calls, and can be cancelled', async () => {
  const buyer = await newBuyer(server);
  const before = await rowsOf(buyer);
  const first = await leave(buyer);
  expect(await outcomeOf(buyer.api.readProfile())).toBe(401);
  await after(DAY_MS);
  expect(await leave({ ...buyer, api: await signIn(buyer) })).toEqual(first);
  const api = await signIn(buyer);
  expect(await outcomeOf(api.listAddresses())).toBe(403);
  expect((await api.cancelDeletion()).eraseAt).toBeNull();
  await after(21 * DAY_MS);
  expect(await rowsOf(buyer)).toEqual(before);
  expect((await subjectsTo(buyer)).at(-1)).toBe('Votre compte est conservé');
});

test("a vendor's last user leaves their replies, and its offers are hidden", async () => {
  const { buyer, seller, offer, order } = await openTrade(server);
  await order('shipped');
  const params = { id: (await askAbout(buyer.api, { offerId: offer.id })).id };
  await seller.api.replyToVendorRequest({ params, headers: {}, body: { message: 'Bien reçu' } });
  await leave(seller);
  await after(21 * DAY_MS);
  expect(await tablesHolding(seller.id, seller.email)).toEqual([]);
  expect(await tablesHolding('Bien reçu')).toEqual(['public.request_replies']);
  expect(await server.sql('select 1 from offers_on_sale where id = $1', [offer.id])).toEqual([]);
});

test('a crash undoes that erasure alone, is reported late, and the next run ends it', async () => {
  const { buyer, offer, order } = await openTrade(server);
  await order();
  const other = await newBuyer(server);
  await leave(buyer);
  await leave(other);
  await server.sql('create table obstacle (user_id uuid references users)');
  await server.sql('insert into obstacle values ($1)', [buyer.id]);
  await after(22 * DAY_MS);
  await server.sql('drop table obstacle');
  expect(await rowsOf(other)).toEqual([]);
  expect(await server.sql('select status from orders where user_id = $1', [buyer.id])).toEqual([
    { status: 'placed' },
  ]);
  expect(server.logLines.join()).toContain('erasures are late');
  expect(server.logLines.join()).not.toContain(buyer.id);
  await Promise.all([erasureJob.run(server.services), erasureJob.run(server.services)]);
  expect(await rowsOf(buyer)).toEqual([]);
  expect((await shelfOf(server, offer)).reserved).toBe(0);
  expect((await subjectsTo(buyer)).filter((one) => one.endsWith('est supprimé'))).toHaveLength(1);
});

test('a cancellation racing erasure either keeps the account or is refused', async () => {
  const buyer = await newBuyer(server);
  await leave(buyer);
  const api = await signIn(buyer);
  server.clock.advance(21 * DAY_MS);
  const [status] = await Promise.all([
    outcomeOf(api.cancelDeletion()),
    erasureJob.run(server.services),
  ]);
  expect([
    [200, 1],
    [401, 0],
  ]).toContainEqual([status, (await rowsOf(buyer)).length]);
});

test('a checkout racing the request is either refused or named in the receipt', async () => {
  const { buyer, offer } = await openTrade(server);
  await fillCart(buyer.api, [offer, 1]);
  const call = await checkoutCall(buyer.api);
  const [, status] = await Promise.all([leave(buyer), outcomeOf(buyer.api.checkOutCart(call))]);
  const receipt = (await server.mailTo(buyer.email)).find((mail) =>
    mail.subject.includes('suppression'),
  );
  expect(receipt.text.includes('Commandes en cours')).toBe(status === 200);
  await after(21 * DAY_MS);
  expect(await tablesHolding(buyer.id)).toEqual([]);
  expect((await shelfOf(server, offer)).reserved).toBe(0);
});

test('after a restore, an overdue erasure waits 48 hours, but never past day 30', async () => {
  const [early, late] = [await newBuyer(server), await newBuyer(server)];
  await leave(early);
  server.clock.advance(5 * DAY_MS);
  await leave(late);
  await server.sql(`insert into installation values ('restored', 'yes')`);
  await after(24 * DAY_MS);
  expect((await subjectsTo(early)).at(-1)).toContain('nouvelle date');
  await after(25 * HOUR_MS);
  expect([(await rowsOf(early)).length, (await rowsOf(late)).length]).toEqual([0, 1]);
  await after(24 * HOUR_MS);
  expect(await rowsOf(late)).toEqual([]);
});

test("the demo's mail files go, at former addresses too", async () => {
  const settings = { ...server.services.settings, SMTP_URL: undefined };
  const folder = join(settings.DATA_DIR, 'mail');
  for (const [to, userId] of [
    ['old@a.test'],
    ['old@a.test', 'me'],
    ['new@a.test'],
    ['else@a.test'],
  ]) {
    const letter = { to, userId, language: 'fr', subject: 'Test', paragraphs: [] };
    await postLetter({ ...server.services, settings }, letter);
  }
  await discardFiledLetters(settings, 'new@a.test', 'me');
  expect(readdirSync(folder)).toHaveLength(1);
});
