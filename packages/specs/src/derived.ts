import type { Facts } from './dictionary/types';
import { choicesIn } from './reading/sheet';

const VOLTS_BY_PHASES: Record<string, number> = { 1: 230, 3: 400 * Math.sqrt(3) };

/** What an appliance runs on: what its sheet names, and what its other facts show. */
export function energiesOf(facts: Facts): string[] {
  const named = choicesIn(facts.energy);
  const isWired = ['supplyV', 'phases', 'electricPowerW', 'currentA', 'motorPowerW'].some(
    (id) => id in facts,
  );
  const burnsGas = 'gasType' in facts || 'gasPowerW' in facts;
  return [...new Set([...(isWired ? ['electric'] : []), ...(burnsGas ? ['gas'] : []), ...named])];
}

/** Amperes from watts, rounded up, except that 16.09 A is what the trade calls 16 A. */
function calculatedAmperes({ electricPowerW, phases, supplyV }: Facts): number | null {
  const volts = VOLTS_BY_PHASES[String(phases)];
  const isUsualSupply = supplyV === undefined || supplyV === (phases === 1 ? 230 : 400);
  if (typeof electricPowerW !== 'number' || !volts || !isUsualSupply) return null;
  return Math.max(1, Math.ceil(electricPowerW / volts - 0.1));
}

/** The facts that the supplier did not write but that follow from those they did. */
export function derivedFrom(facts: Facts): Facts {
  const derived: Facts = {};
  const amperes = 'currentA' in facts ? null : calculatedAmperes(facts);
  const energies = 'energy' in facts ? [] : energiesOf(facts);
  if (amperes !== null) derived.currentA = amperes;
  // The socket of a gas oven feeds its fan, and does not make it an electric oven.
  if (energies.length > 0) derived.energy = energies.includes('gas') ? 'gas' : 'electric';
  return derived;
}
