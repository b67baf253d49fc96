/** Values from a list, and yes or no. */
import type { Attribute, Choice, ChoiceAttribute } from '../dictionary/types';
import { NO, YES } from '../dictionary/words';
import type { Claim, Row } from './claims';
import { span, type Token } from './tokens';
import {
  finderOf,
  findUnit,
  ideaOf,
  isBreak,
  isHedge,
  isOr,
  isSmall,
  isStop,
  type Finder,
} from './vocabulary';

const finders = new Map<string, Finder<Choice>>();

function choiceFinder({ id, choices }: ChoiceAttribute): Finder<Choice> {
  const finder =
    finders.get(id) ??
    finderOf(() =>
      choices.map((choice) => {
        const { label, short, names = '' } = choice;
        return [[label.fr, label.ar, short?.fr, short?.ar, names].join(), choice] as const;
      }),
    );
  finders.set(id, finder);
  return finder;
}

export interface Mention {
  attribute: ChoiceAttribute;
  choices: Choice[];
  from: number;
  to: number;
}

export function mentionsOf(attribute: ChoiceAttribute, tokens: readonly Token[]): Mention[] {
  const mentions: Mention[] = [];
  for (let from = 0; from < tokens.length; from++) {
    const found = choiceFinder(attribute)(tokens, from);
    if (!found) continue;
    mentions.push({ attribute, choices: found.meanings, from, to: found.to });
    from = found.to - 1;
  }
  return mentions;
}

/** The tokens next to a mention, in one direction, up to the first that `ends` accepts. */
function reach(
  tokens: readonly Token[],
  from: number,
  step: 1 | -1,
  ends: typeof isStop,
): number[] {
  const reached: number[] = [];
  for (let at = from; tokens[at] && !ends(tokens[at]); at += step) reached.push(at);
  return reached;
}

/** "Butane en option" and "Butane (en option)" are hedged; "Butane (propane en option)" is not. */
function isHedged(tokens: readonly Token[], { from, to }: Mention, known: Set<number>): boolean {
  const after = reach(tokens, to, 1, isStop);
  const aside = reach(tokens, to + after.length + 1, 1, isStop);
  const bare = aside.every((at) => isHedge(tokens[at]) || isSmall(tokens[at]));
  const near = [...reach(tokens, from - 1, -1, isStop), ...after, ...(bare ? aside : [])];
  return near.some((at) => !known.has(at) && isHedge(tokens[at]));
}

/**
 * A choice counts when nothing unknown leads up to it: "Inox brossé" is stainless steel, and
 * "Poignée inox" says nothing of the body. `known` holds the tokens that other readers understand.
 */
export function readChoices(
  { label, tokens }: Row,
  mentions: Mention[],
  known: Set<number>,
): Claim[] {
  const ownIdeas = new Set(label.parts.flat());
  const isFiller = (at: number): boolean =>
    isSmall(tokens[at]) || ownIdeas.has(ideaOf(tokens[at]?.text ?? ''));
  const isUnderstood = (at: number): boolean =>
    known.has(at) ||
    isFiller(at) ||
    tokens[at]?.kind === 'sign' ||
    findUnit(tokens, at) !== null ||
    (tokens[at]?.kind === 'number' &&
      (label.units.length > 0 || findUnit(tokens, at + 1) !== null));

  return [...new Set(mentions.map((mention) => mention.attribute))].flatMap((attribute) => {
    const firm = mentions.filter(
      (mention) => mention.attribute === attribute && !isHedged(tokens, mention, known),
    );
    const distinct = new Set(firm.flatMap((mention) => mention.choices));
    const allowed = attribute.many === 'either' || (attribute.many && !tokens.some(isOr));
    if (distinct.size > 1 && !allowed) return [];
    return firm.flatMap(({ choices, from, to }) => {
      const lead = reach(tokens, from - 1, -1, isBreak);
      if (!lead.every(isUnderstood)) return [];
      const covers = [...lead.filter(isFiller), ...span(from, to)];
      return choices.map(({ value }) => ({ fact: attribute.id, value, covers }));
    });
  });
}

const findAnswer = finderOf(() => [
  [YES, true],
  [NO, false],
]);

/** "Oui, 3 points" is a yes with a remark. "Non communiqué" and "Oui, en option" are no answer. */
export function readFlag(attribute: Attribute, { tokens }: Row): Claim[] {
  const answer = findAnswer(tokens, 0);
  const value = answer?.meanings[0];
  if (!answer || value === undefined) return [];
  const rest = tokens.slice(answer.to);
  const standsAlone = rest.length === 0 || isBreak(rest[0]);
  const doubted = rest.some(
    (token, at) =>
      (isHedge(token) && token.text !== 'par') || findAnswer(rest, at)?.meanings[0] === !value,
  );
  return standsAlone && !doubted ? [{ fact: attribute.id, value, covers: span(0, answer.to) }] : [];
}
