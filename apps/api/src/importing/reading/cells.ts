/** One cell as people type it. What could mean two things is a problem, never a guess. */
import { CATALOG_LIMITS as MOST, type RowProblem } from '@tajhiz/contract/office';
import { foldText, MAX_PRICE_CENTIMES, readAmount, withVat } from '@tajhiz/rules';
import type { Cell } from '../files/sheet';

export type Reading<Value> = { value: Value } | { problem: RowProblem['code']; part?: string };
export type Tax = 'ttc' | 'ht';

export interface StatedPrice {
  /** A formula may leave a fraction of a centime, which is kept until the tax is added. */
  centimes: number;
  tax?: Tax;
}

const ON_QUOTE = /devis|demande|consulter|contact|request|quot|^(poa|n\.?c\.?)$/;
const TAX_MARK = / ?\/? ?\(?(t\.?t\.?c|h\.?t)\.?\)?$/;
/** An exponent, or more decimals than a group of thousands could be taken for. */
const PRECISE = /^(\d+([.,]\d+)?e[+-]?\d+|\d+[.,]\d{4,}|(0|\d{4,})[.,]\d{3})$/;
const THOUSANDS_OR_DECIMALS = /^[1-9]\d{0,2}[.,]\d{3}$/;

function withPoint(text: string): number {
  return Number(text.replace(',', '.'));
}

export function readPrice(cell: Cell): Reading<StatedPrice> {
  if (typeof cell === 'number') {
    return cell < 0 ? { problem: 'not_an_amount' } : { value: { centimes: cell * 100 } };
  }
  const folded = foldText(cell);
  if (ON_QUOTE.test(folded)) return { problem: 'on_quote' };
  const tax = TAX_MARK.exec(folded)?.[1]?.replaceAll('.', '') as Tax | undefined;
  const text = folded.replace(TAX_MARK, '');
  const reading = PRECISE.test(text) ? { centimes: withPoint(text) * 100 } : readAmount(text);
  return 'problem' in reading ? reading : { value: { centimes: reading.centimes, tax } };
}

/** Drops the noise of binary fractions first, so that 1.005 rounds up. */
function nearest(centimes: number): number {
  return Math.round(Number(centimes.toPrecision(14)));
}

/** The price that buyers pay, in whole centimes. */
export function priceWithTax({ centimes, tax }: StatedPrice, vatPercent: number): Reading<number> {
  if (tax === undefined) return { problem: 'tax_unknown' };
  const added = tax === 'ht' ? vatPercent : 0;
  const total = Number.isSafeInteger(centimes)
    ? withVat(centimes, added)
    : nearest((centimes * (100 + added)) / 100);
  if (total === 0) return { problem: 'zero_price' };
  return total <= MAX_PRICE_CENTIMES ? { value: total } : { problem: 'amount_too_large' };
}

/** `20`, `20 %`, `5,5`, and `0.2`, which is how a spreadsheet keeps 20 %. */
export function readVat(cell: Cell): Reading<number> {
  const text = foldText(String(cell));
  if (/^exo(nere|n)?e?\.?$|^exempt$/.test(text)) return { value: 0 };
  const [, digits, percentSign] = /^(?:tva ?)?(\d+(?:[.,]\d+)?) ?(%)?$/.exec(text) ?? [];
  const number = withPoint(digits ?? 'none');
  const percent = nearest(number * (number < 1 && !percentSign ? 10_000 : 100)) / 100;
  return percent <= MOST.vatPercent ? { value: percent } : { problem: 'not_a_rate' };
}

export function readStock(cell: Cell): Reading<number> {
  const text = foldText(String(cell)).replace(/ ?(u|unites?|units?|pcs?|pces?|pieces?)\.?$/, '');
  if (/^((en )?rupture( de stock)?|epuisee?|out of stock|sold out)$/.test(text))
    return { value: 0 };
  if (typeof cell === 'string' && THOUSANDS_OR_DECIMALS.test(text)) {
    return { problem: 'ambiguous_amount' };
  }
  const reading = readAmount(text);
  const count = 'centimes' in reading ? reading.centimes / 100 : NaN;
  return Number.isInteger(count) && count <= MOST.onHand
    ? { value: count }
    : { problem: 'not_a_count' };
}

interface Period {
  /** Each unit's spelling, and its length in the stored unit. */
  units: [RegExp, number][];
  none: RegExp;
  most: number;
}

const DAYS: Period = {
  units: [
    [/\b(j|jrs?|jours?|d|days?)\b/, 1],
    [/\b(h|heures?|hours?)\b/, 1 / 24],
    [/\b(sem|semaines?|weeks?)\b/, 7],
    [/\b(mois|months?)\b/, 30],
  ],
  none: /^(immediate?|immediatement|le jour meme|same day)$/,
  most: MOST.deliveryDays,
};
const MONTHS: Period = {
  units: [
    [/\b(m|mois|months?)\b/, 1],
    [/\b(ans?|annees?|yrs?|years?)\b/, 12],
  ],
  none: /^(sans( garantie)?|aucune|non|no|none)$/,
  most: MOST.warrantyMonths,
};

const DURATION =
  /^(?:sous |j ?\+ ?)?(?:(\d+) ?(?:-|–|\/|a|to) ?)?(\d+(?:[.,]\d{1,2})?) ?([a-z]*)\.?(?: ouvr[a-z]+)?$/;

/** The unit is the cell's, or else the column title's. Of a range, the promise is its far end. */
function durationReader(period: Period, title: string): (cell: Cell) => Reading<number> {
  const lengthOf = (text: string): number | undefined =>
    period.units.find(([spelling]) => spelling.test(text))?.[1];
  // Single letters in a title are elisions, as in "délai d'expédition".
  const usualLength = lengthOf(foldText(title).replace(/\b[a-z]'/g, '')) ?? 1;
  return (cell) => {
    const text = foldText(String(cell));
    if (period.none.test(text)) return { value: 0 };
    const [, from = '0', amount = 'none', unit] = DURATION.exec(text) ?? [];
    const count = Math.max(Number(from), withPoint(amount));
    const value = Math.ceil(count * (unit ? (lengthOf(unit) ?? NaN) : usualLength));
    return value <= period.most ? { value } : { problem: 'not_a_duration' };
  };
}

export function delayReader(title: string): (cell: Cell) => Reading<number> {
  return durationReader(DAYS, title);
}

export function warrantyReader(title: string): (cell: Cell) => Reading<number> {
  return durationReader(MONTHS, title);
}

export function readYesOrNo(cell: Cell): Reading<boolean> {
  const text = foldText(String(cell));
  if (/^(1|oui|o|yes|y|vrai|true|x|actif)$/.test(text)) return { value: true };
  if (/^(0|non|n|no|faux|false|inactif)$/.test(text)) return { value: false };
  return { problem: 'not_yes_or_no' };
}
