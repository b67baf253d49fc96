/** A preview in words, for the terminal. */
import type {
  ImportPreview,
  PreviewRow,
  PriceListLayout,
  RowProblem,
} from '@tajhiz/contract/office';

const REASONS: Record<RowProblem['code'], (value: string) => string> = {
  extra_cells: () => 'has more cells than the header. Put values that hold the separator in quotes',
  cell_error: (value) => `${value} is a spreadsheet error`,
  garbled: (value) => `${value} looks like Arabic saved on Windows. Add --encoding windows-1256`,
  too_long: () => 'is too long',
  damaged_code: (value) =>
    `${value} is a code that a spreadsheet has rounded. Save the column as text`,
  not_an_amount: (value) => `"${value}" is not an amount in dirhams`,
  ambiguous_amount: (value) =>
    `"${value}" is ambiguous: its last three digits may be thousands or decimals. Write 1250 or 1,25`,
  amount_too_large: (value) => `"${value}" is too large`,
  zero_price: () => 'is zero. An offer needs a price',
  on_quote: (value) => `"${value}" is a price on quote. An offer needs an amount`,
  tax_unknown: (value) =>
    `"${value}" may be with or without tax (TTC or HT). Give --tax ttc or --tax ht`,
  not_a_rate: (value) => `"${value}" is not a VAT rate`,
  not_a_count: (value) => `"${value}" is not a whole number of units`,
  not_a_duration: (value) => `"${value}" is not a length of time`,
  not_yes_or_no: (value) => `"${value}" is neither yes nor no`,
  unknown_city: (value) => `"${value}" is not a known city`,
  name_missing: () => 'a new product needs a name',
  price_missing: () => 'a new offer needs a price',
  category_missing: () => 'a new product needs a category. Give --category',
  unknown_category: (value) => `no category is named "${value}". Create it, or give --category`,
  ambiguous_category: (value) => `several categories are named "${value}". Write Parent > ${value}`,
  repeats_row: (value) => `repeats the reference or the product of row ${value}`,
  sku_of_other_product: (value) => `this reference belongs to another model: ${value}`,
  sold_under_other_sku: (value) =>
    `the vendor already sells this model under the reference ${value}`,
};

export function explainProblem({ code, column, value }: RowProblem): string {
  return [column && `${column}:`, REASONS[code](value)].filter(Boolean).join(' ');
}

export function explainLayoutProblem({
  code,
  columns,
}: NonNullable<PriceListLayout['problem']>): string {
  const titles = columns.map((title) => `"${title}"`).join(', ');
  return code === 'role_twice'
    ? `These columns hold the same thing: ${titles}. Choose one with --column TITLE=ROLE`
    : `No column is known as a reference or a name. Map one with --column TITLE=name. The columns are: ${titles}`;
}

export function describeRow(row: PreviewRow): string {
  const remarks = [
    ...row.problems.map(explainProblem),
    ...row.changes.map(({ field, from, to }) => `${field}: ${from ?? 'none'} -> ${to}`),
    ...(row.joins ? [`joins "${row.joins}"`] : []),
    ...(row.archived ? ['is archived, so buyers do not see it'] : []),
  ];
  const values = [row.sku, row.name, row.priceMad && `${row.priceMad} MAD`].filter(Boolean);
  const line = `${String(row.row).padStart(6)}  ${row.outcome.padEnd(9)}  ${values.join('  ')}`;
  return [line, ...remarks].join(`\n${' '.repeat(19)}`);
}

export function describeLayout({
  columns,
  encoding,
  sheet,
  sheets,
  skipped,
}: ImportPreview): string[] {
  const others = sheets.filter((name) => name !== sheet);
  return [
    `Read ${encoding ? `as ${encoding}` : `the sheet "${sheet}"`}`,
    ...(others.length > 0 ? [`Not read (see --sheet): ${others.join(', ')}`] : []),
    `Columns: ${columns.map(({ title, role }) => `${title}=${role}`).join(', ')}`,
    ...skipped.map(({ row, text }) => `Row ${row} is passed over as a title or a total: ${text}`),
  ];
}
