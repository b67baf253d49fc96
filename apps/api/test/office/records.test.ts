import { fillPath, routeTable } from '@tajhiz/contract';
import { officeRoutes, serverRoutes } from '@tajhiz/contract/office';
import { DAY_MS } from '@tajhiz/rules';
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import {
  categoryFields,
  newAdministrator,
  newBuyer,
  newVendorUser,
  placeOrders,
  vendorFields,
} from '../support';
import { serverForFile } from '../support/serverForFile';

const server = await serverForFile('empty');
const admin = await newAdministrator(server);
const { api } = admin;

const fieldsOf = (call) =>
  call.then(
    () => 'accepted',
    (failure) => failure.fields,
  );
const namesFound = async (q) =>
  (await server.guest.listProducts({ query: { q } })).items.map(({ name }) => name);

async function onSale(name) {
  const [vendor, category] = [vendorFields(), categoryFields()];
  const { id: vendorId } = await api.addVendor({ body: vendor });
  const { id: categoryId } = await api.addCategory({ body: category });
  const product = { categoryId, name, brand: '', model: '' };
  const { id: productId } = await api.addProduct({ body: product });
  const offer = {
    productId,
    vendorId,
    priceMad: '100.00',
    onHand: '5',
    deliveryDays: 2,
    deliversEverywhere: true,
  };
  const { id } = await api.addOffer({ body: offer });
  return { vendor, category, product, offer: { ...offer, id }, vendorId, categoryId, productId };
}

const askToLeave = (user, eraseAt) =>
  server.sql('update users set deletion_requested_at = created_at, erase_at = $2 where id = $1', [
    user.id,
    eraseAt,
  ]);

it('refuses guests, buyers and vendors on every administrator route', async () => {
  const { id } = await api.addVendor({ body: vendorFields() });
  const tokens = [
    undefined,
    (await newBuyer(server)).token,
    (await newVendorUser(server, id)).token,
  ];
  expect(Object.keys(officeRoutes).filter((name) => name in routeTable)).toEqual([]);
  const routes = Object.values(serverRoutes).filter(
    ({ path, access }) => access === 'admin' || path.startsWith('/admin'),
  );
  expect(routes).toHaveLength(Object.keys(officeRoutes).length);
  for (const { method, path } of routes) {
    const statuses = tokens.map(async (token) => {
      const headers = token ? { authorization: `Bearer ${token}` } : {};
      return (await fetch(server.url + fillPath(path, { id, userId: id }), { method, headers }))
        .status;
    });
    expect([method, path, ...(await Promise.all(statuses))]).toEqual([method, path, 401, 403, 403]);
  }
});

describe('vendors', () => {
  it('records who changed a RIB or a link, and forgets an author who is erased', async () => {
    const [colleague, user] = [await newAdministrator(server), await newBuyer(server)];
    const [body, oldRib, newRib] = [vendorFields(), '1'.repeat(24), '2'.repeat(24)];
    const params = await api.addVendor({ body: { ...body, rib: oldRib } });
    await api.editVendor({ params, body: { ...body, rib: oldRib, rating: '4,5' } });
    await colleague.api.editVendor({ params, body: { ...body, rib: newRib } });
    await server.sql('update vendors set unattended = true where id = $1', [params.id]);
    await api.linkVendorUser({ params, body: user });
    expect((await user.api.readProfile()).vendorId).toBe(params.id);
    await api.unlinkVendorUser({ params: { ...params, userId: user.id } });
    expect(await api.openVendor({ params })).toMatchObject({
      unattended: false,
      users: [],
      changes: [
        { kind: 'unlink', userEmail: user.email, authorEmail: admin.email },
        { kind: 'link', userEmail: user.email },
        { kind: 'rib', oldRib, newRib, authorEmail: colleague.email },
        { kind: 'rib', oldRib: null, newRib: oldRib },
      ],
    });
    await server.sql('delete from users where id = $1', [colleague.id]);
    expect((await api.openVendor({ params })).changes[2]).toMatchObject({
      newRib,
      authorEmail: null,
    });
  });

  it('links only a verified account that is staying and is free', async () => {
    const [params, rival] = [
      await api.addVendor({ body: vendorFields() }),
      await api.addVendor({ body: vendorFields() }),
    ];
    const leaving = await newBuyer(server);
    await askToLeave(leaving, new Date(server.clock.now().getTime() + DAY_MS));
    const refused = {
      no_such_account: { email: 'nobody@example.test' },
      address_unverified: await newBuyer(server, { verified: false }),
      account_leaving: leaving,
      linked_elsewhere: await newVendorUser(server, rival.id),
    };
    for (const [email, body] of Object.entries(refused)) {
      expect(await fieldsOf(api.linkVendorUser({ params, body }))).toEqual({ email });
    }
  });
});

