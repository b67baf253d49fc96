import { PURCHASE_SORTS } from '@tajhiz/contract';
import { router, useLocalSearchParams } from 'expo-router';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBoughtProducts, useSpendingHistory } from '@/api/purchases';
import { ReorderSheet } from '@/components/orders/ReorderSheet';
import { useReorder } from '@/components/orders/useReorder';
import {
  BlankState,
  Chip,
  Column,
  PagedList,
  QueryView,
  Row,
  Screen,
  SectionHeading,
  Skeleton,
} from '@/components/ui';
import { goToTab } from '@/lib/navigation';
import { AccountantExport } from './AccountantExport';
import { BoughtProductCard } from './BoughtProductCard';
import { SpendingChart } from './SpendingChart';

export function PurchasesScreen(): ReactNode {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ sort?: string }>();
  const sort = PURCHASE_SORTS.find((known) => known === params.sort) ?? 'recent';
  const products = useBoughtProducts(sort);
  const spending = useSpendingHistory();
  const reorder = useReorder();
  const hasBought = !!products.data?.pages[0]?.items.length;

  const header = (
    <Column>
      {spending.data ? (
        <>
          <SpendingChart months={spending.data.months} />
          <AccountantExport history={spending.data} />
        </>
      ) : (
        <QueryView query={spending} skeleton={<Skeleton rows={2} />}>
          {() => null}
        </QueryView>
      )}
      <SectionHeading title={t('orders.purchases.products')} />
      <Row wrap>
        {PURCHASE_SORTS.map((choice) => (
          <Chip
            key={choice}
            label={t(`orders.purchases.sort.${choice}`)}
            selected={choice === sort}
            onPress={() => router.setParams({ sort: choice })}
          />
        ))}
      </Row>
    </Column>
  );

  return (
    <Screen title={t('orders.purchases.title')} backTo="/account" scroll={false}>
      <PagedList
        query={products}
        header={hasBought ? header : undefined}
        refresh={() => Promise.all([products.refetch(), spending.refetch()])}
        renderRow={(product) => <BoughtProductCard product={product} onReorder={reorder.run} />}
        empty={
          <BlankState
            icon={ShoppingBag}
            title={t('orders.purchases.empty.title')}
            message={t('orders.purchases.empty.message')}
            action={{ label: t('orders.browse'), onPress: () => goToTab('/catalog') }}
          />
        }
      />
      <ReorderSheet reorder={reorder} />
    </Screen>
  );
}
