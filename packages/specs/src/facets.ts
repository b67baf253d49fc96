/** A filter is a token: `levels:6`, `gasType:butane`, or the band `widthMm:600~800`. */
import type { Language } from '@tajhiz/rules';
import { derivedFrom } from './derived';
import { ATTRIBUTES, attributeOf, factIdsOf, findAttribute } from './dictionary/attributes';
import { familyOf, type FamilyId } from './dictionary/families';
import type { Attribute, Fact, Facts, MeasuredAttribute } from './dictionary/types';
import { choicesIn } from './reading/sheet';
import { inOwnOrder, spellChoices, spellMeasure, spellValue } from './wording';

/** A number without bands would give one option for each product. */
function isFacet(attribute: Attribute): boolean {
  const isContinuous = attribute.type === 'number' || attribute.type === 'range';
  return isContinuous ? Boolean(attribute.bands ?? attribute.listed) : attribute.type !== 'text';
}

function bandOf(bands: readonly number[], value: number): string {
  const above = bands.findIndex((cut) => value < cut);
  return above < 0 ? `${bands.at(-1)}~` : `${bands[above - 1] ?? ''}~${bands[above]}`;
}

function optionsOf(attribute: Attribute, fact: Fact): string[] {
  return 'bands' in attribute && attribute.bands
    ? [bandOf(attribute.bands, Number(fact))]
    : choicesIn(fact);
}

/** A range is filtered by its upper end. */
const FACET_OF_FACT = new Map(
  ATTRIBUTES.filter(isFacet).map((attribute) => [factIdsOf(attribute).at(-1), attribute]),
);

export function facetTokens(facts: Facts): string[] {
  const tokens = [];
  // A fact is derived only where it is not stated.
  for (const [id, fact] of [...Object.entries(facts), ...Object.entries(derivedFrom(facts))]) {
    const attribute = FACET_OF_FACT.get(id);
    if (!attribute) continue;
    for (const option of optionsOf(attribute, fact)) tokens.push(`${attribute.id}:${option}`);
  }
  return tokens;
}

/** The attributes that a family is filtered by, the most telling first. */
export function facetIdsOf(family: FamilyId | null): string[] {
  const { key, rest } = familyOf(family);
  const ids = [...key.flatMap((slot) => slot), ...rest];
  const facets = [...new Set(ids)].map(attributeOf).filter(isFacet);
  // Few products of most families burn gas, so its filters come last.
  const isGas = ({ onlyWith }: Attribute): number => Number(onlyWith === 'gas');
  return facets.sort((a, b) => isGas(a) - isGas(b)).map(({ id }) => id);
}

function parse(token: string): { attribute: Attribute; option: string } | null {
  const [, id = '', option = ''] = /^(\w+):(.{1,30})$/.exec(token) ?? [];
  const attribute = findAttribute(id);
  return attribute && isFacet(attribute) ? { attribute, option } : null;
}

/** Tokens by attribute: a product needs one token of each list. Unknown attributes are dropped. */
export function groupFacetTokens(tokens: readonly string[]): Record<string, string[]> {
  const groups: Record<string, string[]> = {};
  for (const token of new Set(tokens)) {
    const id = parse(token)?.attribute.id;
    if (id) (groups[id] ??= []).push(token);
  }
  return groups;
}

const BAND_WORDS = {
  fr: { below: 'Moins de #', from: '# et plus', to: 'à' },
  ar: { below: 'أقل من #', from: '# فأكثر', to: 'إلى' },
};

function spellBand(attribute: MeasuredAttribute, option: string, language: Language): string {
  const words = BAND_WORDS[language];
  const [from = '', to = ''] = option.split('~');
  const end = (value: number): string => inOwnOrder(spellMeasure(attribute, value), language);
  if (from === '') return words.below.replace('#', end(Number(to)));
  if (to === '') return words.from.replace('#', end(Number(from)));
  // A band stops short of its upper cut, which for whole numbers can be said exactly.
  const isWhole = attribute.type === 'count' || attribute.unit === 'mm';
  return `${end(Number(from))} ${words.to} ${end(Number(to) - (isWhole ? 1 : 0))}`;
}

export interface FacetOption {
  attributeId: string;
  label: string;
  /** Where it stands among the attribute's options. */
  rank: number;
}

export function describeFacetToken(token: string, language: Language): FacetOption | null {
  const parsed = parse(token);
  if (!parsed) return null;
  const { attribute, option } = parsed;
  const described = (label: string | null, rank: number): FacetOption | null =>
    label && !Number.isNaN(rank) ? { attributeId: attribute.id, label, rank } : null;
  if (attribute.type === 'choice') {
    return described(
      spellChoices(attribute, [option], language),
      attribute.choices.findIndex(({ value }) => String(value) === option),
    );
  }
  if (!('within' in attribute))
    return described(
      spellValue(attribute, { [attribute.id]: option === 'true' }, language),
      option === 'true' ? 0 : 1,
    );
  if (attribute.bands)
    return described(
      spellBand(attribute, option, language),
      option.startsWith('~') ? -Infinity : parseFloat(option),
    );
  return described(inOwnOrder(spellMeasure(attribute, Number(option)), language), Number(option));
}

export function describeFacet(
  id: string,
  language: Language,
): { label: string; help: string | null } | null {
  const attribute = findAttribute(id);
  if (!attribute) return null;
  const bound = attribute.type !== 'range' ? '' : language === 'fr' ? ' max.' : ' القصوى';
  return { label: attribute.label[language] + bound, help: attribute.help?.[language] ?? null };
}
