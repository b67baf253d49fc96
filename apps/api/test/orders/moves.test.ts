import { DAY_MS, ORDER_STATUSES } from '@tajhiz/rules';
import { describe, expect, it } from 'vitest';
import { cancelPlacedOrders } from '../../src/ordering/moveOrder';
import {
  addOffer,
  newBuyer,
  newVendorUser,
  placeOrders,
  openTrade,
  outcomeOf,
  shelfOf,
} from '../support';
import { serverForFile } from '../support/serverForFile';

const server = await serverForFile('empty');
const statusesOf = (order) => order.events.map((event) => event.status);

describe('moves', () => {
  it('acceptance check 5: cancelling a placed order writes an event and releases its stock', async () => {
    const { offer, buyer, order, move } = await openTrade(server);
    const cancelled = await move(await order(), 'cancelled');
    expect(cancelled).toMatchObject({ status: 'cancelled', estimatedDeliveryAt: null });
    expect(cancelled.events).toMatchObject([
      { status: 'placed', byUserId: buyer.id },
      { status: 'cancelled', byUserId: buyer.id },
    ]);
    expect(await shelfOf(server, offer)).toEqual({ onHand: 500, reserved: 0 });
  });

  it('makes the five moves of the rules and refuses every other with a 409', async () => {
    const { order, move } = await openTrade(server);
    const made = [];
    for (const from of ORDER_STATUSES) {
      let subject = await order(from);
      for (const to of ORDER_STATUSES.filter((status) => status !== 'placed')) {
        const outcome = await outcomeOf(move(subject, to));
        if (outcome === 409) continue;
        made.push(`${outcome} ${from} ${to}`);
        subject = await order(from);
      }
    }
    expect(made).toEqual([
      '200 placed confirmed',
      '200 placed cancelled',
      '200 placed rejected',
      '200 confirmed shipped',
      '200 shipped delivered',
    ]);
  });

  it('takes the units off the shelf once, at shipping', async () => {
    const { offer, seller, order, move } = await openTrade(server, { deliveryDays: 3 });
    const placed = await order();
    expect(Date.parse(placed.estimatedDeliveryAt) - Date.parse(placed.createdAt)).toBe(3 * DAY_MS);
    await move(placed, 'confirmed');
    expect(await shelfOf(server, offer)).toEqual({ onHand: 500, reserved: 2 });
    await move(placed, 'shipped');
    expect(await shelfOf(server, offer)).toEqual({ onHand: 498, reserved: 0 });
    const delivered = await move(placed, 'delivered');
    expect(await shelfOf(server, offer)).toEqual({ onHand: 498, reserved: 0 });
    expect(statusesOf(delivered)).toEqual(['placed', 'confirmed', 'shipped', 'delivered']);
    expect(delivered.events.at(-1).byUserId).toBe(seller.id);
  });

  it('ships after a recount left fewer units than were reserved', async () => {
    const { offer, order, move } = await openTrade(server);
    const confirmed = await order('confirmed');
    await server.sql('update offers set on_hand = 1 where id = $1', [offer.id]);
    await move(confirmed, 'shipped');
    expect(await shelfOf(server, offer)).toEqual({ onHand: 0, reserved: 0 });
  });

  it('rejects only with a reason, which the buyer reads', async () => {
    const { offer, buyer, order, move } = await openTrade(server);
    const placed = await order();
    await expect(move(placed, 'rejected', { reason: ' ' })).rejects.toMatchObject({
      status: 422,
      fields: { reason: 'required' },
    });
    await move(placed, 'rejected', { reason: 'Modèle arrêté' });
    expect(await buyer.api.readOwnOrder({ params: placed })).toMatchObject({
      status: 'rejected',
      rejectionReason: 'Modèle arrêté',
    });
    expect(await shelfOf(server, offer)).toEqual({ onHand: 500, reserved: 0 });
  });

  it('corrects the tracking number of a shipped order, and of no other', async () => {
    const { seller, order, move } = await openTrade(server);
    const params = await order('confirmed');
    const correct = (trackingNumber) =>
      seller.api.correctTracking({ params, body: { trackingNumber } });
    expect(await outcomeOf(correct('early'))).toBe(409);
    expect((await move(params, 'shipped', { trackingNumber: ' AB 12 ' })).trackingNumber).toBe(
      'AB 12',
    );
    expect((await correct('')).trackingNumber).toBeNull();
    const corrected = await correct('AB 21');
    expect(statusesOf(corrected)).toEqual(['placed', 'confirmed', 'shipped']);
    expect((await move(params, 'delivered')).trackingNumber).toBe('AB 21');
    expect(await outcomeOf(correct('late'))).toBe(409);
  });

  it('restocks only the cancelled part of a two-vendor checkout', async () => {
    const { offer, buyer, move } = await openTrade(server);
    const other = await addOffer(server);
    const { orders } = await placeOrders(buyer.api, [
      [offer, 3],
      [other, 4],
    ]);
    await move(
      orders.find((order) => order.vendorId === offer.vendorId),
      'cancelled',
    );
    expect(await shelfOf(server, offer)).toEqual({ onHand: 500, reserved: 0 });
    expect(await shelfOf(server, other)).toEqual({ onHand: 10, reserved: 4 });
  });

  it('cancels all of a buyer’s placed orders under the jobs role', async () => {
    const { offer, buyer, order } = await openTrade(server);
    for (const status of ['placed', 'confirmed', 'placed']) await order(status);
    await server.services.db.asJobs((tx) => cancelPlacedOrders(server.services, tx, buyer.id));
    const { items } = await buyer.api.listOwnOrders();
    expect(items.map((item) => item.status)).toEqual(['cancelled', 'confirmed', 'cancelled']);
    expect(await shelfOf(server, offer)).toEqual({ onHand: 500, reserved: 2 });
  });
});

