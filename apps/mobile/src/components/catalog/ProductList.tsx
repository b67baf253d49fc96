import FunnelX from 'lucide-react-native/icons/funnel-x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ProductPages } from '@/api/catalog';
import { BlankState, PagedList, Skeleton } from '@/components/ui';
import { isNarrowed, NO_FILTERS } from './listFilters';
import { ProductCard } from './ProductCard';
import type { FilterControl } from './useListFilters';

interface ProductListProps {
  list: FilterControl;
  pages: ProductPages;
  header?: ReactElement;
  /** For when nothing is found and no filter is to blame. */
  empty: ReactElement;
  onOpen?: () => void;
}

export function ProductList({ list, pages, header, empty, onOpen }: ProductListProps): ReactNode {
  const { t } = useTranslation();
  const filteredOut = (
    <BlankState
      icon={FunnelX}
      title={t('catalog.list.filteredOut')}
      message={t('catalog.list.loosen')}
      action={{ label: t('catalog.filters.clear'), onPress: () => list.change(NO_FILTERS) }}
    />
  );
  return (
    <PagedList
      query={pages}
      subject={JSON.stringify(list.query)}
      skeleton={<Skeleton rows={5} height={124} />}
      header={header}
      empty={isNarrowed(list.filters) ? filteredOut : empty}
      renderRow={(product) => <ProductCard product={product} onOpen={onOpen} />}
    />
  );
}
