import { blockedLines, priceCart } from '@tajhiz/rules';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { openWithAccount } from '@/components/account';
import { Button, TotalBar } from '@/components/ui';
import { useCartStore } from '@/stores/cart';
import { useDeliverTo } from '@/stores/preferences';
import { FirstBlock } from './LineNotices';

/** A flagged line may be far up the list, so a refused press brings its fix down to the button. */
export function CartFooter(): ReactNode {
  const { t } = useTranslation();
  const city = useDeliverTo();
  const lines = useCartStore((state) => state.lines);
  const [refused, setRefused] = useState(false);
  const cart = priceCart(Object.values(lines), city);
  const blocked = blockedLines(cart).length > 0;
  if (refused && !blocked) setRefused(false);

  return (
    <>
      {refused && <FirstBlock cart={cart} city={city} />}
      <TotalBar label={t('ordering.total')} mad={cart.totalMad} testID="cart-total">
        <Button
          label={t('ordering.cart.order')}
          onPress={() => (blocked ? setRefused(true) : openWithAccount('checkout', '/checkout'))}
        />
      </TotalBar>
    </>
  );
}
