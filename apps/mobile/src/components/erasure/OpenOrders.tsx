import { router } from 'expo-router';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOrdersUnderWay } from '@/api/orders';
import { OrdersUnderWay } from '@/components/orders/OrdersUnderWay';
import { Column, Notice } from '@/components/ui';

export function OpenOrders(): ReactNode {
  const { t } = useTranslation();
  const count = useOrdersUnderWay().data?.total;
  if (!count) return null;
  return (
    <Column>
      <Notice
        tone="warning"
        icon={Truck}
        title={t('erasure.open.title', { count })}
        message={t('erasure.open.message')}
        action={{ label: t('erasure.open.see'), onPress: () => router.push('/orders?status=open') }}
      />
      <OrdersUnderWay cancellable />
    </Column>
  );
}
