import type { CartFlag, OfferedLine } from '@tajhiz/rules';
import { showToast } from '@/components/ui';
import type { LabelledAction } from '@/components/ui/Notice';
import { i18n } from '@/lib/i18n';
import { changeCartLine, putCartLines } from '@/stores/cart';

export function removeCartLine({
  offerId,
  quantity,
  priceAtAdd,
  stockAtAdd,
  offer,
}: OfferedLine): void {
  changeCartLine(offerId, { quantity: 0 });
  showToast({
    message: i18n.t('ordering.cart.removed'),
    action: {
      label: i18n.t('common.undo'),
      onPress: () => putCartLines([{ offerId, quantity, priceAtAdd, stockAtAdd, offer }]),
    },
  });
}

/** Flags that leave nothing to do with the line but remove it. */
export function isDeadEnd(flag: CartFlag): boolean {
  return flag === 'withdrawn' || flag === 'out_of_stock' || flag === 'city_not_served';
}

/** The one tap that clears a flag. */
export function fixFor(flag: CartFlag, line: OfferedLine): LabelledAction {
  const { stock, priceMad } = line.offer;
  switch (flag) {
    case 'price_changed':
      return {
        label: i18n.t('ordering.fixes.accept'),
        onPress: () => changeCartLine(line.offerId, { priceAtAdd: priceMad }),
      };
    case 'short_stock':
      return {
        label: i18n.t('ordering.fixes.take', { stock }),
        onPress: () => changeCartLine(line.offerId, { quantity: stock, stockAtAdd: stock }),
      };
    case 'stock_changed':
      return {
        label: i18n.t('ordering.fixes.noted'),
        onPress: () => changeCartLine(line.offerId, { stockAtAdd: stock }),
      };
    default:
      return { label: i18n.t('ordering.fixes.remove'), onPress: () => removeCartLine(line) };
  }
}
