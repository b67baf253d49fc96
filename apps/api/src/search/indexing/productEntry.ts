/** All that is derived from a product's own row and its category. */
import { LANGUAGES } from '@tajhiz/rules';
import {
  cardFacts,
  compatibleModels,
  facetTokens,
  keyLine,
  machineKeys,
  measureTokens,
  NEED_KEYS,
  needsOf,
  partKeys,
  readFacts,
  readQueryMeasures,
  type Facts,
  type FamilyId,
  type SpecPair,
} from '@tajhiz/specs';
import { facetLineOf } from '../filters';
import { standingOf } from '../rank';
import { documentOf, type SearchDocument } from '../text/document';
import { anyOf, lexeme, mark } from '../text/lexemes';
import { hasDigit, termsIn, type Word } from '../text/normalise';

const MOST_COMPATIBLE_MODELS = 100;
const LARGEST_NEED = 2 ** 31 - 1;

export interface IndexedProduct {
  id: string;
  categoryId: string;
  name: string;
  nameAr: string | null;
  brand: string;
  model: string;
  specs: SpecPair[];
  imageKeys: string[];
  active: boolean;
}

export interface Lineage {
  shelfIds: string[];
  family: FamilyId | null;
  /** The category and its ancestors, each with the words of its name in both languages. */
  levels: { terms: Word[]; holdsSeveralKinds: boolean }[];
}

/** The keys are columns of `product_index` and `product_cards`. */
interface ProductEntry {
  document: SearchDocument;
  row: Record<string, unknown>;
}

/** Figures are found as measures, so only the words of the key values are kept, and codes. */
function termsOfFacts(facts: Facts, family: FamilyId | null): Word[] {
  const stated = LANGUAGES.flatMap((language) => keyLine(facts, family, language));
  const codes = [facts.makerReference ?? '', ...compatibleModels(facts)];
  return [
    ...termsIn([...stated, facts.material ?? '', facts.energy ?? ''].join(', ')).filter(
      ({ stem }) => stem.length > 2 && !hasDigit(stem),
    ),
    ...termsIn(codes.join(', ')),
  ];
}

/** A chair in "Chaises et tabourets" is not to be found as a stool. */
function termsOfCategories({ levels }: Lineage, head: Word | undefined): Word[] {
  return levels.flatMap(({ terms, holdsSeveralKinds }) =>
    holdsSeveralKinds && terms.some(({ stem }) => stem === head?.stem) ? [] : terms,
  );
}

function anyMarked(marker: (key: string) => string, keys: string[]): string | null {
  return keys.length > 0 ? anyOf(keys.map((key) => lexeme(marker(key)))) : null;
}

export function productEntryOf(product: IndexedProduct, lineage: Lineage): ProductEntry {
  const { id, categoryId, name, nameAr, brand, model } = product;
  const { family, shelfIds } = lineage;
  const nameTerms = termsIn(name);
  const facts = readFacts(product.specs);
  const needs = needsOf(facts, family);
  const ownKeys = machineKeys(brand, model);
  const fittedKeys = partKeys(facts).slice(0, MOST_COMPATIBLE_MODELS);
  // A fridge is called "600 L" when its sheet says 570.
  const namedMeasures = (hasDigit(name) ? readQueryMeasures(name).measures : []).map(
    (measure) => measure.token,
  );
  const document = documentOf(
    product.active
      ? {
          names: [name, nameAr],
          brand,
          model,
          details: [...termsOfCategories(lineage, nameTerms[0]), ...termsOfFacts(facts, family)],
          marks: [
            ...shelfIds.slice(1).map(mark.category),
            ...ownKeys.map(mark.model),
            ...fittedKeys.map(mark.fitsModel),
            ...[...measureTokens(facts), ...namedMeasures].map(mark.measure),
          ],
        }
      : { names: [], details: [] },
  );
  const imageKey = product.imageKeys[0] ?? null;
  const card = { id, categoryId, name, nameAr, brand, model, imageKey, family };
  return {
    document,
    row: {
      product_id: id,
      standing: standingOf(family, nameTerms.length),
      words: document.words,
      family,
      facets: facetLineOf(facetTokens(facts)),
      needs: NEED_KEYS.map((key) => needs[key] && Math.min(needs[key], LARGEST_NEED)),
      shelf_ids: shelfIds,
      members: JSON.stringify({ ...card, facts: cardFacts(facts, family) }).slice(1, -1),
      facts: JSON.stringify(facts),
      parts: anyMarked(mark.fitsModel, ownKeys),
      machines: anyMarked(mark.model, fittedKeys),
    },
  };
}
