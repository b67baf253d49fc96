import Columns2 from 'lucide-react-native/icons/columns-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useProductSheets } from '@/api/specs';
import { openCategory } from '@/components/catalog/categories';
import { ComparedProduct, ComparedProducts } from '@/components/specs/ComparedProduct';
import { ColumnTags, ComparisonTable } from '@/components/specs/ComparisonTable';
import { BlankState, Chip, ChipRow, RetryBanner, Screen } from '@/components/ui';
import { goToTab } from '@/lib/navigation';
import { useComparison } from '@/stores/comparison';

export default function CompareRoute(): ReactNode {
  const { t } = useTranslation();
  const ids = useComparison((comparison) => comparison.ids);
  const queries = useProductSheets(ids);
  const products = queries.flatMap(({ data }) => data ?? []);
  const [differencesOnly, setDifferencesOnly] = useState(true);
  const [first] = products;
  const comparable = products.length > 1;

  return (
    <Screen
      title={t('specs.compare.title')}
      stickyAt={comparable ? 1 : undefined}
      top={
        comparable && (
          <>
            <RetryBanner query={queries.find(({ error }) => error) ?? queries[0]} />
            <ChipRow>
              <Chip
                label={t('specs.compare.differences')}
                selected={differencesOnly}
                onPress={() => setDifferencesOnly(true)}
              />
              <Chip
                label={t('specs.compare.allRows')}
                selected={!differencesOnly}
                onPress={() => setDifferencesOnly(false)}
              />
            </ChipRow>
          </>
        )
      }
    >
      <ComparedProducts>
        {queries.map((query, at) => (
          <ComparedProduct key={ids[at]} id={ids[at] as string} query={query} />
        ))}
      </ComparedProducts>
      {comparable && <ColumnTags products={products} />}
      {comparable && <ComparisonTable products={products} differencesOnly={differencesOnly} />}
      {ids.length < 2 && (
        <BlankState
          icon={Columns2}
          title={t('specs.compare.tooFew')}
          message={t('specs.compare.how')}
          action={{
            label: t('specs.compare.browse'),
            onPress: () => (first ? openCategory(first.categoryId) : goToTab('/catalog')),
          }}
        />
      )}
    </Screen>
  );
}
