import type { OrderSlip, OrderSlipLine } from '@tajhiz/contract';
import { formatFigure, isolateLtr, spellPercent, toCentimes, vatShares } from '@tajhiz/rules';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Card,
  Column,
  LeaderRow,
  LtrText,
  Picture,
  Price,
  Row,
  SectionHeading,
  TearLine,
  Text,
  TotalBar,
  Touchable,
} from '@/components/ui';
import { nameIn } from '@/lib/typesetting';
import { useLanguage } from '@/stores/preferences';
import { SPACE } from '@/theme';

function GoodsLine({ line }: { line: OrderSlipLine }): ReactNode {
  const language = useLanguage();
  return (
    <Touchable role="link" onPress={() => router.push(`/products/${line.productId}`)}>
      <Row gap="md">
        <Picture imageKey={line.imageKey} size={56} />
        <Column fill gap="xs">
          <Text voice="label">{nameIn(language, line.productName, line.productNameAr)}</Text>
          <Row wrap gap="none">
            <LtrText voice="code" ink="faint" style={styles.factors}>
              {`${line.quantity} × ${formatFigure(line.unitPriceMad)}`}
            </LtrText>
            <View style={styles.lineTotal}>
              <Price mad={line.lineTotalMad} />
            </View>
          </Row>
        </Column>
      </Row>
    </Touchable>
  );
}

/** The slip itself: lines, then amounts, then the total under a tear line. */
export function OrderGoods({ order }: { order: OrderSlip }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <SectionHeading title={t('orders.items')} />
      <Column>
        {order.lines.map((line) => (
          <GoodsLine key={line.id} line={line} />
        ))}
        <Column gap="xs">
          <LeaderRow label={t('orders.subtotal')}>
            <Price mad={order.subtotalMad} />
          </LeaderRow>
          {vatShares(order.lines).map(({ vatPercent, vatMad }) => (
            <LeaderRow
              key={vatPercent}
              label={
                <Text voice="caption" ink="faint">
                  {t('orders.ofWhichVat', {
                    rate: isolateLtr(spellPercent(vatPercent)),
                  })}
                </Text>
              }
            >
              <Price mad={vatMad} ink="faint" />
            </LeaderRow>
          ))}
          <LeaderRow label={t('orders.delivery')}>
            {toCentimes(order.deliveryFeeMad) > 0 ? (
              <Price mad={order.deliveryFeeMad} />
            ) : (
              t('orders.freeDelivery')
            )}
          </LeaderRow>
        </Column>
      </Column>
      <TearLine />
      <TotalBar label={t(`orders.totalBy.${order.paymentMethod}`)} mad={order.totalMad} />
    </Card>
  );
}

const styles = StyleSheet.create({
  factors: { marginEnd: SPACE.md },
  lineTotal: { marginStart: 'auto' },
});
