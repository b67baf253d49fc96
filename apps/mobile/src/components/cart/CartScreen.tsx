import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeaving } from '@/api/account';
import { ClosedWhileLeaving } from '@/components/account';
import { OpenCheckoutNotice } from '@/components/checkout/OpenCheckout';
import { DeliverToChip } from '@/components/cities/DeliverToChip';
import { Screen } from '@/components/ui';
import { CartFooter } from './CartFooter';
import { CartFreshness, EmptyCart } from './CartStates';
import { useCartView } from './cartViews';
import { VendorCartCard } from './VendorCartCard';

export function CartScreen(): ReactNode {
  const { t } = useTranslation();
  const vendorIds = useCartView((cart) => cart.groups.map((group) => group.vendorId));
  if (useLeaving()) {
    return (
      <Screen tab title={t('common.tabs.cart')}>
        <ClosedWhileLeaving />
      </Screen>
    );
  }
  const filled = vendorIds.length > 0;
  return (
    <Screen
      tab
      title={t('common.tabs.cart')}
      actions={filled && <DeliverToChip />}
      top={
        <>
          <CartFreshness />
          <OpenCheckoutNotice />
        </>
      }
      footer={filled && <CartFooter />}
    >
      {filled ? vendorIds.map((id) => <VendorCartCard key={id} vendorId={id} />) : <EmptyCart />}
    </Screen>
  );
}
