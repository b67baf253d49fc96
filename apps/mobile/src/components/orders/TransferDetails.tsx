import type { OrderSlip } from '@tajhiz/contract';
import { formatRib } from '@tajhiz/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, LtrText, Notice, Price, SectionHeading, Text } from '@/components/ui';
import { CopyableValue } from './CopyableValue';

/** What the buyer's bank asks for. An order that will not be delivered never invites a payment. */
export function TransferDetails({ order }: { order: OrderSlip }): ReactNode {
  const { t } = useTranslation();
  const { vendorRib, vendorName, status } = order;
  if (vendorRib === null) return null;
  if (status === 'cancelled' || status === 'rejected') {
    return <Notice tone="info" message={t('orders.transfer.refund')} />;
  }
  return (
    <Card testID="transfer-details">
      <SectionHeading title={t('orders.transfer.title')} />
      <CopyableValue label={t('orders.transfer.payee')} value={vendorName}>
        <Text voice="strong">{vendorName}</Text>
      </CopyableValue>
      <CopyableValue label={t('orders.transfer.rib')} value={vendorRib}>
        <LtrText>{formatRib(vendorRib)}</LtrText>
      </CopyableValue>
      <CopyableValue label={t('orders.transfer.amount')} value={order.totalMad.replace('.', ',')}>
        <Price mad={order.totalMad} />
      </CopyableValue>
      <CopyableValue label={t('orders.transfer.reference')} value={order.number} />
    </Card>
  );
}
