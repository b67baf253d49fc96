import fc from 'fast-check';
import { expect, it } from 'vitest';
import { addOffer, addSeller, checkoutCall, fillCart, newBuyer, newVendorUser } from '../support';
import { serverForFile } from '../support/serverForFile';

const server = await serverForFile();
const buyers = await Promise.all(Array.from({ length: 30 }, () => newBuyer(server)));

it('leaves exactly 5 orders and no stray rows when 30 buyers race for a stock of 5', async () => {
  const offer = await addOffer(server, { onHand: 5 });
  const calls = [];
  for (const { api } of buyers) {
    await fillCart(api, [offer, 1]);
    calls.push(await checkoutCall(api));
  }
  const results = await Promise.allSettled(buyers.map(({ api }, n) => api.checkOutCart(calls[n])));

  const refusals = results.flatMap((result) => result.reason?.message ?? []);
  expect(refusals).toEqual(Array(25).fill('Only 0 left'));
  const [left] = await server.sql(`select
    (select count(*) from orders) as orders,
    (select count(*) from order_lines) as lines,
    (select count(*) from order_events) as events,
    (select count(*) from checkouts) as keys,
    (select count(*) from cart_lines where quantity > 0) as carts,
    (select sum(reserved) from offers) as reserved`);
  expect(left).toEqual({ orders: 5, lines: 5, events: 5, keys: 5, carts: 25, reserved: 5 });
  await Promise.all(buyers.map(({ api }) => fillCart(api, [offer, 0])));
});

const SPEC_HISTORIES = [
  'placed',
  'placed cancelled',
  'placed rejected',
  'placed confirmed',
  'placed confirmed shipped',
  'placed confirmed shipped delivered',
];
const ON_HAND = 14;

const step = fc.record({
  kind: fc.constantFrom('edit', 'edit', 'buy', 'buy', 'cancel', 'move', 'move', 'move'),
  buyer: fc.nat(2),
  pick: fc.nat(11),
  quantity: fc.nat(5),
  status: fc.constantFrom('confirmed', 'confirmed', 'shipped', 'shipped', 'delivered', 'rejected'),
});
/** Lanes run side by side and share buyers and orders, like several phones on one account. */
const lanes = fc.array(fc.array(step, { minLength: 14, maxLength: 14 }), {
  minLength: 6,
  maxLength: 6,
});

it('keeps stock, totals and histories true under random edits, checkouts and moves in parallel', async () => {
  const vendorIds = [
    await addSeller(server, { freeDeliveryFromMad: '500.00' }),
    await addSeller(server),
  ];
  const staff = new Map();
  for (const id of vendorIds) staff.set(id, await newVendorUser(server, id));
  const reached = new Set();

  async function play(plan) {
    const offers = [];
    for (const [n, priceMad] of ['19.99', '250.05', '133.33', '7.10'].entries()) {
      offers.push(
        await addOffer(server, { vendorId: vendorIds[n % 2], priceMad, onHand: ON_HAND }),
      );
    }
    const orders = [];
    const accepted = new Map();
    const note = ({ id, status }) => accepted.set(id, [...(accepted.get(id) ?? []), status]);

    async function take({ kind, buyer, pick, quantity, status }) {
      const { api } = buyers[buyer];
      const order = orders[pick % orders.length];
      if (kind === 'edit' || kind === 'buy') await fillCart(api, [offers[pick % 4], quantity]);
      if (kind === 'buy') {
        const placed = (await api.checkOutCart(await checkoutCall(api))).orders;
        placed.forEach(note);
        orders.push(...placed);
      }
      if (kind === 'cancel' && order) {
        const owner = buyers.find(({ id }) => id === order.userId);
        note(await owner.api.cancelOwnOrder({ params: order }));
      }
      if (kind === 'move' && order) {
        const body = { status, reason: 'Rupture' };
        note(await staff.get(order.vendorId).api.moveVendorOrder({ params: order, body }));
      }
    }

    await Promise.all(
      plan.map(async (lane) => {
        for (const next of lane)
          await take(next).catch((failure) => expect(failure.status).toBe(409));
      }),
    );
    const emptied = offers.map((offer) => [offer, 0]);
    await Promise.all(buyers.slice(0, 3).map(({ api }) => fillCart(api, ...emptied)));
    return { offerIds: offers.map(({ id }) => id), accepted };
  }

  const property = fc.asyncProperty(lanes, async (plan) => {
    const { offerIds, accepted } = await play(plan);
    const shelves = await server.sql(
      `select stock, reserved,
        coalesce(sum(quantity) filter (where status not in ('cancelled', 'rejected')), 0) as ordered,
        coalesce(sum(quantity) filter (where status in ('placed', 'confirmed')), 0) as awaited
      from offers left join order_lines on offer_id = offers.id left join orders on orders.id = order_id
      where offers.id = any($1) group by offers.id`,
      [offerIds],
    );
    for (const { stock, reserved, ordered, awaited } of shelves) {
      expect([stock + ordered, reserved]).toEqual([ON_HAND, awaited]);
    }

    const orders = await server.sql(
      `select orders.id, status,
        total_mad = sum(quantity * price_mad) + case when sum(quantity * price_mad) >= 500
          and orders.vendor_id = $2 then 0 else 80 end as adds_up,
        array(select status::text from order_events e where e.order_id = orders.id order by e.status) as history
      from orders join order_lines on order_id = orders.id join offers on offers.id = offer_id
      where offer_id = any($1) group by orders.id`,
      [offerIds, vendorIds[0]],
    );
    expect(orders).toHaveLength(accepted.size);
    for (const { id, status, addsUp, history } of orders) {
      expect([addsUp, history.at(-1)]).toEqual([true, status]);
      expect(SPEC_HISTORIES).toContain(history.join(' '));
      expect(accepted.get(id).toSorted()).toEqual(history.toSorted());
      history.forEach((past) => reached.add(past));
    }
  });
  await fc.assert(property, { seed: 212, numRuns: 5, endOnFailure: true });
  expect([...reached]).toEqual(expect.arrayContaining(['confirmed', 'shipped', 'cancelled']));
});
