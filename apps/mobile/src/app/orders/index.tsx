import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountGate } from '@/components/account';
import { OrderList } from '@/components/orders/OrderList';
import { BlankState, Screen } from '@/components/ui';
import { goToTab } from '@/lib/navigation';

export default function OrdersRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <AccountGate title={t('orders.title')} reason="orders" whileLeaving>
      <Screen title={t('orders.title')} backTo="/account" scroll={false}>
        <OrderList
          party="buyer"
          empty={
            <BlankState
              icon={ReceiptText}
              title={t('orders.empty.title')}
              message={t('orders.empty.message')}
              action={{ label: t('orders.browse'), onPress: () => goToTab('/catalog') }}
            />
          }
        />
      </Screen>
    </AccountGate>
  );
}
