/**
 * A product has needs and premises have limits, and it fits when no need exceeds its limit. That
 * one comparison serves the app, and SQL over the stored needs. An unknown need never fits.
 */
import { derivedFrom, energiesOf } from './derived';
import { familyOf, type FamilyId } from './dictionary/families';
import type { Facts } from './dictionary/types';
import { choicesIn } from './reading/sheet';

export const SUPPLIES = ['single_phase', 'three_phase'] as const;
export const GASES = ['none', 'butane', 'propane', 'natural'] as const;
export const PREMISES_BOUNDS = { amperes: { min: 5, max: 630 }, doorMm: { min: 400, max: 5000 } };

export interface Premises {
  supply: (typeof SUPPLIES)[number] | null;
  amperes: number | null;
  gas: (typeof GASES)[number] | null;
  doorMm: number | null;
}
export const NO_PREMISES: Premises = { supply: null, amperes: null, gas: null, doorMm: null };

export const DOOR_MARGIN_MM = 20;
/** Premises state no door height. Anything taller than the usual door has to be checked on site. */
const USUAL_DOOR_HEIGHT_MM = 2040;
/** The `phases` need of a voltage or frequency that no Moroccan site has. */
export const FOREIGN_SUPPLY = 9;

export const NEED_KEYS = [
  'phases',
  'amperes',
  'doorMm',
  'heightMm',
  'gasAtAll',
  'gasNotButane',
  'gasNotPropane',
  'gasNotNatural',
] as const;
export type NeedKey = (typeof NEED_KEYS)[number];
/** Whole numbers, where 0 means that nothing is needed and null that the sheet does not say. */
export type Needs = Record<NeedKey, number | null>;

const NO_VERDICT = Object.fromEntries(NEED_KEYS.map((key) => [key, null])) as Needs;

const GAS_NEED = {
  none: 'gasAtAll',
  butane: 'gasNotButane',
  propane: 'gasNotPropane',
  natural: 'gasNotNatural',
} as const;

/** The facts that needs are worked out from. */
export const FIT_FACTS = [
  ...['energy', 'supplyV', 'phases', 'frequencyHz', 'currentA', 'electricPowerW', 'motorPowerW'],
  ...['gasType', 'gasPowerW', 'widthMm', 'lengthMm', 'depthMm', 'diameterMm', 'heightMm'],
];

function phasesNeeded({ supplyV, phases, frequencyHz }: Facts): number | null {
  if (frequencyHz === 60) return FOREIGN_SUPPLY;
  if (supplyV === 400) return 3;
  if (supplyV === 230 && phases === 3) return FOREIGN_SUPPLY;
  // Low voltages come with their own adapter, which the sheet does not describe.
  if (typeof supplyV === 'number' && supplyV !== 230) return supplyV > 48 ? FOREIGN_SUPPLY : null;
  return typeof phases === 'number' ? phases : null;
}

/** The side that goes through a door first. It takes two sides to know which is the smaller. */
function narrowSideOf({ widthMm, lengthMm, depthMm, diameterMm }: Facts): number | null {
  const sides = [widthMm, lengthMm, depthMm].filter((side) => typeof side === 'number');
  if (sides.length > 1) return Math.min(...sides);
  return sides.length === 0 && typeof diameterMm === 'number' ? diameterMm : null;
}

/** Plates and soap need nothing of a room; neither does a part, whatever its own voltage. */
function concernsOf(facts: Facts, family: FamilyId | null): { power: boolean; door: boolean } {
  const { needs } = familyOf(family);
  if (family !== null)
    return {
      power: needs === 'power' || (needs === 'door' && energiesOf(facts).length > 0),
      door: needs !== undefined,
    };
  const power = energiesOf(facts).length > 0;
  return { power, door: power || narrowSideOf(facts) !== null };
}

export function needsOf(facts: Facts, family: FamilyId | null): Needs {
  const { power, door } = concernsOf(facts, family);
  // Soap and spare parts get no verdict, so a list of what fits leaves them out.
  if (!power && !door) return NO_VERDICT;
  const energies = energiesOf(facts);
  const need = (energy: string, amount: number | null): number | null => {
    if (!power) return 0;
    return energies.length === 0 ? null : energies.includes(energy) ? amount : 0;
  };
  const gases = choicesIn(facts.gasType);
  const lacks = (gas: string): number | null =>
    need('gas', gases.length === 0 ? null : Number(!gases.includes(gas)));
  const whole = (value: unknown, margin = 0): number | null =>
    typeof value === 'number' ? Math.ceil(value + margin) : null;
  return {
    phases: need('electric', phasesNeeded(facts)),
    amperes: need('electric', whole(facts.currentA ?? derivedFrom(facts).currentA)),
    doorMm: door ? whole(narrowSideOf(facts), DOOR_MARGIN_MM) : 0,
    heightMm: door ? whole(facts.heightMm) : 0,
    gasAtAll: need('gas', 1),
    gasNotButane: lacks('butane'),
    gasNotPropane: lacks('propane'),
    gasNotNatural: lacks('natural'),
  };
}

/** What the premises allow. What they leave unsaid limits nothing. */
export function limitsOf({ supply, amperes, gas, doorMm }: Premises): [NeedKey, number][] {
  const limits: [NeedKey, number][] = [];
  if (supply !== null) limits.push(['phases', supply === 'three_phase' ? 3 : 1]);
  if (amperes !== null) limits.push(['amperes', amperes]);
  if (gas !== null) limits.push([GAS_NEED[gas], 0]);
  if (doorMm !== null) limits.push(['doorMm', doorMm], ['heightMm', USUAL_DOOR_HEIGHT_MM]);
  return limits;
}

export type Verdict = 'fits' | 'misfit' | 'not_stated';

export interface FitCheck {
  subject: 'supply' | 'amperes' | 'gas' | 'door' | 'height';
  verdict: Verdict;
  need: number | null;
  limit: number;
}

export interface Fit {
  verdict: Verdict;
  checks: FitCheck[];
}

const SUBJECTS: Partial<Record<NeedKey, FitCheck['subject']>> = {
  phases: 'supply',
  amperes: 'amperes',
  doorMm: 'door',
  heightMm: 'height',
};

/** Null when the premises and the product have nothing to say to each other. */
export function judgeFit(facts: Facts, family: FamilyId | null, premises: Premises): Fit | null {
  if (!dependsOnPremises(facts, family)) return null;
  const needs = needsOf(facts, family);
  const checks = limitsOf(premises).flatMap(([key, limit]): FitCheck[] => {
    const subject = SUBJECTS[key] ?? 'gas';
    const need = needs[key];
    if ((subject === 'gas' ? needs.gasAtAll : need) === 0) return [];
    const exceeded = subject === 'height' ? 'not_stated' : 'misfit';
    return [
      {
        subject,
        need,
        limit,
        verdict: need === null ? 'not_stated' : need <= limit ? 'fits' : exceeded,
      },
    ];
  });
  const worst = (['misfit', 'not_stated', 'fits'] as const).find((verdict) =>
    checks.some((check) => check.verdict === verdict),
  );
  return worst ? { verdict: worst, checks } : null;
}

/** Whether describing the premises could tell the buyer anything about this product. */
export function dependsOnPremises(facts: Facts, family: FamilyId | null): boolean {
  const { power, door } = concernsOf(facts, family);
  return power || door;
}
