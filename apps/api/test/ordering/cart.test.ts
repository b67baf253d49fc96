import { HOUR_MS, MAX_CART_LINES, MINUTE_MS, SECOND_MS } from '@tajhiz/rules';
import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { addOffer, addSeller, checkoutCall, fillCart, newBuyer } from '../support';
import { serverForFile } from '../support/serverForFile';

const server = await serverForFile();
const offer = await addOffer(server);

const linesOf = (cart) => cart.groups.flatMap((group) => group.lines);
const quantities = (cart) => linesOf(cart).map((line) => line.quantity);

/** Makes edits on a clock that is `drift` ahead, and sends them when told to. */
function phoneOf(buyer, drift = 0) {
  const deviceId = randomUUID();
  const time = () => new Date(server.clock.now().getTime() + drift).toISOString();
  const request = (...lines) => ({ body: { lines, deviceId, sentAt: time() } });
  return {
    request,
    send: (...lines) => buyer.api.editCart(request(...lines)),
    edit(quantity) {
      server.clock.advance(MINUTE_MS);
      return { offerId: offer.id, quantity, priceAtAdd: offer.priceMad, updatedAt: time() };
    },
  };
}

describe('syncing', () => {
  it.each([0, 30 * HOUR_MS, -30 * HOUR_MS])(
    'lets the last write win when a phone’s clock is off by %i ms',
    async (drift) => {
      const buyer = await newBuyer(server);
      const [wrong, right] = [phoneOf(buyer, drift), phoneOf(buyer)];
      const early = wrong.edit(2);
      await right.send(right.edit(5));
      expect(quantities(await wrong.send(early))).toEqual([5]);

      const overtaken = right.edit(6);
      await wrong.send(wrong.edit(7));
      expect(quantities(await right.send(overtaken))).toEqual([7]);
      expect(quantities(await right.send(right.edit(8)))).toEqual([8]);
    },
  );

  it('keeps a phone’s edits in order when an earlier request is slow', async () => {
    const buyer = await newBuyer(server);
    const phone = phoneOf(buyer);
    const slow = phone.request(phone.edit(2));
    const second = phone.edit(3);
    server.clock.advance(10 * SECOND_MS);
    await buyer.api.editCart(slow);
    expect(quantities(await phone.send(second))).toEqual([3]);
    expect(quantities(await buyer.api.editCart(slow))).toEqual([3]);
  });

  it('remembers a removal, even of a line that it never held', async () => {
    const buyer = await newBuyer(server);
    const [stale, other] = [phoneOf(buyer), phoneOf(buyer)];
    const added = stale.edit(2);
    await other.send(other.edit(0));
    expect(await stale.send(added)).toMatchObject({ groups: [], totalMad: '0.00' });
  });

  it('does not let a stale phone or a late request bring back what was ordered', async () => {
    const buyer = await newBuyer(server);
    const phone = phoneOf(buyer);
    const late = phone.request(phone.edit(1));
    await buyer.api.editCart(late);
    const madeOffline = phone.edit(4);
    server.clock.advance(MINUTE_MS);
    await buyer.api.checkOutCart(await checkoutCall(buyer.api));

    expect(quantities(await buyer.api.editCart(late))).toEqual([]);
    expect(quantities(await phone.send(madeOffline))).toEqual([]);
    expect(quantities(await phone.send(phone.edit(2)))).toEqual([2]);
  });

  it('leaves alone the lines that a request does not name, and other users’ carts', async () => {
    const [buyer, stranger] = [await newBuyer(server), await newBuyer(server)];
    const other = await addOffer(server);
    await fillCart(buyer.api, [offer, 2], [other, 2]);
    expect(quantities(await fillCart(buyer.api, [offer, 5])).sort()).toEqual([2, 5]);
    expect(quantities(await stranger.api.readCart())).toEqual([]);
  });
});

describe('flags', () => {
  it('shows today’s terms beside those that were added, and never trims a line', async () => {
    const buyer = await newBuyer(server);
    const vendorId = await addSeller(server);
    const changes = {
      dearer: `price_mad = 120`,
      fewer: `on_hand = 6`,
      local: `delivers_everywhere = false, delivery_cities = '{agadir}'`,
      short: `on_hand = 3`,
      withdrawn: `active = false`,
    };
    for (const [name, change] of Object.entries(changes)) {
      const added = await addOffer(server, { name, vendorId });
      await fillCart(buyer.api, [added, 5]);
      await server.sql(`update offers set ${change} where id = $1`, [added.id]);
    }
    const cart = await buyer.api.readCart({ query: { city: 'fes' } });
    expect(linesOf(cart)).toMatchObject([
      { flags: ['price_changed'], priceAtAdd: '100.00', unitPriceMad: '120.00' },
      { flags: ['stock_changed'], stockAtAdd: 10, offer: { stock: 6 } },
      { flags: ['city_not_served'] },
      { flags: ['short_stock'], quantity: 5 },
      { flags: ['withdrawn'], lineTotalMad: '0.00' },
    ]);
    expect(cart.totalMad).toBe('2180.00');
  });

  it('gives a guest the offers that are still on sale', async () => {
    const hidden = await addOffer(server, { vendorId: await addSeller(server, { active: false }) });
    const id = [offer.id, hidden.id, randomUUID()];
    const { items } = await server.guest.listCartOffers({ query: { id } });
    expect(items.map((item) => item.id)).toEqual([offer.id]);
  });
});

describe('bad input', () => {
  it.each([
    [{ quantity: 1000 }, 'quantity'],
    [{ quantity: -1 }, 'quantity'],
    [{ quantity: 1.5 }, 'quantity'],
    [{ priceAtAdd: '100000000.00' }, 'priceAtAdd'],
    [{ stockAtAdd: 2 ** 31 }, 'stockAtAdd'],
    [{ updatedAt: 'hier' }, 'updatedAt'],
  ])('names the field of %j', async (change, field) => {
    const phone = phoneOf(await newBuyer(server));
    const failure = await phone.send({ ...phone.edit(1), ...change }).catch((error) => error);
    expect([failure.status, Object.keys(failure.fields)]).toEqual([422, [`lines.0.${field}`]]);
  });

  it('takes the dates of a phone whose clock was reset', async () => {
    const phone = phoneOf(await newBuyer(server));
    const cart = await phone.send({ ...phone.edit(1), updatedAt: '0000-01-01T00:00:00Z' });
    expect(quantities(cart)).toEqual([1]);
  });

  it('names an unknown offer and keeps none of the request', async () => {
    const buyer = await newBuyer(server);
    const unknown = { id: randomUUID(), priceMad: '1.00' };
    await expect(fillCart(buyer.api, [offer, 1], [unknown, 1])).rejects.toMatchObject({
      status: 422,
      lines: [{ offerId: unknown.id }],
    });
    expect(quantities(await fillCart(buyer.api, [unknown, 0]))).toEqual([]);
  });

  it('holds a hundred lines and no more', async () => {
    const buyer = await newBuyer(server);
    const wanted = [];
    while (wanted.length < MAX_CART_LINES) {
      wanted.push([await addOffer(server, { productId: offer.productId }), 1]);
    }
    await fillCart(buyer.api, ...wanted);
    await expect(fillCart(buyer.api, [offer, 1])).rejects.toMatchObject({ code: 'cart_full' });
    await fillCart(buyer.api, [offer, 1], [wanted[0][0], 0]);
    const { orders } = await buyer.api.checkOutCart(await checkoutCall(buyer.api));
    expect(orders).toHaveLength(MAX_CART_LINES);
  });
});
