import { remembered, withoutDirectionMarks } from '@tajhiz/rules';
import { findAttribute } from '../dictionary/attributes';
import type { Attribute, SpecPair } from '../dictionary/types';
import { BLANKS } from '../dictionary/words';
import { namesSize, readBox } from './box';
import { mentionsOf, readChoices, readFlag } from './choices';
import { coveredBy, type Claim, type Row } from './claims';
import {
  countsAccessories,
  findPhaseCount,
  namesBothSupplies,
  isTrayWord,
  readLevels,
  readTraysInLabel,
  readWiring,
} from './idioms';
import { namedBy, readLabel } from './label';
import { readMeasures, type MeasureReading } from './measures';
import { isContainer, readPack } from './pack';
import { span, tokenize, type Token } from './tokens';
import { finderOf, findUnit } from './vocabulary';

/** Longer text is prose. Leaving it as written also bounds the time that a row can take. */
const LONGEST = { key: 100, figures: 200, text: 2000 };

export interface RowReading {
  /** The value that the tokens point into. */
  source: string;
  tokens: readonly Token[];
  claims: Claim[];
  /** The label holds a unit or an order, without which the value's figures say less. */
  needsLabel?: boolean;
}

const findBlank = finderOf(() => [[BLANKS, true]]);
const DEPEND_ON_VOLTAGE = new Set(['supplyV', 'phases', 'neutral', 'currentA']);
const FUEL = new Set(['energy', 'gasType']);

function readListed(row: Row, attributes: readonly Attribute[]): Claim[] {
  const { tokens } = row;
  const mentions = attributes.flatMap((attribute) =>
    attribute.type === 'choice' ? mentionsOf(attribute, tokens) : [],
  );
  // Under "Nombre de bacs" the pans stand side by side, as in a bain-marie.
  const countsPans = namedBy(row.label).some(
    ({ attribute, via }) => attribute.id === 'tanks' && via === 'names',
  );
  const levels = countsPans ? [] : mentions.flatMap((mention) => readLevels(tokens, mention));
  const known = new Set([
    ...mentions.flatMap(({ from, to }) => span(from, to)),
    ...coveredBy(levels),
    ...span(0, tokens.length).filter((at) =>
      isTrayWord(tokens[tokens[at]?.kind === 'number' ? at + 1 : at]),
    ),
  ]);
  const chosen = readChoices(row, mentions, known);
  const hedged =
    chosen.length === 0 && new Set(mentions.flatMap((mention) => mention.choices)).size === 1;

  const count = attributes.some(({ id }) => id === 'phases') ? findPhaseCount(tokens) : null;
  if (count !== null) {
    const covers = span(count, count + (tokens[count + 1]?.text === 'x' ? 2 : 1));
    chosen.push({ fact: 'phases', value: Number(tokens[count]?.text), covers });
  }
  // "Gaz : R290 (propane)" is what cools a fridge, not what it burns.
  const cools = chosen.some(({ fact }) => fact === 'refrigerant');
  return [...chosen, ...(hedged ? [] : levels)]
    .filter(({ fact }) => !(cools && FUEL.has(fact)))
    .flatMap((claim) => (claim.fact === 'phases' ? readWiring(tokens, claim) : claim));
}

/** Italian makers put the unit first, as in "kW 3,4". It then serves as a unit in the label does. */
function readFigures(row: Row, taken: Set<number>): MeasureReading {
  const { label, tokens } = row;
  const unit = tokens[1]?.kind === 'number' && !findUnit(tokens, 2) ? findUnit(tokens, 0) : null;
  if (unit?.to !== 1 || label.units.length > 0) return readMeasures(row, taken);
  const { claims, doubted } = readMeasures(
    { tokens, label: { ...label, units: unit.meanings } },
    taken.add(0),
  );
  return { doubted, claims: claims.map((claim) => ({ ...claim, covers: [0, ...claim.covers] })) };
}

