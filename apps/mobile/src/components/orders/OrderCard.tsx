import type { OrderSlip } from '@tajhiz/contract';
import { spellDate, type OrderParty } from '@tajhiz/rules';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, Hairline, LtrText, Picture, Price, Row, Text } from '@/components/ui';
import { bindMeasures, nameIn } from '@/lib/typesetting';
import { useLanguage } from '@/stores/preferences';
import { orderOutlook } from './orderOutlook';
import { OrderStatusSeal } from './OrderStatusSeal';
import { otherParty } from './orderTitle';

export function OutlookLine({ order }: { order: OrderSlip }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { kind, at } = orderOutlook(order);
  const date = bindMeasures(spellDate(at, language, 'dayInYear'));
  return (
    <Text fill voice="caption" ink={kind === 'overdue' ? 'warning' : 'faint'}>
      {t(`orders.outlookLine.${kind}`, { date })}
    </Text>
  );
}

/** An order in a list. It is headed by the other party's name. */
export function OrderCard({ order, party }: { order: OrderSlip; party: OrderParty }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const [first, ...others] = order.lines;
  const buying = party === 'buyer';
  return (
    <Card
      testID={`order-${order.number}`}
      onPress={() => router.push(buying ? `/orders/${order.id}` : `/vendor/orders/${order.id}`)}
    >
      <Row>
        <LtrText>{order.number}</LtrText>
        <Text fill voice="caption" ink="faint">
          {spellDate(order.createdAt, language, 'day')}
        </Text>
        <OrderStatusSeal status={order.status} />
      </Row>
      <Row gap="md">
        <Picture imageKey={first?.imageKey} size={56} />
        <Column fill gap="none">
          <Text voice="strong">{otherParty(t, order, party)}</Text>
          {first && (
            <Text voice="caption" ink="soft" numberOfLines={3}>
              {nameIn(language, first.productName, first.productNameAr)}
            </Text>
          )}
          {others.length > 0 && (
            <Text voice="caption" ink="faint">
              {t('orders.otherItems', { count: others.length })}
            </Text>
          )}
        </Column>
      </Row>
      <Hairline />
      <Row>
        <OutlookLine order={order} />
        <Price voice="price" mad={order.totalMad} />
      </Row>
    </Card>
  );
}
