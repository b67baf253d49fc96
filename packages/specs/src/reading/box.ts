/** Outer dimensions: "1 200 x 700 x 850 mm" under "(L x P x H)", or "L120xP70xH85 cm". */
import { findAttribute } from '../dictionary/attributes';
import { SIZE_LABELS } from '../dictionary/body';
import type { NumberAttribute } from '../dictionary/types';
import { UNITS, type UnitId } from '../dictionary/units';
import { axisOf, factsOfAxes, findAxisOrder, type Axis } from './axes';
import { believable, type Claim, type Row } from './claims';
import { keyOf, keysOf, type Label } from './label';
import { meaningsOf, span, type Token } from './tokens';
import {
  findUnit,
  isHedge,
  isIdle,
  isQualifier,
  isRemark,
  isSmall,
  isStop,
  once,
  wordTest,
} from './vocabulary';

interface Side {
  figure?: Token;
  axis?: Axis;
  unit?: UnitId;
  /** It is adjustable or comes in several sizes, as in "850/900". */
  spread?: boolean;
}

interface Box {
  sides: Side[];
  order: Axis[];
  /** The first token that is not part of it. */
  end: number;
}

/** Nothing is this many times deeper than it is wide. */
const SLIMMEST = 20;
const isOuter = wordTest('ext, extérieur, hors');
const sizeKeys = once(() => new Set(keysOf(SIZE_LABELS)));

export function namesSize({ parts, axes }: Label): boolean {
  const [ideas = []] = parts;
  return (
    parts.length === 1 && (sizeKeys().has(keyOf(ideas)) || (ideas.length === 0 && axes.length > 0))
  );
}

function parse(tokens: readonly Token[]): Box {
  const box: Box = { sides: [{}], order: [], end: 0 };
  const hasTimes = tokens.some((token) => token.text === 'x');
  for (let at = 0; at < tokens.length; box.end = at) {
    const token = tokens[at] as Token;
    const side = box.sides.at(-1) as Side;
    const order = findAxisOrder(tokens, at);
    const unit = findUnit(tokens, at);
    const axis = axisOf(token);
    const spreads =
      hasTimes && side.figure && /^[-/a~]$/.test(token.text) && tokens[at + 1]?.kind === 'number';
    // In "120 L x P 70" two axes meet, but they are no list.
    if (order && (order.meanings.length > 2 || tokens[order.to]?.kind !== 'number')) {
      box.order = order.meanings;
      at = order.to - 1;
    } else if (unit?.meanings[0] && UNITS[unit.meanings[0]].quantity === 'length') {
      side.unit = unit.meanings[0];
      at = unit.to - 1;
    } else if (axis) {
      if (side.axis) box.sides.push({ axis });
      else side.axis = axis;
    } else if (token.kind === 'number') {
      if (side.figure) box.sides.push({ figure: token });
      else side.figure = token;
    } else if (spreads) {
      side.spread = true;
      at++;
    } else if (token.kind === 'sign') {
      if (side.figure && 'x,/-'.includes(token.text)) box.sides.push({});
      else if (!'x,/-():='.includes(token.text)) break;
    } else if (!isSmall(token) && !isRemark(token) && !isIdle(token) && !isOuter(token)) {
      break;
    }
    at++;
  }
  return box;
}

/** Words may follow the figures only as a statement of their own that does not qualify them. */
function endsCleanly(tokens: readonly Token[], end: number): boolean {
  if (end === tokens.length) return true;
  const rest = tokens.slice(end);
  const before = tokens[end - 1];
  const hasOwnFigures = rest.some(
    (token, at) =>
      token.kind === 'number' && (rest[at + 1]?.kind !== 'word' || findUnit(rest, at + 1)),
  );
  if (before?.text === '(') return hasOwnFigures;
  const apart = isStop(before) || before?.text === '-';
  return apart && (hasOwnFigures || !rest.some((token) => isQualifier(token) || isHedge(token)));
}

export function readBox({ label, tokens }: Row): Claim[] {
  const box = parse(tokens);
  const sides = box.sides.filter((side) => side.figure);
  if (sides.length > 3 || !endsCleanly(tokens, box.end)) return [];

  const order = box.order.length > 0 ? box.order : label.axes;
  const inline = sides.map((side) => side.axis ?? null);
  const ordered = factsOfAxes(order.length === sides.length ? order : []);
  const marked = factsOfAxes(inline);
  const agree = marked?.every((fact, at) => fact === null || fact === ordered?.[at]);
  const facts = (inline.includes(null) && agree ? ordered : marked) ?? [];

  const units = new Set(box.sides.flatMap((side) => side.unit ?? []));
  const [sharedUnit] = units.size > 0 ? units : label.units;
  const read = sides.flatMap((side, at) => {
    const attribute = findAttribute(facts[at] ?? '') as NumberAttribute | undefined;
    const unit = side.unit ?? (units.size > 1 ? undefined : sharedUnit);
    if (!attribute || !side.figure || side.spread || !unit || UNITS[unit].quantity !== 'length')
      return [];
    return [{ fact: attribute.id, value: believable(attribute, meaningsOf(side.figure), unit) }];
  });
  // One unbelievable side means that the unit is wrong, and so are the others.
  if (read.some(({ value }) => value === null)) return [];
  // In "1,20 x 70 x 85 cm" the first is in metres.
  const sideOf = (id: string): number => read.find(({ fact }) => fact === id)?.value ?? NaN;
  if (sideOf('widthMm') * SLIMMEST < sideOf('depthMm')) return [];
  const covers = read.length === sides.length ? span(0, box.end) : [];
  return read.map(({ fact, value }) => ({
    fact,
    value: value as number,
    covers: covers.filter((at) => !isRemark(tokens[at])),
  }));
}
