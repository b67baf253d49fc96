import { lineOfText, type City } from '@tajhiz/contract';
import {
  CATALOG_LIMITS,
  PRICE_LIST_LIMITS,
  type ColumnRole,
  type ImportChoices,
  type PriceListLayout,
} from '@tajhiz/contract/office';
import { foldText } from '@tajhiz/rules';
import { Refusal } from '../../http/refusal';
import { isFilled, pastLimit, type Cell, type Sheet } from '../files/sheet';
import { slicesOf } from '../../slices';
import { headerScore, rolesOf } from './columns';
import { rowReader, type ListedRow } from './readRow';

export interface PriceList {
  layout: PriceListLayout;
  rows: ListedRow[];
}

const HEADER_DEPTH = 50;
const TOTAL = /^(sous[- ]?|sub|grand )?tota(l|ux)( general| ttc| ht)? ?:?$/;
const cleanLine = lineOfText(0, Infinity);

function shown(cell: Cell = ''): string {
  return cleanLine.parse(String(cell).slice(0, CATALOG_LIMITS.specKey)).normalize();
}

/** The row that names the most columns, or, where none names two, the first of the fullest. */
function findHeader({ rows }: Sheet): { index: number; score: number } {
  const scores = rows.slice(0, HEADER_DEPTH).map((cells) => {
    const named = headerScore(cells.map(shown));
    const words = cells.filter((cell) => /\p{L}/u.test(shown(cell))).length;
    return (named > 1 ? named * PRICE_LIST_LIMITS.columns : 0) + words;
  });
  const score = Math.max(0, ...scores);
  return { index: Math.max(0, scores.indexOf(score)), score };
}

/** The one that is named, or else the first with a known header, which passes over a cover page. */
function pickSheet(sheets: Sheet[], name: string | undefined): Sheet {
  const [first] = sheets;
  if (!first) throw new Refusal('file_empty');
  if (name === undefined) {
    return sheets.find((sheet) => findHeader(sheet).score > PRICE_LIST_LIMITS.columns) ?? first;
  }
  const named = sheets.find((sheet) => foldText(sheet.name) === foldText(name));
  if (named) return named;
  const names = sheets.map((sheet) => sheet.name).join(', ');
  throw new Refusal('columns_unclear', {
    message: `No sheet is named "${name}". There are: ${names}`,
  });
}

function problemWith(columns: PriceListLayout['columns']): PriceListLayout['problem'] {
  const titlesOf = (role: ColumnRole): string[] =>
    columns.filter((column) => column.role === role).map((column) => column.title);
  const has = (role: ColumnRole): boolean => titlesOf(role).length > 0;
  if (!has('sku') && !has('name') && !(has('brand') && has('model'))) {
    return { code: 'no_identity', columns: columns.map((column) => column.title) };
  }
  const twice = columns.find(
    ({ role }) => role !== 'spec' && role !== 'ignore' && titlesOf(role).length > 1,
  );
  return twice ? { code: 'role_twice', columns: titlesOf(twice.role) } : null;
}

function isTotal([label, ...sums]: Cell[]): boolean {
  const text = String(label);
  return (
    /tota/i.test(text) &&
    TOTAL.test(foldText(text)) &&
    !sums.some((sum) => /\p{L}/u.test(String(sum).replace(/mad|dh/i, '')))
  );
}

/** Only units that columns have anyway. A row that names another is refused, and so gets seen. */
function isUnit(cell: Cell): boolean {
  return /^[([]?(mad|dhs?|%|j|jours|days|mois|months|u|pcs|unités)[)\]]?$/i.test(
    String(cell).trim(),
  );
}

/** A comma in a value shifts the cells after it, even when the last of them is empty. */
function overflowTest(header: Cell[], body: Cell[][]): (cells: Cell[]) => boolean {
  const isPadded = body.every((cells) => !cells.some(isFilled) || cells.length > header.length);
  return (cells) => (isPadded ? cells.findLastIndex(isFilled) + 1 : cells.length) > header.length;
}

export async function readPriceList(
  file: Uint8Array,
  choices: ImportChoices,
  cities: City[],
): Promise<PriceList> {
  // Loaded on first use, for the size of its tables of encodings.
  const { openFile } = await import('../files/openFile');
  const opened = await openFile(file, choices.encoding);
  const sheets = opened.sheets.filter(({ rows }) => rows.some((cells) => cells.some(isFilled)));
  const sheet = pickSheet(sheets, choices.sheet);
  const headerRow = choices.headerRow ?? findHeader(sheet).index + 1;
  const header = sheet.rows[headerRow - 1] ?? sheet.rows[0]?.map(() => '') ?? [];
  const body = sheet.rows.slice(headerRow);
  const titles = header.map((cell, index) => shown(cell) || `Colonne ${index + 1}`);
  const columns = rolesOf(titles, choices.column).map((role, index) => ({
    role,
    title: titles[index] ?? '',
    sample: shown(body.find((cells) => isFilled(cells[index]))?.[index]),
  }));
  const layout: PriceListLayout = {
    encoding: opened.encoding,
    sheets: sheets.map(({ name }) => name),
    sheet: sheet.name,
    headerRow,
    columns,
    problem: problemWith(columns),
    skipped: [],
  };
  if (layout.problem) return { layout, rows: [] };

  const readRow = rowReader(columns, { cities, tax: choices.tax });
  const overflows = overflowTest(header, body);
  const headerText = header.filter(isFilled).join();
  const isWide = header.filter(isFilled).length > 2;
  const rows: ListedRow[] = [];
  let row = headerRow;
  for await (const slice of slicesOf(body)) {
    for (const cells of slice) {
      row += 1;
      const filled = cells.filter(isFilled);
      if (filled.length === 0 || filled.join() === headerText) continue;
      if ((isWide && filled.length === 1) || isTotal(filled) || filled.every(isUnit)) {
        layout.skipped.push({ row, text: shown(filled[0]) });
        continue;
      }
      const read = readRow(cells, row);
      if (sheet.delimited && overflows(cells)) {
        read.price = undefined;
        read.problems = [{ code: 'extra_cells', column: null, value: '' }];
      }
      if (rows.push(read) > PRICE_LIST_LIMITS.rows) throw pastLimit('rows');
    }
  }
  return { layout, rows };
}
