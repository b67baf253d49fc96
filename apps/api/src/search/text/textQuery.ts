/** Concepts as tsqueries: one that says what matches, and a ladder that says how well. */
import { modelKeyOf, type Concept, type Run } from './concepts';
import { allOf, anyOf, INITIALS, lexeme, mark, NOTHING, WEIGHT } from './lexemes';
import { hasDigit } from './normalise';

const IN_NAME = WEIGHT.head + WEIGHT.name;
const SHORTEST_MODEL_PREFIX = 3;

function within(weights: string, run: Run): string {
  return allOf(run.map((stem) => lexeme(stem, weights)));
}

function opening(run: Run, operator?: '<->'): string {
  return allOf(
    run.map((stem, at) => lexeme(stem, at === 0 ? WEIGHT.head : IN_NAME)),
    operator,
  );
}

function beginsModel(key: string | undefined): string[] {
  return key && key.length >= SHORTEST_MODEL_PREFIX ? [lexeme(`${mark.model(key)}*`)] : [];
}

export function matchOfConcept(concept: Concept): string {
  const { exact, completions, synonyms, guesses, related, modelKey } = concept;
  return anyOf([
    ...[...exact, ...completions].map((run) => within('', run)),
    ...synonyms.map((run) => within(IN_NAME, run)),
    ...guesses.map((run) => opening(run)),
    ...related.map((run) => opening(run, '<->')),
    ...beginsModel(modelKey),
    ...(modelKey ? [lexeme(mark.fitsModel(modelKey))] : []),
  ]);
}

/** Two letters begin some word of most names, so alone they must open the name, brand or model. */
export function matchesOfConcepts(concepts: Concept[]): string[] {
  const [word, ...others] = concepts.flatMap(({ words }) => words);
  return word && others.length === 0 && !word.isCode && word.stem.length <= INITIALS
    ? [anyOf([lexeme(word.stem), lexeme(`${mark.initials(word.stem)}*`)])]
    : concepts.map(matchOfConcept);
}

/** `text` is the query as typed, which may as a whole be a model, with its brand or without. */
export function matchOfModel(text: string): string {
  const key = modelKeyOf(text);
  if (!key) return NOTHING;
  const mayGoOn = hasDigit(key) && /\D/.test(key);
  return anyOf([lexeme(mark.model(key)), ...(mayGoOn ? beginsModel(key) : [])]);
}

/** A match stands on the first rung that it passes, or below them all. */
export interface Ladder {
  model: string;
  /** The name opens with the query, and the vocabulary agrees that this is the thing. */
  agreedPhrase: string;
  phrase: string;
  exactName: string;
  synonymName: string;
  /** It is the kind of thing asked for, and the rest of the query is in its details. */
  kind: string;
  /** The name mentions it, as that of a part or a cleaner does. */
  mention: string;
  guessedKind: string;
  relatedKind: string;
}

export function ladderOf(text: string, concepts: Concept[]): Ladder {
  const some = (runs: (concept: Concept) => Run[]): string =>
    anyOf(concepts.flatMap(runs).map((run) => opening(run)));
  const every = (runs: (concept: Concept) => Run[]): string =>
    allOf(concepts.map((concept) => anyOf(runs(concept).map((run) => within(IN_NAME, run)))));
  const modelKeys = [modelKeyOf(text), ...concepts.map((concept) => concept.modelKey)];
  const phrase = concepts.every(({ exact }) => exact[0])
    ? opening(
        concepts.flatMap(({ exact }) => exact[0] ?? []),
        '<->',
      )
    : NOTHING;
  const kind = some(({ exact, synonyms }) => [...exact, ...synonyms]);
  const named = every(({ exact, synonyms, completions }) => [
    ...exact,
    ...synonyms,
    ...completions,
  ]);
  return {
    model: anyOf(modelKeys.flatMap((key) => (key ? lexeme(mark.model(key)) : []))),
    agreedPhrase: allOf([phrase, some(({ synonyms }) => synonyms)]),
    phrase,
    exactName: allOf([some(({ exact }) => exact), every(({ exact }) => exact)]),
    synonymName: allOf([kind, named]),
    kind,
    mention: every(({ exact, synonyms }) => [...exact, ...synonyms]),
    guessedKind: some(({ guesses }) => guesses),
    relatedKind: some(({ completions, related }) => [...completions, ...related]),
  };
}
