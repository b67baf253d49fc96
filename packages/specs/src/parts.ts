/** A part fits a machine when their keys overlap. */
import { foldText } from '@tajhiz/rules';
import type { Facts } from './dictionary/types';

function modelKey(text: string): string {
  return foldText(text).replace(/[^a-z0-9\u0621-\u064a]/g, '');
}

/** The models that a part names, as written. A slash separates only with spaces: "GN1/1" is one. */
export function compatibleModels({ compatibleModels: list = '' }: Facts): string[] {
  const names = String(list).split(/[,;|\n،؛]| (?:\/|et|ou|و) /);
  return names.map((name) => name.trim()).filter(Boolean);
}

export function partKeys(facts: Facts): string[] {
  return [...new Set(compatibleModels(facts).map(modelKey))].filter(Boolean);
}

/** A part may name a machine with its brand or without. */
export function machineKeys(brand: string, model: string): string[] {
  return modelKey(model) === ''
    ? []
    : [...new Set([modelKey(model), modelKey(`${brand} ${model}`)])];
}
