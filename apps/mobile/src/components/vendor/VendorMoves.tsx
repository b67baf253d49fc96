import type { OrderSlip } from '@tajhiz/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '@/api/client';
import { changeOrder } from '@/api/orders';
import { useAction } from '@/components/orders/useAction';
import { askToConfirm, Button, Row, showToast } from '@/components/ui';
import { allowedMoves } from '@tajhiz/rules';

/** The moves open to the vendor. Those that take a reason or a tracking number lead to a form. */
export function VendorMoves({ order }: { order: OrderSlip }): ReactNode {
  const { t } = useTranslation();
  const { id } = order;
  const open = allowedMoves('vendor', order.status);
  const move = useAction(
    (status: 'confirmed' | 'delivered') =>
      changeOrder('vendor', () => api.moveVendorOrder({ params: { id }, body: { status } })),
    (_, status) => showToast({ message: t(`orders.vendor.done.${status}`) }),
  );

  async function deliver(): Promise<void> {
    const sure = await askToConfirm({
      title: t('orders.vendor.deliverQuestion'),
      message: t('orders.vendor.deliverEffect'),
      confirmLabel: t('orders.vendor.deliverConfirm'),
    });
    if (sure) move.run('delivered');
  }

  return (
    <Row>
      {open.includes('rejected') && (
        <Button
          kind="secondary"
          label={t('orders.vendor.reject')}
          onPress={() => router.push(`/vendor/orders/${id}/reject`)}
        />
      )}
      {open.includes('confirmed') && (
        <Button
          fill
          label={t('orders.vendor.confirm')}
          busy={move.busy}
          onPress={() => move.run('confirmed')}
        />
      )}
      {open.includes('shipped') && (
        <Button
          fill
          label={t('orders.vendor.ship')}
          onPress={() => router.push(`/vendor/orders/${id}/ship`)}
        />
      )}
      {open.includes('delivered') && (
        <Button
          fill
          label={t('orders.vendor.deliver')}
          busy={move.busy}
          onPress={() => void deliver()}
        />
      )}
    </Row>
  );
}
