import { routeTable } from '@tajhiz/contract';
import { DAY_MS, HOUR_MS, spellDate } from '@tajhiz/rules';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { erasureJob } from '../../src/erasure/erasureJob';
import { discardFiledLetters, postLetter } from '../../src/mail/postbox';
import { erasureSteps } from './steps';
import { addListing, askAbout } from '../support/hospitality';
import { addDevice, listenAs } from '../support/notices';
import { fillCart } from '../support/ordering';
import { newAdministrator, newBuyer, newVendorUser, signedUpUser } from '../support/people';
import { serverForFile } from '../support/serverForFile';
import { openTrade, outcomeOf, shelfOf } from '../support/trade';

const server = await serverForFile('empty');

const { leave, signIn, rowsOf, subjectsTo, after, tablesHolding } = erasureSteps(server);
const register = () =>
  server
    .sql(
      `select count(*) filter (where completed_on is null and cancelled_on is null)::int as open,
    count(completed_on)::int as completed, count(cancelled_on)::int as cancelled from erasure_records`,
    )
    .then(([counts]) => counts);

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
  const { api: office } = await newAdministrator(server);
  const [record] = (await office.searchErasureRecords({ query: {} })).items;
  expect(Date.parse(record.completedOn) - Date.parse(record.requestedOn)).toBeGreaterThanOrEqual(
    21 * DAY_MS,
  );
  const again = await signedUpUser(server, buyer.email);
  expect(await again.api.previewDeletion()).toMatchObject({ addresses: 0, orders: 0 });
});

test('a pending deletion keeps its date, and its cancellation reaches the vendors who were warned', async () => {
  const { buyer, seller, order } = await openTrade(server);
  const { number } = await order('confirmed');
  const [before, counts] = [await rowsOf(buyer), await register()];
  const first = await leave(buyer);
  expect(await outcomeOf(buyer.api.readProfile())).toBe(401);
  await after(DAY_MS);
  expect(await leave({ ...buyer, api: await signIn(buyer) })).toEqual(first);
  expect(await register()).toEqual({ ...counts, open: counts.open + 1 });

  const api = await signIn(buyer);
  const data = JSON.parse(Buffer.from(await api.exportMyData()).toString());
  expect(data).toMatchObject({ profile: { eraseAt: first.eraseAt }, orders: [{ number }] });
  expect((await api.cancelDeletion()).eraseAt).toBeNull();
  await api.cancelDeletion();
  await after(21 * DAY_MS);
  expect(await rowsOf(buyer)).toEqual(before);
  expect(await register()).toEqual({ ...counts, cancelled: counts.cancelled + 1 });
  expect((await subjectsTo(buyer)).at(-1)).toBe('Votre compte est conservé');
  const told = (await server.mailTo(seller.email)).filter((mail) => /acheteur/.test(mail.subject));
  expect(told).toMatchObject([
    { subject: 'Les coordonnées d’un acheteur vont être effacées' },
    { subject: 'Un acheteur garde son compte', text: expect.stringContaining(number) },
  ]);
});

test('a pending deletion refuses every private route but those that the user needs', async () => {
  const user = await newAdministrator(server);
  await leave(user);
  const { token } = await server.guest.signIn({ body: user });
  const allowed = [];
  for (const [name, { method, path, access }] of Object.entries(routeTable)) {
    if (access === 'public' || name === 'signOut' || name === 'cancelDeletion') continue;
    const answer = await fetch(server.url + path.replace(/:\w+/g, user.id), {
      method,
      headers: { authorization: `Bearer ${token}` },
    });
    if (!(await answer.text()).includes('deletion_pending')) allowed.push(name);
  }
  expect(allowed.sort()).toEqual([
    'cancelOwnOrder',
    'exportMyData',
    'listOrdersUnderWay',
    'listOwnOrders',
    'previewDeletion',
    'printOrderSummary',
    'readOwnOrder',
    'readProfile',
    'requestDeletion',
  ]);
  await server.caller(token).cancelDeletion();
});

