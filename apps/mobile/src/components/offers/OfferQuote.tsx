import type { ProductSheet, VendorOffer } from '@tajhiz/contract';
import { formatMad, isolateLtr, type ComparedOffer } from '@tajhiz/rules';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCityName } from '@/api/cities';
import { FreeDeliveryHint } from '@/components/cart/DeliveryFee';
import {
  Card,
  Hairline,
  Icon,
  LeaderRow,
  LtrText,
  Price,
  Row,
  StatusSeal,
  TearLine,
  Text,
  TotalBar,
} from '@/components/ui';
import { useCartStore } from '@/stores/cart';
import { useLanguage } from '@/stores/preferences';
import { AddToCart } from './AddToCart';
import { OfferTerms, QuotedDelivery } from './OfferTerms';
import { ServedCities } from './ServedCities';

const GIVES_WAY = { flexShrink: 1 };

interface OfferQuoteProps {
  product: ProductSheet;
  quote: ComparedOffer<VendorOffer>;
  quantity: number;
  city: string | null;
  /** Its button is the screen's main action. */
  leading: boolean;
}

function QuoteHead({
  quote,
  cityName,
}: {
  quote: OfferQuoteProps['quote'];
  cityName: string;
}): ReactNode {
  const { t } = useTranslation();
  const { offer } = quote;
  return (
    <Row wrap spread>
      <Row style={GIVES_WAY}>
        <Text role="heading" aria-level={2} voice="strong" style={GIVES_WAY}>
          {offer.vendorName}
        </Text>
        {offer.vendorRating !== null && (
          <Row
            gap="xs"
            accessible
            role="img"
            aria-label={t('ordering.offers.rating', { rating: offer.vendorRating })}
          >
            <Icon icon={Star} size={12} ink="accent" filled />
            <LtrText voice="code" ink="faint">
              {offer.vendorRating.toFixed(1).replace('.', ',')}
            </LtrText>
          </Row>
        )}
      </Row>
      <Row wrap gap="xs" style={GIVES_WAY}>
        {quote.cheapest && <StatusSeal tone="success" label={t('ordering.offers.cheapest')} />}
        {quote.fastest && <StatusSeal tone="info" label={t('ordering.offers.fastest')} />}
        {quote.obstacles.map((obstacle) => (
          <StatusSeal
            key={obstacle}
            tone="neutral"
            label={t(`ordering.flags.${obstacle}`, { city: cityName, stock: offer.stock })}
          />
        ))}
      </Row>
    </Row>
  );
}

/** One vendor's offer, as a quote for this city and quantity. */
export function OfferQuote({
  product,
  quote,
  quantity,
  city,
  leading,
}: OfferQuoteProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const nameOf = useCityName();
  const { offer, extraMad } = quote;
  const inCart = useCartStore((cart) => cart.lines[offer.id]?.quantity ?? 0);
  const cityName = city === null ? '' : nameOf(city);
  const orderable = quote.obstacles.length === 0;

  return (
    <Card testID="offer-quote" look={orderable ? (quote.cheapest ? 'marked' : 'plain') : 'muted'}>
      <QuoteHead quote={quote} cityName={cityName} />
      <OfferTerms offer={offer} />
      <Hairline />
      <ServedCities offer={offer} city={city} />
      <LeaderRow label={t(quantity > 1 ? 'ordering.offers.unitPrice' : 'ordering.offers.price')}>
        <Price mad={offer.priceMad} />
      </LeaderRow>
      {orderable && (
        <>
          <QuotedDelivery
            quote={quote}
            label={city ? t('ordering.deliveryTo', { city: cityName }) : t('orders.delivery')}
          />
          <FreeDeliveryHint feeMad={quote.deliveryFeeMad} fromMad={offer.freeDeliveryFromMad} />
          <TearLine />
          <TotalBar
            label={
              quantity > 1
                ? t('ordering.offers.totalFor', { quantity: isolateLtr(String(quantity)) })
                : t('ordering.offers.total')
            }
            mad={quote.totalMad}
          >
            <AddToCart
              product={product}
              offer={offer}
              quantity={quantity}
              inCart={inCart}
              leading={leading}
            />
          </TotalBar>
        </>
      )}
      {(extraMad !== null || inCart > 0) && (
        <Row aria-live="polite">
          <Text fill voice="caption" ink="faint">
            {extraMad && t('ordering.offers.extra', { amount: formatMad(extraMad, language) })}
          </Text>
          {inCart > 0 && (
            <StatusSeal tone="success" label={t('ordering.offers.inCart', { quantity: inCart })} />
          )}
        </Row>
      )}
    </Card>
  );
}
