import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { reviewCheckout } from '../../src/ordering/checkout';
import {
  addOffer,
  addSeller,
  checkoutCall,
  fillCart,
  newBuyer,
  placeOrders,
  signedUpUser,
} from '../support';
import { serverForFile } from '../support/serverForFile';

const server = await serverForFile();

const refusalOf = (call) => call.then(() => expect.unreachable()).catch((failure) => failure);
const ordersOf = async (buyer) => (await buyer.api.listOwnOrders()).items;
const change = (offer, columns) =>
  server.sql(`update offers set ${columns} where id = $1`, [offer.id]);

async function stockOf(...offers) {
  const query = { id: offers.map((offer) => offer.id) };
  const { items } = await server.guest.listCartOffers({ query });
  return offers.map((offer) => items.find((item) => item.id === offer.id).stock);
}

async function buyerWith(...wanted) {
  const buyer = await newBuyer(server);
  await fillCart(buyer.api, ...wanted);
  return { ...buyer, call: await checkoutCall(buyer.api) };
}

describe('an order', () => {
  it('acceptance check 4: two vendors give two placed orders of one group, and an empty cart', async () => {
    const generous = await addSeller(server, { name: 'Saïss', freeDeliveryFromMad: '2000.00' });
    const oven = await addOffer(server, { vendorId: generous, priceMad: '29200.00' });
    const plates = await addOffer(server, { priceMad: '324.50', vatPercent: 7 });
    const buyer = await buyerWith([oven, 1], [plates, 4]);

    const { groupId, orders } = await buyer.api.checkOutCart(buyer.call);
    const placed = {
      groupId,
      status: 'placed',
      events: [{ status: 'placed', byUserId: buyer.id }],
    };
    expect(orders.sort((a, b) => a.totalMad - b.totalMad)).toMatchObject([
      {
        ...placed,
        subtotalMad: '1298.00',
        deliveryFeeMad: '80.00',
        totalMad: '1378.00',
        lines: [{ offerId: plates.id, quantity: 4, unitPriceMad: '324.50', vatPercent: 7 }],
      },
      { ...placed, vendorName: 'Saïss', deliveryFeeMad: '0.00', totalMad: '29200.00' },
    ]);
    expect((await buyer.api.readCart()).groups).toEqual([]);
  });

  it('takes each vendor’s stock once, and gives back only the part that is cancelled', async () => {
    const [kept, dropped] = [await addOffer(server), await addOffer(server)];
    const buyer = await buyerWith([kept, 2], [dropped, 3]);
    const { orders } = await buyer.api.checkOutCart(buyer.call);
    expect(await stockOf(kept, dropped)).toEqual([8, 7]);

    const { id } = orders.find((order) => order.vendorId === dropped.vendorId);
    await buyer.api.cancelOwnOrder({ params: { id } });
    expect(await stockOf(kept, dropped)).toEqual([8, 10]);
  });

  it('copies the buyer and the site, so that later edits never change it', async () => {
    const address = {
      directions: 'Porte de service',
      contactName: 'Économat',
      contactPhone: '0661000000',
    };
    const buyer = await newBuyer(server, { address, profile: { ice: '001234567000062' } });
    const choices = {
      paymentMethod: 'transfer',
      phone: '٠٥٣٥٦٢١٠١٠',
      note: ` Avant 10 h, "l'arrière" `,
    };
    await placeOrders(buyer.api, [[await addOffer(server), 1]], choices);
    await buyer.api.saveAddress({
      params: { id: buyer.addressId },
      body: { label: 'Ailleurs', line: 'Autre rue', city: 'rabat' },
    });
    expect(await ordersOf(buyer)).toMatchObject([
      {
        businessName: 'Snack Atlas',
        ice: '001234567000062',
        addressSnapshot:
          'Salle\n12, avenue Hassan II, Fès\nPorte de service\nÉconomat, 06 61 00 00 00',
        city: 'fes',
        phone: '+212535621010',
        note: `Avant 10 h, "l'arrière"`,
        vendorRib: '007780000123456789012345',
      },
    ]);
  });
});

