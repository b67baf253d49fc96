import type { ProductSheet, ProductSummary } from '@tajhiz/contract';
import { inLanguage } from '@tajhiz/rules';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { UnitPriceLine } from '@/components/specs/CardSpecs';
import { RelatedProducts } from '@/components/specs/RelatedProducts';
import { SpecTable } from '@/components/specs/SpecTable';
import {
  Button,
  ChipRow,
  Column,
  Notice,
  Picture,
  SectionHeading,
  Text,
  TotalBar,
  Touchable,
} from '@/components/ui';
import { useLanguage } from '@/stores/preferences';
import { RADIUS, themedStyles, TOUCH_SIZE, useWidthClass } from '@/theme';
import { openCategory, useNameOf } from './categories';
import { CARD_PICTURE_SIZE, MakerLine } from './ProductCard';

const PICTURE_HEIGHTS = { narrow: 180, usual: 220, wide: 320 };

interface ProductHeadProps {
  product: ProductSummary;
  /** Absent until the whole product has come. */
  imageKeys?: string[];
}

/** Needs only what a card knows, so it is there the moment the screen opens. */
export function ProductHead({ product, imageKeys = [] }: ProductHeadProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const name = useNameOf()(product);
  const [shown, setShown] = useState(0);
  const height = PICTURE_HEIGHTS[useWidthClass()];
  return (
    <>
      <Picture
        imageKey={imageKeys[shown] ?? product.imageKey}
        size={height}
        previewSize={CARD_PICTURE_SIZE}
        label={name}
        style={styles.picture}
      />
      {imageKeys.length > 1 && (
        <ChipRow>
          {imageKeys.map((imageKey, index) => (
            <Touchable
              key={index}
              role="radio"
              aria-checked={index === shown}
              aria-label={t('catalog.product.picture', { number: index + 1 })}
              onPress={() => setShown(index)}
              style={[styles.thumbnail, index === shown && styles.shownThumbnail]}
            >
              <Picture imageKey={imageKey} size={TOUCH_SIZE + 4} />
            </Touchable>
          ))}
        </ChipRow>
      )}
      <Column gap="xs">
        <MakerLine product={product} />
        <Text role="heading" aria-level={1} voice="title" selectable>
          {name}
        </Text>
        <UnitPriceLine product={product} />
      </Column>
    </>
  );
}

export function ProductDetails({ product }: { product: ProductSheet }): ReactNode {
  const { t } = useTranslation();
  const description = inLanguage(useLanguage(), product.description, product.descriptionAr);
  return (
    <>
      <SpecTable product={product} />
      {description !== '' && (
        <>
          <SectionHeading title={t('catalog.product.description')} />
          <Text ink="soft" selectable>
            {description}
          </Text>
        </>
      )}
      <RelatedProducts product={product} />
    </>
  );
}

/** The lowest price and the way to the offers, or the way out when nothing is on sale. */
export function OffersBar({ product }: { product: ProductSummary }): ReactNode {
  const { t } = useTranslation();
  const { id, lowestPriceMad, offerCount: count } = product;
  const narrow = useWidthClass() === 'narrow';
  if (lowestPriceMad === null) {
    return (
      <>
        <Notice
          tone="neutral"
          title={t('catalog.unavailable')}
          message={t('catalog.product.unavailableMessage')}
        />
        <Button
          kind="secondary"
          label={t('catalog.product.seeSimilar')}
          onPress={() => openCategory(product.categoryId)}
        />
      </>
    );
  }
  return (
    <TotalBar
      label={t(count > 1 ? 'catalog.product.from' : 'catalog.product.only')}
      mad={lowestPriceMad}
      compact={narrow}
    >
      <Button
        label={t('catalog.product.compareOffers', { count })}
        onPress={() => router.push(`/products/${id}/offers`)}
      />
    </TotalBar>
  );
}

const useStyles = themedStyles((palette) => ({
  picture: { width: '100%', borderRadius: RADIUS.card },
  thumbnail: { borderWidth: 2, borderRadius: RADIUS.control + 2, borderColor: palette.page },
  shownThumbnail: { borderColor: palette.accentInk },
}));
