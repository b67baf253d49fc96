import type { Caller, PaymentMethod } from '@tajhiz/contract';
import { randomUUID } from 'node:crypto';
import { refreshCatalog } from '../../src/catalog/refreshCatalog';
import { readCartOffers } from '../../src/ordering/cartOffers';
import type { TestServer } from './testServer';

type Columns = Record<string, unknown>;

async function insert(server: TestServer, table: string, columns: Columns): Promise<string> {
  const names = Object.keys(columns).map((name) => name.replace(/[A-Z]/g, '_$&').toLowerCase());
  const slots = names.map((_, index) => `$${index + 1}`);
  const [row] = await server.sql(
    `insert into ${table} (${names}) values (${slots}) returning id`,
    Object.values(columns),
  );
  return row.id;
}

/** A vendor with a RIB and a fee of 80 MAD. Returns its id. */
export function addSeller(server: TestServer, columns: Columns = {}) {
  return insert(server, 'vendors', {
    name: `Vendeur ${randomUUID().slice(0, 8)}`,
    kind: 'seller',
    deliveryFeeMad: '80.00',
    rib: '007780000123456789012345',
    ...columns,
  });
}

/**
 * An offer of 10 units at 100 MAD, delivered everywhere, as a `CartOffer`. Without `vendorId` or
 * `productId` it gets a vendor or a product of its own. Search and lists do not learn of it.
 */
export async function addOffer(server: TestServer, { name = 'Article', ...columns }: Columns = {}) {
  const now = server.clock.now();
  const addProduct = async () =>
    insert(server, 'products', {
      // It comes last, since other tests on this server open the first category.
      categoryId: await insert(server, 'categories', {
        name,
        nameAr: name,
        iconKey: 'box',
        sortOrder: 1000,
      }),
      name,
      brand: 'Atlas',
      model: randomUUID().slice(0, 8),
      createdAt: now,
    });
  const id = await insert(server, 'offers', {
    priceMad: '100.00',
    onHand: 10,
    deliveryDays: 2,
    deliversEverywhere: true,
    updatedAt: now,
    ...columns,
    vendorId: columns.vendorId ?? (await addSeller(server)),
    productId: columns.productId ?? (await addProduct()),
  });
  const [offer] = await readCartOffers(server.services.db.guest, [id]);
  return offer;
}

/** Like `addOffer`, for a product whose own screens are to be opened. */
export async function addListedOffer(server: TestServer, columns: Columns = {}) {
  const offer = await addOffer(server, columns);
  await server.services.db.asOffice((tx) => refreshCatalog(tx, { productIds: [offer.productId] }));
  return offer;
}

type Wanted = [offer: { id: string; priceMad: string; stock?: number }, quantity: number];

/** Sets lines of the caller's cart, as edits made just now. */
export function fillCart(caller: Caller, ...wanted: Wanted[]) {
  const now = new Date().toISOString();
  const lines = wanted.map(([offer, quantity]) => ({
    offerId: offer.id,
    quantity,
    priceAtAdd: offer.priceMad,
    stockAtAdd: offer.stock,
    updatedAt: now,
  }));
  return caller.editCart({ body: { lines, sentAt: now } });
}

interface CheckoutChoices {
  key?: string;
  addressId?: string;
  paymentMethod?: PaymentMethod;
  phone?: string;
  note?: string;
  expectedTotalMad?: string;
}

/** The call that would order the caller's cart as it stands, to the default address. */
export async function checkoutCall(caller: Caller, { key, ...choices }: CheckoutChoices = {}) {
  const [cart, addresses] = await Promise.all([caller.readCart(), caller.listAddresses()]);
  return {
    headers: { 'idempotency-key': key ?? randomUUID() },
    body: {
      addressId: addresses.items[0]?.id,
      phone: '06 12 34 56 78',
      paymentMethod: 'cod',
      expectedTotalMad: cart.totalMad,
      ...choices,
    },
  };
}

/** `await placeOrders(caller, [[offer, 2]])` gives `{ groupId, orders }`. */
export async function placeOrders(caller: Caller, wanted: Wanted[], choices?: CheckoutChoices) {
  await fillCart(caller, ...wanted);
  return caller.checkOutCart(await checkoutCall(caller, choices));
}
