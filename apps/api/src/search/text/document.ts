import { lexeme, mark, WEIGHT } from './lexemes';
import { hasDigit, termsIn, type Word } from './normalise';

const MOST_TERMS = 300;

interface Searchable {
  /** In each language. Their first word says what kind of thing this is. */
  names: (string | null)[];
  brand?: string;
  model?: string;
  details: Word[];
  marks?: string[];
}

export interface SearchDocument {
  /** A tsvector. */
  words: string;
  /** Its words of letters, which are what a typo may be corrected to. */
  spellings: Word[];
}

export function documentOf({ names, brand = '', model = '', ...rest }: Searchable): SearchDocument {
  const entries = (rest.marks ?? []).map((token) => lexeme(token));
  const placed = new Map<string, Word>();
  let position = 0;
  function place(term: Word, weight: string): void {
    entries.push(`${lexeme(term.stem)}:${++position}${weight}`);
    if (!placed.has(term.stem)) placed.set(term.stem, term);
  }
  function placeIfNew(terms: Word[], weight: string): void {
    for (const term of terms) {
      if (!placed.has(term.stem) && placed.size < MOST_TERMS) place(term, weight);
    }
  }

  const brandTerms = termsIn(brand);
  const modelTerms = termsIn(model);
  const openings = [brandTerms[0], modelTerms[0]];
  for (const name of names) {
    const terms = termsIn(name ?? '').slice(0, MOST_TERMS);
    const head = terms.find(
      ({ stem }) => !hasDigit(stem) && !brandTerms.some((term) => term.stem === stem),
    );
    for (const term of terms) place(term, term === head ? WEIGHT.head : WEIGHT.name);
    openings.push(head);
    position++;
  }
  placeIfNew([...brandTerms, ...modelTerms], WEIGHT.name);
  placeIfNew(rest.details, WEIGHT.detail);
  for (const term of openings) if (term) entries.push(lexeme(mark.initials(term.stem)));
  return {
    words: entries.join(' '),
    spellings: [...placed.values()].filter(({ stem }) => !hasDigit(stem)),
  };
}
