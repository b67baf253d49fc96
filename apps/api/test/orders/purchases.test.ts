import { DAY_MS, spellDate } from '@tajhiz/rules';
import { parse } from 'csv-parse/sync';
import { describe, expect, it } from 'vitest';
import { addOffer, addSeller, openTrade, outcomeOf } from '../support';
import { serverForFile } from '../support/serverForFile';

const server = await serverForFile('empty');
const monthOf = (order) => order.createdAt.slice(0, 7);
const setOffer = (offer, change) =>
  server.sql(`update offers set ${change} where id = $1`, [offer.id]);

describe('My purchases', () => {
  it('counts confirmed orders only, and gives the last price beside today’s', async () => {
    const { offer, buyer, seller, order, move } = await openTrade(server, { name: 'Gobelets' });
    const napkins = await addOffer(server, { name: 'Serviettes', vendorId: offer.vendorId });
    const older = await order('placed', [[offer, 5]]);
    await setOffer(offer, 'price_mad = 110');
    const dearer = [{ ...offer, priceMad: '110.00' }, 3];
    const newer = await order('delivered', [dearer]);
    await move(older, 'confirmed');
    await order('shipped', [[napkins, 1]]);
    for (const status of ['placed', 'cancelled', 'rejected']) await order(status, [dearer]);
    await setOffer(offer, 'price_mad = 120');
    await setOffer(napkins, 'active = false');

    expect((await buyer.api.listPurchases()).items).toMatchObject([
      { productName: 'Serviettes', orderCount: 1, priceTodayMad: null },
      {
        id: offer.productId,
        offerId: offer.id,
        orderCount: 2,
        unitCount: 8,
        lastBoughtAt: newer.createdAt,
        quantity: 3,
        unitPriceMad: '110.00',
        priceTodayMad: '120.00',
      },
    ]);
    const frequent = await buyer.api.listPurchases({ query: { sort: 'frequent' } });
    expect(frequent.items.map((item) => item.productName)).toEqual(['Gobelets', 'Serviettes']);
    expect((await seller.api.listPurchases()).items).toEqual([]);
    expect((await seller.api.readSpending()).years).toEqual([]);
  });

  it('loses no order when several are confirmed at once', async () => {
    const { buyer, order, move } = await openTrade(server);
    const orders = [];
    while (orders.length < 6) orders.push(await order());
    await Promise.all(orders.map((placed) => move(placed, 'confirmed')));
    expect((await buyer.api.listPurchases()).items).toMatchObject([
      { orderCount: 6, unitCount: 12 },
    ]);
    expect((await buyer.api.readSpending()).years).toMatchObject([{ totalMad: '1680.00' }]);
  });

  it('puts spending, delivery included, in the month of the order', async () => {
    const { buyer, order, move } = await openTrade(server);
    const first = await order();
    server.clock.advance(62 * DAY_MS);
    await move(first, 'confirmed');
    const { months } = await buyer.api.readSpending();
    expect(months).toHaveLength(12);
    expect(months.at(-1).period).toBe(server.clock.now().toISOString().slice(0, 7));
    expect(months.filter((month) => month.totalMad !== '0.00')).toEqual([
      { period: monthOf(first), orderCount: 1, totalMad: '280.00' },
    ]);
  });
});

describe('the accountant’s CSV', () => {
  const textOf = async (buyer, period) =>
    Buffer.from(await buyer.api.exportPurchases({ query: { period } })).toString();

  it('is written as French Excel reads it', async () => {
    const vendorId = await addSeller(server, { name: 'Saïss' });
    const { buyer, seller, order } = await openTrade(
      server,
      { name: 'Théière', priceMad: '1250.50', vendorId },
      { profile: { ice: '001234567000062' } },
    );
    const bought = await order('delivered');
    await order('cancelled');
    const head = `${spellDate(bought.createdAt, 'fr', 'numeric')};${bought.number};Saïss`;
    const tail = 'Espèces à la livraison;Livrée;Snack Atlas;ICE 001234567000062';
    const [header, ...rows] = (await textOf(buyer, monthOf(bought))).split('\r\n');
    expect(header).toMatch(/^\ufeffDate;Commande;Fournisseur;Désignation;/);
    expect(rows).toEqual([
      `${head};Théière;2;1250,50;2084,17;20;416,83;2501,00;${tail}`,
      `${head};Livraison;1;80,00;;;;80,00;${tail}`,
      '',
    ]);
    expect(await textOf(buyer, bought.createdAt.slice(0, 4))).toContain(bought.number);
    expect(await textOf(buyer, '2001')).toBe(`${header}\r\n`);
    expect(await textOf(seller, monthOf(bought))).toBe(`${header}\r\n`);
    expect(await outcomeOf(textOf(buyer, '2027-13'))).toBe(422);
  });

  it('never lets text become a formula, a column or a row', async () => {
    const vendorId = await addSeller(server, { name: '@SUM(A1)', deliveryFeeMad: '0.00' });
    const { buyer, order } = await openTrade(
      server,
      { vendorId },
      { profile: { businessName: '+212 Café' } },
    );
    const names = ['=1+1', '-2/+8 °C', '\t=1+1', 'Bac;=1+1', 'Bac\r=1+1', 'Bac\n"=1+1"'];
    const wanted = [];
    for (const name of names) wanted.push([await addOffer(server, { name, vendorId }), 1]);
    const text = await textOf(buyer, monthOf(await order('confirmed', wanted)));
    const rows = parse(text, { bom: true, delimiter: ';', record_delimiter: ['\r\n', '\r', '\n'] });
    expect(rows).toHaveLength(1 + names.length);
    expect(rows.flat().filter((cell) => /^[=+\-@\t\r]/.test(cell))).toEqual([]);
    const shown = rows.slice(1).map((row) => row[3].replace(/^'/, ''));
    expect(shown.sort()).toEqual(names.toSorted());
  });
});
