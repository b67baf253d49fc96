/** This area's rows of the Account menu. */
import { router } from 'expo-router';
import Inbox from 'lucide-react-native/icons/inbox';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOrdersUnderWay } from '@/api/orders';
import { openWithAccount } from '@/components/account';
import { useUnreadRequests } from '@/api/requests';
import { MenuRow } from '@/components/ui';

export function OrdersRow(): ReactNode {
  const { t } = useTranslation();
  const count = useOrdersUnderWay().data?.total;
  return (
    <MenuRow
      icon={ReceiptText}
      label={t('orders.title')}
      value={count ? t('orders.underWay', { count }) : undefined}
      onPress={() => openWithAccount('orders', '/orders')}
    />
  );
}

export function PurchasesRow(): ReactNode {
  const { t } = useTranslation();
  return (
    <MenuRow
      icon={RotateCcw}
      label={t('orders.purchases.title')}
      onPress={() => router.push('/purchases')}
    />
  );
}

export function VendorInboxRow(): ReactNode {
  const { t } = useTranslation();
  const count = useUnreadRequests('vendor');
  return (
    <MenuRow
      icon={Inbox}
      label={t('orders.vendor.title')}
      value={count ? t('hospitality.requestCount', { count }) : undefined}
      onPress={() => router.push('/vendor')}
    />
  );
}
