import { PRICE_LIST_LIMITS as MOST } from '@tajhiz/contract/office';
import { Refusal } from '../../http/refusal';

/** A number comes only from a workbook, where it has no spelling to misread. */
export type Cell = string | number;

export interface Sheet {
  name: string;
  /** Empty rows are kept, so that a row's number is the one that a spreadsheet shows. */
  rows: Cell[][];
  /** Whether a separator inside a value would have shifted the cells after it. */
  delimited: boolean;
}

/** Titles and the header come on top of the limit. */
export const MAX_LINES = MOST.rows + 100;

const MEGABYTE = 1024 * 1024;
const LIMITS = {
  bytes: `${MOST.bytes / MEGABYTE} MB`,
  unzippedBytes: `${MOST.unzippedBytes / MEGABYTE} MB once unzipped`,
  rows: `${MOST.rows} rows`,
  columns: `${MOST.columns} columns`,
};

export function pastLimit(limit: keyof typeof LIMITS): Refusal {
  return new Refusal('file_too_large', { message: `The file has more than ${LIMITS[limit]}` });
}

/** People put a dash where they have nothing to say. */
const BLANK = /^\s*(([-–—/]+|n\/a)\s*)?$/i;

export function isFilled(cell: Cell | undefined): cell is Cell {
  return typeof cell === 'number' || (cell !== undefined && !BLANK.test(cell));
}
