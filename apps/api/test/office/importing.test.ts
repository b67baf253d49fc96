import { describe, expect, it } from 'vitest';
import {
  categoryFields,
  importEvents,
  newAdministrator,
  newBuyer,
  placeOrders,
  vendorFields,
} from '../support';
import { serverForFile } from '../support/serverForFile';

const server = await serverForFile('empty');
const admin = await newAdministrator(server);
const { id: category } = await admin.api.addCategory({ body: categoryFields({ name: 'Cuisson' }) });

const HEADER = 'Référence;Désignation;Marque;Modèle;Prix TTC;Stock;Puissance';

async function newVendor(fields = {}) {
  const { id } = await admin.api.addVendor({ body: vendorFields(fields) });
  const query = { category, column: 'Puissance=spec' };
  const file = (rows) => Buffer.from([HEADER, ...rows].join('\n'));
  return {
    id,
    preview: (...rows) => admin.api.previewPriceList({ params: { id }, query, body: file(rows) }),
    send: (rows, more = {}) => importEvents(admin, id, file(rows), { ...query, ...more }),
    offers: async () => (await admin.api.searchOffers({ query: { vendor: id } })).items,
  };
}

describe('importing a price list', () => {
  it('previews without writing, then makes products that search finds at once', async () => {
    const vendor = await newVendor({ cities: ['fes'] });
    const rows = ['S1;Salamandre murale;Ziz;SM-1;4 200,00;3;2,8 kW'];
    expect((await vendor.preview(...rows)).counts).toMatchObject({ new: 1 });
    expect(await vendor.offers()).toEqual([]);

    const events = await vendor.send(rows);
    expect(events[0]).toEqual({ done: 1, total: 2 });
    expect(events.at(-1)).toEqual({ imported: { new: 1, changed: 0, unchanged: 0, refused: 0 } });
    const { items } = await server.guest.listProducts({ query: { q: 'salamandre' } });
    expect(items).toMatchObject([{ lowestPriceMad: '4200.00', offerCount: 1 }]);
    expect(await vendor.offers()).toMatchObject([{ deliveryCities: ['fes'], onHand: 3 }]);
  });

  it('changes nothing the second time, with or without references', async () => {
    const vendor = await newVendor();
    const rows = ['T1;Toaster;Ziz;T-1;900;3;', ';Louche;;;35;9;', ';Grill;Ziz;G-1;700;1;'];
    await vendor.send(rows);
    const before = await vendor.offers();
    server.clock.advance(60_000);
    expect((await vendor.send(rows)).at(-1).imported).toMatchObject({ unchanged: 3, new: 0 });
    expect(await vendor.offers()).toEqual(before);
  });

  it('keeps the old value for a blank cell, and shows each change', async () => {
    const vendor = await newVendor();
    await vendor.send(['P1;Plancha;Ziz;P-1;900;3;']);
    expect((await vendor.preview('p1;;;;950;;')).rows[0].changes).toEqual([
      { field: 'priceMad', from: '900.00', to: '950.00' },
    ]);
    await vendor.send(['p1;;;;950;;']);
    expect(await vendor.offers()).toMatchObject([
      { sku: 'P1', productName: 'Plancha', priceMad: '950.00', onHand: 3 },
    ]);
  });

  it('joins a product by brand and model, and leaves its specifications', async () => {
    const [one, other] = [await newVendor(), await newVendor()];
    await one.send(['A;Gaufrier double;Sébou;GF-20;1500;1;3 kW']);
    await other.send(['B;GAUFRIER;SEBOU;gf 20;1400;1;9 kW']);
    const [{ productId }] = await other.offers();
    const product = await server.guest.readProduct({ params: { id: productId } });
    expect(product).toMatchObject({
      name: 'Gaufrier double',
      specs: [{ key: 'Puissance', value: '3 kW' }],
    });
    expect(product.offers).toHaveLength(2);
  });

  it('makes one product when two vendors import it at the same time', async () => {
    const vendors = [await newVendor(), await newVendor()];
    await Promise.all(vendors.map((vendor) => vendor.send(['A;Crêpière;Ziz;CR-4;800;1;'])));
    const { items } = await admin.api.searchProducts({ query: { q: 'crepiere' } });
    expect(items).toMatchObject([{ offerCount: 2 }]);
  });

  it('never puts a price on the wrong offer', async () => {
    const vendor = await newVendor();
    await vendor.send(['A;Bain-marie;Ziz;BM-1;900;3;']);
    const { rows } = await vendor.preview(
      'A;Autre;Ziz;XX-9;5;1;',
      'B;Bain-marie;Ziz;BM-1;5;1;',
      'C;Bac;;;5;1;',
      'c;Bol;;;5;1;',
    );
    expect(rows.map((row) => row.problems[0]?.code)).toEqual([
      'sku_of_other_product',
      'sold_under_other_sku',
      undefined,
      'repeats_row',
    ]);
  });

  it('does not sell reserved units again', async () => {
    const vendor = await newVendor();
    await vendor.send(['R1;Rôtissoire;Ziz;R-1;900;5;']);
    const [offer] = await vendor.offers();
    await placeOrders((await newBuyer(server)).api, [[offer, 2]]);
    await vendor.send(['R1;;;;;6;']);
    const { items } = await server.guest.listOffers({ params: { id: offer.productId } });
    expect(items).toMatchObject([{ stock: 4 }]);
  });

  it('writes nothing while a row is refused, unless told to skip it', async () => {
    const vendor = await newVendor();
    const rows = ['A;Bac;;;50;1;', 'B;Bol;;;sur devis;1;'];
    await expect(vendor.send(rows)).rejects.toMatchObject({ code: 'rows_refused' });
    expect(await vendor.offers()).toEqual([]);
    await vendor.send(rows, { skipRefused: true });
    expect(await vendor.offers()).toMatchObject([{ sku: 'A' }]);
  });

  it('keeps nothing when a late batch fails', async () => {
    const vendor = await newVendor();
    await server.sql(`alter table offers add constraint breaks check (sku <> 'N1000')`);
    const events = await vendor.send(
      Array.from({ length: 1001 }, (_, n) => `N${n};Nappe ${n};;;50;1;`),
    );
    expect(events.slice(-2)).toMatchObject([{ done: 1000 }, { refusal: { code: 'server_fault' } }]);
    expect((await admin.api.searchProducts({ query: { q: 'nappe' } })).total).toBe(0);
  });

  it('exports what it reads back unchanged, and another vendor can start from', async () => {
    const vendor = await newVendor({ cities: ['el-jadida', 'fes'] });
    await vendor.send(['007;=1+1;Ziz;E-1;12,5;1200;', ';Écumoire;;;1250;0;']);
    const body = await admin.api.exportPriceList({ params: vendor });
    const previewFor = ({ id }) => admin.api.previewPriceList({ params: { id }, body });
    expect((await previewFor(vendor)).counts).toMatchObject({ unchanged: 2 });
    expect((await previewFor(await newVendor())).rows).toMatchObject([
      { outcome: 'new', sku: '007', name: '=1+1', priceMad: '12.50', cities: ['el-jadida', 'fes'] },
      { outcome: 'new', name: 'Écumoire', priceMad: '1250.00' },
    ]);
  });
});
