import {
  PRICE_LIST_ENCODINGS,
  PRICE_LIST_LIMITS,
  type PriceListLayout,
} from '@tajhiz/contract/office';
import chardet from 'chardet';
import iconv from 'iconv-lite';
import { isUtf8 } from 'node:buffer';
import { Refusal } from '../../http/refusal';
import { readCsv } from './csv';
import { pastLimit, type Sheet } from './sheet';

type Encoding = NonNullable<PriceListLayout['encoding']>;

const SAMPLE_BYTES = 32_768;
const ZIP = 'PK\x03\x04';
/** An old or locked workbook, a PDF, a PNG, a JPEG, and a web page saved as .xls. */
const NOT_A_TABLE = /^(\xd0\xcf.\xe0|%PDF|\x89PNG|\xff\xd8\xff|\s*<(\?xml|!doctype|html|table))/i;

/** chardet's guess among the encodings that files have here. The administrator can name another. */
function encodingOf(bytes: Buffer): Encoding {
  if (isUtf8(bytes)) return 'utf-8';
  const guesses = chardet
    .analyse(bytes.subarray(0, SAMPLE_BYTES))
    .map(({ name }) => name.toLowerCase().replace(/^iso-8859-1$/, 'windows-1252'));
  const known = guesses.flatMap((guess) => PRICE_LIST_ENCODINGS.filter((name) => name === guess));
  return known.find((name) => name !== 'utf-8') ?? 'windows-1252';
}

/** Goes by the content, because a file's extension is often wrong. */
export async function openFile(
  file: Uint8Array,
  namedEncoding?: Encoding,
): Promise<{ sheets: Sheet[]; encoding: Encoding | null }> {
  if (file.length > PRICE_LIST_LIMITS.bytes) throw pastLimit('bytes');
  const bytes = Buffer.from(file.buffer, file.byteOffset, file.length);
  const opening = bytes.toString('latin1', 0, 64);
  if (NOT_A_TABLE.test(opening)) throw new Refusal('file_unreadable');
  if (opening.startsWith(ZIP)) {
    const { readXlsx } = await import('./xlsx');
    return { sheets: await readXlsx(bytes), encoding: null };
  }
  const encoding = namedEncoding ?? encodingOf(bytes);
  return { sheets: [await readCsv(iconv.decode(bytes, encoding))], encoding };
}
