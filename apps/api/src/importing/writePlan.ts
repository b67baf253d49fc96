import type { ImportProgress } from '@tajhiz/contract/office';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { refreshCatalog } from '../catalog/refreshCatalog';
import type { Tx } from '../db/transaction';
import type { PlannedRow } from './plan';
import { slicesOf } from '../slices';

const BATCH_ROWS = 1000;

type Write = PlannedRow & { productId: string };

function offersJson(rows: Write[]): string {
  return JSON.stringify(
    rows.map(({ match, productId, terms }) => ({
      id: match.offer?.id,
      product_id: productId,
      sku: terms.sku,
      price_mad: terms.priceMad,
      vat_percent: terms.vatPercent,
      on_hand: terms.onHand,
      delivery_days: terms.deliveryDays,
      warranty_months: terms.warrantyMonths,
      delivery_cities: terms.cities === 'everywhere' ? [] : terms.cities,
      delivers_everywhere: terms.cities && terms.cities === 'everywhere',
      active: terms.active,
    })),
  );
}

async function addProducts(tx: Tx, rows: Write[], now: Date): Promise<void> {
  const products = rows.map(({ productId, categoryId, listed }) => ({
    id: productId,
    category_id: categoryId,
    name: listed.name,
    brand: listed.brand ?? '',
    model: listed.model ?? '',
    description: listed.description ?? '',
    specs: listed.specs,
  }));
  await sql`
    insert into products (id, category_id, name, brand, model, description, specs, created_at)
    select id, category_id, name, brand, model, description, specs, ${now}
    from json_populate_recordset(null::products, ${JSON.stringify(products)})`.execute(tx);
}

async function fillEmptySpecs(tx: Tx, rows: Write[]): Promise<void> {
  const products = rows.map(({ productId, listed }) => ({ id: productId, specs: listed.specs }));
  await sql`
    update products set specs = given.specs
    from json_populate_recordset(null::products, ${JSON.stringify(products)}) given
    where products.id = given.id and products.specs = '[]'`.execute(tx);
}

async function addOffers(tx: Tx, rows: Write[], vendorId: string, now: Date): Promise<void> {
  if (rows.length === 0) return;
  await sql`
    insert into offers (product_id, sku, price_mad, vat_percent, on_hand, delivery_days,
      warranty_months, delivery_cities, delivers_everywhere, active, vendor_id, updated_at)
    select product_id, sku, price_mad, vat_percent, on_hand, delivery_days,
      warranty_months, delivery_cities, delivers_everywhere, active, ${vendorId}, ${now}
    from json_populate_recordset(null::offers, ${offersJson(rows)})`.execute(tx);
}

/** Sets only what changes, so a shipment made meanwhile still counts. `reserved` is never touched. */
async function changeOffers(tx: Tx, rows: Write[], now: Date): Promise<void> {
  if (rows.length === 0) return;
  const ids = rows.map(({ match }) => match.offer?.id);
  await sql`select from offers where id = any (${ids}::uuid[]) order by id for no key update`.execute(
    tx,
  );
  await sql`
    update offers o set sku = coalesce(given.sku, o.sku),
      price_mad = coalesce(given.price_mad, o.price_mad),
      vat_percent = coalesce(given.vat_percent, o.vat_percent),
      on_hand = coalesce(given.on_hand, o.on_hand),
      delivery_days = coalesce(given.delivery_days, o.delivery_days),
      warranty_months = coalesce(given.warranty_months, o.warranty_months),
      delivery_cities = coalesce(given.delivery_cities, o.delivery_cities),
      delivers_everywhere = coalesce(given.delivers_everywhere, o.delivers_everywhere),
      active = coalesce(given.active, o.active),
      updated_at = ${now}
    from json_populate_recordset(null::offers, ${offersJson(rows)}) given
    where o.id = given.id and o.id = any (${ids}::uuid[])`.execute(tx);
}

interface Writing {
  vendorId: string;
  now: Date;
  onProgress: (progress: ImportProgress) => void;
}

export async function writePlan(tx: Tx, plan: PlannedRow[], writing: Writing): Promise<void> {
  const { vendorId, now, onProgress } = writing;
  // New offers first, then old ones by id: checkout locks in that order, and waits the least.
  const lockOrder = ({ match }: PlannedRow): string => match.offer?.id ?? '';
  const writes = plan
    .filter(({ shown }) => shown.outcome === 'new' || shown.outcome === 'changed')
    .map((row) => ({ ...row, productId: row.match.product?.id ?? randomUUID() }))
    .sort(
      (one, other) =>
        Number(lockOrder(one) > lockOrder(other)) - Number(lockOrder(one) < lockOrder(other)),
    );
  if (writes.length === 0) return;
  let done = 0;
  // A step for each row, and one for the commit.
  const advance = (rows: Write[]): void =>
    onProgress({ done: (done += rows.length), total: writes.length + 1 });

  const gainingSpecs = writes.filter(({ shown }) =>
    shown.changes.some(({ field }) => field === 'specs'),
  );
  for await (const batch of slicesOf(gainingSpecs, BATCH_ROWS)) await fillEmptySpecs(tx, batch);

  const newProducts = new Map(
    writes.filter(({ match }) => !match.product).map((row) => [row.productId, row]),
  );
  await refreshCatalog(tx, {
    productIds: gainingSpecs.map((row) => row.productId),
    adding: {
      ids: [...newProducts.keys()],
      async write(ids) {
        const batch = ids.map((id) => newProducts.get(id) as Write);
        await Promise.all([addProducts(tx, batch, now), addOffers(tx, batch, vendorId, now)]);
        advance(batch);
      },
    },
  });

  const ofKnownProducts = writes.filter(({ match }) => match.product);
  for await (const batch of slicesOf(ofKnownProducts, BATCH_ROWS)) {
    await addOffers(
      tx,
      batch.filter(({ match }) => !match.offer),
      vendorId,
      now,
    );
    await changeOffers(
      tx,
      batch.filter(({ match }) => match.offer),
      now,
    );
    advance(batch);
  }
}
