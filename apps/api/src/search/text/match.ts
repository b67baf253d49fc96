/** What a search asks of the index. A lexeme is a stem, or a mark. */

/** Where a word stands: it opens the name, is in the name, brand or model, or is anywhere else. */
export const PLACE = { head: 0, name: 1, detail: 2 } as const;
export type Place = (typeof PLACE)[keyof typeof PLACE];

const LONGEST_KEY = 60;
export const INITIALS = 2;

/** Lexemes that no typed word can equal. */
export const mark = {
  model: (key: string): string => `=${key.slice(0, LONGEST_KEY)}`,
  fitsModel: (key: string): string => `+${key.slice(0, LONGEST_KEY)}`,
  initials: (stem: string): string => `^${[...stem].slice(0, INITIALS).join('')}`,
  measure: (token: string): string => `#${token.slice(0, LONGEST_KEY)}`,
  facet: (token: string): string => `|${token}`,
  family: (family: string | null): string => `%${family ?? ''}`,
  category: (id: string): string => `@${id.toLowerCase()}`,
  vendor: (id: string): string => `&${id.toLowerCase()}`,
};

/** `within` is the farthest place at which it counts. */
export interface LexemeMatch {
  kind: 'lexeme' | 'prefix';
  key: string;
  text: string;
  within: Place;
}

/** Two matches with the same `key` ask the same. */
export type Match =
  | LexemeMatch
  | { kind: 'phrase'; key: string; parts: LexemeMatch[] }
  | { kind: 'any'; key: string; parts: Match[] }
  | { kind: 'all'; key: string; parts: Match[] };

export const NOTHING: Match = { kind: 'any', key: '', parts: [] };

export function lexeme(text: string, within: Place = PLACE.detail): LexemeMatch {
  return { kind: 'lexeme', key: `${within}${text.length}:${text}`, text, within };
}

export function prefix(text: string, within: Place = PLACE.detail): LexemeMatch {
  return { kind: 'prefix', key: `*${lexeme(text, within).key}`, text, within };
}

function keyOf(kind: Match['kind'], parts: Match[]): string {
  return `${kind}(${parts.map(({ key }) => key).join()})`;
}

function combined(kind: 'any' | 'all', matches: Match[]): Match {
  const parts = [...new Map(matches.map((match) => [match.key, match])).values()];
  return parts.length > 1 ? { kind, key: keyOf(kind, parts), parts } : (parts[0] ?? NOTHING);
}

export function anyOf(matches: Match[]): Match {
  const possible = matches.filter((match) => match !== NOTHING);
  return combined('any', possible);
}

export function allOf(matches: Match[]): Match {
  return matches.includes(NOTHING) ? NOTHING : combined('all', matches);
}

/** Whole lexemes, one straight after another. */
export function phraseOf(parts: LexemeMatch[]): Match {
  return parts.length > 1 ? { kind: 'phrase', key: keyOf('phrase', parts), parts } : allOf(parts);
}
