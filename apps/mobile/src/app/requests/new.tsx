import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeaving } from '@/api/account';
import { ClosedWhileLeaving } from '@/components/account';
import { ListingRequest, OrderRequest, ProductRequest } from '@/components/requests/RequestTopics';
import { Screen } from '@/components/ui';

type Params = Partial<Record<'listingId' | 'orderId' | 'productId' | 'about', string>>;

export default function NewRequestRoute(): ReactNode {
  const { listingId, orderId, productId, about } = useLocalSearchParams<Params>();
  const { t } = useTranslation();
  if (useLeaving()) {
    return (
      <Screen title={t('hospitality.form.title')} backTo="/services">
        <ClosedWhileLeaving />
      </Screen>
    );
  }
  if (listingId) return <ListingRequest id={listingId} />;
  if (orderId) return <OrderRequest id={orderId} />;
  if (productId) return <ProductRequest id={productId} about={about} />;
  return <Redirect href="/services" />;
}
