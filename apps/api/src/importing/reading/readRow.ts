import { freeText, lineOfText, type City } from '@tajhiz/contract';
import {
  CATALOG_LIMITS as MOST,
  type ColumnRole,
  type PriceListLayout,
  type RowProblem,
} from '@tajhiz/contract/office';
import { remembered } from '@tajhiz/rules';
import type { SpecPair } from '@tajhiz/specs';
import type { z } from 'zod';
import { isFilled, type Cell } from '../files/sheet';
import {
  delayReader,
  priceWithTax,
  readPrice,
  readStock,
  readVat,
  readYesOrNo,
  warrantyReader,
  type Reading,
  type StatedPrice,
  type Tax,
} from './cells';
import { cityListReader, type Coverage } from './cityLists';

/** What one row says. A blank cell is `undefined`, and keeps the old value. */
export interface ListedRow {
  row: number;
  sku?: string;
  name?: string;
  brand?: string;
  model?: string;
  category?: string;
  description?: string;
  price?: StatedPrice & Omit<RowProblem, 'code'>;
  vatPercent?: number;
  onHand?: number;
  deliveryDays?: number;
  warrantyMonths?: number;
  cities?: Coverage;
  active?: boolean;
  specs: SpecPair[];
  problems: RowProblem[];
}

type Column = PriceListLayout['columns'][number] & { index: number };
type CellReader<Value> = (cell: Cell) => Reading<Value>;

const MOROCCAN_VAT_RATES = [20, 14, 10, 7, 0];
const SHOWN_CHARACTERS = 80;

const SPREADSHEET_ERROR =
  /^\s*#(n\/a|ref!|val(ue|eur)!|div\/0!|n(ame|om)\?|n(um|ombre|ull?)!|#+)\s*$/i;
/** What Excel leaves of a long code that it took for a number. */
const ROUNDED_CODE = /^\d([.,]\d+)?e\+\d+$/i;

/** Latin text with single spaces, which cleaning would leave as it is. */
const ALREADY_CLEAN = /^[!-~À-ÿ]+( [!-~À-ÿ]+)*$/;
/** Direction marks and the like. Joiners stay, because emoji and some scripts need them. */
const INVISIBLE = /(?!\p{Join_Control})\p{Cf}/gu;

/** A word of accented letters alone is what Arabic looks like in the French Windows encoding. */
const GARBLED_WORD = /(?<!\p{L})[À-ÿ]{3,}(?!\p{L})/u;

/** What makes a cell unreadable, whatever its column. */
function problemOfAny(text: string): RowProblem['code'] | undefined {
  if (SPREADSHEET_ERROR.test(text)) return 'cell_error';
  if (text.length > 2 * MOST.description) return 'too_long';
  return GARBLED_WORD.test(text) ? 'garbled' : undefined;
}

function textReader(field: z.ZodString): CellReader<string> {
  const most = field.maxLength ?? 0;
  return (cell) => {
    // 15 digits are all that a spreadsheet keeps, and the rest is binary noise.
    const text = typeof cell === 'number' ? String(Number(cell.toPrecision(15))) : cell;
    if (text.length <= most && ALREADY_CLEAN.test(text)) return { value: text };
    const { data } = field.safeParse(
      text
        .replace(INVISIBLE, '')
        .normalize()
        .replace(/[^\S\n]/g, ' '),
    );
    return data === undefined ? { problem: 'too_long' } : { value: data };
  };
}

const readName = textReader(lineOfText(0, MOST.name));
const readShortText = textReader(lineOfText(0, MOST.code));
const readSpecValue = textReader(lineOfText(0, MOST.specValue));
const readDescription = textReader(freeText(0, MOST.description));

function readCode(cell: Cell): Reading<string> {
  if (typeof cell === 'number' ? cell >= 1e15 : ROUNDED_CODE.test(cell.trim())) {
    return { problem: 'damaged_code' };
  }
  // ="00123" is how exports keep Excel from dropping the zeros.
  return readShortText(typeof cell === 'number' ? cell : cell.replace(/^="(.*)"$/, '$1'));
}

/** A list with both prices and no rate still states the rate. */
function vatBetween(before: StatedPrice, after: StatedPrice): number | undefined {
  return MOROCCAN_VAT_RATES.find((rate) => {
    const taxed = priceWithTax({ ...before, tax: 'ht' }, rate);
    const slack = after.centimes % 100 === 0 ? Math.min(100, after.centimes / 100) : 1;
    return 'value' in taxed && Math.abs(taxed.value - after.centimes) <= slack;
  });
}

export function rowReader(
  layout: PriceListLayout['columns'],
  { cities, tax }: { cities: City[]; tax?: Tax },
): (cells: Cell[], row: number) => ListedRow {
  const columns = layout.map((column, index) => ({ ...column, index }));
  const byRole = new Map<ColumnRole, Column>(columns.map((column) => [column.role, column]));
  const specColumns = columns.filter(({ role }) => role === 'spec');
  const readCities = remembered(cityListReader(cities));
  const readOnHand = remembered(readStock);
  const readDelay = remembered(delayReader(byRole.get('delay')?.title ?? ''));
  const readWarranty = remembered(warrantyReader(byRole.get('warranty')?.title ?? ''));

  return (cells, row) => {
    const problems: RowProblem[] = [];
    const shown = (cell: Cell = ''): string => String(cell).trim().slice(0, SHOWN_CHARACTERS);

    function take<Value>(column: Column | undefined, read: CellReader<Value>): Value | undefined {
      const cell = column && cells[column.index];
      if (!column || !isFilled(cell)) return undefined;
      const problem = problemOfAny(String(cell));
      const reading: Reading<Value> = problem ? { problem } : read(cell);
      if ('value' in reading) return reading.value === '' ? undefined : reading.value;
      problems.push({
        code: reading.problem,
        column: column.title,
        value: shown(reading.part ?? cell),
      });
      return undefined;
    }

    function takePrice(role: ColumnRole, columnTax?: Tax): ListedRow['price'] {
      const column = byRole.get(role);
      const price = take(column, readPrice);
      if (!column || !price) return undefined;
      const source = { column: column.title, value: shown(cells[column.index]) };
      return { centimes: price.centimes, tax: price.tax ?? columnTax, ...source };
    }

    const [after, before] = [takePrice('price_ttc', 'ttc'), takePrice('price_ht', 'ht')];
    return {
      row,
      sku: take(byRole.get('sku'), readCode),
      name: take(byRole.get('name'), readName),
      brand: take(byRole.get('brand'), readShortText),
      model: take(byRole.get('model'), readCode),
      category: take(byRole.get('category'), readName),
      description: take(byRole.get('description'), readDescription),
      price: after ?? before ?? takePrice('price', tax),
      vatPercent:
        take(byRole.get('vat'), readVat) ?? (after && before && vatBetween(before, after)),
      onHand: take(byRole.get('stock'), readOnHand),
      deliveryDays: take(byRole.get('delay'), readDelay),
      warrantyMonths: take(byRole.get('warranty'), readWarranty),
      cities: take(byRole.get('cities'), readCities),
      active: take(byRole.get('active'), readYesOrNo),
      specs: specColumns
        .map((column) => ({ key: column.title, value: take(column, readSpecValue) }))
        .filter((pair): pair is SpecPair => pair.value !== undefined),
      problems,
    };
  };
}
