import { remembered, toCentimes, toMad, type Language } from '@tajhiz/rules';
import { attributeOf, factIdsOf } from './dictionary/attributes';
import { familyOf, type FamilyId } from './dictionary/families';
import type { Facts } from './dictionary/types';
import { FIT_FACTS } from './fit';
import { spellAlone } from './wording';

const PACK_FACTS = ['piecesPerPack', 'contentsL', 'contentsKg', 'dosage'];
const MOST_ON_A_CARD = 4;

const cardFactIdsOf = remembered((family: FamilyId | null): string[] => {
  const { card, needs, soldByContents } = familyOf(family);
  return [
    ...card.flatMap((id) => factIdsOf(attributeOf(id))),
    ...(soldByContents ? PACK_FACTS : ['piecesPerPack']),
    ...(needs || family === null ? FIT_FACTS : []),
  ];
});

/** The few facts that a card needs for its key line, its unit price and its fit. */
export function cardFacts(facts: Facts, family: FamilyId | null): Facts {
  const few: Facts = {};
  for (const id of cardFactIdsOf(family)) {
    const fact = facts[id];
    if (fact !== undefined) few[id] = fact;
  }
  return few;
}

/** `["6 niveaux", "GN 1/1", "230 V mono", "5,3 kW"]` */
export function keyLine(facts: Facts, family: FamilyId | null, language: Language): string[] {
  const line = new Map<string, string>();
  for (const attribute of familyOf(family).card.map(attributeOf)) {
    const isLonePiece = attribute.id === 'piecesPerPack' && facts.piecesPerPack === 1;
    const text = isLonePiece ? null : spellAlone(attribute, facts, language);
    if (text === null) continue;
    const place = (attribute.type === 'choice' && attribute.follows) || attribute.id;
    line.set(place, line.has(place) ? `${line.get(place)}\u00a0${text}` : text);
  }
  return [...line.values()].slice(0, MOST_ON_A_CARD);
}

export interface UnitPrice {
  per: 'piece' | 'litre' | 'kg';
  priceMad: string;
}

/** The price of one piece, litre or kilo, where the pack is known and holds more or less than one. */
export function unitPriceOf(
  facts: Facts,
  family: FamilyId | null,
  priceMad: string,
): UnitPrice | null {
  const { needs, soldByContents } = familyOf(family);
  if (needs === 'power') return null;
  const pieces = Number(facts.piecesPerPack ?? 1);
  // The volume of a bin or a cup is not what is bought; that of something with a dosage is.
  const litres = facts.contentsL ?? ('dosage' in facts ? facts.volumeL : undefined);
  const [per, amount] =
    soldByContents && litres
      ? (['litre', pieces * Number(litres)] as const)
      : soldByContents && facts.contentsKg
        ? (['kg', pieces * Number(facts.contentsKg)] as const)
        : (['piece', pieces] as const);
  const centimes = Math.round(toCentimes(priceMad) / amount);
  return amount === 1 || centimes === 0 ? null : { per, priceMad: toMad(centimes) };
}
