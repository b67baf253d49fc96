/**
 * The accountant's file, as French Excel opens it on a double click: a byte order mark, semicolons,
 * decimal commas and day-first dates. It is in French whatever the app's language.
 */
import type { OrderSlip } from '@tajhiz/contract';
import { spellDate, toCentimes, vatShares, type OrderStatus } from '@tajhiz/rules';
import { stringify } from 'csv-stringify/sync';
import { sql } from 'kysely';
import type { Database } from '../db/database';
import { PAYMENT_WORDS, STATUS_WORDS } from '../ordering/orderWords';
import { hasStatusAmong, readOrders } from '../ordering/readOrders';

const PURCHASED: readonly OrderStatus[] = ['confirmed', 'shipped', 'delivered'];
const ORDERS_AT_ONCE = 200;

const COLUMNS = {
  date: 'Date',
  number: 'Commande',
  vendor: 'Fournisseur',
  item: 'Désignation',
  quantity: 'Quantité',
  unitPrice: 'Prix unitaire TTC (MAD)',
  beforeVat: 'Total HT (MAD)',
  vatPercent: 'Taux de TVA (%)',
  vat: 'TVA (MAD)',
  total: 'Total TTC (MAD)',
  payment: 'Paiement',
  status: 'Statut',
  buyer: 'Acheteur',
  ice: 'ICE acheteur',
};
type CsvRow = Partial<Record<keyof typeof COLUMNS, string | number | null>>;

const FORMAT = {
  columns: COLUMNS,
  delimiter: ';',
  record_delimiter: 'windows',
  // The library quotes a whole CRLF, but Excel also ends a row at either half.
  quoted_match: /[\r\n]/,
  escape_formulas: true,
} as const;

const decimal = (figure: string | number): string => String(figure).replace('.', ',');

function rowsOf(order: OrderSlip): CsvRow[] {
  const entries: CsvRow[] = order.lines.flatMap((line) =>
    vatShares([line]).map((share) => ({
      item: line.productName,
      quantity: line.quantity,
      unitPrice: decimal(line.unitPriceMad),
      beforeVat: decimal(share.beforeVatMad),
      vatPercent: decimal(share.vatPercent),
      vat: decimal(share.vatMad),
      total: decimal(line.lineTotalMad),
    })),
  );
  // Only the vendor's invoice says at what rate delivery is taxed.
  if (toCentimes(order.deliveryFeeMad) > 0) {
    const fee = decimal(order.deliveryFeeMad);
    entries.push({ item: 'Livraison', quantity: 1, unitPrice: fee, total: fee });
  }
  const shared: CsvRow = {
    date: spellDate(order.createdAt, 'fr', 'numeric'),
    number: order.number,
    vendor: order.vendorName,
    payment: PAYMENT_WORDS[order.paymentMethod].fr,
    status: STATUS_WORDS[order.status].fr,
    buyer: order.businessName,
    // Bare digits would become a number and lose their leading zeros.
    ice: order.ice && `ICE ${order.ice}`,
  };
  return entries.map((entry) => ({ ...shared, ...entry }));
}

/** `period` is a year or a month. Orders are read in batches, so other requests get their turn. */
export async function writePurchasesCsv(
  db: Database,
  userId: string,
  period: string,
): Promise<Uint8Array> {
  const orders = await db.asUser(userId, (tx) =>
    tx
      .selectFrom('orders')
      .select('id')
      .where('userId', '=', userId)
      .where(hasStatusAmong(PURCHASED))
      .where(sql<boolean>`starts_with(to_char(created_at, 'YYYY-MM'), ${period})`)
      .orderBy('createdAt')
      .orderBy('id', 'desc')
      .execute(),
  );
  const parts = [stringify([], { ...FORMAT, header: true, bom: true })];
  for (let start = 0; start < orders.length; start += ORDERS_AT_ONCE) {
    const ids = orders.slice(start, start + ORDERS_AT_ONCE).map((order) => order.id);
    const newestFirst = await db.asUser(userId, (tx) =>
      readOrders(tx, (all) => all.where(sql<boolean>`id = any(${ids})`)),
    );
    parts.push(stringify(newestFirst.reverse().flatMap(rowsOf), FORMAT));
  }
  return Buffer.from(parts.join(''));
}
