import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { MAX_PRICE_CENTIMES, planReorder, toCentimes, toMad, vatShares } from '.';

describe('VAT', () => {
  it('is given for each rate, highest first', () => {
    const lines = [
      { lineTotalMad: '110.00', vatPercent: 10 },
      { lineTotalMad: '1200.00', vatPercent: 20 },
      { lineTotalMad: '0.05', vatPercent: 20 },
    ];
    expect(vatShares(lines)).toEqual([
      { vatPercent: 20, beforeVatMad: '1000.04', vatMad: '200.01' },
      { vatPercent: 10, beforeVatMad: '100.00', vatMad: '10.00' },
    ]);
  });

  it('adds up to the lines, and alike line by line or rate by rate', () => {
    const line = fc.record({
      lineTotalMad: fc.integer({ min: 1, max: MAX_PRICE_CENTIMES }).map(toMad),
      vatPercent: fc.constantFrom(0, 7, 10, 14, 20),
    });
    const sum = (rows, field) => rows.reduce((total, row) => total + toCentimes(row[field]), 0);
    fc.assert(
      fc.property(fc.array(line), (lines) => {
        const byRate = vatShares(lines);
        const byLine = lines.flatMap((one) => vatShares([one]));
        expect(sum(byRate, 'beforeVatMad') + sum(byRate, 'vatMad')).toBe(
          sum(lines, 'lineTotalMad'),
        );
        expect(sum(byRate, 'vatMad')).toBe(sum(byLine, 'vatMad'));
      }),
      { seed: 212 },
    );
  });
});

describe('ordering again', () => {
  const line = { offerId: 'cups', quantity: 5, unitPriceMad: '185.00' };
  const offer = {
    id: 'cups',
    productId: 'cup',
    priceMad: '185.00',
    stock: 50,
    available: true,
    deliversEverywhere: false,
    deliveryCities: ['fes'],
  };

  it.each([
    [{}, 5, []],
    [{ priceMad: '170.00' }, 5, ['price_changed']],
    [{ priceMad: '195.00', stock: 3 }, 3, ['short_stock', 'price_changed']],
    [{ stock: 0 }, 0, ['out_of_stock']],
    [{ available: false }, 0, ['withdrawn']],
    [{ deliveryCities: ['rabat'] }, 5, ['city_not_served']],
  ])('tells what became of the offer: %j', (today, quantity, changes) => {
    expect(planReorder([line], [{ ...offer, ...today }], 'fes')).toMatchObject([
      { quantity, changes },
    ]);
  });

  it('never takes another vendor’s offer for the same product', () => {
    expect(planReorder([line], [{ ...offer, id: 'rival' }], 'fes')).toEqual([
      { line, offer: null, quantity: 0, changes: ['withdrawn'] },
    ]);
  });
});
