import type { PriceListLayout } from '@tajhiz/contract/office';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import { Refusal } from '../../http/refusal';

export type Encoding = NonNullable<PriceListLayout['encoding']>;

/** By the library's names. Others must be named, as French files would at times be taken for them. */
const RECOGNISED: Record<string, Encoding> = {
  'utf-8': 'utf-8',
  'utf-8-sig': 'utf-8',
  'utf-16': 'utf-16',
  'utf-16-le': 'utf-16le',
  'utf-16-be': 'utf-16be',
  cp1252: 'windows-1252',
};

function encodingOf(bytes: Buffer): Encoding | undefined {
  const { encoding } = chardet.detect(bytes, {
    includeEncodings: Object.keys(RECOGNISED),
    compatNames: false,
    // The first accent may be on the last row.
    maxBytes: bytes.length + 1,
  });
  return RECOGNISED[encoding ?? ''];
}

export function readText(
  bytes: Buffer,
  encoding = encodingOf(bytes),
): { text: string; encoding: Encoding } {
  if (!encoding) throw new Refusal('file_unreadable');
  return { text: iconv.decode(bytes, encoding), encoding };
}