describe('a refusal', () => {
  it('acceptance check 3: 5 of a stock of 3 gives "Only 3 left" and no order for any vendor', async () => {
    const [short, plenty] = [await addOffer(server, { onHand: 3 }), await addOffer(server)];
    const buyer = await buyerWith([short, 5], [plenty, 1]);
    expect(await refusalOf(buyer.api.checkOutCart(buyer.call))).toMatchObject({
      status: 409,
      message: 'Only 3 left',
      lines: [{ offerId: short.id, code: 'short_stock', stock: 3 }],
    });
    expect(await ordersOf(buyer)).toEqual([]);
    expect(await stockOf(short, plenty)).toEqual([3, 10]);
    expect((await buyer.api.readCart()).groups).toHaveLength(2);
  });

  it('reports every bad line at once', async () => {
    const vendorId = await addSeller(server);
    const offers = [];
    for (const name of 'abcde') offers.push(await addOffer(server, { name, vendorId }));
    const buyer = await buyerWith(...offers.map((offer) => [offer, 1]));
    await change(offers[0], 'on_hand = 0');
    await change(offers[1], 'price_mad = 90');
    await change(offers[2], 'delivers_everywhere = false');
    await server.sql('update products set active = false where id = $1', [offers[3].productId]);
    const { lines } = await refusalOf(buyer.api.checkOutCart(buyer.call));
    expect(lines).toMatchObject([
      { code: 'out_of_stock', stock: 0 },
      { code: 'price_changed', priceMad: '90.00' },
      { code: 'city_not_served' },
      { code: 'withdrawn' },
    ]);
  });

  it('needs a new price to be confirmed, and then charges it, under the same key', async () => {
    const offer = await addOffer(server);
    const buyer = await buyerWith([offer, 2]);
    await change(offer, 'price_mad = 110');
    const call = { ...buyer.call, body: { ...buyer.call.body, expectedTotalMad: '300.00' } };
    expect((await refusalOf(buyer.api.checkOutCart(call))).code).toBe('cart_blocked');
    await fillCart(buyer.api, [{ ...offer, priceMad: '110.00' }, 2]);
    expect((await buyer.api.checkOutCart(call)).orders).toMatchObject([{ totalMad: '300.00' }]);
  });

  it('follows a change of fee, or of the cart on another phone', async () => {
    const offer = await addOffer(server);
    const [first, second] = [await buyerWith([offer, 1]), await buyerWith([offer, 1])];
    await fillCart(first.api, [offer, 2]);
    expect((await refusalOf(first.api.checkOutCart(first.call))).code).toBe('total_changed');
    await server.sql('update vendors set delivery_fee_mad = 95 where id = $1', [offer.vendorId]);
    expect((await refusalOf(second.api.checkOutCart(second.call))).message).toContain('195.00');
  });

  it('allows a transfer only when every vendor has a RIB', async () => {
    const cashOnly = await addOffer(server, { vendorId: await addSeller(server, { rib: null }) });
    const buyer = await buyerWith([cashOnly, 1], [await addOffer(server), 1]);
    const call = await checkoutCall(buyer.api, { paymentMethod: 'transfer' });
    expect(await refusalOf(buyer.api.checkOutCart(call))).toMatchObject({
      status: 422,
      fields: { paymentMethod: 'transfer_unavailable' },
    });
  });

  it('needs a profile, an address of one’s own, a phone, a key and a cart', async () => {
    const buyer = await buyerWith([await addOffer(server), 1]);
    const [stranger, newcomer] = [await newBuyer(server), await signedUpUser(server)];
    const refusals = [
      newcomer.api.checkOutCart(buyer.call),
      stranger.api.checkOutCart(buyer.call),
      buyer.api.checkOutCart({ ...buyer.call, body: { ...buyer.call.body, phone: '06 12' } }),
      buyer.api.checkOutCart({ ...buyer.call, headers: {} }),
      checkoutCall(stranger.api).then(stranger.api.checkOutCart),
    ];
    expect(await Promise.all(refusals.map(refusalOf))).toMatchObject([
      { status: 422, code: 'profile_incomplete' },
      { status: 404 },
      { status: 422, fields: { phone: 'invalid_phone' } },
      { status: 422, fields: { 'idempotency-key': 'required' } },
      { status: 409, code: 'cart_empty' },
    ]);
  });

  it('stops a checkout that was let in just before its user asked for deletion', async () => {
    const buyer = await buyerWith([await addOffer(server), 1]);
    await server.sql(
      `update users set deletion_requested_at = now(), erase_at = now() + '21 days' where id = $1`,
      [buyer.id],
    );
    const attempt = { userId: buyer.id, key: 'late', now: server.clock.now() };
    const late = server.services.db.asUser(buyer.id, (tx) =>
      reviewCheckout(tx, attempt, buyer.call.body),
    );
    await expect(late).rejects.toMatchObject({ reply: { code: 'deletion_pending' } });
  });
});

