import { extractText } from 'unpdf';
import { expect, it } from 'vitest';
import { serverForFile } from './support/serverForFile';

const server = await serverForFile('demo');

async function sheetOf(model, query) {
  const { items } = await server.guest.listProducts({ query: { q: model } });
  const { id } = items.find((product) => product.model === model);
  const bytes = await server.guest.readDataSheet({ params: { id }, query });
  const { text } = await extractText(new Uint8Array(bytes), { mergePages: true });
  return text.replace(/\s+/g, ' ');
}

it('prints every row of a long table, read or as written', async () => {
  const text = await sheetOf('FM-1011X');
  for (const row of [
    'Alimentation 400 V triphasé',
    'Largeur 850 mm',
    'Indice de protection IPX5',
  ]) {
    expect(text).toContain(row);
  }
  expect(text).not.toContain('Convient');
});

it('opens with the fit checks when premises are given', async () => {
  const text = await sheetOf('TX-611M', { supply: 'single_phase', amperes: 16 });
  expect(text).toContain('Ne convient pas 23 A requis, pour 16 A sur place.');
});

it('writes Arabic labels beside the same figures', async () => {
  const text = await sheetOf('FM-623', { language: 'ar' });
  expect(text).toMatch(/[\u0621-\u064a]{4}/);
  expect(text).toContain('3,4 kW');
  expect(text).not.toContain('Largeur');
});

it('answers 404 for a product that does not exist', async () => {
  const asking = server.guest.readDataSheet({ params: { id: crypto.randomUUID() } });
  await expect(asking).rejects.toMatchObject({ status: 404 });
});
