import type { Token } from './tokens';
import { finderOf, ideaOf, isSmall, type Found } from './vocabulary';

/** `L` is a length or a width, and `D` a depth or a diameter, depending on the other axes. */
export type Axis = 'L' | 'l' | 'D' | 'length' | 'width' | 'depth' | 'height' | 'diameter';

const findAxisName = finderOf<Axis>(() => [
  ['l', 'L'],
  ['d', 'D'],
  ['longueur, lg, lo, ط', 'length'],
  ['largeur, w', 'width'],
  ['profondeur, p, pr', 'depth'],
  ['hauteur, h', 'height'],
  ['diamètre', 'diameter'],
]);

export function axisOf(token: Token | undefined): Axis | null {
  if (token?.kind !== 'word') return null;
  const axis = findAxisName([{ ...token, text: ideaOf(token.text) }], 0)?.meanings[0] ?? null;
  return token.raw === 'l' ? 'l' : axis;
}

/** "L x P x H" or "LPH": axes that follow each other with no figure between them. */
export function findAxisOrder(tokens: readonly Token[], at: number): Found<Axis> | null {
  const first = tokens[at];
  if (first && /^(?:lph|lhp|wdh|whd|lwh|hlp)$/.test(first.text)) {
    const letters = [...first.text].map((text) => axisOf({ ...first, text }) as Axis);
    return { meanings: letters, to: at + 1 };
  }
  const order: Found<Axis> = { meanings: [], to: at };
  for (let next = at; order.meanings.length < 4;) {
    const axis = axisOf(tokens[next]);
    if (!axis) break;
    order.meanings.push(axis);
    order.to = next + 1;
    const between = tokens[order.to];
    const joins =
      between?.kind === 'sign'
        ? 'x/-,'.includes(between.text)
        : isSmall(between) && !axisOf(between);
    next = order.to + (joins ? 1 : 0);
  }
  return order.meanings.length > 1 ? order : null;
}

const FACTS = {
  length: 'lengthMm',
  width: 'widthMm',
  depth: 'depthMm',
  height: 'heightMm',
  diameter: 'diameterMm',
};

/** The fact that each axis states, or null for all of them when the axes do not add up. */
export function factsOfAxes(axes: readonly (Axis | null)[]): (string | null)[] | null {
  const has = (...wanted: Axis[]): boolean => axes.some((axis) => axis && wanted.includes(axis));
  const letters = axes.filter((axis) => axis === 'L' || axis === 'l');
  // Of two Ls the capital is the length, or else the first.
  const long = axes.indexOf(has('L') ? 'L' : 'l');
  const named = axes.map((axis, at) => {
    if (axis === 'D')
      return has('L', 'l', 'width') && !has('depth') && axes.length === 3 ? 'depth' : 'unknown';
    if (axis !== 'L' && axis !== 'l') return axis;
    if (letters.length > 1) return at === long ? 'length' : 'width';
    return has('width') || (axes.length === 1 && axis === 'L') ? 'length' : 'width';
  });
  // A length is the side that faces the user, so the width beside it runs from front to back.
  const facing = named.includes('length') && (named.includes('width') || named.includes('depth'));
  const facts = named.map((axis) => {
    if (axis === null || axis === 'unknown') return null;
    if (facing && axis === 'length') return FACTS.width;
    return facing && axis === 'width' ? FACTS.depth : FACTS[axis];
  });
  const stated = facts.filter((fact) => fact !== null);
  return new Set(stated).size === stated.length ? facts : null;
}
