import type { City } from '@tajhiz/contract';
import { foldText } from '@tajhiz/rules';
import type { Cell } from '../files/sheet';
import type { Reading } from './cells';

/** Ids in alphabetical order, so that two lists compare as text. */
export type Coverage = 'everywhere' | string[];

export const COVERAGE_WORDS = { everywhere: 'Tout le Maroc', nowhere: 'Aucune' };

const EVERYWHERE =
  /^(tout le (maroc|royaume)|partout( au maroc)?|maroc|nationale?|toutes?( les)?( villes)?|tous?|all( cities)?|everywhere|nationwide|morocco|كل المدن|المغرب)$/;
const SEPARATOR = /[,;/|+&،\n]|\s(?:et|and|[-–])\s/i;

export function cityKey(name: string): string {
  return foldText(name).replace(/[^\p{L}\p{N}]/gu, '');
}

export function cityListReader(cities: City[]): (cell: Cell) => Reading<Coverage> {
  // A city's own name comes last, so that it beats another's nickname.
  const ids = new Map([
    ...cities.flatMap(({ id, spellings }) => spellings.map((name) => [cityKey(name), id] as const)),
    ...cities.flatMap(({ id, name, nameAr }) =>
      [id, name, nameAr].map((own) => [cityKey(own), id] as const),
    ),
  ]);
  return (cell) => {
    const text = String(cell);
    if (EVERYWHERE.test(foldText(text))) return { value: 'everywhere' };
    if (/^(aucune?|none)$/.test(foldText(text))) return { value: [] };
    const found = new Set<string>();
    for (const part of text.split(SEPARATOR).filter((name) => cityKey(name) !== '')) {
      const names = ids.has(cityKey(part)) ? [part] : part.trim().split(/[\s-]+/);
      for (const name of names) {
        const id = ids.get(cityKey(name));
        if (id === undefined) return { problem: 'unknown_city', part: part.trim() };
        found.add(id);
      }
    }
    return found.size > 0 ? { value: [...found].sort() } : { problem: 'unknown_city' };
  };
}
