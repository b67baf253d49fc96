/** Finds the figures of a value with their units: "18,5 kW", "220–240 V", "2 × 8 L", "4 feux". */
import { ATTRIBUTES } from '../dictionary/attributes';
import type { MeasuredAttribute } from '../dictionary/types';
import { UNITS, type Period, type UnitId } from '../dictionary/units';
import type { Row } from './claims';
import { meaningsOf, span, type Token } from './tokens';
import { finderOf, findPeriod, findUnit, isSmall, isStop, wordTest } from './vocabulary';

export interface Term {
  at: number;
  to: number;
  meanings: number[];
  unit: UnitId | null;
  /** A unit's quantity, the id of what is counted, or null for a bare number. */
  quantity: string | null;
  period: Period | null;
}

/** Terms of one quantity with nothing but a joiner between them. */
export interface Figure {
  terms: [Term, ...Term[]];
  quantity: string | null;
  period: Period | null;
  from: number;
  to: number;
}

export function quantityOf(attribute: MeasuredAttribute): string {
  return attribute.type === 'count' ? attribute.id : UNITS[attribute.unit].quantity;
}

const findNoun = finderOf(() =>
  ATTRIBUTES.flatMap((attribute) =>
    attribute.type === 'count' ? [[attribute.nouns, attribute.id] as const] : [],
  ),
);
const isJoiningWord = wordTest('à, au, et, ou, jusqu, to, إلى, و, أو');

function isJoiner(token: Token): boolean {
  return token.kind === 'sign' ? '-+/~x>'.includes(token.text) : isJoiningWord(token);
}

/** In "DE -2 A +8°C" and "220 a 240 V" the A is a word, not amperes. */
function isTo(tokens: readonly Token[], at: number): boolean {
  const [letter, next, afterSign] = tokens.slice(at, at + 3);
  if (letter?.text !== 'a' || !next) return false;
  const signed = '+-'.includes(next.text) && afterSign?.kind === 'number';
  if (!signed && next.kind !== 'number')
    return letter.raw === 'a' && !letter.glued && next.kind === 'word';
  const nextUnit = findUnit(tokens, at + (signed ? 3 : 2))?.meanings[0];
  return nextUnit === 'C' || (!signed && !letter.glued && Number(tokens[at - 1]?.text) > 100);
}

function termsIn({ label, tokens }: Row, taken: ReadonlySet<number>): Term[] {
  const terms: Term[] = [];
  for (let at = 0; at < tokens.length; at++) {
    const token = tokens[at] as Token;
    const last = terms.at(-1);
    const period = last && findPeriod(tokens, at);
    // "22 kg de glaçons par jour": a period belongs to the figure before it, words or no words.
    if (period && !tokens.slice(last.to, at).some(isStop)) {
      last.period = period.meanings[0] ?? null;
      last.to = at = period.to;
      at--;
    } else if (token.kind === 'number' && !taken.has(at)) {
      const unit = isTo(tokens, at + 1) || taken.has(at + 1) ? null : findUnit(tokens, at + 1);
      const noun = unit ? null : findNoun(tokens, at + 1);
      const unitId = unit?.meanings[0] ?? null;
      const quantity = unitId ? UNITS[unitId].quantity : (noun?.meanings[0] ?? null);
      const to = (unit ?? noun)?.to ?? at + 1;
      // "3, 5 kW" is either a decimal or a list.
      const isSplit =
        last?.quantity === null &&
        last.to === at - 1 &&
        tokens[at - 1]?.raw === ',' &&
        token.text.length <= 2;
      terms.push({
        at,
        to,
        meanings: isSplit ? [] : meaningsOf(token),
        unit: unitId,
        quantity,
        period: null,
      });
      at = to - 1;
    }
  }
  // "Alimentation (V/Hz)" over "230/50" gives each figure its unit.
  if (label.units.length > 1 && terms.length === label.units.length) {
    terms.forEach((term, at) => giveUnit(term, label.units[at]));
  }
  return terms;
}

function giveUnit(term: Term, unit: UnitId | undefined): void {
  if (term.quantity === null && unit) Object.assign(term, { unit, quantity: UNITS[unit].quantity });
}

export function figuresIn(row: Row, taken: ReadonlySet<number>): Figure[] {
  const { label, tokens } = row;
  const figures: Figure[] = [];
  // From the right, because "220-240 V" writes its unit once, at the end.
  for (const term of termsIn(row, taken).reverse()) {
    const next = figures[0];
    const gap = span(term.to, next?.from ?? 0);
    const joined =
      gap.length > 0 &&
      gap.length <= 3 &&
      gap.every((at) => !taken.has(at) && isJoiner(tokens[at] as Token));
    const alike =
      term.quantity === null ||
      next?.quantity === null ||
      (term.quantity === next?.quantity && (term.period ?? next.period) === next.period);
    if (next && joined && alike) {
      if (term.quantity === null)
        Object.assign(term, { unit: next.terms[0].unit, quantity: next.quantity });
      else next.terms.forEach((later) => giveUnit(later, term.unit ?? undefined));
      figures[0] = {
        ...next,
        terms: [term, ...next.terms],
        quantity: term.quantity,
        from: term.at,
      };
    } else {
      figures.unshift({
        terms: [term],
        quantity: term.quantity,
        period: term.period,
        from: term.at,
        to: term.to,
      });
    }
  }
  for (const figure of figures) {
    if (label.units.length === 1) figure.terms.forEach((term) => giveUnit(term, label.units[0]));
    figure.quantity = figure.terms[0].quantity;
    if (figures.length === 1 || figure === figures[0]) figure.period ??= label.period;
  }
  return figures;
}

/** What joins a figure's first two terms, as in `-` or `à +`. */
export function joinerOf({ terms: [first, second] }: Figure, tokens: readonly Token[]): Token[] {
  return tokens.slice(first.to, second?.at ?? first.to);
}

/** The sign before a figure: 0 for none, and null for a dash that may as well be a separator. */
export function signBefore({ from }: Figure, tokens: readonly Token[]): -1 | 0 | 1 | null {
  const [before, sign] = [tokens[from - 2], tokens[from - 1]];
  if (sign?.text === '+') return 1;
  if (sign?.text !== '-') return 0;
  const opens = !before || isSmall(before) || (before.kind === 'sign' && before.text !== ')');
  return opens || (tokens[from]?.glued && !sign.glued) ? -1 : null;
}
