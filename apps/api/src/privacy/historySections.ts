/**
 * The parts of the data download that grow with the years. Each is read a batch at a time, as the
 * download goes, so that a long history neither fills the server's memory nor holds up other users.
 */
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../db/database';
import type { DB } from '../db/rows.generated';
import type { Sql } from '../db/transaction';
import { slicesOf } from '../slices';
import { disclosed } from './disclosure';

const ROWS_AT_ONCE = 250;

export type Batches = AsyncIterable<object[]>;

async function* inBatches(
  readIds: () => Promise<{ id: string }[]>,
  read: (ids: string[]) => Promise<object[]>,
): Batches {
  const all = (await readIds()).map(({ id }) => id);
  for await (const ids of slicesOf(all, ROWS_AT_ONCE)) yield read(ids);
}

function isAmong(column: string, ids: string[]): RawBuilder<boolean> {
  return sql`${sql.ref(column)} = any (${ids}::uuid[])`;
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

function boughtProducts(member: Sql, userId: string): Batches {
  const own = member.selectFrom('boughtProducts').where('userId', '=', userId).orderBy('productId');
  return inBatches(
    () => own.select('productId as id').execute(),
    async (ids) => {
      const rows = await own
        .selectAll()
        .select(sql`(select name from products where id = product_id)`.as('productName'))
        // A range, which only the primary key serves.
        .where(sql<boolean>`product_id between ${ids[0]} and ${ids.at(-1)}`)
        .execute();
      return rows.map(disclosed);
    },
  );
}

function orders(db: Database, userId: string): Batches {
  const oldestFirst = db.member(userId).selectFrom('orders').orderBy('createdAt').orderBy('number');
  return inBatches(
    () => oldestFirst.select('id').where('userId', '=', userId).execute(),
    async (ids) => {
      const [heads, lines, events] = await db.asUser(userId, (tx) =>
        Promise.all([
          tx
            .selectFrom('orders')
            .selectAll()
            .where(isAmong('id', ids))
            .orderBy('createdAt')
            .orderBy('number')
            .execute(),
          tx
            .selectFrom('orderLines')
            .selectAll()
            .where(isAmong('orderId', ids))
            .orderBy('position')
            .execute(),
          tx
            .selectFrom('orderEvents')
            .select(['orderId', 'status', 'at'])
            .where(isAmong('orderId', ids))
            .orderBy('at')
            .orderBy('id')
            .execute(),
        ]),
      );
      const linesOf = groupedBy(lines, (line) => line.orderId);
      const eventsOf = groupedBy(events, (event) => event.orderId);
      return heads.map((order) =>
        Object.assign(disclosed(order), {
          orderLines: linesOf.get(order.id),
          orderEvents: eventsOf.get(order.id),
        }),
      );
    },
  );
}

function serviceRequests(member: Sql, userId: string): Batches {
  const oldestFirst = member.selectFrom('serviceRequests').orderBy('createdAt').orderBy('id');
  return inBatches(
    () => oldestFirst.select('id').where('userId', '=', userId).execute(),
    async (ids) => {
      const requests = await oldestFirst
        .selectAll()
        .select(sql`(select name from vendors where id = vendor_id)`.as('vendorName'))
        .where(isAmong('id', ids))
        .execute();
      const replies = await member
        .selectFrom('requestReplies')
        .selectAll()
        .where(isAmong('requestId', ids))
        .orderBy('at')
        .orderBy('id')
        .execute();
      const repliesTo = groupedBy(replies, (reply) => reply.requestId);
      return requests.map((request) => ({
        ...disclosed(request),
        requestReplies: repliesTo.get(request.id) ?? [],
      }));
    },
  );
}

function repliesForVendor(member: Sql, userId: string): Batches {
  const oldestFirst = member.selectFrom('requestReplies').orderBy('at').orderBy('id');
  return inBatches(
    () =>
      oldestFirst
        .select('id')
        .where('byUserId', '=', userId)
        .where('fromVendor', '=', true)
        .execute(),
    async (ids) =>
      (await oldestFirst.selectAll().where(isAmong('id', ids)).execute()).map(disclosed),
  );
}

/** It reads as the back office, since the user may no longer work for that vendor. */
function orderMovesForVendor(db: Database, userId: string): Batches {
  const moves = (tx: Sql): SelectQueryBuilder<DB, 'orderEvents' | 'orders', object> =>
    tx
      .selectFrom('orderEvents')
      .innerJoin('orders', 'orders.id', 'orderEvents.orderId')
      .orderBy('at')
      .orderBy('orderEvents.id');
  return inBatches(
    () =>
      db.asOffice((tx) =>
        moves(tx)
          .select('orderEvents.id')
          .where('byUserId', '=', userId)
          .where('userId', 'is distinct from', userId)
          .execute(),
      ),
    (ids) =>
      db.asOffice((tx) =>
        moves(tx)
          .select(['number', 'vendorName', 'orderEvents.status', 'at'])
          .where(isAmong('orderEvents.id', ids))
          .execute(),
      ),
  );
}

export function historySections(db: Database, userId: string): Record<string, Batches> {
  const member = db.member(userId);
  return {
    boughtProducts: boughtProducts(member, userId),
    orders: orders(db, userId),
    serviceRequests: serviceRequests(member, userId),
    repliesForVendor: repliesForVendor(member, userId),
    orderMovesForVendor: orderMovesForVendor(db, userId),
  };
}
