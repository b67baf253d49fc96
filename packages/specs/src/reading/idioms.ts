/** The trade's shorthand for trays and for wiring, which no general rule covers. */
import { attributeOf } from '../dictionary/attributes';
import type { ChoiceAttribute, CountAttribute } from '../dictionary/types';
import { SUPPLIED } from '../dictionary/words';
import { mentionsOf, type Mention } from './choices';
import { believable, type Claim, type Row } from './claims';
import { ideasIn, keysOf, namingsOf } from './label';
import { meaningsOf, span, tokenize, type Token } from './tokens';
import { findUnit, isSmall, once, wordTest } from './vocabulary';

export const isTrayWord = wordTest(
  'niveau, niv, étage, plaque, grille, bac, plateau, platine, glissière, format, euronorme, pâtissière, مستوى, مستويات, صينية, صواني, رفوف, مقاس',
);
/** Smaller pans stand side by side, so their number says nothing of the levels. */
const LEVEL_FORMATS = new Set<unknown>(['GN 2/3', 'GN 1/1', 'GN 2/1', '600×400']);

/** The count in "6 x GN 1/1", "4 plaques 600×400" or "GN 1/1 x 6". */
export function readLevels(tokens: readonly Token[], { choices, from, to }: Mention): Claim[] {
  if (!LEVEL_FORMATS.has(choices[0]?.value)) return [];
  let at = from - 1;
  const leads = (token: Token | undefined): boolean =>
    token?.text === 'x' || token?.text === '(' || isTrayWord(token) || isSmall(token);
  while (leads(tokens[at])) at--;
  const trailing =
    tokens[at]?.kind !== 'number' && tokens[to]?.text === 'x' && tokens.length === to + 2;
  const count = tokens[trailing ? to + 1 : at];
  // "6/10 GN 1/1" and "6 à 10 GN 1/1" give no one count.
  const isShared =
    !trailing &&
    tokens[at - 2]?.kind === 'number' &&
    tokens[at - 1]?.text !== ',' &&
    !/^\d\/\d$/.test(
      tokens
        .slice(Math.max(0, at - 4), at - 1)
        .map((token) => token.text)
        .join(''),
    );
  const value =
    count?.kind === 'number'
      ? believable(attributeOf('levels') as CountAttribute, meaningsOf(count), null)
      : null;
  if (value === null || isShared) return [];
  return [{ fact: 'levels', value, covers: trailing ? span(to, to + 2) : span(at, from) }];
}

/** "6" under "Capacité GN 1/1". */
export function readTraysInLabel(key: string, [count, ...more]: readonly Token[]): Claim[] {
  if (count?.kind !== 'number' || more.length > 0 || !/\d/.test(key)) return [];
  const words = tokenize(key);
  const [tray] = mentionsOf(attributeOf('trayFormat') as ChoiceAttribute, words);
  if (!tray?.choices[0]) return [];
  const ideas = ideasIn([...words.slice(0, tray.from), ...words.slice(tray.to)]);
  const [levels] = readLevels([count], { ...tray, from: 1, to: 1 });
  if (!levels || !namingsOf(ideas).some(({ attribute }) => attribute === tray.attribute)) return [];
  return [levels, { fact: tray.attribute.id, value: tray.choices[0].value, covers: [] }];
}

const isSupplied = wordTest(SUPPLIED);
const suppliedLabels = once(() => keysOf(SUPPLIED));
const isLooseTray = wordTest('grille, plaque, plateau, bac');

/** "3 grilles GN 1/1 fournies" counts what is in the box, and neither levels nor tanks. */
export function countsAccessories({ label, tokens }: Row): boolean {
  const inLabel = label.parts.flat().some((idea) => suppliedLabels().includes(idea));
  const isCounted = (token: Token, at: number): boolean =>
    token.kind === 'number' && isLooseTray(tokens[at + 1]);
  return tokens.some(isCounted) && (inLabel || tokens.some(isSupplied));
}

const isNeutral = wordTest('n, nac, neutre');
const isWiring = wordTest('n, nac, neutre, t, e, pe, terre, ac, ca');

/** The phases in "3 x 400 V" and in "400/3/50". */
export function findPhaseCount(tokens: readonly Token[]): number | null {
  const at = tokens.findIndex((token, index) => {
    if (token.text !== '1' && token.text !== '3') return false;
    const [before, next] = [tokens[index - 1], tokens[index + 1]];
    const isVolts = (number: number): boolean =>
      /^(2[234]0|380|400|415)$/.test(tokens[number]?.text ?? '');
    if (next?.text === 'x') return isVolts(index + 2) && before?.text !== '/';
    const followsVolts = isVolts(index - 2) || findUnit(tokens, index - 2)?.meanings[0] === 'V';
    return /^[-/]$/.test(before?.text ?? '') && followsVolts && (!next || /^[-/]$/.test(next.text));
  });
  return at < 0 ? null : at;
}

/** "230V/400/50Hz" offers two supplies, though only one has its unit. */
export function namesBothSupplies(tokens: readonly Token[]): boolean {
  const volts = tokens.filter((_, at) => (findUnit(tokens, at + 1)?.meanings[0] ?? 'V') === 'V');
  return [/^2[234]0$/, /^(380|400|415)$/].every((supply) =>
    volts.some(({ text }) => supply.test(text)),
  );
}

/** The "+N+T" or "~" that trails the phases. Only the neutral tells an installer anything. */
export function readWiring(tokens: readonly Token[], phases: Claim): Claim[] {
  const covers = [...phases.covers];
  tokens.forEach((token, at) => {
    const trails =
      at > (phases.covers[0] ?? 0) &&
      (covers.includes(at - 1) || /^[+/]$/.test(tokens[at - 1]?.text ?? ''));
    if (
      (trails && isWiring(token)) ||
      (token.text === '~' && tokens[at + 1]?.kind !== 'number') ||
      (token.text === '~' && covers.includes(at - 1))
    )
      covers.push(at);
  });
  const needsNeutral = phases.value === 3 && covers.some((at) => isNeutral(tokens[at]));
  return [
    { ...phases, covers },
    ...(needsNeutral ? [{ fact: 'neutral', value: true, covers: [] }] : []),
  ];
}
