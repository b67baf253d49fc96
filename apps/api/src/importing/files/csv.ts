import { PRICE_LIST_LIMITS as MOST } from '@tajhiz/contract/office';
import { CsvError, parse, type Options } from 'csv-parse';
import { parse as parseAtOnce } from 'csv-parse/sync';
import { Readable } from 'node:stream';
import { Refusal } from '../../http/refusal';
import { slicesOf } from '../../slices';
import { isFilled, MAX_LINES, pastLimit, type Sheet } from './sheet';

const DELIMITERS = [';', '\t', ',', '|'];
const SAMPLE = { characters: 32_768, lines: 60 };
const CHUNK_BYTES = 65_536;

const LENIENT: Options = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
};

/**
 * The delimiter that gives the most lines one width. Decimal commas can do that too, but not on the
 * header's line, and a tie goes to the delimiter that is rarer in text.
 */
function delimiterOf(text: string): string {
  const scores = DELIMITERS.map((delimiter) => {
    const lines: string[][] = parseAtOnce(text.slice(0, SAMPLE.characters), {
      ...LENIENT,
      delimiter,
      to: SAMPLE.lines,
      skip_records_with_error: true,
    });
    const widths = lines.map((line) => line.length).filter((width) => width > 1);
    const alike = widths.map((width) => widths.filter((other) => other === width).length);
    return widths.length + Math.max(0, ...alike);
  });
  return DELIMITERS[scores.indexOf(Math.max(...scores))] as string;
}

export async function readCsv(text: string): Promise<Sheet> {
  const lines = Readable.from(slicesOf(Buffer.from(text), CHUNK_BYTES)).pipe(
    parse({ ...LENIENT, delimiter: delimiterOf(text) }),
  );
  const rows: string[][] = [];
  let lineCount = 0;
  try {
    for await (const line of lines as AsyncIterable<string[]>) {
      lineCount += 1;
      if (line.findLastIndex(isFilled) >= MOST.columns) throw pastLimit('columns');
      if (lineCount <= MAX_LINES) rows.push(line.slice(0, MOST.columns));
      // Excel saves formatted rows as bare separators, so some are let through, but not millions.
      else if (line.some(isFilled) || lineCount > 5 * MAX_LINES) throw pastLimit('rows');
    }
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    if (error.code !== 'CSV_QUOTE_NOT_CLOSED') throw new Refusal('file_unreadable');
    const row = String(Number(error.records) + 1);
    const message = `Row ${row} opens a quotation mark and never closes it`;
    throw new Refusal('file_quote_open', { message, fields: { row } });
  }
  return { name: '', rows, delimited: true };
}
