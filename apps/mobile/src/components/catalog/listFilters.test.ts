import { isNarrowed, NO_FILTERS, readFilters, writeFilters } from './listFilters';

test('filters read back from the route as they were written', () => {
  const filters = {
    minPrice: '1250.00',
    inStock: true,
    sort: 'price',
    spec: ['levels:6', 'a:1~2'],
  };
  expect(readFilters(writeFilters(filters))).toMatchObject(filters);
});

test('a mistyped link shows the list with no filter', () => {
  const filters = readFilters({ vendor: 'x', minPrice: '-1', sort: ['a'], inStock: '?', spec: [] });
  expect(filters.sort).toBeUndefined();
  expect(isNarrowed(filters)).toBe(false);
});

test('clearing the filters keeps the category and the sort', () => {
  const category = '0b7e2f0e-6c1a-4c55-9d53-0c6f3f1f2a10';
  const params = { category, sort: 'price', inStock: 'true', maxPrice: '9.00' };
  expect(isNarrowed(readFilters(params))).toBe(true);
  const cleared = readFilters({ ...params, ...writeFilters(NO_FILTERS) });
  expect(isNarrowed(cleared)).toBe(false);
  expect(cleared).toMatchObject({ category, sort: 'price' });
});
