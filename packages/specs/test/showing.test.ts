import { describe, expect, it } from 'vitest';
import * as specs from '../src';
import { COMBI_OVEN, GAS_RANGE, plain, sheet } from './sheets';
import { spellingsIn } from './spellings';

const linesOf = (rows, family, language = 'fr') =>
  specs
    .layOutSheet(rows, family, language)
    .sections.map(({ id, lines }) => [
      id,
      lines.map(({ label, value, remark, calculated }) =>
        plain(
          [label, value ?? '?', remark, calculated && 'calculated'].filter(Boolean).join(' | '),
        ),
      ),
    ]);

describe('the table', () => {
  it('gives key values, then groups, then what was not understood', () => {
    expect(linesOf(COMBI_OVEN, 'oven')).toEqual([
      [
        'key',
        [
          'Niveaux | 6',
          'Format des bacs | GN 1/1',
          'Énergie | Électrique',
          'Alimentation | 230 V monophasé',
          'Puissance électrique | 5,3 kW',
          'Largeur | 655 mm',
        ],
      ],
      ['energy', ['Intensité | 23 A | calculated']],
      ['size', ['Profondeur | 621 mm', 'Hauteur | 595 mm', 'Poids net | 58 kg | environ']],
      ['build', ['Matériau | Inox AISI 304']],
      ['written', ['Garantie | 2 ans']],
    ]);
  });

  it('says which key values are missing, and asks no gas range for its volts', () => {
    expect(specs.missingKeyValues(GAS_RANGE, 'range', 'fr')).toEqual([]);
    expect(linesOf(sheet({ Tension: '230 V' }), 'fridge')[0][1]).toEqual(
      expect.arrayContaining(['Volume | ?', 'Alimentation | 230 V', 'Phases | ?']),
    );
  });

  it('keeps signs in order in Arabic', () => {
    const { sections } = specs.layOutSheet(sheet({ Température: '-2/+8°C' }), null, 'ar');
    expect(sections[0].lines[0].value).toBe('\u2066-2\u2069 إلى \u2066+8\u00a0°C\u2069');
  });

  it('shows every row, as facts or as written', () => {
    for (const { key, value, facts } of spellingsIn(new URL('spellings.txt', import.meta.url))) {
      const { sections } = specs.layOutSheet([{ key, value }], null, 'fr');
      const written = sections.find(({ id }) => id === 'written')?.lines ?? [];
      expect(written.map((line) => line.value)).toEqual(
        Object.keys(facts).length > 0 ? [] : [value],
      );
    }
  });

  it('tells the back office how each row was read', () => {
    const statuses = specs.explainRows(COMBI_OVEN, 'fr').map((row) => row.status);
    expect(statuses).toEqual(['read', 'read', 'read', 'read', 'partly', 'partly', 'unread']);
  });
});

it('compares by meaning, not by spelling', () => {
  const other = sheet({
    'Nb de niveaux': '6',
    Tension: '220V 1PH',
    'Puissance (W)': '3400',
    GARANTIE: '2 ans',
  });
  const sections = specs.compareSheets(
    [COMBI_OVEN, other].map((rows) => ({ specs: rows, family: 'oven' })),
    'fr',
  );
  const alike = sections.flatMap(({ rows }) =>
    rows.filter((row) => !row.differs).map((row) => row.label),
  );
  expect(alike).toEqual(['Niveaux', 'Énergie', 'Alimentation', 'Phases', 'Garantie']);
});

describe('a card', () => {
  it('has a line of key values', () => {
    const line = (rows, family) =>
      specs.keyLine(specs.cardFacts(specs.readFacts(rows), family), family, 'fr').map(plain);
    expect(line(COMBI_OVEN, 'oven')).toEqual(['6 niveaux', 'GN 1/1', '230 V mono', '5,3 kW']);
    expect(line(GAS_RANGE, 'range')).toEqual(['4 feux', 'Butane, propane', '24 kW']);
  });

  it.each([
    [{ Conditionnement: 'Carton de 4 x 5 L' }, 'hygiene', { per: 'litre', priceMad: '12.00' }],
    [{ Conditionnement: 'Seau de 10 kg' }, 'hygiene', { per: 'kg', priceMad: '24.00' }],
    [{ Contenance: '5 L', Dosage: '2 %' }, 'hygiene', { per: 'litre', priceMad: '48.00' }],
    [
      { Contenance: '25 cl', Conditionnement: '20 x 50' },
      'hygiene',
      { per: 'piece', priceMad: '0.24' },
    ],
    [{ Conditionnement: 'Lot de 12' }, 'tableware', { per: 'piece', priceMad: '20.00' }],
    [{ Contenance: '120 L' }, 'hygiene', null],
    [{ Conditionnement: '1 pièce' }, 'tableware', null],
  ])('prices %o by the unit', (rows, family, price) => {
    const facts = specs.cardFacts(specs.readFacts(sheet(rows)), family);
    expect(specs.unitPriceOf(facts, family, '240.00')).toEqual(price);
  });
});

describe('finding', () => {
  const facts = specs.readFacts(COMBI_OVEN);

  it('labels every filter that a product answers', () => {
    const groups = specs.groupFacetTokens([...specs.facetTokens(facts), 'nonsense:1']);
    const labels = specs
      .facetIdsOf('oven')
      .flatMap((id) => groups[id] ?? [])
      .map((token) => plain(specs.describeFacetToken(token, 'fr').label));
    expect(labels.slice(0, 6)).toEqual([
      '6',
      'GN 1/1',
      'Électrique',
      'Monophasé',
      '3,5 kW à 7 kW',
      '600 mm à 799 mm',
    ]);
  });

  it.each(['220v', '6 niveaux', 'GN1/1', 'monophasé', '5300 w', '65,5cm', '٢٢٠ فولت'])(
    'matches "%s"',
    (typed) => {
      const { rest, measures } = specs.readQueryMeasures(`four ${typed} mixte`);
      expect([rest, measures[0].typed]).toEqual(['four mixte', typed]);
      expect(specs.measureTokens(facts)).toContain(measures[0].token);
    },
  );

  it.each(['FM-600L', 'C5V', 'four 6', 'machine 2 a cafe', 'poubelle de tri'])(
    'finds no measure in "%s"',
    (query) => {
      expect(specs.readQueryMeasures(query)).toEqual({ rest: query, measures: [] });
    },
  );

  it('links a part to the machines that it names', () => {
    const keys = specs.partKeys(
      specs.readFacts(sheet({ Compatibilité: 'Ourika FM 623, tx-611m' })),
    );
    const fits = (brand, model) =>
      specs.machineKeys(brand, model).some((key) => keys.includes(key));
    expect([fits('Ourika', 'FM-623'), fits('Toubkal', 'TX-611M'), fits('Ourika', 'FM-62')]).toEqual(
      [true, true, false],
    );
  });
});

it.each([
  [
    'pizza_oven',
    [
      ['Nombre de pizzas', '4 pizzas Ø 33 cm'],
      ['Température', '50 à 450 °C'],
    ],
    /Niveaux|bacs/,
  ],
  ['disposable', [['Conditionnement', 'Carton de 30 x 100']], /Contenu/],
  ['fixture', [['Matériau', 'Inox']], /Empilable/],
])('asks a %s only for what applies to it', (family, rows, foreign) => {
  const pairs = rows.map(([key, value]) => ({ key, value }));
  const [{ lines }] = specs.layOutSheet(pairs, family, 'fr').sections;
  expect(lines.filter((line) => line.value !== null)).toHaveLength(rows.length);
  expect(lines.map((line) => line.label).join()).not.toMatch(foreign);
});
