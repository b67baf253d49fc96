/**
 * The text of tsvector and tsquery values. A lexeme is a stem or one of the marked tokens below,
 * none of which can hold a quote or a backslash.
 */

/** Where a word stands: it opens the name, is in the name, brand or model, or is anywhere else. */
export const WEIGHT = { head: 'A', name: 'B', detail: 'D' } as const;

const LONGEST_KEY = 60;
export const INITIALS = 2;

/** Tokens that no typed word can equal. */
export const mark = {
  model: (key: string): string => `=${key.slice(0, LONGEST_KEY)}`,
  fitsModel: (key: string): string => `+${key.slice(0, LONGEST_KEY)}`,
  initials: (stem: string): string => `^${[...stem].slice(0, INITIALS).join('')}`,
  measure: (token: string): string => `#${token.slice(0, LONGEST_KEY)}`,
  category: (id: string): string =>
    `@${Buffer.from(id.replaceAll('-', ''), 'hex').toString('base64url')}`,
};

/** A lexeme that ends in `*` is a prefix. `weights` limits where it may stand. */
export function lexeme(text: string, weights = ''): string {
  const isPrefix = text.endsWith('*');
  const limits = (isPrefix ? '*' : '') + weights;
  return `'${isPrefix ? text.slice(0, -1) : text}'${limits && `:${limits}`}`;
}

/** A query that nothing matches. */
export const NOTHING = lexeme('!');

export function anyOf(queries: string[]): string {
  const possible = [...new Set(queries)].filter((query) => query !== NOTHING);
  return possible.length > 1 ? `(${possible.join('|')})` : (possible[0] ?? NOTHING);
}

export function allOf(queries: string[], operator: '&' | '<->' = '&'): string {
  if (queries.includes(NOTHING)) return NOTHING;
  return queries.length > 1 ? `(${queries.join(operator)})` : (queries[0] ?? NOTHING);
}