function readTyped(row: Row): Claim[] {
  const namings = namedBy(row.label);
  const named = namings.flatMap(({ attribute, via }) => (via === 'names' ? attribute : []));
  const isNamed = (id: string): boolean => named.some((attribute) => attribute.id === id);

  const box = namesSize(row.label) ? readBox(row) : [];
  if (box.length > 0) return box;
  const mayBePack = namings.some(({ attribute }) => attribute.id === 'piecesPerPack');
  // "Emballage : carton de 12" says what a pack holds, and "Cartons : 2" does not.
  const pack =
    isNamed('piecesPerPack') || (mayBePack && isContainer(row.tokens[0])) ? readPack(row) : [];
  if (pack.length > 0) return pack;
  const [only, ...others] = row.tokens;
  if (isNamed('phases') && others.length === 0 && /^[13]$/.test(only?.text ?? '')) {
    return [{ fact: 'phases', value: Number(only?.text), covers: [0] }];
  }

  const flags = named.flatMap((attribute) =>
    attribute.type === 'flag' ? readFlag(attribute, row) : [],
  );
  const listed = readListed(row, [...new Set(namings.map(({ attribute }) => attribute))]);
  const measured = readFigures(row, coveredBy(listed));
  const claims = [
    ...flags,
    ...listed.map((claim) =>
      isNamed(claim.fact) ? claim : { ...claim, alongside: findAttribute(claim.fact)?.alongside },
    ),
    ...measured.claims.filter(({ fact }) => fact !== 'piecesPerPack'),
  ];
  // With two supplies on offer, the phases and the amperes belong to one of them only.
  const voltages = new Set(
    claims.filter(({ fact }) => fact === 'supplyV').map(({ value }) => value),
  );
  const twoSupplies =
    voltages.size > 1 || measured.doubted.has('voltage') || namesBothSupplies(row.tokens);
  // "Prise 16 A" rates the plug, and is not what the appliance draws. "230 V prise 3P" counts its pins.
  const ratesPlug = claims.some(({ fact }) => fact === 'plug');
  const countsPins = ratesPlug && voltages.has(230);
  const isCount = (fact: string): boolean => fact === 'levels' || fact === 'tanks';
  return claims.filter(
    ({ fact, value }) =>
      !(twoSupplies && DEPEND_ON_VOLTAGE.has(fact)) &&
      !(ratesPlug && fact === 'currentA') &&
      !(countsPins && fact === 'phases' && value === 3) &&
      !(isCount(fact) && countsAccessories(row)),
  );
}

function tidy(text: string): string {
  return withoutDirectionMarks(text).replace(/℃/g, '°C').trim();
}

const labelOf = remembered((key: string) => readLabel(tidy(key)));

function readAfresh({ key, value }: SpecPair): RowReading {
  if (key.length > LONGEST.key || value.length > LONGEST.text)
    return { source: value, tokens: [], claims: [] };
  const source = tidy(value);
  const tokens = tokenize(source);
  const isBlank =
    tokens.every((token) => token.kind === 'sign') || findBlank(tokens, 0)?.to === tokens.length;
  if (isBlank) return { source, tokens, claims: [] };

  const label = labelOf(key);
  const claims =
    source.length > LONGEST.figures
      ? []
      : [...readTyped({ label, tokens }), ...readTraysInLabel(key, tokens)];
  const text = namedBy(label).find(
    ({ attribute, via }) => attribute.type === 'text' && via === 'names',
  );
  // A unit or an axis order in the label is part of what was written, and a text would lose it.
  const isPlain = label.parts.length === 1 && label.units.length + label.axes.length === 0;
  if (claims.length === 0 && text && isPlain) {
    claims.push({ fact: text.attribute.id, value: source, covers: span(0, tokens.length) });
  }
  return { source, tokens, claims, needsLabel: !isPlain };
}

const readRepeated = remembered(readAfresh, ({ key, value }) => `${key.length} ${key}${value}`);

export function readRow(pair: SpecPair): RowReading {
  const { key, value } = pair;
  if (key.length + value.length > LONGEST.figures) return readAfresh(pair);
  return readRepeated(pair);
}
