import type { Sql } from '../db/transaction';
import { readCategoryTree } from '../office/categoryTree';
import { offersOfVendor, type KnownOffer } from './knownCatalog';
import { PATH_SEPARATOR } from './matching';
import { COVERAGE_WORDS } from './reading/cityLists';

/** Strings are written as text cells, so a name that starts with `=` is never a formula. */
export async function exportPriceList(db: Sql, vendorId: string): Promise<Buffer> {
  const offers = await offersOfVendor(db, vendorId);
  const paths = new Map((await readCategoryTree(db)).map(({ id, path }) => [id, path]));
  const cities = await db.selectFrom('cities').select(['id', 'name']).execute();
  const cityNames = new Map(cities.map(({ id, name }) => [id, name]));

  const spellCities = ({ cities: coverage }: KnownOffer): string =>
    coverage === 'everywhere'
      ? COVERAGE_WORDS.everywhere
      : coverage.map((id) => cityNames.get(id)).join(', ') || COVERAGE_WORDS.nowhere;

  const columns: [title: string, width: number, (offer: KnownOffer) => string | number | null][] = [
    ['Référence', 16, ({ sku }) => sku],
    ['Désignation', 50, ({ product }) => product.name],
    ['Marque', 16, ({ product }) => product.brand],
    ['Modèle', 16, ({ product }) => product.model],
    ['Catégorie', 40, ({ product }) => paths.get(product.categoryId)?.join(PATH_SEPARATOR) ?? null],
    ['Prix TTC', 12, ({ priceMad }) => Number(priceMad)],
    ['TVA', 8, ({ vatPercent }) => vatPercent],
    ['Stock', 8, ({ onHand }) => onHand],
    ['Délai (jours)', 14, ({ deliveryDays }) => deliveryDays],
    ['Garantie (mois)', 16, ({ warrantyMonths }) => warrantyMonths],
    ['Villes', 40, spellCities],
    ['Actif', 8, ({ active }) => (active ? 'oui' : 'non')],
  ];
  const { default: writeWorkbook } = await import('write-excel-file/node');
  return writeWorkbook(
    [
      columns.map(([value]) => ({ value, fontWeight: 'bold' as const })),
      ...offers.map((offer) => columns.map(([, , cellOf]) => cellOf(offer))),
    ],
    { sheet: 'Tarif', stickyRowsCount: 1, columns: columns.map(([, width]) => ({ width })) },
  ).toBuffer();
}
