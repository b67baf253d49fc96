import type { OrderSlip } from '@tajhiz/contract';
import { spellDate, type OrderParty } from '@tajhiz/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, Hairline, Notice, Row, Text } from '@/components/ui';
import { useLanguage } from '@/stores/preferences';
import { CopyableValue } from './CopyableValue';
import { orderOutlook } from './orderOutlook';
import { OrderStatusSeal } from './OrderStatusSeal';
import { OrderTimeline } from './OrderTimeline';
import { otherParty } from './orderTitle';

/** Where an order stands: its date as hero, the timeline, and the tracking number or the reason. */
export function OrderProgress({
  order,
  party,
}: {
  order: OrderSlip;
  party: OrderParty;
}): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { kind, at } = orderOutlook(order);
  return (
    <Card>
      <Column gap="md">
        <Row>
          <Text fill voice="strong">
            {otherParty(t, order, party)}
          </Text>
          <OrderStatusSeal status={order.status} />
        </Row>
        <Column gap="none">
          <Text voice="eyebrow" ink={kind === 'overdue' ? 'warning' : 'faint'}>
            {t(`orders.outlook.${kind}`)}
          </Text>
          <Text voice="hero">{spellDate(at, language, 'day')}</Text>
        </Column>
        <OrderTimeline order={order} />
        {order.rejectionReason !== null && (
          <Notice tone="danger" title={t('orders.reason')} message={order.rejectionReason} />
        )}
      </Column>
      {order.trackingNumber !== null && (
        <>
          <Hairline />
          <CopyableValue label={t('orders.tracking')} value={order.trackingNumber} />
        </>
      )}
    </Card>
  );
}
