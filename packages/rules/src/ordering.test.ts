import { expect, it } from 'vitest';
import { allowedMoves, deliveryFeeFor, obstaclesToOrdering, ORDER_STATUSES } from '.';

it('allows five status moves and no others', () => {
  const moves = ['buyer', 'vendor'].flatMap((party) =>
    ORDER_STATUSES.flatMap((from) =>
      allowedMoves(party, from).map((to) => `${party}: ${from} > ${to}`),
    ),
  );
  expect(moves).toEqual([
    'buyer: placed > cancelled',
    'vendor: placed > confirmed',
    'vendor: placed > rejected',
    'vendor: confirmed > shipped',
    'vendor: shipped > delivered',
  ]);
});

it('delivers for free from the threshold on', () => {
  const terms = { deliveryFeeMad: '80.00', freeDeliveryFromMad: '2000.00' };
  expect([199_999, 200_000].map((subtotal) => deliveryFeeFor(terms, subtotal))).toEqual([8000, 0]);
  expect(deliveryFeeFor({ ...terms, freeDeliveryFromMad: null }, 9_000_000)).toBe(8000);
});

it('names every obstacle to ordering an offer', () => {
  const offer = { stock: 3, deliversEverywhere: false, deliveryCities: ['fes'] };
  expect(obstaclesToOrdering(offer, 3, 'fes')).toEqual([]);
  expect(obstaclesToOrdering(offer, 5, 'agadir')).toEqual(['city_not_served', 'short_stock']);
  expect(obstaclesToOrdering({ ...offer, stock: 0 }, 1, null)).toEqual(['out_of_stock']);
  expect(obstaclesToOrdering({ ...offer, deliveryCities: [] }, 1, 'fes')).toEqual([
    'city_not_served',
  ]);
});
