import { CallFailure } from '@tajhiz/contract';
import { useFocusEffect } from 'expo-router';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCartSync } from '@/api/cart';
import { BlankState, Notice, RetryBanner, Skeleton } from '@/components/ui';
import { goToTab } from '@/lib/navigation';

/** Refreshes the cart each time its screen comes to the front, and says so when it cannot. */
export function CartFreshness(): ReactNode {
  const { t } = useTranslation();
  const sync = useCartSync();
  const { refetch } = sync;
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));
  // Two carts that each fit can overflow once they are united.
  if (sync.error instanceof CallFailure && sync.error.code === 'cart_full') {
    return <Notice tone="danger" message={t('ordering.errors.cart_full')} />;
  }
  return <RetryBanner query={sync} />;
}

/** On a new phone the account's cart may be on its way, and must not look empty meanwhile. */
export function EmptyCart(): ReactNode {
  const { t } = useTranslation();
  if (useCartSync().isLoading) return <Skeleton rows={2} height={180} />;
  return (
    <BlankState
      icon={ShoppingCart}
      title={t('ordering.cart.empty')}
      message={t('ordering.cart.emptyMessage')}
      action={{ label: t('orders.browse'), onPress: () => goToTab('/catalog') }}
    />
  );
}
