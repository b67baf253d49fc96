import { formatMad } from '@tajhiz/rules';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Hairline, LeaderRow, Price, Row, TearLine, Text } from '@/components/ui';
import { useLanguage } from '@/stores/preferences';
import { CartLineRow } from './CartLineRow';
import { useVendorView } from './cartViews';
import { DeliveryFee } from './DeliveryFee';

interface VendorProps {
  vendorId: string;
}

export function VendorHeading({ vendorId }: VendorProps): ReactNode {
  const { t } = useTranslation();
  const vendor = useVendorView(vendorId, ({ vendorName, deliveryDays, lines }) => {
    return { vendorName, deliveryDays, delivers: lines.some((line) => line.offer.available) };
  });
  if (!vendor) return null;
  return (
    <Row>
      <Text fill role="heading" aria-level={2} voice="strong">
        {vendor.vendorName}
      </Text>
      {vendor.delivers && (
        <Text voice="caption" ink="faint">
          {t('ordering.cart.delay', { delay: t('ordering.days', { count: vendor.deliveryDays }) })}
        </Text>
      )}
    </Row>
  );
}

function VendorTotals({ vendorId }: VendorProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const totals = useVendorView(
    vendorId,
    ({ subtotalMad, deliveryFeeMad, shortOfFreeDeliveryMad }) => {
      return { subtotalMad, deliveryFeeMad, shortMad: shortOfFreeDeliveryMad };
    },
  );
  if (!totals || totals.subtotalMad === '0.00') return null;
  return (
    <>
      <TearLine />
      <LeaderRow label={t('orders.subtotal')}>
        <Price mad={totals.subtotalMad} testID="vendor-subtotal" />
      </LeaderRow>
      <LeaderRow label={t('orders.delivery')}>
        <DeliveryFee mad={totals.deliveryFeeMad} />
      </LeaderRow>
      {totals.shortMad !== null && (
        <Text voice="caption" ink="faint">
          {t('ordering.cart.shortOfFree', { amount: formatMad(totals.shortMad, language) })}
        </Text>
      )}
    </>
  );
}

export function VendorCartCard({ vendorId }: VendorProps): ReactNode {
  const offerIds = useVendorView(vendorId, ({ lines }) => lines.map((line) => line.offerId));
  return (
    <Card testID="cart-group">
      <VendorHeading vendorId={vendorId} />
      {offerIds?.map((offerId, index) => (
        <Fragment key={offerId}>
          {index > 0 && <Hairline />}
          <CartLineRow offerId={offerId} />
        </Fragment>
      ))}
      <VendorTotals vendorId={vendorId} />
    </Card>
  );
}
