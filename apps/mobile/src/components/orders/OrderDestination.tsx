import type { OrderSlip } from '@tajhiz/contract';
import { formatPhone, isolatePhones } from '@tajhiz/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCityName } from '@/api/cities';
import { Card, Column, LeaderRow, LtrText, SectionHeading, Text } from '@/components/ui';

/** It goes under its label, where it has the whole width. */
function FreeText({ label, text }: { label: string; text: string | null }): ReactNode {
  if (text === null) return null;
  return (
    <Column gap="none">
      <Text voice="caption" ink="faint">
        {label}
      </Text>
      <Text>{text}</Text>
    </Column>
  );
}

/** Who receives the order, and where. Of an erased buyer only the city is left. */
export function OrderDestination({
  order,
  children,
}: {
  order: OrderSlip;
  children?: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const cityName = useCityName();
  const address = (order.addressSnapshot ?? cityName(order.city))
    .split('\n')
    .filter((line) => line !== order.businessName);
  return (
    <Card>
      <SectionHeading title={t('orders.destination')} />
      <Column gap="none">
        <Text voice="strong">{order.businessName ?? t('orders.erasedBuyer')}</Text>
        {address.map((line, index) => (
          <Text key={index} ink="soft">
            {isolatePhones(line)}
          </Text>
        ))}
      </Column>
      <FreeText label={t('orders.orderedBy')} text={order.buyerName} />
      {order.phone !== null && (
        <LeaderRow label={t('orders.phone')}>
          <LtrText>{formatPhone(order.phone)}</LtrText>
        </LeaderRow>
      )}
      {order.ice !== null && (
        <LeaderRow label={t('orders.ice')}>
          <LtrText>{order.ice}</LtrText>
        </LeaderRow>
      )}
      <FreeText label={t('orders.note')} text={order.note} />
      {children}
    </Card>
  );
}
