import { z } from 'zod';
import { bytesField, flagParam, idField, idParams, lineOfText, repeatedParam } from '../fields';
import type { RefusalReply } from '../refusals';
import { replyAmount } from '../replies';
import type { RouteGroup } from '../route';
import { CATALOG_LIMITS as MOST, typedCount, vatField } from './fields';

export const PRICE_LIST_LIMITS = {
  bytes: 10 * 1024 * 1024,
  unzippedBytes: 50 * 1024 * 1024,
  rows: 20_000,
  columns: 100,
} as const;

/** What a column may hold. `price` does not say whether it includes tax. */
export const COLUMN_ROLES = [
  'sku',
  'name',
  'brand',
  'model',
  'category',
  'description',
  'price_ttc',
  'price_ht',
  'price',
  'vat',
  'stock',
  'delay',
  'warranty',
  'cities',
  'active',
  'spec',
  'ignore',
] as const;
export type ColumnRole = (typeof COLUMN_ROLES)[number];

export const PRICE_LIST_ENCODINGS = [
  'utf-8',
  'windows-1252',
  'windows-1256',
  'utf-16',
  'utf-16le',
  'utf-16be',
  'macintosh',
  'cp850',
] as const;

const columnChoice = lineOfText(3, 300)
  .transform((choice) => {
    const at = choice.lastIndexOf('=');
    return { column: choice.slice(0, Math.max(at, 0)), role: choice.slice(at + 1).trim() };
  })
  .pipe(z.object({ column: z.string().min(1), role: z.enum(COLUMN_ROLES) }));

/** The answers to what a file does not say. The last four apply to new products and offers only. */
export const importChoices = z.object({
  encoding: z.enum(PRICE_LIST_ENCODINGS).optional(),
  sheet: lineOfText(1, 100).optional(),
  headerRow: typedCount(PRICE_LIST_LIMITS.rows).optional(),
  column: repeatedParam(columnChoice, PRICE_LIST_LIMITS.columns).meta({
    description: 'A column’s name or number, then `=` and its role: `TITRE=name`, `9=price_ht`',
  }),
  tax: z.enum(['ttc', 'ht']).optional(),
  category: idField.optional(),
  vat: vatField.default(20),
  stock: typedCount(MOST.onHand).default(0),
  delay: typedCount(MOST.deliveryDays).default(7),
});
export type ImportChoices = z.output<typeof importChoices>;

const rowProblem = z.object({
  code: z.enum([
    'extra_cells',
    'cell_error',
    'garbled',
    'too_long',
    'damaged_code',
    'not_an_amount',
    'ambiguous_amount',
    'amount_too_large',
    'zero_price',
    'on_quote',
    'tax_unknown',
    'not_a_rate',
    'not_a_count',
    'not_a_duration',
    'not_yes_or_no',
    'unknown_city',
    'name_missing',
    'price_missing',
    'category_missing',
    'unknown_category',
    'ambiguous_category',
    'repeats_row',
    'sku_of_other_product',
    'sold_under_other_sku',
  ]),
  column: z.string().nullable(),
  value: z.string(),
});
export type RowProblem = z.output<typeof rowProblem>;

/** What a price list can set on an offer. */
export const OFFER_TERMS = [
  'sku',
  'priceMad',
  'vatPercent',
  'onHand',
  'deliveryDays',
  'warrantyMonths',
  'cities',
  'active',
] as const;

const rowChange = z.object({
  field: z.enum([...OFFER_TERMS, 'specs']),
  from: z.string().nullable(),
  to: z.string(),
});
export type RowChange = z.output<typeof rowChange>;

export const ROW_OUTCOMES = ['new', 'changed', 'unchanged', 'refused'] as const;

/** A row's values are those that the offer will have, or, if it is refused, those that were read. */
const previewRow = z.object({
  row: z.number(),
  outcome: z.enum(ROW_OUTCOMES),
  sku: z.string().nullable(),
  name: z.string().nullable(),
  brand: z.string().nullable(),
  model: z.string().nullable(),
  priceMad: replyAmount.nullable(),
  vatPercent: z.number().nullable(),
  onHand: z.number().nullable(),
  deliveryDays: z.number().nullable(),
  warrantyMonths: z.number().nullable(),
  cities: z.union([z.literal('everywhere'), z.array(z.string())]).nullable(),
  joins: z.string().nullable().meta({ description: 'The existing product that a new offer joins' }),
  archived: z.boolean().meta({ description: 'The offer or its product is hidden from buyers' }),
  changes: z.array(rowChange),
  problems: z.array(rowProblem),
});
export type PreviewRow = z.output<typeof previewRow>;

const rowCounts = z.record(z.enum(ROW_OUTCOMES), z.number());
export type RowCounts = z.output<typeof rowCounts>;

const layoutReply = z.object({
  encoding: z.enum(PRICE_LIST_ENCODINGS).nullable().meta({ description: 'Null for XLSX' }),
  sheets: z.array(z.string()),
  sheet: z.string(),
  headerRow: z.number(),
  columns: z.array(z.object({ title: z.string(), sample: z.string(), role: z.enum(COLUMN_ROLES) })),
  problem: z
    .object({ code: z.enum(['no_identity', 'role_twice']), columns: z.array(z.string()) })
    .nullable()
    .meta({ description: 'Why no row can be read until the columns are mapped' }),
  skipped: z
    .array(z.object({ row: z.number(), text: z.string() }))
    .meta({ description: 'Section titles, notes and totals' }),
});
export type PriceListLayout = z.output<typeof layoutReply>;

const previewReply = layoutReply.extend({ counts: rowCounts, rows: z.array(previewRow) });
export type ImportPreview = z.output<typeof previewReply>;

export interface ImportProgress {
  done: number;
  total: number;
}

/** One line of the answer to `importPriceList`. The last has `imported` or `refusal`. */
export type ImportEvent = ImportProgress | { imported: RowCounts } | { refusal: RefusalReply };

const upload = {
  method: 'POST',
  access: 'admin',
  params: idParams,
  body: bytesField,
  maxBodyBytes: PRICE_LIST_LIMITS.bytes,
} as const;

export const priceListRoutes = {
  previewPriceList: {
    ...upload,
    path: '/admin/vendors/:id/price-list/preview',
    summary: 'What importing an XLSX or CSV file would do. It changes nothing',
    query: importChoices,
    reply: previewReply,
  },
  importPriceList: {
    ...upload,
    path: '/admin/vendors/:id/price-list',
    summary: 'Imports a file in one transaction, and reports its progress as lines of JSON',
    query: importChoices.extend({ skipRefused: flagParam.default(false) }),
    reply: { mediaType: 'application/x-ndjson' },
  },
  exportPriceList: {
    method: 'GET',
    path: '/admin/vendors/:id/price-list',
    summary: 'The vendor’s offers, in the shape that the import reads',
    access: 'admin',
    params: idParams,
    reply: { mediaType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet' },
  },
} as const satisfies RouteGroup;
