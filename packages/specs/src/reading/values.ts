/** Turns a figure into facts, once its attribute is known. */
import { findAttribute } from '../dictionary/attributes';
import type {
  CountAttribute,
  Facts,
  MeasuredAttribute,
  NumberAttribute,
  RangeAttribute,
} from '../dictionary/types';
import { believable } from './claims';
import { joinerOf, signBefore, type Figure, type Term } from './figures';
import { keysOf } from './label';
import type { Token } from './tokens';
import { isOr, wordTest } from './vocabulary';

const isBelowZero = wordTest('négatif, négative, سالب, سالبة');

/** "2 × 8 L" and "8 + 8 L": so many of one size. */
export function asMultiple(
  figure: Figure,
  tokens: readonly Token[],
): { times: number; each: Term } | null {
  const [first, second, third] = figure.terms;
  const joiner = joinerOf(figure, tokens)
    .map((token) => token.text)
    .join('');
  if (!second || third) return null;
  if (joiner === '+' && first.meanings[0] === second.meanings[0]) return { times: 2, each: second };
  const isBare = first.to === first.at + 1;
  return joiner === 'x' && isBare ? { times: first.meanings[0] ?? 0, each: second } : null;
}

function numberOf(
  attribute: NumberAttribute | CountAttribute,
  figure: Figure,
  tokens: readonly Token[],
): Facts | null {
  const multiple = asMultiple(figure, tokens);
  if (multiple) {
    const { count = '', upTo = 0 } = (attribute.type === 'number' && attribute.times) || {};
    const counter = findAttribute(count);
    if (counter?.type !== 'count') return null;
    const each = believable(attribute, multiple.each.meanings, multiple.each.unit);
    const times = believable(counter, [multiple.times], null);
    return each === null || each > upTo || times === null
      ? null
      : { [attribute.id]: each, [counter.id]: times };
  }
  const nominal = attribute.type === 'number' ? (attribute.nominal ?? []) : [];
  const values = figure.terms.map((term) => {
    const value = believable(attribute, term.meanings, term.unit);
    return (
      nominal.find(([from, to]) => value !== null && value >= from && value <= to)?.[2] ?? value
    );
  });
  const [value = null] = values;
  const adds = joinerOf(figure, tokens).some((token) => 'x+'.includes(token.text));
  const negative = figure.from === 1 && tokens[0]?.text === '-' && tokens[1]?.glued;
  if (value === null || adds || negative || values.some((other) => other !== value)) return null;
  return { [attribute.id]: value };
}

/** The sign of a range's second end. In "-18-22 °C" the dash may be either, so there is none. */
function secondSign(figure: Figure, tokens: readonly Token[], firstSign: number): number | null {
  const joiner = joinerOf(figure, tokens);
  const last = joiner.at(-1);
  if (!last || joiner.some((token) => token.text === 'x' || isOr(token))) return null;
  if (joiner.length > 1) return last.text === '-' ? -1 : 1;
  if (last.text === '+') return firstSign === 0 && figure.terms[0].meanings[0] !== 0 ? null : 1;
  // "-18/22 °C" is more likely a freezer that lost a sign than a range of forty degrees.
  const [first = 0, second = 0] = figure.terms.map((term) => term.meanings[0]);
  if (last.text !== '-') return firstSign < 0 && first >= 10 && second > first ? null : 1;
  const leansOnSecond = !last.glued && tokens[figure.terms[1]?.at ?? 0]?.glued;
  if (firstSign < 0) return leansOnSecond ? -1 : null;
  return leansOnSecond && second <= 90 ? null : 1;
}

function rangeOf(
  attribute: RangeAttribute,
  figure: Figure,
  tokens: readonly Token[],
  ideas: readonly string[],
): Facts | null {
  const [first, second, third] = figure.terms;
  const end = (term: Term, sign: number | null): number | null =>
    sign === null
      ? null
      : believable(
          attribute,
          term.meanings.map((meaning) => meaning * (sign || 1)),
          term.unit,
        );
  const sign = signBefore(figure, tokens);
  const one = end(first, sign);
  if (one === null || third) return null;

  const bounds = (['min', 'max'] as const).filter((bound) => ideas.includes(bound));
  if (!second)
    return bounds[0] && bounds.length === 1 ? { [attribute.ends[bounds[0]]]: one } : null;
  const other = end(second, secondSign(figure, tokens, sign ?? 0));
  const unsigned = !joinerOf(figure, tokens)
    .slice(1)
    .some((token) => token.text === '-');
  // "18-2 °C" has lost a sign somewhere, and "max 32/43 °C" gives two maximums.
  if (other === null || (other < one && other > 0 && sign === 0 && unsigned) || bounds.length === 1)
    return null;
  return { [attribute.ends.min]: Math.min(one, other), [attribute.ends.max]: Math.max(one, other) };
}

export function valuesOf(
  attribute: MeasuredAttribute,
  figure: Figure,
  tokens: readonly Token[],
  ideas: readonly string[],
): Facts | null {
  if (attribute.type !== 'range') return numberOf(attribute, figure, tokens);
  const range = rangeOf(attribute, figure, tokens, ideas);
  // "Négatif 18/22 °C" says in a word what its figures leave out.
  const isCalledNegative =
    tokens.some(isBelowZero) || keysOf('négative').some((idea) => ideas.includes(idea));
  if (isCalledNegative && Object.values(range ?? {}).some((end) => Number(end) > 0)) return null;
  const { under, max: [from, to] = [0, 0] } = attribute.mistakable ?? {};
  const max = Number(range?.[attribute.ends.max]);
  return max >= from && max <= to && keysOf(under).some((idea) => ideas.includes(idea))
    ? null
    : range;
}
