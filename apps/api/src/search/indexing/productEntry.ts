/** All that is derived from a product's own row and its category. */
import type { ProductSummary } from '@tajhiz/contract';
import { LANGUAGES, remembered } from '@tajhiz/rules';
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
import type { IndexedTraits } from '../memory/productIndex';
import { standingOf } from '../rank';
import { documentOf } from '../text/document';
import { mark } from '../text/match';
import { hasDigit, termsIn, type Word } from '../text/normalise';

const MOST_COMPATIBLE_MODELS = 100;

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
  createdAt: Date;
}

export interface Lineage {
  shelfIds: string[];
  family: FamilyId | null;
  /** The category and its ancestors, each with the words of its name in both languages. */
  levels: { terms: Word[]; holdsSeveralKinds: boolean }[];
}

/** A row of `product_entries`. */
export interface ProductEntry {
  id: string;
  family: FamilyId | null;
  indexed: IndexedTraits;
  /** What no offer changes. It ends with its few facts. */
  card: Omit<ProductSummary, 'lowestPriceMad' | 'offerCount' | 'inStock'>;
  facts: Facts;
}

/** Figures are found as measures, so only the words of a key value are kept. */
const termsOfValue = remembered((value: string): Word[] =>
  termsIn(value).filter(({ stem }) => stem.length > 2 && !hasDigit(stem)),
);

function termsOfFacts(facts: Facts, family: FamilyId | null): Word[] {
  const terms: Word[] = [];
  for (const language of LANGUAGES) {
    for (const value of keyLine(facts, family, language)) terms.push(...termsOfValue(value));
  }
  terms.push(...termsOfValue(`${facts.material ?? ''}, ${facts.energy ?? ''}`));
  const codes = [facts.makerReference ?? '', ...compatibleModels(facts)].join(', ');
  return codes ? terms.concat(termsIn(codes)) : terms;
}

/** A chair in "Chaises et tabourets" is not to be found as a stool. */
function termsOfCategories({ levels }: Lineage, head: Word | undefined): Word[] {
  const telling = levels.filter(
    ({ terms, holdsSeveralKinds }) =>
      !holdsSeveralKinds || !terms.some(({ stem }) => stem === head?.stem),
  );
  return ([] as Word[]).concat(...telling.map(({ terms }) => terms));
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
          names: [nameTerms, termsIn(nameAr ?? '')],
          brand,
          model,
          details: [...termsOfCategories(lineage, nameTerms[0]), ...termsOfFacts(facts, family)],
          marks: [
            ...shelfIds.map(mark.category),
            mark.family(family),
            ...facetTokens(facts).map(mark.facet),
            ...ownKeys.map(mark.model),
            ...fittedKeys.map(mark.fitsModel),
            ...[...measureTokens(facts), ...namedMeasures].map(mark.measure),
          ],
        }
      : { names: [], details: [] },
  );
  const imageKey = product.imageKeys[0] ?? null;
  return {
    id,
    family,
    indexed: {
      categoryId,
      listedAt: product.createdAt.getTime(),
      standing: standingOf(family, nameTerms.length),
      needs: NEED_KEYS.map((key) => needs[key]),
      document,
    },
    card: {
      id,
      categoryId,
      name,
      nameAr,
      brand,
      model,
      imageKey,
      family,
      facts: cardFacts(facts, family),
    },
    facts,
  };
}
