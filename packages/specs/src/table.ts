/** Lays a product's rows out for reading. Whatever the supplier wrote appears exactly once. */
import type { Language } from '@tajhiz/rules';
import { derivedFrom, energiesOf } from './derived';
import { ATTRIBUTES, attributeOf, factIdsOf } from './dictionary/attributes';
import { familyOf, type FamilyId } from './dictionary/families';
import {
  GROUPS,
  type Attribute,
  type Facts,
  type SpecPair,
  type Wording,
} from './dictionary/types';
import { readSheet, type ReadPair } from './reading/sheet';
import { inOwnOrder, spellValue } from './wording';

export interface SpecLine {
  id: string;
  label: string;
  /** Null when the supplier does not state it. */
  value: string | null;
  /** What else the supplier wrote beside the value. */
  remark: string | null;
  help: string | null;
  calculated: boolean;
  /** Figures are set in a monospaced face, and words are not. */
  isFigure: boolean;
}

export interface SpecSection {
  /** `key`, a group, or `written` for the rows that were not understood. */
  id: string;
  title: string;
  lines: SpecLine[];
}

export interface SpecSheet {
  facts: Facts;
  sections: SpecSection[];
}

const TITLES = {
  key: { fr: 'L’essentiel', ar: 'الأساسيات' },
  written: { fr: 'Autres indications du fournisseur', ar: 'معلومات أخرى من المورد' },
  ...GROUPS,
} satisfies Record<string, Wording>;
type SectionId = keyof typeof TITLES;

export function isStated(attribute: Attribute, facts: Facts): boolean {
  return factIdsOf(attribute).some((id) => id in facts);
}

/** The family's key attributes that apply: an electric fryer is not asked for its gas. */
export function keyAttributes(facts: Facts, family: FamilyId | null): Attribute[] {
  const energies = energiesOf(facts);
  return familyOf(family).key.flatMap((slot) => {
    const [first, ...others] = (typeof slot === 'string' ? [slot] : slot).map(attributeOf);
    const stated = [first, ...others].find((attribute) => attribute && isStated(attribute, facts));
    const applies =
      !first?.onlyWith || (energies.length > 0 ? energies : ['electric']).includes(first.onlyWith);
    return stated ?? (applies && first ? first : []);
  });
}

/** Key attributes first, then the others by group, each in the family's order. */
export function arrange(
  key: readonly Attribute[],
  family: FamilyId | null,
): [SectionId, Attribute[]][] {
  const sections = new Map<SectionId, Attribute[]>([['key', [...key]]]);
  for (const attribute of new Set([...familyOf(family).rest.map(attributeOf), ...ATTRIBUTES])) {
    if (key.includes(attribute)) continue;
    sections.set(attribute.group, [...(sections.get(attribute.group) ?? []), attribute]);
  }
  return [...sections];
}

export function sectionTitle(id: SectionId, language: Language): string {
  return TITLES[id][language];
}

/** A row's remark goes under the first attribute that it gave. */
function remarkFor(
  attribute: Attribute,
  pairs: readonly ReadPair[],
  language: Language,
): string | null {
  const ids = factIdsOf(attribute);
  const remarks = pairs
    .filter((pair) => pair.remark && ids.includes(pair.factIds[0] ?? ''))
    .map((pair) => inOwnOrder(pair.remark, language));
  return [...new Set(remarks)].join(' · ') || null;
}

/** "Verre et acier laqué" says more than its choices do, and cannot be cut in two. */
function richerWording(
  attribute: Attribute,
  pairs: readonly ReadPair[],
  language: Language,
): string | null {
  const [pair, another] = pairs.filter(({ factIds }) => factIds.includes(attribute.id));
  const isRicher =
    attribute.type === 'choice' && pair?.remark && pair.factIds.length === 1 && !another;
  return isRicher ? inOwnOrder(pair.value.trim(), language) : null;
}

interface Described {
  facts: Facts;
  lineOf: (attribute: Attribute) => SpecLine;
  written: SpecLine[];
}

export function describeSheet(
  specs: readonly SpecPair[],
  family: FamilyId | null,
  language: Language,
): Described {
  const { facts, pairs } = readSheet(specs);
  const derived = familyOf(family).needs === 'power' ? derivedFrom(facts) : {};
  const known = { ...derived, ...facts };
  const unread = pairs.filter(
    (pair) => pair.factIds.length === 0 && `${pair.key}${pair.value}`.trim(),
  );
  const distinct = new Map(
    unread.map((pair) => [`${pair.key.trim()}\n${pair.value.trim()}`, pair]),
  );
  return {
    facts: known,
    lineOf: (attribute) => {
      const spelled = spellValue(attribute, known, language);
      const whole = richerWording(attribute, pairs, language);
      // In Arabic the choice is translated, and the supplier's own words follow it.
      const value = (language === 'fr' && whole) || spelled;
      return {
        id: attribute.id,
        label: attribute.label[language],
        value,
        remark:
          whole === null ? remarkFor(attribute, pairs, language) : whole === value ? null : whole,
        help: attribute.help?.[language] ?? null,
        calculated: attribute.id === 'currentA' && 'currentA' in derived,
        isFigure: attribute.type !== 'text' && value === spelled && /\d/.test(value ?? ''),
      };
    },
    written: [...distinct.values()].map(({ key, value }, at) => ({
      id: `written${at}`,
      label: inOwnOrder(key.trim(), language),
      value: value.trim() ? inOwnOrder(value.trim(), language) : null,
      remark: null,
      help: null,
      calculated: false,
      isFigure: false,
    })),
  };
}

/** "230 V" and "Monophasé" read as one value. */
function joinFollowers(attributes: readonly Attribute[], lines: SpecLine[]): SpecLine[] {
  const joined = new Map(lines.map((line) => [line.id, line]));
  for (const attribute of attributes) {
    const leader = attribute.type === 'choice' ? joined.get(attribute.follows ?? '') : undefined;
    const follower = joined.get(attribute.id);
    // With neither stated, one "not stated" says it all.
    if (!leader || !follower || (leader.value === null) !== (follower.value === null)) continue;
    joined.set(leader.id, {
      ...leader,
      value: leader.value && `${leader.value} ${follower.value?.toLowerCase()}`,
      remark: [leader.remark, follower.remark].filter(Boolean).join(' · ') || null,
    });
    joined.delete(follower.id);
  }
  return [...joined.values()];
}

export function layOutSheet(
  specs: readonly SpecPair[],
  family: FamilyId | null,
  language: Language,
): SpecSheet {
  const { facts, lineOf, written } = describeSheet(specs, family, language);
  const sections = arrange(keyAttributes(facts, family), family).map(([id, attributes]) => {
    const shown = attributes.filter((attribute) => id === 'key' || isStated(attribute, facts));
    return {
      id,
      title: sectionTitle(id, language),
      lines: joinFollowers(shown, shown.map(lineOf)),
    };
  });
  sections.push({ id: 'written', title: sectionTitle('written', language), lines: written });
  return { facts, sections: sections.filter((section) => section.lines.length > 0) };
}
