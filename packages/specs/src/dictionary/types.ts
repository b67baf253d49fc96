import type { Language } from '@tajhiz/rules';
import type { Period, UnitId } from './units';

export interface SpecPair {
  key: string;
  value: string;
}
export type Fact = number | string | boolean;
export type Facts = Record<string, Fact>;
export type Wording = Record<Language, string>;

/** Ways to write one thing, separated by commas. Case, accents and plurals do not matter. */
export type Spellings = string;

export const GROUPS = {
  performance: { fr: 'Capacité et rendement', ar: 'السعة والمردود' },
  features: { fr: 'Équipement', ar: 'التجهيزات' },
  cold: { fr: 'Froid', ar: 'التبريد' },
  energy: { fr: 'Énergie', ar: 'الطاقة' },
  water: { fr: 'Eau', ar: 'الماء' },
  size: { fr: 'Dimensions et poids', ar: 'الأبعاد والوزن' },
  build: { fr: 'Fabrication', ar: 'الصنع' },
  use: { fr: 'Utilisation', ar: 'الاستعمال' },
  packing: { fr: 'Conditionnement', ar: 'التعبئة' },
} satisfies Record<string, Wording>;
type GroupId = keyof typeof GROUPS;

interface Described {
  id: string;
  label: Wording;
  help?: Wording;
  group: GroupId;
  /** Suppliers' labels for it, besides its own two. Word order and small words do not matter. */
  names?: Spellings;
  /** Broader labels under which a value may state it, by its unit or by name. */
  under?: Spellings;
  /** What is read under a broader label counts only beside one of these facts. */
  alongside?: readonly string[];
  /** It is a key value only for equipment that runs on this. */
  onlyWith?: 'gas' | 'electric';
}

interface Measured extends Described {
  per?: Period;
  /** What is believable, in the attribute's unit. Anything else is left as written. */
  within: readonly [number, number];
  /** Where a filter cuts the values. */
  bands?: readonly number[];
  /** It has few values, so a filter lists each. Counts always are. */
  listed?: boolean;
}

export interface NumberAttribute extends Measured {
  type: 'number';
  unit: UnitId;
  /** Labels that mean it only while nothing on the sheet burns fuel. */
  unlessFuel?: Spellings;
  /** Values that stand for a whole interval: `[from, to, value]`. */
  nominal?: readonly (readonly [number, number, number])[];
  /** The count that "2 × 8 L" also states, while one of them is no larger than `upTo`. */
  times?: { count: string; upTo: number };
  /** What tells it from other lengths on a card, which has no labels. */
  mark?: string;
}

export interface CountAttribute extends Measured {
  type: 'count';
  /** What is counted, as in "4 feux". */
  nouns: Spellings;
  /** How a card says it: the French singular and plural, and an Arabic heading. */
  counted: readonly [string, string, string];
}

export interface RangeAttribute extends Measured {
  type: 'range';
  unit: UnitId;
  ends: { min: string; max: string };
  /** Under these labels, a maximum between these values may be something else's. */
  mistakable?: { under: Spellings; max: readonly [number, number] };
}

export interface Choice {
  value: string | number;
  label: Wording;
  /** For a card, where the label is too long. */
  short?: Wording;
  names?: Spellings;
}

export interface ChoiceAttribute extends Described {
  type: 'choice';
  choices: readonly Choice[];
  /** Several choices can hold, and the fact joins them with `+`. Only `either` allows "A or B". */
  many?: 'together' | 'either';
  /** Its value is written after that attribute's, when both are stated. */
  follows?: string;
}

interface PlainAttribute extends Described {
  type: 'flag' | 'text';
}

export type MeasuredAttribute = NumberAttribute | CountAttribute | RangeAttribute;
export type Attribute = MeasuredAttribute | ChoiceAttribute | PlainAttribute;
/** An attribute as the dictionary writes it, under its id. */
export type Entry<Kind = Attribute> = Kind extends unknown ? Omit<Kind, 'id'> : never;

export function choice(value: string | number, fr: string, ar: string, names?: Spellings): Choice {
  return { value, label: { fr, ar }, names };
}

/** A choice that is written alike in both languages. */
export function code(value: string, names?: Spellings): Choice {
  return choice(value, value, value, names);
}