test('every mail of a deletion is in the language of whoever reads it', async () => {
  const { buyer, seller, order } = await openTrade(server);
  for (const { api } of [buyer, seller]) await api.saveLanguage({ body: { language: 'ar' } });
  const { number } = await order('confirmed');
  await server.workers.drain();
  const earlier = server.mailbox.received.length;
  await leave(buyer);
  await (await signIn(buyer)).cancelDeletion();
  const { eraseAt } = await leave({ ...buyer, api: await signIn(buyer) });
  await after(18 * DAY_MS);
  await after(3 * DAY_MS);

  const sentTo = ({ email }) =>
    server.mailbox.received.slice(earlier).filter(({ to }) => to === email);
  expect(
    sentTo(buyer)
      .map((mail) => mail.subject)
      .sort(),
  ).toEqual(
    [
      'تم تسجيل طلب حذف حسابك',
      'تم الاحتفاظ بحسابك',
      'تم تسجيل طلب حذف حسابك',
      'سيُحذف حسابك قريبًا',
      'تم حذف حسابك',
    ].sort(),
  );
  expect(sentTo(seller)).toHaveLength(4);
  for (const reminder of [sentTo(buyer).at(-2), sentTo(seller).at(-1)]) {
    expect(reminder.text).toContain(spellDate(eraseAt, 'ar', 'day'));
    expect(reminder.text).toContain(number);
  }
  for (const { subject, text, html } of [...sentTo(buyer), ...sentTo(seller)]) {
    expect(subject + text).not.toMatch(/[a-z]/);
    expect(html).toContain('dir="rtl"');
  }
});

test('no instant ties together the checkouts that erasure cancels', async () => {
  const { buyer, order } = await openTrade(server);
  const ids = [(await order()).id, (await order()).id];
  await leave(buyer);
  await after(21 * DAY_MS);
  const times = await server.sql(
    `select updated_at, at from orders join order_events on order_id = orders.id
     where orders.id = any($1) and order_events.status = 'cancelled'`,
    [ids],
  );
  expect(times.flatMap(Object.values).map((at) => at.getTime() % DAY_MS)).toEqual([0, 0, 0, 0]);
});

test('a vendor is on sale only while someone who is not leaving answers for it', async () => {
  const { seller, offer } = await openTrade(server);
  const colleague = await newVendorUser(server, offer.vendorId);
  const onSale = async () =>
    (await server.sql('select 1 from offers_on_sale where id = $1', [offer.id])).length === 1;
  await leave(colleague);
  expect(await onSale()).toBe(true);
  await leave(seller);
  expect(await onSale()).toBe(false);
  await (await signIn(seller)).cancelDeletion();
  expect(await onSale()).toBe(true);
  await after(21 * DAY_MS);
  expect(await onSale()).toBe(true);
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

test('a failure undoes that erasure alone, is reported late, and the next run ends it', async () => {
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

const MARK_RESTORED = `insert into installation values ('restored', 'yes') on conflict (key) do update set value = 'yes'`;

test('after a restore, an overdue erasure waits 48 hours, but never past day 30', async () => {
  const [early, late] = [await newBuyer(server), await newBuyer(server)];
  await leave(early);
  server.clock.advance(5 * DAY_MS);
  await leave(late);
  await server.sql(MARK_RESTORED);
  await after(24 * DAY_MS);
  expect((await subjectsTo(early)).at(-1)).toContain('nouvelle date');
  await after(25 * HOUR_MS);
  expect([(await rowsOf(early)).length, (await rowsOf(late)).length]).toEqual([0, 1]);
  await after(24 * HOUR_MS);
  expect(await rowsOf(late)).toEqual([]);
});

test('after a restore, whoever may have cancelled since is told that the request stands', async () => {
  const buyer = await newBuyer(server);
  const { eraseAt } = await leave(buyer);
  await after(18 * DAY_MS);
  await server.sql(MARK_RESTORED);
  await after(HOUR_MS);
  expect((await server.mailTo(buyer.email)).at(-1).text).toContain('annulez-la de nouveau');
  expect(await rowsOf(buyer)).toMatchObject([{ eraseAt: new Date(eraseAt) }]);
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
