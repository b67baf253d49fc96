/** Concepts as matches: one that says what is found, and a ladder that says how well. */
import { modelKeyOf, type Concept, type Run } from './concepts';
import {
  allOf,
  anyOf,
  INITIALS,
  lexeme,
  mark,
  NOTHING,
  phraseOf,
  PLACE,
  prefix,
  type LexemeMatch,
  type Match,
  type Place,
} from './match';
import { hasDigit } from './normalise';

const SHORTEST_MODEL_PREFIX = 3;

function matchOfStem(stem: string, place: Place): LexemeMatch {
  return stem.endsWith('*') ? prefix(stem.slice(0, -1), place) : lexeme(stem, place);
}

function within(place: Place, run: Run): Match {
  return allOf(run.map((stem) => matchOfStem(stem, place)));
}

function opening(run: Run, combine: (parts: LexemeMatch[]) => Match = allOf): Match {
  return combine(run.map((stem, at) => matchOfStem(stem, at === 0 ? PLACE.head : PLACE.name)));
}

function beginsModel(key: string | undefined): Match[] {
  return key && key.length >= SHORTEST_MODEL_PREFIX ? [prefix(mark.model(key))] : [];
}

export function matchOfConcept(concept: Concept): Match {
  const { exact, completions, synonyms, guesses, related, modelKey } = concept;
  return anyOf([
    ...[...exact, ...completions].map((run) => within(PLACE.detail, run)),
    ...synonyms.map((run) => within(PLACE.name, run)),
    ...guesses.map((run) => opening(run)),
    ...related.map((run) => opening(run, phraseOf)),
    ...beginsModel(modelKey),
    ...(modelKey ? [lexeme(mark.fitsModel(modelKey))] : []),
  ]);
}

/** Two letters begin some word of most names, so alone they must open the name, brand or model. */
export function matchesOfConcepts(concepts: Concept[]): Match[] {
  const [word, ...others] = concepts.flatMap(({ words }) => words);
  return word && others.length === 0 && !word.isCode && word.stem.length <= INITIALS
    ? [anyOf([lexeme(word.stem), prefix(mark.initials(word.stem))])]
    : concepts.map(matchOfConcept);
}

/** `text` is the query as typed, which may as a whole be a model, with its brand or without. */
export function matchOfModel(text: string): Match {
  const key = modelKeyOf(text);
  if (!key) return NOTHING;
  const mayGoOn = hasDigit(key) && /\D/.test(key);
  return anyOf([lexeme(mark.model(key)), ...(mayGoOn ? beginsModel(key) : [])]);
}

/** A match stands on the first rung that it passes, or below them all. */
export interface Ladder {
  model: Match;
  /** The name opens with the query, and the vocabulary agrees that this is the thing. */
  agreedPhrase: Match;
  phrase: Match;
  exactName: Match;
  synonymName: Match;
  /** It is the kind of thing asked for, and the rest of the query is in its details. */
  kind: Match;
  /** The name mentions it, as that of a part or a cleaner does. */
  mention: Match;
  guessedKind: Match;
  relatedKind: Match;
}

export function ladderOf(text: string, concepts: Concept[]): Ladder {
  const some = (runs: (concept: Concept) => Run[]): Match =>
    anyOf(concepts.flatMap(runs).map((run) => opening(run)));
  const every = (runs: (concept: Concept) => Run[]): Match =>
    allOf(concepts.map((concept) => anyOf(runs(concept).map((run) => within(PLACE.name, run)))));
  const modelKeys = [modelKeyOf(text), ...concepts.map((concept) => concept.modelKey)];
  const phrase = concepts.every(({ exact }) => exact[0])
    ? opening(
        concepts.flatMap(({ exact }) => exact[0] ?? []),
        phraseOf,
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
