/** Lets a search for "220v" or "2 bacs" find a product however its sheet spells them. */
import { remembered } from '@tajhiz/rules';
import { attributeOf, findAttribute } from './dictionary/attributes';
import type { ChoiceAttribute, Facts, NumberAttribute } from './dictionary/types';
import { UNITS, type UnitId } from './dictionary/units';
import { mentionsOf } from './reading/choices';
import { figuresIn, quantityOf, type Figure } from './reading/figures';
import { span, tokenize } from './reading/tokens';

const LONGEST_QUERY = 200;
/** Choices that buyers type and suppliers write in shorthand. Others are ordinary words. */
const SPELLED_CHOICES = ['phases', 'trayFormat'] as const;

const plainToken = remembered((text: string) =>
  text
    .toLowerCase()
    .replace('.', 'p')
    .replace(/[^a-z0-9]/g, ''),
);

function tokenOf(name: string, value: unknown): string {
  return plainToken(`${name}${String(value)}`);
}

function measureToken(unit: UnitId, value: number): string {
  const { quantity, size } = UNITS[unit];
  const { nominal = [] } = attributeOf('supplyV') as NumberAttribute;
  const supply = unit === 'V' ? nominal.find(([from, to]) => value >= from && value <= to) : null;
  return tokenOf(quantity, supply?.[2] ?? Math.round(value * size * 1000) / 1000);
}

/** What a product is found by. A token says "600 litres", and not of what. */
export function measureTokens(facts: Facts): string[] {
  const tokens = new Set<string>();
  for (const [id, fact] of Object.entries(facts)) {
    const attribute = findAttribute(id);
    if (attribute?.type === 'number') tokens.add(measureToken(attribute.unit, Number(fact)));
    else if (attribute?.type === 'count') tokens.add(tokenOf(quantityOf(attribute), fact));
    else if (SPELLED_CHOICES.some((spelled) => spelled === id)) tokens.add(tokenOf(id, fact));
  }
  return [...tokens];
}

function tokenOfFigure({ terms, quantity }: Figure): string | null {
  if (quantity === null || quantity === 'temperature') return null;
  const tokens = terms.flatMap(({ meanings, unit }) =>
    meanings.map((value) => (unit ? measureToken(unit, value) : tokenOf(quantity, value))),
  );
  return new Set(tokens).size === 1 ? (tokens[0] ?? null) : null;
}

export interface QueryMeasures {
  /** The query without its measures. */
  rest: string;
  measures: { typed: string; token: string }[];
}

export function readQueryMeasures(query: string): QueryMeasures {
  const tokens = query.length > LONGEST_QUERY ? [] : tokenize(query);
  const mentions = SPELLED_CHOICES.flatMap((id) =>
    mentionsOf(attributeOf(id) as ChoiceAttribute, tokens),
  )
    // A "poubelle de tri" sorts waste.
    .filter(({ from }) => tokens[from]?.text !== 'tri' || tokens[from - 1]?.text !== 'de');
  const taken = new Set(mentions.flatMap(({ from, to }) => span(from, to)));
  const figures = figuresIn(
    { label: { parts: [], units: [], period: null, axes: [] }, tokens },
    taken,
  );
  const found = [
    ...mentions.map(({ attribute, choices, from, to }) => ({
      from,
      to,
      token: tokenOf(attribute.id, choices[0]?.value),
    })),
    ...figures.map((figure) => ({
      from: figure.from,
      to: figure.to,
      token: tokenOfFigure(figure),
    })),
  ].sort((a, b) => a.from - b.from);

  const measures: QueryMeasures['measures'] = [];
  let rest = '';
  let cursor = 0;
  for (const { from, to, token } of found) {
    const [start = 0, end = 0] = [tokens[from]?.start, tokens[to - 1]?.end];
    // The "5V" of the model code "C5V" or "FM-600L" is no measure.
    const standsApart = !/[\w-]$/.test(query.slice(0, start)) && !/^[\w-]/.test(query.slice(end));
    if (token === null || start < cursor || !standsApart) continue;
    measures.push({ typed: query.slice(start, end), token });
    rest += `${query.slice(cursor, start)} `;
    cursor = end;
  }
  return { rest: `${rest}${query.slice(cursor)}`.replace(/\s+/g, ' ').trim(), measures };
}
