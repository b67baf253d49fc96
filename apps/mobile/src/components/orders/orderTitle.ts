import type { OrderSlip } from '@tajhiz/contract';
import type { OrderParty } from '@tajhiz/rules';
import type { TFunction } from 'i18next';

export function orderTitle(t: TFunction, order: OrderSlip | undefined): string {
  return order ? t('orders.titleOf', { number: order.number }) : t('orders.one');
}

/** Whom this party is dealing with. */
export function otherParty(t: TFunction, order: OrderSlip, party: OrderParty): string {
  return party === 'buyer' ? order.vendorName : (order.businessName ?? t('orders.erasedBuyer'));
}
