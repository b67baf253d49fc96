/**
 * A label is understood only when every one of its words is. That is what keeps "Largeur du
 * plateau" from being taken for the width.
 */
import { ATTRIBUTES } from '../dictionary/attributes';
import type { Attribute, Spellings } from '../dictionary/types';
import { UNITS, type Period, type UnitId } from '../dictionary/units';
import { MEASURED_BY } from '../dictionary/words';
import { findAxisOrder, type Axis } from './axes';
import { tokenize, type Token } from './tokens';
import { findPeriod, findUnit, ideaOf, isBreak, isIdle, isSmall, once } from './vocabulary';

export interface Label {
  /** The ideas of each thing that it names: "Poids net / brut" names two. */
  parts: string[][];
  units: UnitId[];
  period: Period | null;
  axes: Axis[];
}

export interface Naming {
  attribute: Attribute;
  via: 'names' | 'unlessFuel' | 'under';
}

export function ideasIn(tokens: readonly Token[]): string[] {
  const words = tokens.filter((token) => token.kind !== 'sign' && !isSmall(token));
  // "Hors tout" is idle, but "hors emballage" is not.
  const telling = words.filter(
    (token, at) => !isIdle(token) && !(token.text === 'hor' && isIdle(words[at + 1])),
  );
  return (telling.length > 0 ? telling : words).map((token) => ideaOf(token.text));
}

export function keyOf(ideas: readonly string[]): string {
  return [...new Set(ideas)].sort().join(' ');
}

function takeApart(text: string): Omit<Label, 'parts'> & { words: Token[] } {
  const tokens = tokenize(text);
  const label: ReturnType<typeof takeApart> = { words: [], units: [], period: null, axes: [] };
  for (let at = 0; at < tokens.length;) {
    const axes = findAxisOrder(tokens, at);
    const period = axes ? null : findPeriod(tokens, at);
    const unit = axes || period || at === 0 ? null : findUnit(tokens, at);
    if (axes) label.axes = axes.meanings;
    else if (period) label.period = period.meanings[0] ?? null;
    else if (unit) label.units.push(...unit.meanings);
    else label.words.push(tokens[at] as Token);
    at = (axes ?? period ?? unit)?.to ?? at + 1;
  }
  return label;
}

export function keysOf(spellings: Spellings | undefined): string[] {
  const keys = (spellings ?? '')
    .split(',')
    .map((name) => keyOf(ideasIn(takeApart(name.trim()).words)));
  return keys.filter(Boolean);
}

const index = once(() => {
  const namings = new Map<string, Naming[]>();
  // Attributes share their broad labels, which are long: each is taken apart once.
  const keysByName = new Map<string, string[]>();
  for (const attribute of ATTRIBUTES) {
    const { label, names = '', under = '' } = attribute;
    const lists = {
      names: `${label.fr}, ${label.ar}, ${names}, ${attribute.type === 'count' ? attribute.nouns : ''}`,
      unlessFuel: attribute.type === 'number' ? (attribute.unlessFuel ?? '') : '',
      under,
    };
    for (const via of ['names', 'unlessFuel', 'under'] as const) {
      const keys = lists[via].split(',').flatMap((name) => {
        if (!keysByName.has(name)) keysByName.set(name, keysOf(name));
        return keysByName.get(name) ?? [];
      });
      for (const key of new Set(keys))
        namings.set(key, [...(namings.get(key) ?? []), { attribute, via }]);
    }
  }
  return namings;
});

/** What these ideas name. "min" and "max" can be added to the name of any range. */
export function namingsOf(ideas: readonly string[]): Naming[] {
  const unbounded = ideas.filter((idea) => idea !== 'min' && idea !== 'max');
  const ranges = unbounded.length < ideas.length ? (index().get(keyOf(unbounded)) ?? []) : [];
  return [
    ...(index().get(keyOf(ideas)) ?? []),
    ...ranges.filter(({ attribute }) => attribute.type === 'range'),
  ];
}

/** "Tension / Fréquence", or "Poids net / brut", whose second part borrows the first one's head. */
function partsOf(words: readonly Token[]): string[][] | null {
  const groups: Token[][] = [[]];
  for (const token of words) {
    if (isBreak(token) && token.text !== '(' && token.text !== ')') groups.push([]);
    else groups.at(-1)?.push(token);
  }
  const written = groups.map(ideasIn).filter((ideas) => ideas.length > 0);
  const head = written[0]?.slice(0, 1) ?? [];
  const parts = written.map((ideas) =>
    [[...head, ...ideas], ideas].find((tried) => namingsOf(tried).length > 0),
  );
  return parts.every((part) => part !== undefined) ? parts : null;
}

/** A lone letter is left alone: "W" may be a width, and "A" a mark on a drawing. */
function withSubject(text: string): string {
  const tokens = tokenize(text);
  const unit = text.length > 1 ? findUnit(tokens, 0) : null;
  const [id] = unit?.to === tokens.length ? unit.meanings : [];
  const subject = id && MEASURED_BY[UNITS[id].quantity];
  return subject ? `${subject} (${text})` : text;
}

export function readLabel(text: string): Label {
  const { words, ...label } = takeApart(withSubject(text));
  const whole = ideasIn(words);
  const parts = namingsOf(whole).length > 0 ? null : partsOf(words);
  return { ...label, parts: parts?.length ? parts : [whole] };
}

export function namedBy(label: Label): Naming[] {
  return label.parts.flatMap(namingsOf);
}
