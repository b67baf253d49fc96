import type { BoughtProduct } from '@tajhiz/contract';
import { formatMad, spellDate, toCentimes } from '@tajhiz/rules';
import { router } from 'expo-router';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { NamedPastLine } from '@/components/orders/useReorder';
import {
  Button,
  Card,
  Column,
  Hairline,
  Picture,
  Row,
  Text,
  TotalBar,
  Touchable,
} from '@/components/ui';
import { nameIn } from '@/lib/typesetting';
import { useLanguage } from '@/stores/preferences';

interface BoughtProductCardProps {
  product: BoughtProduct;
  onReorder: (lines: NamedPastLine[]) => void;
}

/** Says how the same vendor's offer differs today, if it does. */
function OfferToday({ product }: { product: BoughtProduct }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { priceTodayMad, unitPriceMad, stock } = product;
  if (priceTodayMad === null || stock === 0) {
    return (
      <Text voice="caption" ink="danger">
        {t(priceTodayMad === null ? 'orders.purchases.withdrawn' : 'orders.purchases.outOfStock')}
      </Text>
    );
  }
  const rise = toCentimes(priceTodayMad) - toCentimes(unitPriceMad);
  if (rise === 0) return null;
  return (
    <Text voice="caption" ink={rise > 0 ? 'warning' : 'success'}>
      {t('orders.purchases.priceToday', { price: formatMad(priceTodayMad, language) })}
    </Text>
  );
}

export function BoughtProductCard({ product, onReorder }: BoughtProductCardProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { id, quantity } = product;
  const name = nameIn(language, product.productName, product.productNameAr);
  const again = t('orders.purchases.again', { quantity });
  return (
    <Card testID={`bought-${id}`}>
      <Touchable role="link" onPress={() => router.push(`/products/${id}`)}>
        <Row gap="md">
          <Picture imageKey={product.imageKey} size={64} />
          <Column fill gap="none">
            <Text voice="strong">{name}</Text>
            <Text voice="caption" ink="soft">
              {product.vendorName}
            </Text>
            <Text voice="caption" ink="faint">
              {t('orders.purchases.history', {
                count: product.orderCount,
                date: spellDate(product.lastBoughtAt, language, 'day'),
              })}
            </Text>
          </Column>
        </Row>
      </Touchable>
      <Hairline />
      <TotalBar compact label={t('orders.purchases.lastPrice')} mad={product.unitPriceMad}>
        {product.priceTodayMad !== null && product.stock > 0 ? (
          <Button
            compact
            kind="secondary"
            icon={RotateCcw}
            label={again}
            aria-label={`${again}, ${name}`}
            onPress={() => onReorder([{ ...product, productId: id }])}
          />
        ) : (
          <Button
            compact
            kind="secondary"
            label={t('orders.purchases.otherOffers')}
            onPress={() => router.push(`/products/${id}/offers`)}
          />
        )}
      </TotalBar>
      <OfferToday product={product} />
    </Card>
  );
}
