import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

/** Edits a workbook's sheets as XML, for cells that the writer cannot make. */
export function rewriteSheet(book: Uint8Array, edit: (xml: string) => string) {
  const parts = unzipSync(book);
  for (const name of Object.keys(parts).filter((part) => /worksheets\/sheet\d/.test(part))) {
    parts[name] = strToU8(edit(strFromU8(parts[name])));
  }
  return zipSync(parts);
}
