import type { OrderSlip } from '@tajhiz/contract';
import type { TFunction } from 'i18next';

export function orderTitle(t: TFunction, order: OrderSlip | undefined): string {
  return order ? t('orders.titleOf', { number: order.number }) : t('orders.one');
}
