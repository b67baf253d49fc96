import { mark } from './match';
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

/** Terms are kept as they are spelt, because a correction is shown that way. */
export interface SearchDocument {
  /** Each name, and then what the brand and model add. `head` is -1 when no term opens it. */
  names: { terms: string[]; head: number }[];
  details: string[];
  marks: string[];
}

export function documentOf({ names, brand = '', model = '', ...rest }: Searchable): SearchDocument {
  const placed = new Set<string>();
  const place = ({ stem, spelling }: Word): string => (placed.add(stem), spelling);
  const placeIfNew = (terms: Word[]): string[] =>
    terms.flatMap((term) =>
      placed.has(term.stem) || placed.size >= MOST_TERMS ? [] : place(term),
    );

  const brandTerms = termsIn(brand);
  const modelTerms = termsIn(model);
  const openings = [brandTerms[0], modelTerms[0]];
  const named = names.flatMap((name) => {
    if (!name) return [];
    const terms = termsIn(name).slice(0, MOST_TERMS);
    const head = terms.findIndex(
      ({ stem }) => !hasDigit(stem) && !brandTerms.some((term) => term.stem === stem),
    );
    openings.push(terms[head]);
    return { terms: terms.map(place), head };
  });
  const initials = openings.flatMap((term) => (term ? mark.initials(term.stem) : []));
  return {
    names: [...named, { terms: placeIfNew([...brandTerms, ...modelTerms]), head: -1 }],
    details: placeIfNew(rest.details),
    marks: [...new Set([...(rest.marks ?? []), ...initials])],
  };
}
