import PackageOpen from 'lucide-react-native/icons/package-open';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCategoryList, useProductPages } from '@/api/catalog';
import { useNameOf } from '@/components/catalog/categories';
import { FilterBar } from '@/components/catalog/FilterBar';
import { SubcategoryChips } from '@/components/catalog/FilterChips';
import { ProductList } from '@/components/catalog/ProductList';
import { useListFilters } from '@/components/catalog/useListFilters';
import { SearchButton } from '@/components/search/SearchEntry';
import { useComparisonBar } from '@/components/specs/CompareControls';
import { BlankState, Screen, Text } from '@/components/ui';
import { goToTab } from '@/lib/navigation';

export default function ProductListRoute(): ReactNode {
  const { t } = useTranslation();
  const nameOf = useNameOf();
  const list = useListFilters();
  const pages = useProductPages(list.query);
  const category = useCategoryList().data?.find(({ id }) => id === list.filters.category);
  const comparisonBar = useComparisonBar();
  const total = pages.data?.pages[0]?.total;
  return (
    <Screen
      scroll={false}
      backTo="/catalog"
      title={category ? nameOf(category) : t('catalog.categories')}
      footer={comparisonBar}
      actions={<SearchButton />}
      top={
        <>
          <SubcategoryChips list={list} />
          <FilterBar list={list} />
        </>
      }
    >
      <ProductList
        list={list}
        pages={pages}
        header={
          total ? (
            <Text voice="eyebrow" ink="faint" aria-live="polite">
              {t('catalog.productCount', { count: total })}
            </Text>
          ) : undefined
        }
        empty={
          <BlankState
            icon={PackageOpen}
            title={t('catalog.list.empty')}
            action={{ label: t('catalog.list.browse'), onPress: () => goToTab('/catalog') }}
          />
        }
      />
    </Screen>
  );
}
