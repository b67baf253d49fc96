import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountGate } from '@/components/account';
import { CheckoutScreen } from '@/components/checkout/CheckoutScreen';

export default function CheckoutRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <AccountGate title={t('ordering.checkout.title')} reason="checkout">
      <CheckoutScreen />
    </AccountGate>
  );
}
