import { PAGE_SIZE } from '@tajhiz/contract';

interface Page {
  items: unknown[];
  total?: number;
}

/** Spread into `useInfiniteQuery` for a route that takes `page` and answers `{ items, total? }`. */
export const BY_PAGE = {
  initialPageParam: 1,
  getNextPageParam: (last: Page, _pages: Page[], page: number): number | undefined =>
    last.items.length < PAGE_SIZE || page * PAGE_SIZE >= (last.total ?? Infinity)
      ? undefined
      : page + 1,
};
