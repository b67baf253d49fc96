/** Gives each figure of a value the words that speak of it. */
import type { Figure } from './figures';
import { span, type Token } from './tokens';
import { findUnit, isBreak, isHedge, isQualifier, isSmall } from './vocabulary';

export interface Context {
  figure: Figure;
  before: number[];
  after: number[];
}

interface Item {
  /** Runs of words, with a figure between each two. */
  runs: number[][];
  figures: Figure[];
  bracketed: boolean;
}

function itemsOf(
  tokens: readonly Token[],
  figures: readonly Figure[],
  taken: ReadonlySet<number>,
): Item[] {
  const starts = new Map(figures.map((figure) => [figure.from, figure]));
  const items: Item[] = [{ runs: [[]], figures: [], bracketed: false }];
  for (let at = 0; at < tokens.length; at++) {
    const token = tokens[at] as Token;
    const item = items.at(-1) as Item;
    const figure = starts.get(at);
    const isSign = '+-'.includes(token.text) && starts.get(at + 1)?.quantity === 'temperature';
    if (figure) {
      item.figures.push(figure);
      item.runs.push([]);
      at = figure.to - 1;
    } else if (taken.has(at) || isSign) {
      continue;
    } else if (isBreak(token)) {
      items.push({ runs: [[]], figures: [], bracketed: token.text === '(' });
    } else if (token.kind === 'sign' ? !':=~'.includes(token.text) : !isSmall(token)) {
      item.runs.at(-1)?.push(at);
    }
  }
  return items;
}

/** The "/m²" of "80 g/m²" and the "(x2)" of "3 kW (x2)" change what the figure before them is. */
function rescales({ runs: [opening = []], figures }: Item, tokens: readonly Token[]): boolean {
  const [first = -1] = opening;
  if (figures.some((figure) => figure.quantity !== null)) return false;
  if (tokens[first]?.text === 'x') return opening.length === 1;
  return tokens[first - 1]?.text === '/' && findUnit(tokens, first) !== null;
}

export function contextsOf(
  tokens: readonly Token[],
  figures: readonly Figure[],
  taken: ReadonlySet<number>,
): Context[] {
  const contexts: Context[] = [];
  let lead: number[] = [];
  for (const item of itemsOf(tokens, figures, taken)) {
    const { runs, figures: own, bracketed } = item;
    const [opening = []] = runs;
    if (contexts.length > 0 && rescales(item, tokens)) {
      contexts.at(-1)?.before.push(...opening);
      continue;
    }
    if (own.length === 0) {
      const qualifies =
        bracketed ||
        opening.length === 1 ||
        opening.some((at) => isHedge(tokens[at]) || isQualifier(tokens[at]));
      if (contexts.length === 0) lead.push(...opening);
      else if (qualifies) contexts.at(-1)?.after.push(...opening);
      continue;
    }
    // "net 58 kg brut 65 kg" names before each figure, and "58 kg net 65 kg brut" after.
    const namesBefore = opening.length > 0;
    own.forEach((figure, at) => {
      const strays = own.filter((other) => other !== figure && other.quantity === null);
      const before = [...lead, ...(namesBefore ? (runs[at] ?? []) : [])];
      const after = !namesBefore || at === own.length - 1 ? [...(runs[at + 1] ?? [])] : [];
      for (const stray of strays)
        (stray.from < figure.from ? before : after).push(...span(stray.from, stray.to));
      // In "2 cuves de 8 L" the litres are those of a tank.
      const counted = own[at - 1];
      if (counted?.quantity && counted.terms[0].unit === null)
        before.push(...span(counted.from + 1, counted.to));
      contexts.push({ figure, before, after });
    });
    lead = [];
  }
  return contexts;
}
