import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { layOutSheet, readFacts, readQueryMeasures } from '../src';
import { ATTRIBUTES } from '../src/dictionary/attributes';
import { spellValue } from '../src/wording';
import { GAS_RANGE, sheet } from './sheets';
import { spellingsIn } from './spellings';

const SPELLINGS = spellingsIn(new URL('spellings.txt', import.meta.url));
const seeded = { seed: 212 };

describe('one row', () => {
  it.each(SPELLINGS)('$key: $value', ({ key, value, facts }) => {
    expect(readFacts([{ key, value }])).toEqual(facts);
  });

  it('reads the same in capitals, without accents, and with odd spaces or Arabic digits', () => {
    const respellings = [
      (text) => text.normalize('NFD'),
      (text) => text.replace(/[éèê]/g, 'e'),
      (text) => ` ${text.replace(/ /g, '\u00a0')}\u200f `,
      // A small l is a width beside a capital one.
      (text) => (/\bl\b/.test(text) ? text : text.toUpperCase()),
    ];
    const arabicDigits = (text) => text.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[digit]);
    for (const { key, value, facts } of SPELLINGS.filter((row) => !row.facts.packedSize)) {
      for (const respell of respellings) {
        expect(readFacts([{ key: respell(key), value: respell(value) }]), respell(value)).toEqual(
          facts,
        );
      }
      expect(readFacts([{ key, value: arabicDigits(value) }]), value).toEqual(facts);
    }
  });
});

describe('a whole sheet', () => {
  it('takes a plain power for gas where gas is all there is', () => {
    expect(readFacts(GAS_RANGE)).toMatchObject({ gasPowerW: 24_000 });
    expect(readFacts(GAS_RANGE)).not.toHaveProperty('electricPowerW');
  });

  it.each([
    [{ Énergie: 'Gaz', Tension: '230 V' }],
    [{ Énergie: 'Charbon de bois' }],
    [{ 'Nombre de feux': '4' }],
  ])('leaves a plain power unread beside %o', (rows) => {
    const facts = readFacts(sheet({ ...rows, Puissance: '12 kW' }));
    expect([facts.electricPowerW, facts.gasPowerW]).toEqual([undefined, undefined]);
  });

  it('drops a fact on which two rows disagree, and keeps one on which they agree', () => {
    const rows = { Largeur: '70 cm', Dimensions: 'L 600 x P 650 x H 850 mm', Hauteur: '85 cm' };
    expect(readFacts(sheet(rows))).toEqual({ depthMm: 650, heightMm: 850 });
  });

  it('reads a vague label only beside the facts that explain it', () => {
    expect(readFacts(sheet({ Type: 'Automatique', Groupes: '2' }))).toEqual({
      brewing: 'automatic',
      groups: 2,
    });
  });
});

describe('properties', () => {
  const piece = fc.constantFrom(...SPELLINGS.flatMap(({ value }) => value.split(/\b/)));
  const value = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.array(piece).map((pieces) => pieces.join('')),
  );
  const key = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.constantFrom(...SPELLINGS.map((row) => row.key)),
  );

  it('never throws, and gives only finite numbers', () => {
    fc.assert(
      fc.property(fc.array(fc.record({ key, value })), (specs) => {
        const { facts } = layOutSheet(specs, 'oven', 'ar');
        readQueryMeasures(specs[0]?.value ?? '');
        return Object.values(facts).every(
          (fact) => typeof fact !== 'number' || Number.isFinite(fact),
        );
      }),
      { ...seeded, numRuns: 1000 },
    );
  });

  // Anything worse than linear would run for hours at these sizes, far past the test's time limit.
  it('takes linear time in the length and in the number of rows', () => {
    for (const unit of ['1', '1 ', '1x', 'x', '(', '-', 'GN 1/1 ', '230V/']) {
      const long = unit.repeat(1_000_000);
      expect(
        readFacts([
          { key: 'Alimentation', value: long },
          { key: long, value: '1' },
        ]),
      ).toEqual({});
    }
    const rows = Array.from({ length: 10_000 }, (_, at) => ({ key: 'Poids', value: `${at} kg` }));
    expect(layOutSheet(rows, null, 'fr').sections[0].lines).toHaveLength(10_000);
  }, 30_000);

  function factsOf(attribute) {
    const { id, type, within, ends, choices, nominal } = attribute;
    const whole = within && fc.integer({ min: Math.ceil(within[0]), max: within[1] });
    if (type === 'range') {
      return fc
        .tuple(whole, whole)
        .map((pair) => ({ [ends.min]: Math.min(...pair), [ends.max]: Math.max(...pair) }));
    }
    const tenths = () =>
      fc
        .integer({ min: Math.ceil(within[0] * 10), max: within[1] * 10 })
        .map((count) => count / 10);
    const values = {
      count: () => whole,
      number: () => (nominal ? fc.constantFrom(12, 110, 230, 400) : tenths()),
      choice: () => fc.constantFrom(...choices.map((choice) => choice.value)),
      flag: () => fc.boolean(),
      text: () => fc.constant('AB-12 bis'),
    };
    return values[type]().map((fact) => ({ [id]: fact }));
  }

  it.each(ATTRIBUTES)('$id reads back as itself, in both languages', (attribute) => {
    fc.assert(
      fc.property(factsOf(attribute), fc.constantFrom('fr', 'ar'), (facts, language) => {
        const row = {
          key: attribute.label[language],
          value: spellValue(attribute, facts, language),
        };
        expect(readFacts([row]), JSON.stringify(row)).toMatchObject(facts);
      }),
      seeded,
    );
  });
});
