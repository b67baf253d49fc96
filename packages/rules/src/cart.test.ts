import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  blockedLines,
  DAY_MS,
  editTimeOnServer,
  latestEdits,
  MAX_CART_LINES,
  MAX_PRICE_CENTIMES,
  MAX_QUANTITY,
  priceCart,
  priceLine,
  toCentimes,
  toMad,
  vendorsWithoutTransfer,
  withEdits,
} from '.';

const seeded = { seed: 212 };
const iso = (time) => new Date(time).toISOString();

function lineOf(offerId, quantity, offer = {}, line = {}) {
  const priceMad = offer.priceMad ?? '100.00';
  return {
    offerId,
    quantity,
    priceAtAdd: priceMad,
    stockAtAdd: 10,
    ...line,
    offer: {
      id: offerId,
      productName: offerId,
      vendorId: 'anfa',
      vendorName: offer.vendorId ?? 'anfa',
      acceptsTransfer: true,
      priceMad,
      stock: 10,
      deliveryDays: 2,
      deliveryFeeMad: '80.00',
      freeDeliveryFromMad: '2000.00',
      deliversEverywhere: false,
      deliveryCities: ['fes'],
      available: true,
      ...offer,
    },
  };
}

describe('edits', () => {
  const now = new Date('2027-03-01T12:00:00Z');

  it('dates an edit alike on a phone whose clock is fast, slow or right', () => {
    const age = fc.integer({ min: 0, max: 30 * DAY_MS });
    const drift = fc.integer({ min: -400 * DAY_MS, max: 400 * DAY_MS });
    fc.assert(
      fc.property(age, drift, (age, drift) => {
        const sent = now.getTime() + drift;
        expect(+editTimeOnServer(iso(sent - age), iso(sent), now)).toBe(now.getTime() - age);
      }),
      seeded,
    );
  });

  it('never dates an edit in the future', () => {
    expect(editTimeOnServer('2031-01-01T00:00:00Z', undefined, now)).toEqual(now);
    expect(editTimeOnServer('2031-01-01T00:00:00Z', '2030-01-01T00:00:00Z', now)).toEqual(now);
  });

  it('keeps the latest edit of each offer, in whatever zone it is written', () => {
    const edits = [
      { offerId: 'a', quantity: 1, updatedAt: '2027-03-01T11:30:00Z' },
      { offerId: 'a', quantity: 2, updatedAt: '2027-03-01T12:00:00+01:00' },
      { offerId: 'b', quantity: 3, updatedAt: '2027-03-01T09:00:00Z' },
    ];
    expect(latestEdits(edits).map((edit) => edit.quantity)).toEqual([1, 3]);
  });

  it('unites two carts by offer, without adding quantities', () => {
    const account = [lineOf('a', 2), lineOf('b', 1), lineOf('d', 1)];
    const phone = [lineOf('a', 5), lineOf('c', 1), lineOf('d', 0)];
    expect(withEdits(account, phone).map((line) => `${line.offerId}${line.quantity}`)).toEqual([
      'a5',
      'b1',
      'c1',
    ]);
  });
});

describe('pricing', () => {
  it('groups by vendor and charges each vendor’s fee once', () => {
    const cart = priceCart(
      [
        lineOf('oven', 1, { vendorId: 'saiss', priceMad: '29200.00' }),
        lineOf('plates', 4, { priceMad: '324.00' }),
        lineOf('cups', 3, { priceMad: '19.99', deliveryDays: 6 }),
      ],
      'fes',
    );
    expect(cart).toMatchObject({
      totalMad: '30635.97',
      groups: [
        {
          vendorId: 'anfa',
          subtotalMad: '1355.97',
          deliveryFeeMad: '80.00',
          shortOfFreeDeliveryMad: '644.03',
          deliveryDays: 6,
        },
        { vendorId: 'saiss', deliveryFeeMad: '0.00', shortOfFreeDeliveryMad: null },
      ],
    });
  });

  it.each([
    [{}, {}, []],
    [{ priceMad: '90.00' }, { priceAtAdd: '100.00' }, ['price_changed']],
    [{ stock: 7 }, {}, ['stock_changed']],
    [{ stock: 12 }, {}, ['stock_changed']],
    [{ stock: 7 }, { stockAtAdd: null }, []],
    [{ stock: 3 }, {}, ['short_stock']],
    [{ stock: 0, deliveryCities: [] }, {}, ['city_not_served', 'out_of_stock']],
    [{ available: false, stock: 0 }, {}, ['withdrawn']],
  ])('flags %j', (offer, line, flags) => {
    expect(priceLine(lineOf('a', 5, offer, line), 'fes').flags).toEqual(flags);
  });

  it('charges nothing for a withdrawn offer, and lets a mere change of stock through', () => {
    const gone = lineOf('a', 1, { vendorId: 'gone', available: false, acceptsTransfer: false });
    const cart = priceCart([gone, lineOf('b', 1, { stock: 4 })], 'fes');
    expect(cart.totalMad).toBe('180.00');
    expect(blockedLines(cart).map((line) => line.offerId)).toEqual(['a']);
    expect(vendorsWithoutTransfer(cart)).toEqual([]);
  });

  it('adds up, whatever the order of the lines', () => {
    const line = fc.tuple(
      fc.integer({ min: 1, max: MAX_QUANTITY }),
      fc.integer({ min: 1, max: MAX_PRICE_CENTIMES }),
      fc.constantFrom('anfa', 'saiss', 'souss'),
    );
    fc.assert(
      fc.property(fc.array(line, { maxLength: MAX_CART_LINES }), (drawn) => {
        const lines = drawn.map(([quantity, price, vendorId], index) =>
          lineOf(`offer ${index}`, quantity, { vendorId, priceMad: toMad(price) }),
        );
        const cart = priceCart(lines, null);
        const goods = drawn.reduce((sum, [quantity, price]) => sum + quantity * price, 0);
        const charged = cart.groups.filter((group) => toCentimes(group.subtotalMad) < 200_000);
        expect(toCentimes(cart.totalMad)).toBe(goods + charged.length * 8000);
        expect(priceCart(lines.reverse(), null)).toEqual(cart);
      }),
      seeded,
    );
  });
});
