import type { ProductSummary } from '@tajhiz/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { keepTappedCard } from '@/api/catalog';
import { FavoriteHeart } from '@/components/favorites/FavoriteHeart';
import { KeyLine, UnitPriceLine } from '@/components/specs/CardSpecs';
import { CompareToggle } from '@/components/specs/CompareControls';
import { FitSeal } from '@/components/specs/FitPanel';
import { Card, Column, Picture, Price, Row, StatusSeal, Text, Touchable } from '@/components/ui';
import { SPACE, TOUCH_SIZE } from '@/theme';
import { useNameOf } from './categories';

export const CARD_PICTURE_SIZE = 88;

export function MakerLine({ product }: { product: ProductSummary }): ReactNode {
  return (
    <Text voice="eyebrow" ink="faint" numberOfLines={2}>
      {[product.brand, product.model].filter(Boolean).join(' · ')}
    </Text>
  );
}

interface ProductCardProps {
  product: ProductSummary;
  onOpen?: () => void;
}

export function ProductCard({ product, onOpen }: ProductCardProps): ReactNode {
  const { t } = useTranslation();
  const nameOf = useNameOf();

  function open(): void {
    keepTappedCard(product);
    onOpen?.();
    router.push(`/products/${product.id}`);
  }

  return (
    <Card flush testID="product-card">
      <Touchable role="link" onPress={open} style={styles.body}>
        <Picture imageKey={product.imageKey} size={CARD_PICTURE_SIZE} />
        <Column fill gap="xs">
          <View style={styles.besideCorner}>
            <MakerLine product={product} />
          </View>
          <Text voice="strong" numberOfLines={4}>
            {nameOf(product)}
          </Text>
          <KeyLine product={product} />
          {product.lowestPriceMad === null ? (
            <StatusSeal tone="neutral" label={t('catalog.unavailable')} />
          ) : (
            <Row spread wrap gap="xs" align="baseline">
              <Price voice="price" mad={product.lowestPriceMad} testID="lowest-price" />
              <Text voice="caption" ink={product.inStock ? 'faint' : 'danger'}>
                {product.inStock
                  ? t('catalog.offerCount', { count: product.offerCount })
                  : t('catalog.outOfStock')}
              </Text>
            </Row>
          )}
          <UnitPriceLine product={product} />
          <FitSeal product={product} />
        </Column>
      </Touchable>
      <View style={styles.onPicture}>
        <CompareToggle onPicture product={product} />
      </View>
      {/* Beside the link and not in it, so that a screen reader reaches both. */}
      <View style={styles.corner}>
        <FavoriteHeart product={product} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.md, padding: SPACE.md },
  besideCorner: { minHeight: 20, paddingEnd: TOUCH_SIZE - SPACE.lg },
  onPicture: { position: 'absolute', top: CARD_PICTURE_SIZE - SPACE.xl, start: SPACE.xs },
  corner: { position: 'absolute', top: 0, end: 0 },
});
