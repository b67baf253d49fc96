import { importChoices, PRICE_LIST_LIMITS } from '@tajhiz/contract/office';
import { formatFigure, toMad } from '@tajhiz/rules';
import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { describe, expect, it } from 'vitest';
import writeWorkbook from 'write-excel-file/node';
import { readShippedCities } from '../../src/catalog/cities';
import { EMPTY_CATALOG } from '../../src/importing/knownCatalog';
import { planImport, previewOf } from '../../src/importing/plan';
import { readPriceList } from '../../src/importing/reading/readPriceList';
import { rewriteSheet } from './workbooks';

const cities = await readShippedCities();

async function read(file, given = {}) {
  const choices = { ...importChoices.parse(given), category: 'any' };
  const { layout, rows } = await readPriceList(Buffer.from(file), choices, cities);
  return previewOf(layout, await planImport(rows, EMPTY_CATALOG, choices));
}
const values = async (...input) => (await read(...input)).rows.map(({ row, ...rest }) => rest);
const oneCell = async (title, cell, given?) => {
  const price = /prix|price/i.test(title) ? ['', ''] : [';Prix TTC', ';10'];
  return (await read(`Réf;Nom;${title}${price[0]}\nA;Four;${cell}${price[1]}`, given)).rows[0];
};
const refusalOf = (file) => read(file).then(null, (error) => error.reply);

const CLEAN = [
  'Référence,Désignation,Prix TTC,Villes',
  '00123,Cœur d’armoire réfrigérée,12500.50,Casablanca',
  'B-2,Tasse à café,12.75,Fès',
].join('\n');
const FRENCH = CLEAN.replaceAll(',', ';')
  .replace('12500.50', '12 500,50 DH')
  .replace('12.75', '12,75')
  .replace('Casablanca', 'casa');

describe('files as people save them', () => {
  it('reads a clean file', async () => {
    expect(await values(CLEAN)).toMatchObject([
      {
        sku: '00123',
        name: 'Cœur d’armoire réfrigérée',
        priceMad: '12500.50',
        cities: ['casablanca'],
      },
      { sku: 'B-2', name: 'Tasse à café', priceMad: '12.75', cities: ['fes'] },
    ]);
  });

  it.each([
    ['semicolons, decimal commas and nicknames', FRENCH],
    ['Windows-1252', iconv.encode(FRENCH, 'windows-1252')],
    ['UTF-16 with tabs', iconv.encode(FRENCH.replaceAll(';', '\t'), 'utf-16le', { addBOM: true })],
    ['a byte order mark and Windows line ends', `\ufeff${FRENCH.replaceAll('\n', '\r\n')}`],
    [
      'a title, sections and a total',
      `Tarif, hiver\n\n${FRENCH.replace('\nB', '\n\nBAR;;;\nB')}\nTotal;;9;\n;;;`,
    ],
    [
      'English titles in capitals',
      FRENCH.replace(/.*/, 'SKU;DESCRIPTION;PRICE (INCL. VAT);CITIES'),
    ],
    ['a row of units', FRENCH.replace('\n', '\n;-;MAD;-\n')],
    ['accents kept apart', FRENCH.normalize('NFD')],
    ['a separator after each row', FRENCH.replaceAll(/(casa|Fès)/g, '$1;')],
  ])('gives the same rows with %s', async (_, file) => {
    expect(await values(file)).toEqual(await values(CLEAN));
  });

  it('numbers rows as a spreadsheet does', async () => {
    const { rows, skipped } = await read(
      'Tarif\n\nRéf;Nom;Prix TTC\nA;"Four\nmixte";5\nFROID\n\nB;Bac;6',
    );
    expect(rows).toMatchObject([{ row: 4, name: 'Four mixte' }, { row: 7 }]);
    expect(skipped).toEqual([{ row: 5, text: 'FROID' }]);
  });

  it.each([
    ['windows-1252', 'LIQUIDE VAISSELLE CONCENTRÉ 20 L'],
    ['windows-1252', 'Créée été À ÉTÉ Ø×2'],
    ['windows-1252', 'Couteau d’office – 9 cm'],
    ['utf-16be', 'Théière'],
  ])('recognises %s in a single row', async (encoding, name) => {
    const file = iconv.encode(`Ref;Nom;Prix TTC\nA;${name};5`, encoding);
    expect(await values(file)).toMatchObject([{ name }]);
  });

  it.each(['utf-8', 'windows-1252'])(
    'reads a first accent far down a file in %s',
    async (encoding) => {
      const plain = Array.from({ length: 3000 }, (_, n) => `A${n};${'Four '.repeat(20)};5\n`).join(
        '',
      );
      const rows = await values(iconv.encode(`Ref;Nom;Prix TTC\n${plain}B;Théière;5`, encoding));
      expect(rows.at(-1).name).toBe('Théière');
    },
  );

  it('refuses Arabic saved on Windows until it is told the encoding', async () => {
    const file = iconv.encode('Ref;Nom;Prix TTC\nA;Théière;5\nB;Four فرن;5', 'windows-1256');
    expect(await values(file)).toMatchObject([
      { problems: [] },
      { problems: [{ code: 'garbled' }] },
    ]);
    expect(await values(file, { encoding: 'windows-1256' })).toMatchObject([
      { name: 'Théière' },
      { name: 'Four فرن', problems: [] },
    ]);
  });

  it('takes the encoding that it is told', async () => {
    const file = iconv.encode('Ref;Nom;Prix TTC\nA;Théière;5', 'macintosh');
    expect(await values(file, { encoding: 'macintosh' })).toMatchObject([{ name: 'Théière' }]);
  });

  it('refuses a row that a decimal comma has shifted', async () => {
    const [row] = await values('Réf,Nom,Prix TTC,Stock\nA,Four,12,50,\nB,Bac,5,1');
    expect(row).toMatchObject({ priceMad: null, problems: [{ code: 'extra_cells' }] });
  });

  it('asks about unknown and rival columns, and follows a mapping', async () => {
    expect((await read('Truc;Combien\nFour;12')).problem?.code).toBe('no_identity');
    expect((await read('Nom;Prix TTC;Prix TTC\nFour;12;13')).problem?.code).toBe('role_twice');
    const mapped = await values('Truc;Combien\nFour;12', { column: ['truc=name', '2=price_ht'] });
    expect(mapped).toMatchObject([{ name: 'Four', priceMad: '14.40' }]);
  });

  it('keeps what a workbook shows: padded codes, percentages, and errors', async () => {
    const sheet = [
      ['Réf', 'Nom', 'Prix HT', 'TVA'],
      [
        { value: 42, format: '00000' },
        'Four',
        { value: 1.255, format: '#,##0.00 "DH"' },
        { value: 0.1, format: '0%' },
      ],
      ['B', 'Bac', 777, 20],
    ];
    const book = await writeWorkbook([
      { sheet: 'Accueil', data: [['Bonjour']] },
      { sheet: 'Prix', data: sheet },
    ]).toBuffer();
    const file = rewriteSheet(book, (xml) =>
      xml.replace(/<c r="C3".*?<\/c>/, '<c r="C3" t="e"><v>#REF!</v></c>'),
    );
    expect(await values(file)).toMatchObject([
      { sku: '00042', priceMad: '1.38', vatPercent: 10 },
      { sku: 'B', priceMad: null, problems: [{ code: 'cell_error' }] },
    ]);
  });
});

