import { expect, it } from 'vitest';
import { compareOffers } from '.';

const offer = (id, priceMad, deliveryFeeMad, deliveryDays, rest = {}) => ({
  id,
  vendorId: id,
  priceMad,
  deliveryFeeMad,
  deliveryDays,
  freeDeliveryFromMad: null,
  stock: 8,
  deliversEverywhere: true,
  deliveryCities: [],
  ...rest,
});
const offers = [
  offer('souss', '900.00', '0.00', 1, { deliversEverywhere: false, deliveryCities: ['agadir'] }),
  offer('anfa', '1000.00', '650.00', 2, { freeDeliveryFromMad: '3000.00' }),
  offer('saiss', '1200.00', '0.00', 5, { stock: 3 }),
];
const compare = (need) =>
  compareOffers(offers, { quantity: 1, city: 'fes', sort: 'delivered', ...need });
const order = (need) => compare(need).map((quote) => quote.offer.id);

it('marks the cheapest once delivered and the fastest, among those that can be ordered', () => {
  expect(compare()).toMatchObject([
    { totalMad: '1200.00', cheapest: true, fastest: false, extraMad: null },
    { totalMad: '1650.00', cheapest: false, fastest: true, extraMad: '450.00' },
    { obstacles: ['city_not_served'], cheapest: false, fastest: false, extraMad: null },
  ]);
});

it('puts what cannot be ordered last in every sort', () => {
  expect(order({ sort: 'price' })).toEqual(['anfa', 'saiss', 'souss']);
  expect(order({ sort: 'delay' })).toEqual(['anfa', 'saiss', 'souss']);
  expect(order({ city: 'agadir' })).toEqual(['souss', 'saiss', 'anfa']);
});

it('follows the quantity past a free-delivery threshold and past the stock', () => {
  expect(compare({ quantity: 3 })[0]).toMatchObject({ totalMad: '3000.00', cheapest: true });
  expect(compare({ quantity: 4 }).at(-1).obstacles).toEqual(['short_stock']);
});

it('gives no mark where there is nothing to beat', () => {
  expect(compare({ quantity: 4 })[0]).toMatchObject({ cheapest: false, fastest: false });
});

it('charges no second delivery for a vendor who is already in the cart', () => {
  expect(compare({ alongside: { anfa: '500.00' } })).toMatchObject([
    { offer: { id: 'anfa' }, totalMad: '1000.00', sharesDelivery: true, cheapest: true },
    { offer: { id: 'saiss' }, sharesDelivery: false, extraMad: '200.00' },
    {},
  ]);
  expect(compare({ alongside: { anfa: '3000.00' } })[0]).toMatchObject({
    totalMad: '1000.00',
    sharesDelivery: false,
    savedFeeMad: null,
  });
});

it('takes off the fee that the cart saves by reaching free delivery', () => {
  const need = { quantity: 1, city: 'fes', sort: 'delivered', alongside: { anfa: '2990.00' } };
  expect(compare(need)[0]).toMatchObject({
    deliveryFeeMad: '0.00',
    savedFeeMad: '650.00',
    totalMad: '350.00',
  });
  const [trifle] = compareOffers([{ ...offers[1], priceMad: '10.00' }], need);
  expect(trifle).toMatchObject({ savedFeeMad: '10.00', totalMad: '0.00' });
});
