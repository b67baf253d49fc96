import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useListingPages } from '@/api/listings';
import { SectionFilterBar } from '@/components/hospitality/ListingFilterBar';
import { ListingList } from '@/components/hospitality/ListingList';
import { useListingFilters } from '@/components/hospitality/useListingFilters';
import { Screen } from '@/components/ui';

export default function SectionRoute(): ReactNode {
  const { t } = useTranslation();
  const filters = useListingFilters();
  const pages = useListingPages(filters.query);
  if (!filters.section) return <Redirect href="/services" />;
  return (
    <Screen
      scroll={false}
      title={t(`hospitality.sections.${filters.section}.name`)}
      backTo="/services"
      top={<SectionFilterBar filters={filters} />}
    >
      <ListingList filters={filters} pages={pages} />
    </Screen>
  );
}
