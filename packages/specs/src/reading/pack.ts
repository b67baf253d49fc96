/** What is sold as one: "Carton de 20 x 50", "Lot de 12", "4 bidons de 5 L". */
import { attributeOf } from '../dictionary/attributes';
import type { MeasuredAttribute } from '../dictionary/types';
import { UNITS } from '../dictionary/units';
import { NOT_PIECES, PACKS, PIECES, VESSELS } from '../dictionary/words';
import { believable, type Claim, type Row } from './claims';
import { meaningsOf, span, type Token } from './tokens';
import { findUnit, isHedge, isOr, isSmall, isStop, wordTest } from './vocabulary';

const isPack = wordTest(PACKS);
const isVessel = wordTest(VESSELS);
const isPiece = wordTest(PIECES);
const isSelling = wordTest('vendu, vente, par, conditionné, يباع');
const isNoPiece = wordTest(NOT_PIECES);
const isUpTo = wordTest('à, et, إلى');
const CONTENTS = { volume: 'contentsL', mass: 'contentsKg' } as const;

export function isContainer(token: Token | undefined): boolean {
  return isPack(token) || isVessel(token);
}

interface Factor {
  at: number;
  /** The words between it and the next factor. */
  nouns: Token[];
}

function countOf(factors: readonly Factor[], tokens: readonly Token[]): number | null {
  const pieces = attributeOf('piecesPerPack') as MeasuredAttribute;
  // "1.000" cannot be one piece written with three decimals.
  const counts = factors.map(({ at }) => meaningsOf(tokens[at] as Token).at(-1) ?? 0);
  if (!counts.every(Number.isInteger)) return null;
  return believable(pieces, [counts.reduce((product, count) => product * count, 1)], null);
}

export function readPack({ label, tokens }: Row): Claim[] {
  const stop = tokens.findIndex(isStop);
  const statement = stop < 0 ? tokens : tokens.slice(0, stop);
  const rest = tokens.slice(statement.length);
  const opens = (token: Token): boolean =>
    isContainer(token) ||
    isSelling(token) ||
    isSmall(token) ||
    token.text === 'x' ||
    token.text === ':';
  if (
    tokens.some(isOr) ||
    (rest.some(isPack) &&
      rest.some((token) => token.kind === 'number') &&
      !rest.some((token) => token.text === 'x' || token.text === '('))
  )
    return [];

  const factors: Factor[] = [];
  for (const [at, token] of statement.entries()) {
    const last = factors.at(-1);
    if (token.kind === 'number') factors.push({ at, nouns: [] });
    else if (!last && !opens(token) && !isPiece(token)) return [];
    else if (token.kind === 'sign' && token.text !== 'x' && !isPack(statement[at + 1]) && last)
      return [];
    else if (isHedge(token) && !isSelling(token)) return [];
    else if (token.kind === 'word') last?.nouns.push(token);
  }
  const final = factors.at(-1);
  if (!final) {
    return statement.some(isPiece) && !statement.some(isPack)
      ? [{ fact: 'piecesPerPack', value: 1, covers: span(0, statement.length) }]
      : [];
  }

  const unit = findUnit(statement, final.at + 1);
  const unitId = unit?.meanings[0] ?? (factors.length === 1 ? label.units[0] : undefined);
  const counting = unitId ? factors.slice(0, -1) : factors;
  // "1 carton de 12" opens with a count that multiplies nothing.
  if (counting.length > (statement[factors[0]?.at ?? 0]?.text === '1' ? 3 : 2)) return [];
  if (counting.some(({ at }) => findUnit(statement, at + 1))) return [];
  const nounOf = (factor: Factor): Token | undefined => factor.nouns.find((noun) => !isSmall(noun));
  const claims: Claim[] = [];
  // Words that name the container or the goods stay, as a remark.
  const covers = span(0, statement.length).filter(
    (at) =>
      statement[at]?.kind !== 'word' ||
      isSmall(statement[at]) ||
      isPiece(statement[at]) ||
      isPack(statement[at]) ||
      isSelling(statement[at]),
  );

  if (unitId) {
    const fact = CONTENTS[UNITS[unitId].quantity as keyof typeof CONTENTS];
    // "50 gobelets de 25 cl" and "6 rouleaux de 200 m" give the size of a piece, not what it holds.
    const holder = counting.at(-1) && nounOf(counting.at(-1) as Factor);
    const holds = fact && (!holder || isContainer(holder));
    if (holds) {
      const value = believable(
        attributeOf(fact) as MeasuredAttribute,
        meaningsOf(statement[final.at] as Token),
        unitId,
      );
      if (value === null) return [];
      claims.push({ fact, value, covers: [...covers, ...span(final.at, unit?.to ?? 0)] });
    } else if (!holder) {
      return [];
    } else {
      covers.splice(covers.indexOf(final.at) - (isSmall(statement[final.at - 1]) ? 1 : 0));
    }
    if (counting.length === 0) {
      // A lone bottle is one piece; "Carton de 5 kg" does not say how many it holds.
      return statement.some(isVessel) && !statement.some(isPack)
        ? [...claims, { fact: 'piecesPerPack', value: 1, covers: [] }]
        : claims;
    }
  }
  // "10 paquets" hides how many pieces each holds, and "6 rouleaux de 450 feuilles" which are meant.
  const outer = counting.slice(0, -1).map(nounOf);
  const innermost = nounOf(counting.at(-1) as Factor);
  if (outer.some((noun) => noun && !isPack(noun)) || (isPack(innermost) && claims.length === 0))
    return [];
  if (isNoPiece(innermost)) return [];
  // "Carton de 6 à 12" is a range, and no product.
  if (counting.slice(0, -1).some(({ nouns }) => nouns.length === 1 && isUpTo(nouns[0]))) return [];
  const value = countOf(counting, statement);
  // The split of "20 x 50" is worth keeping beside the total.
  return value === null
    ? []
    : [...claims, { fact: 'piecesPerPack', value, covers: counting.length > 1 ? [] : covers }];
}
