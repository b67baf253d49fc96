/** Which offer, product and category a row is about. */
import type { OfficeCategory, RowProblem } from '@tajhiz/contract/office';
import { foldText, remembered } from '@tajhiz/rules';
import type { KnownCatalog, KnownOffer, KnownProduct } from './knownCatalog';
import type { Reading } from './reading/cells';
import type { ListedRow } from './reading/readRow';

type Named = Pick<ListedRow, 'name' | 'brand' | 'model'>;

const NO_BRAND = /^(sans(marque)?|generique|generic|noname|nobrand|divers|autres?)$/;

/** `FM-6`, `fm 6` and `FM6` are one code. `FM 6-1` and `FM 61`, or `X` and `X+`, are two. */
const codeKey = remembered((code: string | undefined): string =>
  foldText(code ?? '')
    .replace(/(?<=\d)[\s_-]+(?=\d)/g, '~')
    .replace(/(?<=\d),(?=\d)/g, '.')
    .replace(/[\s_'-]|\.(?!\d)/g, ''),
);

/** Null where brand and model do not name one product across vendors. */
function modelKey({ brand, model }: Named): string | null {
  const [maker, code] = [codeKey(brand), codeKey(model)];
  return maker && code && !NO_BRAND.test(maker) ? `model ${maker} ${code}` : null;
}

function nameKey({ name, brand, model }: Named): string | null {
  return name ? `name ${codeKey(brand)} ${codeKey(model)} ${foldText(name)}` : null;
}

function skuKey(sku: string): string {
  return `sku ${sku.toLowerCase()}`;
}

/** Of several with one key, the first stays. */
function indexBy<Item>(
  items: Item[],
  keyOf: (item: Item) => string | null,
): Map<string | null, Item> {
  const index = new Map(items.map((item) => [keyOf(item), item] as const).reverse());
  index.delete(null);
  return index;
}

export interface Match {
  offer?: KnownOffer;
  product?: KnownProduct;
  problem?: RowProblem;
  /** No other row of the file may have one of these. */
  claims: string[];
}

export function rowMatcher({ offers, products }: KnownCatalog): (row: ListedRow) => Match {
  const byExactSku = indexBy(offers, ({ sku }) => sku);
  const bySku = indexBy(offers, ({ sku }) => sku && skuKey(sku));
  const byModel = indexBy(offers, ({ product }) => modelKey(product));
  const byName = indexBy(offers, ({ product }) => nameKey(product));
  const productsByModel = indexBy(products, modelKey);

  return (row) => {
    const { sku } = row;
    const model = modelKey(row);
    const bearing = sku ? (byExactSku.get(sku) ?? bySku.get(skuKey(sku))) : undefined;
    const namesake = model || bearing ? undefined : byName.get(nameKey(row));
    // Two references may share a name, as the sizes of one plate do.
    const offer = bearing ?? byModel.get(model) ?? (sku && namesake?.sku ? undefined : namesake);
    if (!offer) {
      const claims = [sku && skuKey(sku), model ?? (sku ? null : nameKey(row))];
      return {
        product: productsByModel.get(model),
        claims: claims.flatMap((claim) => claim || []),
      };
    }
    const { product } = offer;
    const match = { offer, product, claims: [offer.id] };
    if (bearing && row.model && product.model && codeKey(row.model) !== codeKey(product.model)) {
      const value = `${product.name} (${product.model})`;
      return { ...match, problem: { code: 'sku_of_other_product', column: null, value } };
    }
    if (bearing || !sku) return match;
    return offer.sku
      ? { claims: [], problem: { code: 'sold_under_other_sku', column: null, value: offer.sku } }
      : { ...match, claims: [offer.id, skuKey(sku)] };
  };
}

export const PATH_SEPARATOR = ' > ';

/** Finds a category by its French or Arabic name, or by the end of its path: `Cuisson > Fours`. */
export function categoryFinder(categories: OfficeCategory[]): (written: string) => Reading<string> {
  const keyOf = (path: string): string => foldText(path).replace(/ ?[>›»/|] ?/g, '>');
  const whole = indexBy(categories, ({ path }) => keyOf(path.join(PATH_SEPARATOR)));
  const endings = new Map<string, Set<string>>();
  for (const { id, path, nameAr } of categories) {
    for (const ending of [
      nameAr,
      ...path.map((_, from) => path.slice(from).join(PATH_SEPARATOR)),
    ]) {
      endings.set(keyOf(ending), (endings.get(keyOf(ending)) ?? new Set<string>()).add(id));
    }
  }
  return (written) => {
    const key = keyOf(written);
    const exact = whole.get(key);
    const [id, rival] = exact ? [exact.id] : (endings.get(key) ?? []);
    if (id === undefined) return { problem: 'unknown_category' };
    return rival === undefined ? { value: id } : { problem: 'ambiguous_category' };
  };
}