describe('cells', () => {
  it.each([
    ['Prix TTC', '1.250', 'ambiguous_amount'],
    ['Prix TTC', '1,800', 'ambiguous_amount'],
    ['Prix TTC', '0,00', 'zero_price'],
    ['Prix TTC', 'Sur devis', 'on_quote'],
    ['Prix TTC', '12 €', 'not_an_amount'],
    ['Prix TTC', '-5', 'not_an_amount'],
    ['Prix HT', '99999999', 'amount_too_large'],
    ['Prix', '120', 'tax_unknown'],
    ['Prix TTC (€)', '120', 'price_missing'],
    ['Stock', '1.200', 'ambiguous_amount'],
    ['Stock', 'oui', 'not_a_count'],
    ['Délai', '05/03/2027', 'not_a_duration'],
    ['Villes', 'Casa, Atlantis', 'unknown_city'],
    ['Modèle', '6,11E+12', 'damaged_code'],
  ])('refuses %s of %s as %s', async (title, cell, code) => {
    expect((await oneCell(title, cell)).problems).toMatchObject([{ code }]);
  });

  it.each([
    ['Prix H.T.', '100', { priceMad: '120.00' }],
    ['Prix', '100 DH HT', { priceMad: '120.00' }],
    ['Prix HT', '8,3333', { priceMad: '10.00' }],
    ['Prix HT;Prix TTC', '100;110', { priceMad: '110.00', vatPercent: 10 }],
    ['TVA', '5,5 %', { vatPercent: 5.5 }],
    ['Stock', '1 200 pcs', { onHand: 1200 }],
    ['Délai', '48h', { deliveryDays: 2 }],
    ['Délai', '3 à 5 jours ouvrés', { deliveryDays: 5 }],
    ['Garantie (ans)', '2', { warrantyMonths: 24 }],
    ['Villes', 'Kech / FEZ et El Jadida', { cities: ['el-jadida', 'fes', 'marrakech'] }],
  ])('reads %s of %s', async (title, cell, expected) => {
    expect(await oneCell(title, cell)).toMatchObject({ outcome: 'new', ...expected });
  });

  it('reads back any price in any usual spelling', async () => {
    const spellings = [
      (mad) => mad,
      formatFigure,
      (mad) => `${formatFigure(mad).replace(/\s/g, '.')} Dhs`,
    ];
    await fc.assert(
      fc.asyncProperty(
        fc.integer({ min: 1, max: 2e9 }),
        fc.constantFrom(...spellings),
        async (centimes, spell) => {
          const row = await oneCell('Prix', spell(toMad(centimes)), { tax: 'ttc' });
          expect(row.priceMad).toBe(toMad(centimes));
        },
      ),
      { seed: 9, numRuns: 60 },
    );
  });
});

describe('limits', () => {
  it('names what is wrong with a file', async () => {
    expect(await refusalOf('\n;;\n')).toMatchObject({ code: 'file_empty' });
    expect(await refusalOf('%PDF-1.7')).toMatchObject({ code: 'file_unreadable' });
    expect(await refusalOf('PK\x03\x04 cut short')).toMatchObject({ code: 'file_unreadable' });
    expect(await refusalOf('Réf;Nom\nA;"Four\nB;Bac')).toMatchObject({ fields: { row: '2' } });
  });

  it('refuses too many rows, columns or unzipped bytes', async () => {
    const book = await writeWorkbook([['Réf', 'Nom']]).toBuffer();
    const files = {
      rows: `Réf;Nom\n${'A;B\n'.repeat(PRICE_LIST_LIMITS.rows + 200)}`,
      columns: rewriteSheet(book, (xml) => xml.replace('r="B1"', 'r="XFD1"')),
      unzipped: zipSync(
        { 'a.xml': strToU8(' '.repeat(PRICE_LIST_LIMITS.unzippedBytes + 1)) },
        { level: 1 },
      ),
    };
    for (const [limit, file] of Object.entries(files)) {
      expect(await refusalOf(file)).toMatchObject({
        code: 'file_too_large',
        message: expect.stringContaining(limit),
      });
    }
  });
});