describe('the catalog', () => {
  it('shows buyers each edit at once, and hides what is archived', async () => {
    const { product, productId, vendor, vendorId, offer } = await onSale('Mandoline');
    await api.editProduct({ params: { id: productId }, body: { ...product, name: 'Écailleur' } });
    expect([await namesFound('mandoline'), await namesFound('ecailleur')]).toEqual([
      [],
      ['Écailleur'],
    ]);
    const edits = [
      (active) =>
        api.editProduct({
          params: { id: productId },
          body: { ...product, name: 'Écailleur', active },
        }),
      (active) => api.editVendor({ params: { id: vendorId }, body: { ...vendor, active } }),
      (active) => api.editOffer({ params: offer, body: { ...offer, active } }),
    ];
    for (const setActive of edits) {
      await setActive(false);
      expect(await namesFound('ecailleur')).toEqual([]);
      await setActive(true);
      expect(await namesFound('ecailleur')).toHaveLength(1);
    }
  });

  it('leaves the stock alone when an edit does not send it', async () => {
    const { offer } = await onSale('Spatule');
    await api.editOffer({
      params: offer,
      body: { ...offer, onHand: undefined, priceMad: '1 250,5' },
    });
    expect(await api.openOffer({ params: offer })).toMatchObject({
      onHand: 5,
      priceMad: '1250.50',
    });
  });

  it('puts each error beside its field', async () => {
    const { offer, vendor, product, category, categoryId } = await onSale('Fouet');
    const child = await api.addCategory({ body: categoryFields({ parentId: categoryId }) });
    const editCategory = (change) =>
      api.editCategory({ params: { id: categoryId }, body: { ...category, ...change } });
    expect(
      await Promise.all(
        [
          api.addVendor({ body: { ...vendor, name: vendor.name.toUpperCase() } }),
          api.addVendor({ body: vendorFields({ cities: ['atlantis'] }) }),
          api.addOffer({ body: offer }),
          api.addOffer({ body: { ...offer, productId: randomUUID() } }),
          api.addOffer({ body: { ...offer, priceMad: '0', onHand: '1.200', deliveryDays: '' } }),
          api.addProduct({ body: { ...product, imageKeys: ['missing'] } }),
          editCategory({ parentId: child.id }),
          editCategory({ active: false }),
          api.addCity({ body: { name: 'Casa', nameAr: 'مدينة', spellings: '' } }),
        ].map(fieldsOf),
      ),
    ).toEqual([
      { name: 'name_taken' },
      { cities: 'unknown_choice' },
      { vendorId: 'offer_exists' },
      { productId: 'unknown_choice' },
      { priceMad: 'zero_price', onHand: 'invalid', deliveryDays: 'required' },
      { imageKeys: 'unknown_choice' },
      { parentId: 'own_ancestor' },
      { active: 'category_in_use' },
      { name: 'name_taken' },
    ]);
  });

  it('searches without accents, takes % as text, and pages', async () => {
    const { product } = await onSale('Théière 100% inox');
    for (let n = 0; n < 21; n++)
      await api.addProduct({ body: { ...product, name: `Théière ${n}` } });
    const search = (query) => api.searchProducts({ query });
    const pages = [await search({ q: 'THEIERE' }), await search({ q: 'theiere', page: 2 })];
    expect(pages[0].total).toBe(22);
    expect(new Set(pages.flatMap(({ items }) => items.map(({ id }) => id))).size).toBe(22);
    expect((await search({ q: '%' })).items).toMatchObject([{ name: 'Théière 100% inox' }]);
  });

  it('applies a synonym at once, and drops it again', async () => {
    await onSale('Dénoyauteur');
    await api.addSynonyms({ body: { term: 'Dénoyauteur', added: 'zitounia, kharraj' } });
    expect(await namesFound('zitounia')).toEqual(['Dénoyauteur']);
    await api.replaceSynonyms({ body: { term: 'dénoyauteur', added: '' } });
    expect(await namesFound('zitounia')).toEqual([]);
  });

  it('publishes a listing in a new city', async () => {
    const { id: vendorId } = await api.addVendor({ body: vendorFields({ kind: 'service' }) });
    const city = await api.addCity({
      body: { name: 'Aïn Leuh', nameAr: 'عين اللوح', spellings: '' },
    });
    const body = {
      section: 'rental',
      vendorId,
      title: 'Chapiteau',
      description: 'Monté',
      city: city.id,
      priceUnit: 'per_day',
    };
    expect(await fieldsOf(api.addListing({ body }))).toEqual({ priceMad: 'required' });
    const params = await api.addListing({ body: { ...body, priceMad: '900' } });
    const found = async () =>
      (await server.guest.listListings({ query: { q: 'chapiteau' } })).items;
    expect(await found()).toMatchObject([{ city: 'ain-leuh', priceMad: '900.00' }]);
    await api.editListing({ params, body: { ...body, priceMad: '900', active: false } });
    expect(await found()).toEqual([]);
  });
});

