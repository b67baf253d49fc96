import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountGate } from '@/components/account';
import { BuyerOrderScreen } from '@/components/orders/BuyerOrderScreen';

export default function OrderRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { t } = useTranslation();
  return (
    <AccountGate title={t('orders.one')} reason="orders" whileLeaving>
      <BuyerOrderScreen id={id} />
    </AccountGate>
  );
}
