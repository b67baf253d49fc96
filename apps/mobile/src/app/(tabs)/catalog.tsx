import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCategoryList } from '@/api/catalog';
import { CategoryTree } from '@/components/catalog/CategoryTree';
import { SearchButton } from '@/components/search/SearchEntry';
import { QueryView, Screen } from '@/components/ui';

export default function CatalogTab(): ReactNode {
  const { t } = useTranslation();
  const categories = useCategoryList();
  return (
    <Screen tab scroll={false} title={t('common.tabs.catalog')} actions={<SearchButton />}>
      <QueryView query={categories}>
        {(all) => <CategoryTree all={all} refresh={categories.refetch} />}
      </QueryView>
    </Screen>
  );
}
