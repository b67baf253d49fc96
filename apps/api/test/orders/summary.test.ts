import { extractText } from 'unpdf';
import { expect, it } from 'vitest';
import { addOffer, openTrade } from '../support';
import { serverForFile } from '../support/serverForFile';

const server = await serverForFile('empty');

async function summaryOf(buyer, params, language) {
  const bytes = await buyer.api.printOrderSummary({ params, query: { language } });
  const { text, totalPages } = await extractText(bytes, { mergePages: true });
  return { text: text.replace(/\s+/g, ' '), totalPages };
}

it('gives the business name, the ICE and the VAT of each rate, as they were that day', async () => {
  const profile = { businessName: 'Café Médina', ice: '001234567000062' };
  const { offer, buyer, order } = await openTrade(server, { priceMad: '1200.00' }, { profile });
  const water = await addOffer(server, {
    vendorId: offer.vendorId,
    priceMad: '11.00',
    vatPercent: 10,
  });
  const bought = await order(
    'delivered',
    [
      [offer, 2],
      [water, 5],
    ],
    { paymentMethod: 'transfer' },
  );
  await server.sql(`update users set business_name = 'Renamed' where id = $1`, [buyer.id]);
  await server.sql('update offers set vat_percent = 14 where id = $1', [offer.id]);

  const { text } = await summaryOf(buyer, bought);
  for (const printed of [
    `Commande ${bought.number}`,
    'Café Médina ICE 001234567000062',
    'RIB 007 780 0001234567890123 45',
    'Articles HT, TVA à 20 % 2 000,00 MAD TVA à 20 % 400,00 MAD',
    'Articles HT, TVA à 10 % 50,00 MAD TVA à 10 % 5,00 MAD',
    'Livraison TTC 80,00 MAD Total TTC 2 535,00 MAD',
    'n’est pas une facture',
  ]) {
    expect(text).toContain(printed);
  }
  const arabic = await summaryOf(buyer, bought, 'ar');
  expect(arabic.text).toContain('ICE 001234567000062');
  expect(arabic.text).not.toContain('Total TTC');
});

it('runs a long order over several pages, and asks no transfer for a cancelled one', async () => {
  const { offer, buyer, order } = await openTrade(server);
  const wanted = [];
  for (let index = 0; index < 45; index++) {
    wanted.push([await addOffer(server, { name: `Pièce ${index};`, vendorId: offer.vendorId }), 1]);
  }
  const cancelled = await order('cancelled', wanted, { paymentMethod: 'transfer' });
  const { text, totalPages } = await summaryOf(buyer, cancelled);
  expect(totalPages).toBe(2);
  expect(text.match(/Pièce \d+;/g)).toHaveLength(45);
  expect(text).toContain('Annulée');
  expect(text).not.toContain('RIB');
});