describe('pictures', () => {
  const plain = (width, height) =>
    sharp({ create: { width, height, channels: 3, background: 'red' } });

  it('turns a photo upright and drops its metadata', async () => {
    const body = await plain(40, 20)
      .withExif({ IFD0: { Artist: 'Studio' } })
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();
    const { key } = await api.uploadPicture({ body });
    const [{ bytes }] = await server.sql('select bytes from images where key = $1', [key]);
    const stored = await sharp(bytes).metadata();
    expect([stored.width, stored.height, stored.exif]).toEqual([20, 40, undefined]);
  });

  it('refuses a drawing, a cut file and too many pixels', async () => {
    const jpeg = await plain(64, 64).jpeg().toBuffer();
    const huge = Buffer.from(jpeg);
    huge.writeUInt32BE(0x4000_4000, huge.indexOf(Buffer.from([0xff, 0xc0])) + 5);
    const codeOf = (body) => api.uploadPicture({ body }).catch(({ code }) => code);
    expect(await codeOf(Buffer.from('<svg width="9" height="9"/>'))).toBe('picture_unreadable');
    expect(await codeOf(jpeg.subarray(0, 60))).toBe('picture_unreadable');
    expect(await codeOf(huge)).toBe('picture_too_large');
  });
});

it('lists orders, and tells late erasures from pending ones', async () => {
  const { offer, vendor } = await onSale('Passoire');
  const buyer = await newBuyer(server);
  await placeOrders(buyer.api, [[offer, 2]]);
  expect(
    (await api.searchOrders({ query: { q: vendor.name, status: 'placed' } })).items,
  ).toMatchObject([{ businessName: 'Snack Atlas', cityName: 'Fès', totalMad: '250.00' }]);
  const erasures = async (state) =>
    (await api.searchErasures({ query: { q: buyer.email, state } })).items;
  await askToLeave(buyer, new Date(server.clock.now().getTime() + DAY_MS));
  expect([await erasures('pending'), await erasures('late')]).toMatchObject([
    [{ late: false }],
    [],
  ]);
  await askToLeave(buyer, new Date(server.clock.now().getTime() - 2 * DAY_MS));
  expect(await erasures('late')).toMatchObject([{ email: buyer.email, late: true }]);
});
