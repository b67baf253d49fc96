import { mark } from './match';
import { hasDigit, termsIn, type Word } from './normalise';

const MOST_TERMS = 300;

interface Searchable {
  /** In each language. Their first word says what kind of thing this is. */
  names: Word[][];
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
  const isNew = ({ stem }: Word): boolean =>
    !placed.has(stem) && placed.size < MOST_TERMS && Boolean(placed.add(stem));
  const spellingsOf = (terms: Word[]): string[] => terms.map((term) => term.spelling);

  const brandTerms = termsIn(brand);
  const modelTerms = termsIn(model);
  const openings = [brandTerms[0], modelTerms[0]];
  const named = names.map((name) => {
    const terms = name.slice(0, MOST_TERMS);
    const head = terms.findIndex(
      ({ stem }) => !hasDigit(stem) && !brandTerms.some((term) => term.stem === stem),
    );
    openings.push(terms[head]);
    for (const { stem } of terms) placed.add(stem);
    return { terms: spellingsOf(terms), head };
  });
  const maker = { terms: spellingsOf([...brandTerms, ...modelTerms].filter(isNew)), head: -1 };
  const marks = new Set(rest.marks);
  for (const term of openings) if (term) marks.add(mark.initials(term.stem));
  return {
    names: [...named, maker].filter(({ terms }) => terms.length > 0),
    details: spellingsOf(rest.details.filter(isNew)),
    marks: [...marks],
  };
}
