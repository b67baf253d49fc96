import type { ProductPage } from '@tajhiz/contract';
import { readCategoryTree, shelvesOf } from '../catalog/directory';
import type { Services } from '../services';
import { currentIndex } from './memory/currentIndex';
import { matching } from './memory/matcher';
import type { Concept } from './text/concepts';
import { anyOf } from './text/match';
import { matchOfConcept } from './text/textQuery';

const MOST_SUGGESTIONS = 4;

/** The categories where any part of the query is found, and after them the largest main ones. */
export async function suggestCategories(
  services: Services,
  concepts: Concept[],
): Promise<ProductPage['suggestions']> {
  const kinds = concepts.filter((concept) => concept.isKind);
  const match = anyOf((kinds.length > 0 ? kinds : concepts).map(matchOfConcept));
  const { products } = await currentIndex(services);
  const found = matching(products, (matcher) =>
    shelvesOf(products, matcher.narrow(products.onSale, [match])),
  );
  return (await readCategoryTree(services))
    .map((category) => ({
      ...category,
      hits: found.find(({ id }) => id === category.id)?.count ?? 0,
    }))
    .filter(({ productCount, hits, parentId }) => productCount > 0 && (hits > 0 || !parentId))
    .sort((a, b) => b.hits - a.hits || b.productCount - a.productCount)
    .slice(0, MOST_SUGGESTIONS)
    .map(({ id, name, nameAr, iconKey }) => ({ id, name, nameAr, iconKey }));
}
