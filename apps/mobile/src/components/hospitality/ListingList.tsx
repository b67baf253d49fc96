import Handshake from 'lucide-react-native/icons/handshake';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ListingPages } from '@/api/listings';
import { BlankState, PagedList } from '@/components/ui';
import { goToTab } from '@/lib/navigation';
import { ListingCard } from './ListingCard';
import type { ListingFilters } from './useListingFilters';

interface ListingListProps {
  filters: ListingFilters;
  pages: ListingPages;
  onOpen?: () => void;
}

function NoListing({ filters: { query, change, shared } }: { filters: ListingFilters }): ReactNode {
  const { t } = useTranslation();
  const searching = query.q !== undefined;

  function widen(): void {
    change({ city: undefined, provider: undefined, ...(searching && { section: undefined }) });
    shared.change({ minPrice: undefined, maxPrice: undefined });
  }

  if (query.city || query.vendor || query.priceUnit || (searching && query.section)) {
    return (
      <BlankState
        icon={SearchX}
        title={t('hospitality.empty.filtered')}
        action={{ label: t('hospitality.empty.widen'), onPress: widen }}
      />
    );
  }
  return (
    <BlankState
      icon={searching ? SearchX : Handshake}
      title={t(searching ? 'hospitality.empty.search' : 'hospitality.empty.section')}
      action={{ label: t('hospitality.browse'), onPress: () => goToTab('/services') }}
    />
  );
}

export function ListingList({ filters, pages, onOpen }: ListingListProps): ReactNode {
  return (
    <PagedList
      subject={JSON.stringify(filters.query)}
      query={pages}
      renderRow={(listing) => <ListingCard listing={listing} onOpen={onOpen} />}
      empty={<NoListing filters={filters} />}
    />
  );
}
