/** Decides which attribute each figure states, from its unit, its own words and the label. */
import { ATTRIBUTES } from '../dictionary/attributes';
import type { Attribute, MeasuredAttribute } from '../dictionary/types';
import type { Claim, Row } from './claims';
import { contextsOf, type Context } from './context';
import { figuresIn, joinerOf, quantityOf, type Figure } from './figures';
import { namingsOf, type Naming } from './label';
import { span, type Token } from './tokens';
import { asMultiple, valuesOf } from './values';
import { ideaOf, isHedge, isIdle, isRemark } from './vocabulary';

interface Subject {
  attribute: MeasuredAttribute;
  via: Naming['via'];
  ideas: string[];
  /** The words of the value that went into naming it. */
  words: number[];
}

const BOUND_SIGNS: Record<string, string> = { '≤': 'max', '<': 'max', '≥': 'min', '>': 'min' };

function isMeasured(attribute: Attribute): attribute is MeasuredAttribute {
  return 'within' in attribute;
}

function measures(attribute: Attribute, { quantity, period }: Figure): boolean {
  if (!isMeasured(attribute) || (attribute.per ?? null) !== period) return false;
  return quantity === null ? attribute.type === 'count' : quantity === quantityOf(attribute);
}

/** Volts can only be the supply, where kilos could be one of many things. */
function speaksForItself(figure: Figure): boolean {
  return (
    figure.quantity !== null &&
    ATTRIBUTES.filter((attribute) => measures(attribute, figure)).length === 1
  );
}

function subjectOf(
  labelIdeas: string[],
  { figure, before, after }: Context,
  tokens: readonly Token[],
): Subject | null {
  const candidates = (ideas: string[]): Naming[] =>
    namingsOf(ideas).filter(({ attribute }) => measures(attribute, figure));
  const only = (namings: Naming[], ideas: string[], words: number[]): Subject | null => {
    const [first] = namings;
    const agreed = first && namings.every(({ attribute }) => attribute === first.attribute);
    return agreed
      ? { ...first, attribute: first.attribute as MeasuredAttribute, ideas, words }
      : null;
  };
  const named = (ideas: string[]): Naming[] =>
    candidates(ideas).filter(({ via }) => via !== 'under');
  const telling = (indexes: number[]): number[] =>
    indexes.filter((at) => !isRemark(tokens[at]) && !isIdle(tokens[at]));

  const words = telling([...before, ...after]);
  const own = words
    .map((at) => tokens[at]?.text ?? '')
    .map((text) => BOUND_SIGNS[text] ?? ideaOf(text));
  const underLabel = candidates(labelIdeas);
  if (own.length === 0) {
    const isMultiple = asMultiple(figure, tokens) !== null;
    const fitting = isMultiple
      ? underLabel.filter(({ attribute }) => 'times' in attribute)
      : speaksForItself(figure)
        ? underLabel
        : named(labelIdeas);
    return only(fitting, labelIdeas, []);
  }
  if (namingsOf(labelIdeas).length === 0) return null;

  const together = [...labelIdeas, ...own];
  const withHead = [...labelIdeas.slice(0, 1), ...own];
  const alone = named(own).filter(({ attribute }) =>
    underLabel.some((naming) => naming.attribute === attribute),
  );
  const remarkOnly =
    speaksForItself(figure) &&
    telling(before).length === 0 &&
    !after.some((at) => isHedge(tokens[at]));
  return (
    only(named(together), together, words) ??
    only(alone, own, words) ??
    only(
      named(withHead).filter(
        ({ attribute }) => !underLabel.some((naming) => naming.attribute === attribute),
      ),
      withHead,
      words,
    ) ??
    only(remarkOnly ? underLabel : [], labelIdeas, [])
  );
}

/** "58 / 65 kg" under "Poids net / brut" is one figure for each part of the label. */
function pairWithParts({ label, tokens }: Row, context: Context): [string[][], Context][] {
  const { figure } = context;
  const slashed =
    joinerOf(figure, tokens)
      .map((token) => token.text)
      .join('') === '/';
  const fitting = label.parts.filter((ideas) =>
    namingsOf(ideas).some(({ attribute, via }) => via !== 'under' && measures(attribute, figure)),
  );
  if (!slashed || fitting.length !== figure.terms.length) return [[label.parts, context]];
  return figure.terms.map((term, at) => [
    fitting.slice(at, at + 1),
    { ...context, figure: { ...figure, terms: [term], from: term.at, to: term.to } },
  ]);
}

export interface MeasureReading {
  claims: Claim[];
  /** The quantities of which some figure stayed unread. */
  doubted: Set<string | null>;
}

export function readMeasures(row: Row, taken: ReadonlySet<number>): MeasureReading {
  const { tokens } = row;
  const doubted = new Set<string | null>();
  const rivals = new Set<string>();
  const kindOf = (figure: Figure): string => `${figure.quantity} ${figure.period}`;
  const read: { kind: string; claims: Claim[] }[] = [];

  const contexts = contextsOf(tokens, figuresIn(row, taken), taken);
  for (const [parts, context] of contexts.flatMap((each) => pairWithParts(row, each))) {
    const { figure } = context;
    const subjects = parts.flatMap((ideas) => subjectOf(ideas, context, tokens) ?? []);
    const subject = subjects.every((other) => other.attribute === subjects[0]?.attribute)
      ? subjects[0]
      : undefined;
    // "< 500 W" is a limit, which only a range can hold.
    const isLimit =
      subject?.attribute.type !== 'range' &&
      context.before.some((at) => (tokens[at]?.text ?? '') in BOUND_SIGNS);
    const facts = subject && !isLimit && valuesOf(subject.attribute, figure, tokens, subject.ideas);
    if (!subject || !facts) {
      doubted.add(figure.quantity);
      // A second figure that may be the same thing puts the first in doubt. A breakdown does not.
      const isOtherEnd = subject?.attribute.type === 'range';
      if (!asMultiple(figure, tokens) && !isOtherEnd) rivals.add(kindOf(figure));
      continue;
    }
    const signed =
      subject.attribute.type === 'range' && '+-'.includes(tokens[figure.from - 1]?.text ?? ' ');
    // "Jusqu'à" picks the end of a range. Beside anything else it is a remark worth keeping.
    const words = subject.words.filter(
      (at) => subject.attribute.type === 'range' || ideaOf(tokens[at]?.text ?? '') !== 'max',
    );
    const covers = [...span(figure.from - (signed ? 1 : 0), figure.to), ...words];
    const unlessFuel = subject.via === 'unlessFuel';
    read.push({
      kind: kindOf(figure),
      claims: Object.entries(facts).map(([fact, value]) => ({ fact, value, covers, unlessFuel })),
    });
  }
  return { claims: read.flatMap(({ kind, claims }) => (rivals.has(kind) ? [] : claims)), doubted };
}
