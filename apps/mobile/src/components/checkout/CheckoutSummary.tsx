import { blocksCheckout, type PricedCart } from '@tajhiz/rules';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DeliveryFee } from '@/components/cart/DeliveryFee';
import { LineNotices } from '@/components/cart/LineNotices';
import { VendorHeading } from '@/components/cart/VendorCartCard';
import { Card, LeaderRow, LtrText, Price, Row, TearLine, Text } from '@/components/ui';
import { nameIn } from '@/lib/typesetting';
import { useLanguage } from '@/stores/preferences';

/** The orders that are about to be placed, one slip for each vendor. */
export function CheckoutSummary({
  cart,
  city,
}: {
  cart: PricedCart;
  city: string | null;
}): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  return cart.groups.map((group) => (
    <Card key={group.vendorId} testID="checkout-group">
      <VendorHeading vendorId={group.vendorId} />
      {group.lines.map((line) => (
        <Fragment key={line.offerId}>
          <Row align="baseline">
            <LtrText ink="faint">
              {t('ordering.checkout.times', { quantity: line.quantity })}
            </LtrText>
            <Text fill ink="soft">
              {nameIn(language, line.offer.productName, line.offer.productNameAr)}
            </Text>
            {line.offer.available && <Price mad={line.lineTotalMad} />}
          </Row>
          <LineNotices line={{ ...line, flags: line.flags.filter(blocksCheckout) }} city={city} />
        </Fragment>
      ))}
      <LeaderRow label={t('orders.delivery')}>
        <DeliveryFee mad={group.deliveryFeeMad} />
      </LeaderRow>
      <TearLine />
      <LeaderRow label={t('ordering.total')}>
        <Price voice="price" mad={group.totalMad} />
      </LeaderRow>
    </Card>
  ));
}
