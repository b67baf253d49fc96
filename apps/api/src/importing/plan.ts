/** Decides what each row would do. The preview shows this plan, and the import makes it again and writes it. */
import {
  OFFER_TERMS,
  type ImportChoices,
  type PreviewRow,
  type RowChange,
  type ImportPreview,
  type PriceListLayout,
  type RowProblem,
} from '@tajhiz/contract/office';
import { remembered, toMad } from '@tajhiz/rules';
import type { KnownCatalog, OfferTerms } from './knownCatalog';
import { categoryFinder, rowMatcher, type Match } from './matching';
import { priceWithTax, type Reading } from './reading/cells';
import type { ListedRow } from './reading/readRow';
import { slicesOf } from '../slices';

export interface PlannedRow {
  listed: ListedRow;
  match: Match;
  /** Set for a row that makes a product. */
  categoryId?: string;
  /** The whole of a new offer, or what changes in an old one. */
  terms: Partial<OfferTerms>;
  shown: PreviewRow;
}

function problemOf(code: RowProblem['code'], value = ''): RowProblem {
  return { code, column: null, value };
}

function changesTo(
  old: OfferTerms,
  terms: Partial<OfferTerms>,
): (RowChange & { field: keyof OfferTerms })[] {
  return OFFER_TERMS.filter((field) => String(terms[field]) !== String(old[field])).map(
    (field) => ({
      field,
      from: old[field] === null ? null : String(old[field]),
      to: String(terms[field]),
    }),
  );
}

function rowPlanner(known: KnownCatalog, choices: ImportChoices): (row: ListedRow) => PlannedRow {
  const matchRow = rowMatcher(known);
  const findCategory = remembered(categoryFinder(known.categories));
  const claimedBy = new Map<string, number>();
  const newOffer: Omit<OfferTerms, 'priceMad'> & { priceMad?: string } = {
    sku: null,
    vatPercent: choices.vat,
    onHand: choices.stock,
    deliveryDays: choices.delay,
    warrantyMonths: 0,
    cities: known.vendorCities.length > 0 ? known.vendorCities : 'everywhere',
    active: true,
  };

  function categoryFor({ category }: ListedRow): Reading<string> {
    const reading: Reading<string> = category
      ? findCategory(category)
      : { problem: 'category_missing' };
    return 'problem' in reading && choices.category ? { value: choices.category } : reading;
  }

  return (listed) => {
    const match = matchRow(listed);
    const { offer, product } = match;
    const problems = [...listed.problems, ...(match.problem ? [match.problem] : [])];
    const earlier = match.claims.map((claim) => claimedBy.get(claim)).find(Boolean);
    if (earlier) problems.push(problemOf('repeats_row', String(earlier)));
    else match.claims.forEach((claim) => claimedBy.set(claim, listed.row));

    const old = offer ?? newOffer;
    const vatPercent = listed.vatPercent ?? old.vatPercent;
    let priceMad: string | undefined;
    if (listed.price) {
      const { column, value, tax } = listed.price;
      const reading = priceWithTax(listed.price, vatPercent);
      const rateIsUnread = tax === 'ht' && problems.some(({ code }) => code === 'not_a_rate');
      if ('problem' in reading) problems.push({ code: reading.problem, column, value });
      else if (!rateIsUnread) priceMad = toMad(reading.value);
    }

    // A cell that could not be read is not also reported as missing.
    const isSound = problems.length === 0;
    if (isSound && !offer && !priceMad) problems.push(problemOf('price_missing'));
    if (isSound && !product && !listed.name) problems.push(problemOf('name_missing'));
    const category = product || match.problem ? undefined : categoryFor(listed);
    if (category && 'problem' in category)
      problems.push(problemOf(category.problem, listed.category));

    const terms = {
      sku: old.sku ?? listed.sku ?? null,
      priceMad: priceMad ?? old.priceMad,
      vatPercent,
      onHand: listed.onHand ?? old.onHand,
      deliveryDays: listed.deliveryDays ?? old.deliveryDays,
      warrantyMonths: listed.warrantyMonths ?? old.warrantyMonths,
      cities: listed.cities ?? old.cities,
      active: listed.active ?? old.active,
    };
    const refused = problems.length > 0;
    const termChanges = offer && !refused ? changesTo(offer, terms) : [];
    const changes: RowChange[] = [...termChanges];
    if (!refused && product && !product.hasSpecs && listed.specs.length > 0) {
      changes.push({ field: 'specs', from: null, to: String(listed.specs.length) });
    }
    const values = refused ? { ...listed, priceMad } : terms;
    return {
      listed,
      match,
      categoryId: category && 'value' in category ? category.value : undefined,
      terms: offer
        ? Object.fromEntries(termChanges.map(({ field }) => [field, terms[field]]))
        : terms,
      shown: {
        row: listed.row,
        outcome: refused
          ? 'refused'
          : !offer
            ? 'new'
            : changes.length > 0
              ? 'changed'
              : 'unchanged',
        sku: listed.sku ?? old.sku,
        name: listed.name ?? product?.name ?? null,
        brand: listed.brand ?? null,
        model: listed.model ?? null,
        priceMad: values.priceMad ?? null,
        vatPercent: values.vatPercent ?? null,
        onHand: values.onHand ?? null,
        deliveryDays: values.deliveryDays ?? null,
        warrantyMonths: values.warrantyMonths ?? null,
        cities: values.cities ?? null,
        joins: product && !offer ? product.name : null,
        archived: !terms.active || product?.active === false,
        changes,
        problems,
      },
    };
  };
}

export async function planImport(
  rows: ListedRow[],
  known: KnownCatalog,
  choices: ImportChoices,
): Promise<PlannedRow[]> {
  const planRow = rowPlanner(known, choices);
  const plan: PlannedRow[] = [];
  for await (const slice of slicesOf(rows)) plan.push(...slice.map(planRow));
  return plan;
}

export function previewOf(layout: PriceListLayout, plan: PlannedRow[]): ImportPreview {
  const rows = plan.map(({ shown }) => shown);
  const counts = { new: 0, changed: 0, unchanged: 0, refused: 0 };
  for (const { outcome } of rows) counts[outcome] += 1;
  return { ...layout, counts, rows };
}
