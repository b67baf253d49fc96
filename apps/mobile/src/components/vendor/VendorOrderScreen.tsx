import type { OrderSlip } from '@tajhiz/contract';
import { allowedMoves } from '@tajhiz/rules';
import { openURL } from 'expo-linking';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOrderSlip } from '@/api/orders';
import { OrderDestination } from '@/components/orders/OrderDestination';
import { OrderGoods } from '@/components/orders/OrderGoods';
import { OrderProgress } from '@/components/orders/OrderProgress';
import { orderTitle } from '@/components/orders/orderTitle';
import { useAction } from '@/components/orders/useAction';
import { Button, Notice, QueryView, Screen } from '@/components/ui';
import { VendorMoves } from './VendorMoves';

function ReceivedOrder({ order }: { order: OrderSlip }): ReactNode {
  const { t } = useTranslation();
  const { id, phone, status, trackingNumber } = order;
  const dial = useAction((number: string) => openURL(`tel:${number}`));
  return (
    <>
      {order.userId === null && <Notice tone="info" message={t('orders.vendor.buyerErased')} />}
      <OrderProgress order={order} party="vendor" />
      {status === 'shipped' && (
        <Button
          compact
          kind="secondary"
          icon={Pencil}
          label={t(trackingNumber ? 'orders.vendor.editTracking' : 'orders.vendor.addTracking')}
          onPress={() => router.push(`/vendor/orders/${id}/tracking`)}
        />
      )}
      <OrderGoods order={order} />
      <OrderDestination order={order}>
        {phone !== null && (
          <Button
            compact
            kind="secondary"
            icon={Phone}
            label={t('orders.vendor.call')}
            onPress={() => dial.run(phone)}
          />
        )}
      </OrderDestination>
    </>
  );
}

export function VendorOrderScreen({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const query = useOrderSlip('vendor', id);
  const order = query.data;
  const canMove = order && allowedMoves('vendor', order.status).length > 0;
  return (
    <Screen
      title={orderTitle(t, order)}
      backTo="/vendor"
      footer={canMove && <VendorMoves order={order} />}
    >
      <QueryView query={query}>{(loaded) => <ReceivedOrder order={loaded} />}</QueryView>
    </Screen>
  );
}
