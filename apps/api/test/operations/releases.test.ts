/** What users stored with any release opens whole in today's code. */
import { MINUTE_MS } from '@tajhiz/rules';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { migrate } from '../../src/db/migrate';
import { shippedFile } from '../../src/paths';
import {
  checkoutCall,
  migrationDigests,
  postgresUrl,
  serveRelease,
  storedReleases,
  TEST_PASSWORD,
} from '../support';
import { storedFolder } from '../support/storedReleases';

describe.each(storedReleases())('release $version', (release) => {
  const { people, shop } = release;

  it('has its migrations unchanged, and all later ones after them', () => {
    const today = Object.entries(migrationDigests(shippedFile('migrations')));
    const released = Object.entries(release.migrations);
    expect(today.slice(0, released.length)).toEqual(released);
  });

  describe.each(postgresUrl ? ['backup'] : ['folder', 'backup'])('opened from its %s', (from) => {
    const withJobs = from === 'folder' || Boolean(postgresUrl);
    let server;
    let buyer;
    beforeAll(async () => {
      server = await serveRelease(release, from, { withJobs });
      buyer = server.caller(people.buyer.token);
    });
    afterAll(() => server?.stop());

    it('answers its sessions with all that the release answered', async () => {
      for (const { as, path, answer } of release.answers) {
        const headers = { authorization: `Bearer ${people[as].token}` };
        const reply = await fetch(server.url + path, { headers });
        expect.soft(await reply.json(), path).toMatchObject(answer);
      }
    });

    it('finds its catalog by words, by the administrator’s synonym and by filters', async () => {
      const found = async (query) =>
        (await server.guest.listProducts({ query })).items.map((item) => item.name);
      const [oven, smallOven] = [shop.oven.name, shop.smallOven.name];
      for (const q of ['four mixte', 'fm623', 'zalagh']) expect(await found({ q })).toEqual([oven]);
      expect(await found({ q: 'tasse' })).toEqual(['Tasse à café 9 cl']);
      expect(await found({ q: 'فرن', maxPrice: '8000', inStock: true })).toEqual([smallOven]);
      expect(await found({ category: shop.categoryId, sort: 'price' })).toEqual([smallOven, oven]);
      const listings = await server.guest.listListings({ query: { q: 'chambre froide' } });
      expect(listings.items).toMatchObject([{ id: shop.listingId }]);
    });

    it('serves its pictures and specifications', async () => {
      const product = await server.guest.readProduct({ params: { id: shop.oven.productId } });
      expect(product.specs).toContainEqual({ key: 'Puissance électrique', value: '3,4 kW' });
      const params = { key: product.imageKeys[0] };
      const picture = await server.guest.readPicture({ params, query: {} });
      expect((await sharp(picture).metadata()).width).toBeGreaterThan(100);
    });

    it.runIf(withJobs)('sends the mail and pushes that were queued', async () => {
      await server.runWaitingJobs();
      const aboutOrder = (sent) =>
        sent.filter((each) => JSON.stringify(each).includes(release.untoldOrder));
      expect(aboutOrder(await server.mailTo(people.buyer.email))).toHaveLength(2);
      expect(aboutOrder(await server.pushesTo(release.pushToken))).toHaveLength(2);
    });

    it('remembers a checkout by its key, orders the stored cart, and moves a stored order', async () => {
      const { call, groupId } = release.lastCheckout;
      const repeated = await buyer.checkOutCart(call);
      expect(repeated.groupId).toBe(groupId);
      const { orders } = await buyer.checkOutCart(await checkoutCall(buyer));
      expect(orders).toMatchObject([{ totalMad: '14951.00', lines: [{ quantity: 2 }] }]);

      const params = { id: shop.oven.id };
      const reserved = async () =>
        (await server.caller(people.admin.token).openOffer({ params })).reserved;
      const before = await reserved();
      await buyer.cancelOwnOrder({ params: { id: repeated.orders[0].id } });
      expect(await reserved()).toBe(before - 1);
    });

    it('takes a stored password, and carries out the pending deletion on its day', async () => {
      const body = { email: people.leaver.email, password: TEST_PASSWORD };
      expect((await server.guest.signIn({ body })).user.eraseAt).toBe(release.eraseAt);
      await server.workers.runRecurring();
      server.clock.advance(Date.parse(release.eraseAt) - server.clock.now() + MINUTE_MS);
      await server.workers.runRecurring();
      await expect(server.guest.signIn({ body })).rejects.toMatchObject({ status: 422 });
    });
  });
});

it('hides a vendor whose users were all leaving under 1.0.0, and no other', async () => {
  const release = storedReleases().find(({ version }) => version === '1.0.0');
  const { engine, drop } = await storedFolder(release);
  onTestFinished(() => engine.close().finally(drop));
  const { buyer, leaver, seller } = release.people;
  await engine.pool.query(`
    set role none;
    insert into vendors (name, kind) values ('Staffed', 'seller'), ('Unlinked', 'seller');
    update users set vendor_id = (select id from vendors where name = 'Staffed')
    where id in ('${buyer.id}', '${leaver.id}');
    update users set erase_at = now(), deletion_requested_at = now() where id = '${seller.id}'`);
  await migrate(engine, []);
  const { rows } = await engine.pool.query('select id from vendors where unattended');
  expect(rows).toEqual([{ id: release.shop.vendorId }]);
});