describe('races', () => {
  it.each([
    ['placed', 'cancelled', 500],
    ['confirmed', 'shipped', 498],
  ])('runs a move from %s to %s once, however many taps arrive', async (from, to, onHand) => {
    const { offer, buyer, order, move } = await openTrade(server);
    const params = await order(from);
    const taps = await Promise.all(Array.from({ length: 8 }, () => outcomeOf(move(params, to))));
    expect(taps.sort()).toEqual([200, ...Array(7).fill(409)]);
    expect(statusesOf(await buyer.api.readOwnOrder({ params }))).toEqual([
      ...statusesOf(params),
      to,
    ]);
    expect(await shelfOf(server, offer)).toEqual({ onHand, reserved: 0 });
  });

  it('lets one of a cancel, a confirmation and a rejection win, beside other checkouts', async () => {
    const { offer, buyer, order, move } = await openTrade(server);
    const second = await addOffer(server, { vendorId: offer.vendorId, onHand: 500 });
    const rival = await newBuyer(server);
    const wanted = [
      [offer, 1],
      [second, 1],
    ];
    const moves = ['cancelled', 'confirmed', 'rejected'];
    let reserved = 0;
    for (let round = 0; round < 9; round++) {
      moves.push(moves.shift());
      const params = await order('placed', wanted);
      const [, ...outcomes] = await Promise.all([
        placeOrders(rival.api, wanted.toReversed()),
        ...moves.map((status) => outcomeOf(move(params, status))),
      ]);
      expect(outcomes.toSorted()).toEqual([200, 409, 409]);
      const winner = moves[outcomes.indexOf(200)];
      expect(statusesOf(await buyer.api.readOwnOrder({ params }))).toEqual(['placed', winner]);
      reserved += winner === 'confirmed' ? 2 : 1;
      expect(await shelfOf(server, second)).toEqual({ onHand: 500, reserved });
    }
  });
});

describe('who may', () => {
  const vendorCalls = (api, params) => [
    api.readVendorOrder({ params }),
    api.moveVendorOrder({ params, body: { status: 'confirmed' } }),
    api.moveVendorOrder({ params, body: { status: 'delivered' } }),
    api.correctTracking({ params, body: { trackingNumber: 'X' } }),
  ];
  const buyerCalls = (api, params) => [
    api.readOwnOrder({ params }),
    api.cancelOwnOrder({ params }),
    api.printOrderSummary({ params }),
  ];
  const outcomesOf = async (calls) => [...new Set(await Promise.all(calls.map(outcomeOf)))];

  it('never lets one vendor read, find or move another’s orders', async () => {
    const { buyer, order } = await openTrade(server);
    const { seller: stranger } = await openTrade(server);
    for (const params of [await order('placed'), await order('shipped')]) {
      const calls = [...vendorCalls(stranger.api, params), ...buyerCalls(stranger.api, params)];
      expect(await outcomesOf(calls)).toEqual([404]);
      const found = await stranger.api.listVendorOrders({ query: { q: params.number } });
      expect(found.items).toEqual([]);
      expect(await buyer.api.readOwnOrder({ params })).toEqual(params);
    }
  });

  it('keeps apart what one user buys and what their vendor sells', async () => {
    const { seller, order } = await openTrade(server);
    const sold = await order();
    const [bought] = (await placeOrders(seller.api, [[await addOffer(server), 1]])).orders;
    expect((await seller.api.listOwnOrders()).items).toEqual([bought]);
    expect((await seller.api.listOrdersUnderWay()).items).toEqual([bought]);
    expect((await seller.api.listVendorOrders()).items).toEqual([sold]);
    const crossed = [...buyerCalls(seller.api, sold), ...vendorCalls(seller.api, bought)];
    expect(await outcomesOf(crossed)).toEqual([404]);
  });

  it('shuts out an unlinked user at once, and lets a colleague carry on', async () => {
    const { offer, seller, order } = await openTrade(server);
    const colleague = await newVendorUser(server, offer.vendorId);
    const params = await order();
    await server.sql('update users set vendor_id = null where id = $1', [seller.id]);
    const calls = [seller.api.listVendorOrders(), ...vendorCalls(seller.api, params)];
    expect(await outcomesOf(calls)).toEqual([403]);
    await server.sql('update vendors set active = false where id = $1', [offer.vendorId]);
    const moved = await colleague.api.moveVendorOrder({ params, body: { status: 'confirmed' } });
    expect(moved.status).toBe('confirmed');
  });

  it('lets a buyer whose deletion is pending follow and cancel orders', async () => {
    const { buyer, order } = await openTrade(server);
    const params = await order();
    await server.sql(
      `update users set deletion_requested_at = now(), erase_at = now() + '21 days' where id = $1`,
      [buyer.id],
    );
    const open = [buyer.api.listOwnOrders(), buyer.api.listOrdersUnderWay()];
    expect(await outcomesOf([...open, ...buyerCalls(buyer.api, params)])).toEqual([200]);
    expect(await outcomeOf(buyer.api.listPurchases())).toBe(403);
  });

  it('still shows and moves the order of an erased buyer', async () => {
    const { seller, order, move } = await openTrade(server);
    const placed = await order();
    await server.sql(
      `update orders set user_id = null, buyer_name = null, business_name = null, ice = null,
         address_snapshot = null, phone = null, note = null where id = $1`,
      [placed.id],
    );
    for (const status of ['confirmed', 'shipped', 'delivered']) await move(placed, status);
    expect((await seller.api.listVendorOrders()).items).toMatchObject([
      { status: 'delivered', userId: null, businessName: null, city: 'fes', totalMad: '280.00' },
    ]);
  });
});
