import { PRICE_LIST_LIMITS as MOST } from '@tajhiz/contract/office';
import { spellDate } from '@tajhiz/rules';
import { strToU8, unzipSync, zipSync, type Unzipped } from 'fflate';
import readWorkbook from 'read-excel-file/universal';
import { Refusal } from '../../http/refusal';
import { MAX_LINES, pastLimit, type Cell, type Sheet } from './sheet';

const MAX_PARTS = 500;
const MAX_CELLS = MAX_LINES * MOST.columns;

const ROW = /<((?:\w{1,20}:)?row)\b([^<>]*)>/g;
/** A cell's tag, its attributes, and its value if that is a whole number. */
const CELL = /<((?:\w{1,20}:)?c)\s([^<>]*)>(?:<v>(\d{1,15})<\/v>)?/g;
const ADDRESS = /(?:^|\s)r\s*=\s*["']([A-Z]*)(\d+)["']/;

/** fflate writes no more than the size that the archive declares, so the declared sizes bound it. */
function unzipWithinLimit(bytes: Uint8Array): Unzipped {
  let total = 0;
  let parts = 0;
  return unzipSync(bytes, {
    filter({ name, size, originalSize }) {
      if (!/\.xml(\.rels)?$/.test(name)) return false;
      total += Math.max(size, originalSize);
      if (total > MOST.unzippedBytes || ++parts > MAX_PARTS) throw pastLimit('unzippedBytes');
      return true;
    },
  });
}

function textOf(part: Uint8Array = new Uint8Array()): string {
  return new TextDecoder().decode(part);
}

/** For each cell style, the width to which a format such as `00000` pads a number with zeros. */
function paddedWidths(styles: string): number[] {
  const attribute = (tag: string, name: string): string =>
    new RegExp(`\\s${name}="([^"]*)"`).exec(tag)?.[1] ?? '';
  const widths = new Map(
    (styles.match(/<numFmt\s[^<>]*>/g) ?? []).map((tag) => [
      attribute(tag, 'numFmtId'),
      /^0{2,30}$/.exec(attribute(tag, 'formatCode'))?.[0].length,
    ]),
  );
  const cellStyles = styles.slice(styles.indexOf('<cellXfs'), styles.indexOf('</cellXfs>'));
  return (cellStyles.match(/<xf\b[^<>]*>/g) ?? []).map(
    (tag) => widths.get(attribute(tag, 'numFmtId')) ?? 0,
  );
}

/** The library fills the grid up to the farthest value, so one far cell could cost gigabytes. */
function gridSizeOf(xml: string): number {
  let [rows, columns] = [0, 0];
  for (const [, , attributes = ''] of xml.matchAll(CELL)) {
    if (attributes.endsWith('/')) continue;
    const [, letters = '', row = ''] = ADDRESS.exec(attributes) ?? [];
    if (letters === '') throw new Refusal('file_unreadable');
    const column = [...letters].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0);
    [rows, columns] = [Math.max(rows, Number(row)), Math.max(columns, column)];
    if (rows > MAX_LINES) throw pastLimit('rows');
    if (columns > MOST.columns) throw pastLimit('columns');
  }
  return rows * columns;
}

/**
 * Keeps two things that the library drops. An error such as #REF! would read as blank, which keeps
 * the old price, and a code that its format pads would lose its zeros. Both become text. Rows lose
 * their numbers past the limit, where they hold only formatting, so that none is padded up to them.
 */
function asShown(xml: string, widths: number[]): string {
  return xml
    .replace(ROW, (row, tag: string, attributes: string) => {
      const number = Number(ADDRESS.exec(attributes)?.[2]);
      return number <= MAX_LINES ? row : `<${tag}${attributes.endsWith('/') ? '/' : ''}>`;
    })
    .replace(/\st="e"/g, ' t="str"')
    .replace(CELL, (cell, tag: string, attributes: string, digits: string | undefined) => {
      const width = digits && widths[Number(/\bs="(\d+)"/.exec(attributes)?.[1])];
      if (!width || /\bt="[^n]/.test(attributes)) return cell;
      return `<${tag} ${attributes.replace('t="n"', '')} t="str"><v>${digits.padStart(width, '0')}</v>`;
    });
}

function repack(parts: Unzipped): Uint8Array {
  const widths = paddedWidths(textOf(parts['xl/styles.xml']));
  let cells = 0;
  for (const [name, part] of Object.entries(parts)) {
    const xml = textOf(part);
    if (!xml.includes('sheetData')) continue;
    cells += gridSizeOf(xml);
    if (cells > MAX_CELLS) throw pastLimit('rows');
    parts[name] = strToU8(asShown(xml, widths));
  }
  return zipSync(parts, { level: 0 });
}

function cellOf(value: unknown): Cell {
  // Excel turns "3-5" into a date. As text it is refused, where its serial number might pass.
  if (value instanceof Date) return spellDate(value, 'fr', 'numeric');
  return typeof value === 'number' ? value : String(value ?? '');
}

export async function readXlsx(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    const sheets = await readWorkbook(repack(unzipWithinLimit(bytes)));
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      rows: data.slice(0, MAX_LINES).map((row) => row.map(cellOf)),
      delimited: false,
    }));
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('file_unreadable');
  }
}
