/**
 * The data download. Each section is named after its table, so that a test can hold it against the
 * erasure's column classes. A vendor's user can also see other people's orders and requests, so
 * every query names its user rather than leaning on row-level security.
 */
import type { Tx } from '../db/transaction';
import type { Services } from '../services';

type Sections = Record<string, object>;

/** What opens a door, or serves only the software. */
const WITHHELD = new Set(['authId', 'userId', 'byUserId', 'sendKey', 'searchText', 'lastLineId']);

function disclosed(row: object): object {
  return Object.fromEntries(Object.entries(row).filter(([column]) => !WITHHELD.has(column)));
}

/** Gives each parent its own rows, in their order. */
function groupedBy<Row extends object>(
  rows: Row[],
  parentOf: (row: Row) => string,
): Map<string, object[]> {
  const groups = new Map<string, object[]>();
  for (const row of rows) {
    const group = groups.get(parentOf(row)) ?? [];
    group.push(disclosed(row));
    groups.set(parentOf(row), group);
  }
  return groups;
}

async function accountSections(tx: Tx, userId: string): Promise<Sections> {
  const profile = await tx
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  const sections: Sections = { profile: disclosed(profile) };
  for (const table of ['addresses', 'mutedNotices', 'monthlySpending'] as const) {
    const rows = await tx.selectFrom(table).selectAll().where('userId', '=', userId).execute();
    sections[table] = rows.map(disclosed);
  }
  return sections;
}

async function shoppingSections(tx: Tx, userId: string): Promise<Sections> {
  const favorites = await tx
    .selectFrom('favorites')
    .leftJoin('products', 'products.id', 'favorites.targetId')
    .leftJoin('listings', 'listings.id', 'favorites.targetId')
    .selectAll('favorites')
    .select(({ fn }) => fn.coalesce('products.name', 'listings.title').as('name'))
    .where('userId', '=', userId)
    .orderBy('favorites.createdAt')
    .execute();
  const cartLines = await tx
    .selectFrom('cartLines')
    .innerJoin('offers', 'offers.id', 'cartLines.offerId')
    .innerJoin('products', 'products.id', 'offers.productId')
    .selectAll('cartLines')
    .select('products.name as productName')
    .where('userId', '=', userId)
    .execute();
  const boughtProducts = await tx
    .selectFrom('boughtProducts')
    .innerJoin('products', 'products.id', 'boughtProducts.productId')
    .selectAll('boughtProducts')
    .select('products.name as productName')
    .where('userId', '=', userId)
    .execute();
  return {
    favorites: favorites.map(disclosed),
    cartLines: cartLines.map(disclosed),
    boughtProducts: boughtProducts.map(disclosed),
  };
}

async function orderSection(tx: Tx, userId: string): Promise<object[]> {
  const own = tx.selectFrom('orders').where('userId', '=', userId);
  const orders = await own.selectAll().orderBy('createdAt').orderBy('number').execute();
  const lines = await tx
    .selectFrom('orderLines')
    .selectAll()
    .where('orderId', 'in', own.select('id'))
    .orderBy('position')
    .execute();
  const events = await tx
    .selectFrom('orderEvents')
    .select(['orderId', 'status', 'at'])
    .where('orderId', 'in', own.select('id'))
    .orderBy('at')
    .orderBy('id')
    .execute();
  const linesOf = groupedBy(lines, (line) => line.orderId);
  const eventsOf = groupedBy(events, (event) => event.orderId);
  return orders.map((order) => ({
    ...disclosed(order),
    orderLines: linesOf.get(order.id),
    orderEvents: eventsOf.get(order.id),
  }));
}

async function requestSections(tx: Tx, userId: string): Promise<Sections> {
  const own = tx.selectFrom('serviceRequests').where('userId', '=', userId);
  const requests = await own
    .innerJoin('vendors', 'vendors.id', 'serviceRequests.vendorId')
    .selectAll('serviceRequests')
    .select('vendors.name as vendorName')
    .orderBy('createdAt')
    .execute();
  const replies = tx.selectFrom('requestReplies').selectAll().orderBy('at').orderBy('id');
  const repliesTo = groupedBy(
    await replies.where('requestId', 'in', own.select('id')).execute(),
    (reply) => reply.requestId,
  );
  const written = await replies
    .where('byUserId', '=', userId)
    .where('fromVendor', '=', true)
    .execute();
  return {
    serviceRequests: requests.map((request) => ({
      ...disclosed(request),
      requestReplies: repliesTo.get(request.id) ?? [],
    })),
    repliesForVendor: written.map(disclosed),
  };
}

function deviceSection(tx: Tx, userId: string): Promise<object[]> {
  return tx
    .selectFrom('deviceSessions')
    .select(['deviceName', 'createdAt', 'lastUsedAt'])
    .select(({ exists, selectFrom }) =>
      exists(
        selectFrom('pushTokens')
          .select('sessionId')
          .whereRef('sessionId', '=', 'deviceSessions.id'),
      ).as('receivesPush'),
    )
    .where('userId', '=', userId)
    .orderBy('createdAt')
    .execute();
}

/** What the user did for a vendor, or in the back office, even if they no longer can. */
async function workSections(tx: Tx, userId: string): Promise<Sections> {
  return {
    orderMovesForVendor: await tx
      .selectFrom('orderEvents')
      .innerJoin('orders', 'orders.id', 'orderEvents.orderId')
      .select(['number', 'vendorName', 'orderEvents.status', 'at'])
      .where('byUserId', '=', userId)
      .where('userId', 'is distinct from', userId)
      .orderBy('at')
      .execute(),
    vendorChanges: await tx
      .selectFrom('vendorChanges')
      .innerJoin('vendors', 'vendors.id', 'vendorChanges.vendorId')
      .select(['vendors.name as vendorName', 'vendorChanges.kind', 'at'])
      .where((where) => where.or({ userId, authorId: userId }))
      .orderBy('at')
      .execute(),
  };
}

export async function gatherPersonalData({ db, clock }: Services, userId: string): Promise<object> {
  return {
    exportedAt: clock.now(),
    ...(await db.asUser(userId, async (tx) => ({
      ...(await accountSections(tx, userId)),
      ...(await shoppingSections(tx, userId)),
      orders: await orderSection(tx, userId),
      ...(await requestSections(tx, userId)),
    }))),
    deviceSessions: await db.asSignIn((tx) => deviceSection(tx, userId)),
    ...(await db.asOffice((tx) => workSections(tx, userId))),
  };
}
