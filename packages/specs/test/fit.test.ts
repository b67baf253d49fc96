import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  cardFacts,
  explainCheck,
  fitStamp,
  GASES,
  judgeFit,
  dependsOnPremises,
  limitsOf,
  needsOf,
  NO_PREMISES,
  readFacts,
  SUPPLIES,
} from '../src';
import { COMBI_OVEN, GAS_RANGE, plain } from './sheets';

const CAFE = { supply: 'single_phase', amperes: 16, gas: 'none', doorMm: 800 };
const verdictOf = (facts, premises, family = 'oven') =>
  judgeFit(facts, family, { ...NO_PREMISES, ...premises })?.verdict;

it('passes the door at 621 mm, but draws 23 A from a 16 A supply', () => {
  const facts = readFacts(COMBI_OVEN);
  const fit = judgeFit(facts, 'oven', CAFE);
  expect(
    fit.checks.map((check) => [check.verdict, plain(explainCheck(check, facts, CAFE, 'fr'))]),
  ).toEqual([
    ['fits', 'Appareil monophasé, local en monophasé.'],
    ['misfit', '23 A calculés, pour 16 A sur place.'],
    ['fits', '621 mm et 20 mm de jeu, pour une porte de 800 mm.'],
    ['fits', '595 mm de haut, pour 2040 mm sous une porte courante.'],
  ]);
  expect(plain(fitStamp(fit, facts, CAFE, 'fr'))).toBe('23 A requis, 16 A sur place');
});

it.each([
  [{ supplyV: 230, phases: 1 }, { supply: 'three_phase' }, 'fits'],
  [{ supplyV: 400 }, { supply: 'single_phase' }, 'misfit'],
  [{ supplyV: 230 }, { supply: 'single_phase' }, 'not_stated'],
  [{ supplyV: 230, phases: 3 }, { supply: 'three_phase' }, 'misfit'],
  [{ supplyV: 110, phases: 1 }, { supply: 'single_phase' }, 'misfit'],
  [{ phases: 3, electricPowerW: 11_000 }, { amperes: 16 }, 'fits'],
  [{ phases: 1, electricPowerW: 3700 }, { amperes: 16 }, 'fits'],
  [{ phases: 1, electricPowerW: 3800 }, { amperes: 16 }, 'misfit'],
  [{ supplyV: 230, electricPowerW: 3000 }, { amperes: 16 }, 'not_stated'],
  [{ widthMm: 1200, depthMm: 780, heightMm: 850 }, { doorMm: 800 }, 'fits'],
  [{ widthMm: 1200, depthMm: 781, heightMm: 850 }, { doorMm: 800 }, 'misfit'],
  [{ widthMm: 900, heightMm: 850 }, { doorMm: 800 }, 'not_stated'],
  [{ widthMm: 600, depthMm: 600 }, { doorMm: 800 }, 'not_stated'],
  [{ widthMm: 600, depthMm: 600, heightMm: 2100 }, { doorMm: 800 }, 'not_stated'],
  [{ energy: 'gas' }, { gas: 'butane' }, 'not_stated'],
  [{}, { gas: 'none' }, 'not_stated'],
  [readFacts(GAS_RANGE), { ...CAFE, gas: 'butane' }, 'fits'],
  [readFacts(GAS_RANGE), { gas: 'natural' }, 'misfit'],
  [readFacts(GAS_RANGE), { gas: 'none' }, 'misfit'],
])('%o at %o: %s', (facts, premises, verdict) => {
  expect(verdictOf(facts, premises)).toBe(verdict);
});

it('has nothing to say of a plate, or of a part with a voltage', () => {
  expect(verdictOf({ diameterMm: 270 }, CAFE, 'tableware')).toBeUndefined();
  expect(verdictOf({ supplyV: 400 }, CAFE, 'spare_part')).toBeUndefined();
});

it('gives a card, a product and the stored needs the same answer', () => {
  const some = (...values) => fc.constantFrom(...values);
  const facts = fc.record(
    {
      energy: some('gas', 'electric', 'wood'),
      supplyV: some(110, 230, 400),
      phases: some(1, 3),
      electricPowerW: some(300, 5300),
      gasType: some('butane+propane', 'natural'),
      widthMm: some(600, 1200),
      depthMm: some(600, 900),
      heightMm: some(850, 2100),
    },
    { requiredKeys: [] },
  );
  const premises = fc.record({
    supply: some(null, ...SUPPLIES),
    amperes: some(null, 16, 32),
    gas: some(null, ...GASES),
    doorMm: some(null, 800),
  });
  fc.assert(
    fc.property(
      facts,
      some('oven', 'furniture', 'hygiene', 'spare_part', null),
      premises,
      (stated, family, site) => {
        const fit = judgeFit(stated, family, site);
        const needs = needsOf(stated, family);
        const keptBySql = limitsOf(site).every(
          ([key, limit]) => needs[key] !== null && needs[key] <= limit,
        );
        const hasNothingAgainst =
          fit === null ? dependsOnPremises(stated, family) : fit.verdict === 'fits';
        expect(keptBySql).toBe(hasNothingAgainst || limitsOf(site).length === 0);
        expect(judgeFit(cardFacts(stated, family), family, site)).toEqual(fit);
      },
    ),
    { seed: 212, numRuns: 1000 },
  );
});
