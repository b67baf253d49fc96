import { rejectionForm, trackingForm, type OrderSlip } from '@tajhiz/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '@/api/client';
import { changeOrder, useOrderSlip } from '@/api/orders';
import { FormScreen, TypedField, useSchemaForm } from '@/components/form';
import { OrderDestination } from '@/components/orders/OrderDestination';
import { orderTitle } from '@/components/orders/orderTitle';
import { QueryView, Screen, showToast, Text } from '@/components/ui';
import { goBack } from '@/lib/navigation';

async function sendAndReturn(
  id: string,
  done: string,
  call: () => Promise<OrderSlip>,
): Promise<void> {
  await changeOrder('vendor', call);
  showToast({ message: done });
  goBack(`/vendor/orders/${id}`);
}

/** A form reads its first values once, so it waits for the order. */
export function WithReceivedOrder({
  id,
  children,
}: {
  id: string;
  children: (order: OrderSlip) => ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const query = useOrderSlip('vendor', id);
  if (query.data) return children(query.data);
  return (
    <Screen title={t('orders.one')} backTo="/vendor">
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}

export function RejectionForm({ order }: { order: OrderSlip }): ReactNode {
  const { t } = useTranslation();
  const { id } = order;
  const form = useSchemaForm(rejectionForm, { reason: '' });
  return (
    <FormScreen
      danger
      form={form}
      title={orderTitle(t, order)}
      backTo={`/vendor/orders/${id}`}
      submitLabel={t('orders.vendor.rejectSubmit')}
      onSubmit={({ reason }) =>
        sendAndReturn(id, t('orders.vendor.done.rejected'), () =>
          api.moveVendorOrder({ params: { id }, body: { status: 'rejected', reason } }),
        )
      }
    >
      <Text ink="soft">{t('orders.vendor.rejectEffect')}</Text>
      <TypedField
        control={form.control}
        name="reason"
        label={t('orders.reason')}
        hint={t('orders.vendor.reasonHint')}
        multiline
        autoFocus
      />
    </FormScreen>
  );
}

/** `shipping` ships the order with the number. Otherwise only the number changes. */
export function TrackingForm({
  order,
  shipping,
}: {
  order: OrderSlip;
  shipping?: true;
}): ReactNode {
  const { t } = useTranslation();
  const { id } = order;
  const params = { id };
  const form = useSchemaForm(trackingForm, { trackingNumber: order.trackingNumber ?? '' });
  return (
    <FormScreen
      form={form}
      title={orderTitle(t, order)}
      backTo={`/vendor/orders/${id}`}
      submitLabel={t(shipping ? 'orders.vendor.shipSubmit' : 'common.save')}
      onSubmit={(body) =>
        shipping
          ? sendAndReturn(id, t('orders.vendor.done.shipped'), () =>
              api.moveVendorOrder({ params, body: { status: 'shipped', ...body } }),
            )
          : sendAndReturn(id, t('orders.vendor.done.tracking'), () =>
              api.correctTracking({ params, body }),
            )
      }
    >
      <TypedField
        control={form.control}
        name="trackingNumber"
        kind="reference"
        label={t('orders.tracking')}
        hint={t('orders.vendor.trackingHint')}
        optional
      />
      {shipping && <OrderDestination order={order} />}
    </FormScreen>
  );
}
