import type { ReactNode } from 'react';
import { useProductPages } from '@/api/catalog';
import { FilterBar } from '@/components/catalog/FilterBar';
import { ProductList } from '@/components/catalog/ProductList';
import { useListFilters } from '@/components/catalog/useListFilters';
import { Chip } from '@/components/ui';
import { noteSearch } from '@/stores/browsing';
import { leftOutOf, NothingFound, SearchRemarks } from './SearchPanels';

export function SearchResults({ words }: { words: string }): ReactNode {
  const list = useListFilters(words);
  const products = useProductPages(list.query);
  const page = products.data?.pages[0];
  const remarked = page && page.total > 0 && (page.correction ?? leftOutOf(page)[0]) !== undefined;
  const { without } = list.filters;
  return (
    <>
      <FilterBar list={list}>
        {page?.measures
          .filter(({ applied, token }) => applied && !without.includes(token))
          .map(({ typed, token }) => (
            <Chip
              key={token}
              removable
              label={typed}
              onPress={() => list.change({ without: [...without, token] })}
            />
          ))}
      </FilterBar>
      <ProductList
        list={list}
        pages={products}
        header={remarked ? <SearchRemarks page={page} /> : undefined}
        empty={<NothingFound words={words} suggestions={page?.suggestions ?? []} />}
        onOpen={() => noteSearch(words)}
      />
    </>
  );
}
