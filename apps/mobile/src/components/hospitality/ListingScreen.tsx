import type { TradeListing } from '@tajhiz/contract';
import { inLanguage } from '@tajhiz/rules';
import { router } from 'expo-router';
import Handshake from 'lucide-react-native/icons/handshake';
import MapPin from 'lucide-react-native/icons/map-pin';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useCityName } from '@/api/cities';
import { useTradeListing } from '@/api/listings';
import { CARD_PICTURE_SIZE } from '@/components/catalog/ProductCard';
import { FavoriteHeart } from '@/components/favorites/FavoriteHeart';
import {
  BlankState,
  Button,
  Card,
  Column,
  Hairline,
  Icon,
  Picture,
  QueryView,
  Row,
  Screen,
  SectionHeading,
  Text,
} from '@/components/ui';
import { isNotFound } from '@/lib/failures';
import { goToTab } from '@/lib/navigation';
import { nameIn } from '@/lib/typesetting';
import { useLanguage } from '@/stores/preferences';
import { SPACE } from '@/theme';
import { ListingTerms } from './ListingCard';

const PHOTO_SIZE = 240;

/** Several photos lie in a row, where the edge of the next one shows that there is more. */
function Photos({ imageKeys }: { imageKeys: string[] }): ReactNode {
  const { t } = useTranslation();
  const photo = (index: number): ReactNode => (
    <Picture
      key={index}
      imageKey={imageKeys[index]}
      size={PHOTO_SIZE}
      previewSize={index === 0 ? CARD_PICTURE_SIZE : undefined}
      label={t('catalog.product.picture', { number: index + 1 })}
      style={imageKeys.length === 1 && styles.onlyPhoto}
    />
  );
  if (imageKeys.length === 0) return null;
  if (imageKeys.length === 1) return photo(0);
  return (
    <ScrollView
      horizontal
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.photos}
      contentContainerStyle={styles.photoRow}
    >
      {imageKeys.map((_, index) => photo(index))}
    </ScrollView>
  );
}

function ListingDetail({ listing }: { listing: TradeListing }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const cityName = useCityName();
  const title = nameIn(language, listing.title, listing.titleAr);
  return (
    <>
      <Photos imageKeys={listing.imageKeys} />
      <Column gap="xs">
        <Text voice="eyebrow" ink="faint">
          {t(`hospitality.sections.${listing.section}.name`)}
        </Text>
        <Text role="heading" aria-level={1} voice="title">
          {title}
        </Text>
      </Column>
      <Card>
        <ListingTerms listing={listing} voice="hero" />
        <Hairline />
        <Row>
          <Icon icon={Handshake} size={18} ink="faint" />
          <Text fill voice="label">
            {listing.vendorName}
          </Text>
        </Row>
        <Row>
          <Icon icon={MapPin} size={18} ink="faint" />
          <Text fill voice="label">
            {cityName(listing.city)}
          </Text>
        </Row>
      </Card>
      <SectionHeading title={t('hospitality.description')} />
      <Text selectable ink="soft">
        {inLanguage(language, listing.description, listing.descriptionAr)}
      </Text>
    </>
  );
}

export function ListingWithdrawn(): ReactNode {
  const { t } = useTranslation();
  return (
    <BlankState
      icon={Handshake}
      title={t('catalog.unavailable')}
      action={{ label: t('hospitality.browse'), onPress: () => goToTab('/services') }}
    />
  );
}

export function ListingScreen({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const query = useTradeListing(id);
  const listing = query.data?.active && !isNotFound(query.error) ? query.data : undefined;
  return (
    <Screen
      backTo="/services"
      actions={listing && <FavoriteHeart listing={listing} />}
      footer={
        listing && (
          <Button
            icon={Send}
            label={t('hospitality.sendRequest')}
            onPress={() => router.push(`/requests/new?listingId=${id}`)}
          />
        )
      }
    >
      <QueryView query={query} missing={<ListingWithdrawn />}>
        {() => (listing ? <ListingDetail listing={listing} /> : <ListingWithdrawn />)}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  onlyPhoto: { width: '100%' },
  photos: { marginHorizontal: -SPACE.lg },
  photoRow: { gap: SPACE.sm, paddingHorizontal: SPACE.lg },
});
