import { router } from 'expo-router';
import { Fragment, type ReactNode } from 'react';
import { useOrdersUnderWay } from '@/api/orders';
import { Card, Column, LtrText, Row, Text } from '@/components/ui';
import { CancelOrderButton } from './CancelOrderButton';
import { OutlookLine } from './OrderCard';
import { OrderStatusSeal } from './OrderStatusSeal';

/** The newest unfinished orders. The screen that shows them leads to the rest. */
export function OrdersUnderWay({ cancellable }: { cancellable?: boolean }): ReactNode {
  const { data } = useOrdersUnderWay();
  return data?.items.map((order) => (
    <Fragment key={order.id}>
      <Card look="marked" onPress={() => router.push(`/orders/${order.id}`)}>
        <Column gap="xs">
          <Row>
            <Text fill voice="strong">
              {order.vendorName}
            </Text>
            <OrderStatusSeal status={order.status} />
          </Row>
          <Row>
            <OutlookLine order={order} />
            <LtrText voice="code" ink="soft">
              {order.number}
            </LtrText>
          </Row>
        </Column>
      </Card>
      {cancellable && <CancelOrderButton order={order} />}
    </Fragment>
  ));
}
