import { PRICE_LIST_LIMITS } from '@tajhiz/contract/office';
import { Refusal } from '../../http/refusal';
import { pastLimit, type Sheet } from './sheet';
import type { Encoding } from './text';

const ZIP = 'PK\x03\x04';
/** An old or locked workbook, a PDF, a PNG, a JPEG, and a web page saved as .xls. */
const NOT_A_TABLE = /^(\xd0\xcf.\xe0|%PDF|\x89PNG|\xff\xd8\xff|\s*<(\?xml|!doctype|html|table))/i;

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
  const [{ readText }, { readCsv }] = await Promise.all([import('./text'), import('./csv')]);
  const { text, encoding } = readText(bytes, namedEncoding);
  return { sheets: [await readCsv(text)], encoding };
}
