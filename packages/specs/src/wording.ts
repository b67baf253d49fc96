/** Writes facts the same way whichever supplier gave them. */
import { hasArabicLetters, isolateLtr, type Language } from '@tajhiz/rules';
import type {
  Attribute,
  ChoiceAttribute,
  Facts,
  MeasuredAttribute,
  RangeAttribute,
  Wording,
} from './dictionary/types';
import { PERIODS, UNITS, type UnitId } from './dictionary/units';
import { choicesIn } from './reading/sheet';

const WORDS = {
  yes: { fr: 'Oui', ar: 'نعم' },
  no: { fr: 'Non', ar: 'لا' },
  to: { fr: 'à', ar: 'إلى' },
  max: { fr: 'jusqu’à', ar: 'حتى' },
  min: { fr: 'min.', ar: 'أدنى' },
} satisfies Record<string, Wording>;

/** What a value below one is written in. */
const SMALLER: Partial<Record<UnitId, UnitId>> = { L: 'cl', kg: 'g' };

export function spellNumber(value: number): string {
  const [whole = '', fraction] = String(Math.round(value * 1000) / 1000).split('.');
  // Millimetres of four digits are written solid, as on a drawing.
  const grouped = Math.abs(value) < 10_000 ? whole : whole.replace(/\B(?=(\d{3})+$)/g, '\u00a0');
  return fraction ? `${grouped},${fraction}` : grouped;
}

/** Keeps figures and codes in their own order when the text around them is Arabic. */
export function inOwnOrder(text: string, language: Language): string {
  return language === 'ar' && !hasArabicLetters(text) ? isolateLtr(text) : text;
}

function readableUnit(unit: UnitId, value: number): UnitId {
  if (unit === 'W') return value >= 1000 && value % 10 === 0 ? 'kW' : unit;
  return value < 1 ? (SMALLER[unit] ?? unit) : unit;
}

export function spellMeasure(attribute: MeasuredAttribute, value: number): string {
  if (attribute.type === 'count') return spellNumber(value);
  const unit = UNITS[readableUnit(attribute.unit, value)];
  const figure = spellNumber((value * UNITS[attribute.unit].size) / unit.size);
  return `${figure}\u00a0${unit.symbol}${attribute.per ? PERIODS[attribute.per].symbol.replace(' ', '\u00a0') : ''}`;
}

function spellRange(attribute: RangeAttribute, facts: Facts, language: Language): string | null {
  const [min, max] = [facts[attribute.ends.min], facts[attribute.ends.max]];
  const end = (value: number): string =>
    `${value > 0 && Number(min) <= 0 ? '+' : ''}${spellMeasure(attribute, value)}`;
  if (typeof min === 'number' && typeof max === 'number') {
    return `${inOwnOrder(spellNumber(min), language)} ${WORDS.to[language]} ${inOwnOrder(end(max), language)}`;
  }
  if (typeof max === 'number') return `${WORDS.max[language]} ${inOwnOrder(end(max), language)}`;
  return typeof min === 'number'
    ? `${WORDS.min[language]} ${inOwnOrder(spellMeasure(attribute, min), language)}`
    : null;
}

export function spellChoices(
  attribute: ChoiceAttribute,
  values: readonly string[],
  language: Language,
  brief = false,
): string {
  return attribute.choices
    .filter(({ value }) => values.includes(String(value)))
    .map(({ label, short }) => inOwnOrder(((brief && short) || label)[language], language))
    .map((text, at) => (at > 0 ? text.toLowerCase() : text))
    .join(language === 'ar' ? '، ' : ', ');
}

/** An attribute's value as the table shows it, or null when it is not stated. */
export function spellValue(attribute: Attribute, facts: Facts, language: Language): string | null {
  if (attribute.type === 'range') return spellRange(attribute, facts, language);
  const fact = facts[attribute.id];
  if (fact === undefined) return null;
  switch (attribute.type) {
    case 'choice':
      return spellChoices(attribute, choicesIn(fact), language) || null;
    case 'flag':
      return WORDS[fact ? 'yes' : 'no'][language];
    case 'text':
      return inOwnOrder(String(fact), language);
    default:
      return inOwnOrder(spellMeasure(attribute, Number(fact)), language);
  }
}

/** The value where no label stands beside it: "6 niveaux", "mono", "Ø 270 mm". */
export function spellAlone(attribute: Attribute, facts: Facts, language: Language): string | null {
  const fact = facts[attribute.id];
  const value = spellValue(attribute, facts, language);
  if (value === null) return null;
  if (attribute.type === 'choice') return spellChoices(attribute, choicesIn(fact), language, true);
  if (attribute.type === 'flag') return fact ? attribute.label[language] : null;
  if (attribute.type === 'count') {
    const [one, several, heading] = attribute.counted;
    return language === 'ar'
      ? `${heading}\u00a0${value}`
      : `${value}\u00a0${Number(fact) > 1 ? several : one}`;
  }
  if (attribute.type !== 'number' || !attribute.mark) return value;
  return inOwnOrder(`${attribute.mark}\u00a0${spellMeasure(attribute, Number(fact))}`, language);
}
