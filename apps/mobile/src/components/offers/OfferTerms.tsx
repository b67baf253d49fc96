import type { VendorOffer } from '@tajhiz/contract';
import type { ComparedOffer } from '@tajhiz/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DeliveryFee } from '@/components/cart/DeliveryFee';
import { Column, LeaderRow, Price, Row, Text } from '@/components/ui';

/** Three columns that line up from one offer to the next. */
export function OfferTerms({ offer }: { offer: VendorOffer }): ReactNode {
  const { t } = useTranslation();
  const terms = {
    delay: t('ordering.days', { count: offer.deliveryDays }),
    warranty:
      offer.warrantyMonths > 0
        ? t('ordering.offers.months', { count: offer.warrantyMonths })
        : t('ordering.offers.noWarranty'),
    stock: t('ordering.offers.units', { count: offer.stock }),
  };
  return (
    <Row align="flex-start">
      {(['delay', 'warranty', 'stock'] as const).map((term) => (
        <Column key={term} fill accessible gap="none">
          <Text voice="caption" ink="faint">
            {t(`ordering.offers.terms.${term}`)}
          </Text>
          <Text voice="figure">{terms[term]}</Text>
        </Column>
      ))}
    </Row>
  );
}

interface QuotedDeliveryProps {
  quote: ComparedOffer<VendorOffer>;
  label: string;
}

/** What delivery adds to the cart, or takes off it. */
export function QuotedDelivery({ quote, label }: QuotedDeliveryProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <LeaderRow label={label}>
        {quote.sharesDelivery ? (
          <Text voice="label" ink="success" align="end">
            {t('ordering.offers.sharedDelivery')}
          </Text>
        ) : (
          <DeliveryFee mad={quote.deliveryFeeMad} />
        )}
      </LeaderRow>
      {quote.savedFeeMad !== null && (
        <LeaderRow label={t('ordering.offers.savedFee')}>
          <Price deducted ink="success" mad={quote.savedFeeMad} />
        </LeaderRow>
      )}
    </>
  );
}
