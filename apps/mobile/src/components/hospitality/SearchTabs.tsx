import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useProductPages } from '@/api/catalog';
import { useListingPages } from '@/api/listings';
import { useListFilters } from '@/components/catalog/useListFilters';
import { SearchResults } from '@/components/search/SearchResults';
import { SegmentedTabs } from '@/components/ui';
import { noteSearch } from '@/stores/browsing';
import { ListingSearchBar } from './ListingFilterBar';
import { ListingList } from './ListingList';
import { useListingFilters } from './useListingFilters';

/** Both are searched at once, so that each tab says how much it holds. */
export function SearchTabs({ words }: { words: string }): ReactNode {
  const { t } = useTranslation();
  const tab = useLocalSearchParams().tab === 'listings' ? 'listings' : 'products';
  const filters = useListingFilters(words);
  const pages = {
    products: useProductPages(useListFilters(words).query),
    listings: useListingPages(filters.query),
  };
  return (
    <>
      <SegmentedTabs
        tabs={(['products', 'listings'] as const).map((value) => ({
          value,
          label: t(`hospitality.search.${value}`),
          count: pages[value].data?.pages[0]?.total,
        }))}
        value={tab}
        onChange={(value) => router.setParams({ tab: value })}
      />
      {tab === 'products' ? (
        <SearchResults words={words} />
      ) : (
        <>
          <ListingSearchBar filters={filters} />
          <ListingList filters={filters} pages={pages.listings} onOpen={() => noteSearch(words)} />
        </>
      )}
    </>
  );
}
