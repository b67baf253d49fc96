import type { TradeListing } from '@tajhiz/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCityName } from '@/api/cities';
import { keepTappedListing } from '@/api/listings';
import { CARD_PICTURE_SIZE } from '@/components/catalog/ProductCard';
import { FavoriteHeart } from '@/components/favorites/FavoriteHeart';
import { Card, Column, Picture, Price, Row, StatusSeal, Text, Touchable } from '@/components/ui';
import { nameIn } from '@/lib/typesetting';
import { useLanguage } from '@/stores/preferences';
import { SPACE } from '@/theme';

interface ListingTermsProps {
  listing: TradeListing;
  voice: 'price' | 'hero';
}

export function ListingTerms({ listing, voice }: ListingTermsProps): ReactNode {
  const { t } = useTranslation();
  const { priceMad, priceUnit } = listing;
  const unit = t(`hospitality.units.${priceUnit}`);
  if (priceMad === null)
    return (
      <Text voice={voice === 'hero' ? 'heading' : 'label'} ink="accent">
        {unit}
      </Text>
    );
  return (
    <Row wrap gap="xs" align="baseline">
      <Price voice={voice} mad={priceMad} />
      {priceUnit !== 'total' && (
        <Text voice="caption" ink="faint">
          {unit}
        </Text>
      )}
    </Row>
  );
}

export function ListingCard({
  listing,
  onOpen,
}: {
  listing: TradeListing;
  onOpen?: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const cityName = useCityName();

  function open(): void {
    keepTappedListing(listing);
    onOpen?.();
    router.push(`/listings/${listing.id}`);
  }

  return (
    <Card flush testID="listing-card">
      <Touchable role="link" onPress={open} style={styles.link}>
        <Row gap="md" align="flex-start">
          <Picture imageKey={listing.imageKeys[0]} size={CARD_PICTURE_SIZE} />
          <Column fill gap="xs">
            <Text voice="eyebrow" ink="faint" style={styles.besideHeart}>
              {cityName(listing.city)}
            </Text>
            <Text voice="strong" numberOfLines={4}>
              {nameIn(language, listing.title, listing.titleAr)}
            </Text>
            <Text voice="caption" ink="faint">
              {listing.vendorName}
            </Text>
            {listing.active ? (
              <ListingTerms listing={listing} voice="price" />
            ) : (
              <StatusSeal tone="neutral" label={t('catalog.unavailable')} />
            )}
          </Column>
        </Row>
      </Touchable>
      <View style={styles.corner}>
        <FavoriteHeart listing={listing} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  link: { padding: SPACE.md },
  corner: { position: 'absolute', top: 0, end: 0 },
  besideHeart: { minHeight: 20, paddingEnd: SPACE.xl },
});
