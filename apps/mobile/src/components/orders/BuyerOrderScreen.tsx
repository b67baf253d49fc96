import type { OrderSlip } from '@tajhiz/contract';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeaving } from '@/api/account';
import { useOrderSlip } from '@/api/orders';
import { ContactVendorButton } from '@/components/requests/requestEntries';
import { Button, QueryView, Screen } from '@/components/ui';
import { canBeCancelled, CancelOrderButton } from './CancelOrderButton';
import { OrderDestination } from './OrderDestination';
import { OrderGoods } from './OrderGoods';
import { OrderProgress } from './OrderProgress';
import { orderTitle } from './orderTitle';
import { ReorderSheet } from './ReorderSheet';
import { SummaryButton } from './SummaryButton';
import { TransferDetails } from './TransferDetails';
import { useReorder } from './useReorder';

function OwnOrder({ order }: { order: OrderSlip }): ReactNode {
  // Once the goods have left, the transfer is most likely made, and its details are for the record.
  const hasLeft = order.status === 'shipped' || order.status === 'delivered';
  return (
    <>
      <OrderProgress order={order} party="buyer" />
      {!hasLeft && <TransferDetails order={order} />}
      <OrderGoods order={order} />
      <SummaryButton order={order} />
      {hasLeft && <TransferDetails order={order} />}
      <OrderDestination order={order} />
      <ContactVendorButton orderId={order.id} />
    </>
  );
}

export function BuyerOrderScreen({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const query = useOrderSlip('buyer', id);
  const reorder = useReorder();
  // An account that awaits deletion has no cart.
  const leaving = useLeaving();

  const mainAction = (order: OrderSlip): ReactNode =>
    canBeCancelled(order) ? (
      <CancelOrderButton order={order} />
    ) : (
      !leaving && (
        <Button
          icon={RotateCcw}
          label={t('orders.again.action')}
          busy={reorder.busy}
          onPress={() => reorder.run(order.lines)}
        />
      )
    );

  return (
    <Screen
      title={orderTitle(t, query.data)}
      backTo="/orders"
      footer={query.data && mainAction(query.data)}
    >
      <QueryView query={query}>{(order) => <OwnOrder order={order} />}</QueryView>
      <ReorderSheet reorder={reorder} />
    </Screen>
  );
}
