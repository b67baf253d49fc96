import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useOrdersUnderWay } from '@/api/orders';
import { Card, Column, LtrText, Row, Text } from '@/components/ui';
import { OutlookLine } from './OrderCard';
import { OrderStatusSeal } from './OrderStatusSeal';

/** The newest unfinished orders, on Account home. The Orders row below them leads to the rest. */
export function OrdersUnderWay(): ReactNode {
  const { data } = useOrdersUnderWay();
  return data?.items.map((order) => (
    <Card key={order.id} look="marked" onPress={() => router.push(`/orders/${order.id}`)}>
      <Column gap="xs">
        <Row>
          <LtrText>{order.number}</LtrText>
          <Text fill voice="strong" numberOfLines={1}>
            {order.vendorName}
          </Text>
          <OrderStatusSeal status={order.status} />
        </Row>
        <Row>
          <OutlookLine order={order} />
        </Row>
      </Column>
    </Card>
  ));
}
