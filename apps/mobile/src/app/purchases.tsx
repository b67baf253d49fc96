import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountGate } from '@/components/account';
import { PurchasesScreen } from '@/components/purchases/PurchasesScreen';

export default function PurchasesRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <AccountGate title={t('orders.purchases.title')} reason="orders">
      <PurchasesScreen />
    </AccountGate>
  );
}