describe('a key', () => {
  it('sent 10 times at once leaves one set of orders', async () => {
    const offers = [await addOffer(server), await addOffer(server)];
    const buyer = await buyerWith([offers[0], 1], [offers[1], 2]);
    const replies = await Promise.all(
      Array.from({ length: 10 }, () => buyer.api.checkOutCart(buyer.call)),
    );
    expect(replies).toEqual(Array(10).fill(replies[0]));
    expect(await ordersOf(buyer)).toHaveLength(2);
    expect(await stockOf(...offers)).toEqual([9, 8]);
  });

  it('gives its own orders back without touching a newer cart, and only to its user', async () => {
    const offer = await addOffer(server);
    const buyer = await buyerWith([offer, 1]);
    const first = await buyer.api.checkOutCart(buyer.call);
    await fillCart(buyer.api, [offer, 1]);
    expect(await buyer.api.checkOutCart(buyer.call)).toEqual(first);
    expect((await buyer.api.readCart()).groups).toHaveLength(1);

    const { headers } = buyer.call;
    expect(await buyer.api.settleCheckout({ headers })).toEqual(first);
    const stranger = await newBuyer(server);
    expect(await stranger.api.settleCheckout({ headers })).toEqual({ groupId: null, orders: [] });
  });

  it('never orders once the phone has been told that it did not', async () => {
    const buyer = await buyerWith([await addOffer(server), 1]);
    expect((await buyer.api.settleCheckout({ headers: buyer.call.headers })).orders).toEqual([]);
    expect((await refusalOf(buyer.api.checkOutCart(buyer.call))).code).toBe('checkout_closed');
    expect(await ordersOf(buyer)).toEqual([]);
  });

  it('gives a true outcome while its checkout is still under way', async () => {
    const offer = await addOffer(server, { onHand: 20 });
    const buyer = await buyerWith([offer, 1]);
    for (let round = 0; round < 10; round++) {
      await fillCart(buyer.api, [offer, 1]);
      const headers = { 'idempotency-key': randomUUID() };
      const [placed, outcome] = await Promise.all([
        buyer.api.checkOutCart({ ...buyer.call, headers }).catch((failure) => failure),
        buyer.api.settleCheckout({ headers }),
      ]);
      expect(placed.groupId ?? placed.code).toBe(outcome.groupId ?? 'checkout_closed');
    }
  });

  it('is not needed to stop two phones from ordering one cart twice', async () => {
    const buyer = await buyerWith([await addOffer(server), 1]);
    const calls = [buyer.call, await checkoutCall(buyer.api)];
    await Promise.allSettled(calls.map((call) => buyer.api.checkOutCart(call)));
    expect(await ordersOf(buyer)).toHaveLength(1);
  });
});
