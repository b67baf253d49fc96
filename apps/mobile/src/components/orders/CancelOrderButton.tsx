import type { OrderSlip } from '@tajhiz/contract';
import { allowedMoves, isolateLtr } from '@tajhiz/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '@/api/client';
import { changeOrder } from '@/api/orders';
import { askToConfirm, Button, showToast } from '@/components/ui';
import { useAction } from './useAction';

export function canBeCancelled(order: OrderSlip): boolean {
  return allowedMoves('buyer', order.status).includes('cancelled');
}

export function CancelOrderButton({ order }: { order: OrderSlip }): ReactNode {
  const { t } = useTranslation();
  const cancel = useAction(
    (id: string) => changeOrder('buyer', () => api.cancelOwnOrder({ params: { id } })),
    () => showToast({ message: t('orders.cancel.done') }),
  );

  async function ask(): Promise<void> {
    const sure = await askToConfirm({
      title: t('orders.cancel.question', { number: isolateLtr(order.number) }),
      message: t('orders.cancel.effect', { vendor: order.vendorName }),
      confirmLabel: t('orders.cancel.confirm'),
      cancelLabel: t('orders.cancel.keep'),
      danger: true,
    });
    if (sure) cancel.run(order.id);
  }

  if (!canBeCancelled(order)) return null;
  return (
    <Button
      kind="secondary"
      label={t('orders.cancel.action')}
      busy={cancel.busy}
      onPress={() => void ask()}
    />
  );
}
