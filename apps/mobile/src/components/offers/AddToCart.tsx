import type { ProductSheet, VendorOffer } from '@tajhiz/contract';
import { MAX_QUANTITY, type CartOffer } from '@tajhiz/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { unlessLeaving } from '@/components/account';
import { Button, showToast } from '@/components/ui';
import { putInCart } from '@/stores/cart';

interface AddToCartProps {
  product: ProductSheet;
  offer: VendorOffer;
  quantity: number;
  inCart: number;
  leading: boolean;
}

function cartOfferOf(product: ProductSheet, offer: VendorOffer): CartOffer {
  const { name: productName, nameAr: productNameAr, imageKey } = product;
  return { ...offer, productName, productNameAr, imageKey, available: true };
}

/** Adds to what the cart already holds, as far as the stock goes. */
export function AddToCart({
  product,
  offer,
  quantity,
  inCart,
  leading,
}: AddToCartProps): ReactNode {
  const { t } = useTranslation();

  function add(): void {
    const most = Math.min(offer.stock, MAX_QUANTITY);
    const total = Math.max(inCart, Math.min(inCart + quantity, most));
    if (!putInCart([{ offer: cartOfferOf(product, offer), quantity: total }])) {
      showToast({ message: t('ordering.errors.cart_full'), failed: true });
    } else if (total < inCart + quantity) {
      showToast({ message: t('ordering.offers.atMost', { most }) });
    } else {
      AccessibilityInfo.announceForAccessibility(t('ordering.offers.inCart', { quantity: total }));
    }
  }

  return (
    <Button
      compact
      kind={leading ? 'primary' : 'secondary'}
      label={t('ordering.offers.add')}
      aria-label={t('ordering.offers.addFrom', { vendor: offer.vendorName })}
      onPress={() => unlessLeaving(add)}
    />
  );
}
