import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountGate } from '@/components/account';
import { OrderConfirmation } from '@/components/checkout/OrderConfirmation';

export default function ConfirmationRoute(): ReactNode {
  const { t } = useTranslation();
  const { attempt } = useLocalSearchParams<{ attempt: string }>();
  return (
    <AccountGate title={t('orders.one')} reason="orders">
      <OrderConfirmation checkoutKey={attempt} />
    </AccountGate>
  );
}
