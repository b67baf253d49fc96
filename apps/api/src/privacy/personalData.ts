/**
 * The data download. Each section is named after its table, so that a test can hold it against the
 * erasure's column classes. A vendor's user can also see other people's orders and requests, so
 * every query names its user rather than leaning on row-level security.
 */
import { Readable } from 'node:stream';
import type { Tx } from '../db/transaction';
import type { Services } from '../services';
import { disclosed } from './disclosure';
import { historySections, type Batches } from './historySections';

type Sections = Record<string, object>;

async function ownSections(tx: Tx, userId: string): Promise<Sections> {
  const own = (table: 'addresses' | 'mutedNotices' | 'monthlySpending'): Promise<object[]> =>
    tx.selectFrom(table).selectAll().where('userId', '=', userId).execute();
  const [profile, addresses, mutedNotices, monthlySpending, favorites, cartLines] =
    await Promise.all([
      tx.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirstOrThrow(),
      own('addresses'),
      own('mutedNotices'),
      own('monthlySpending'),
      tx
        .selectFrom('favorites')
        .leftJoin('products', 'products.id', 'favorites.targetId')
        .leftJoin('listings', 'listings.id', 'favorites.targetId')
        .selectAll('favorites')
        .select(({ fn }) => fn.coalesce('products.name', 'listings.title').as('name'))
        .where('userId', '=', userId)
        .orderBy('favorites.createdAt')
        .execute(),
      tx
        .selectFrom('cartLines')
        .innerJoin('offers', 'offers.id', 'cartLines.offerId')
        .innerJoin('products', 'products.id', 'offers.productId')
        .selectAll('cartLines')
        .select('products.name as productName')
        .where('userId', '=', userId)
        .execute(),
    ]);
  return {
    profile: disclosed(profile),
    addresses: addresses.map(disclosed),
    mutedNotices: mutedNotices.map(disclosed),
    monthlySpending: monthlySpending.map(disclosed),
    favorites: favorites.map(disclosed),
    cartLines: cartLines.map(disclosed),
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

/** What was done to the user's link with a vendor, and what they did in the back office. */
function vendorChangeSection(tx: Tx, userId: string): Promise<object[]> {
  return tx
    .selectFrom('vendorChanges')
    .innerJoin('vendors', 'vendors.id', 'vendorChanges.vendorId')
    .select(['vendors.name as vendorName', 'vendorChanges.kind', 'at'])
    .where((where) => where.or({ userId, authorId: userId }))
    .orderBy('at')
    .execute();
}

/** The text of one indented JSON object: the short sections, then each long one as it is read. */
async function* jsonOf(short: Sections, long: Record<string, Batches>): AsyncGenerator<string> {
  yield JSON.stringify(short, null, 2).slice(0, -'\n}'.length);
  for (const [name, batches] of Object.entries(long)) {
    yield `,\n  "${name}": [`;
    let separator = '';
    for await (const rows of batches) {
      if (rows.length === 0) continue;
      // The outer array puts the rows at the depth that they have in the file.
      yield separator + JSON.stringify([rows], null, 2).slice('[\n  ['.length, -'\n  ]\n]'.length);
      separator = ',';
    }
    yield separator ? '\n  ]' : ']';
  }
  yield '\n}';
}

export async function gatherPersonalData(
  { db, clock }: Services,
  userId: string,
): Promise<Readable> {
  const short = {
    exportedAt: clock.now(),
    ...(await db.asUser(userId, (tx) => ownSections(tx, userId))),
    deviceSessions: await db.asSignIn((tx) => deviceSection(tx, userId)),
    vendorChanges: await db.asOffice((tx) => vendorChangeSection(tx, userId)),
  };
  return Readable.from(jsonOf(short, historySections(db, userId)), { objectMode: false });
}
