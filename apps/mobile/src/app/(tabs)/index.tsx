import { BRAND } from '@tajhiz/rules';
import { router } from 'expo-router';
import Languages from 'lucide-react-native/icons/languages';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCategoryList } from '@/api/catalog';
import { categoriesUnder } from '@/components/catalog/categories';
import {
  CategoryIconTiles,
  CategoryPictureTiles,
  EmptyCatalog,
} from '@/components/catalog/CategoryTiles';
import { RecentlyViewed } from '@/components/catalog/RecentlyViewed';
import { DeliverToChip } from '@/components/cities/DeliverToChip';
import { SectionShortcuts } from '@/components/hospitality/SectionTiles';
import { SearchEntry } from '@/components/search/SearchEntry';
import { IconButton, QueryView, Row, Screen, SectionHeading, Text } from '@/components/ui';
import { useViewedIds } from '@/stores/browsing';
import { useLanguage } from '@/stores/preferences';

/** On a narrow phone, a long city name gives way to it. */
const KEEPS_ITS_WIDTH = { flexGrow: 1, flexShrink: 0 };

export default function HomeTab(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const categories = useCategoryList();
  const hasHistory = useViewedIds().length > 0;
  // With no history the categories are all there is, so they take the room.
  const Tiles = hasHistory ? CategoryIconTiles : CategoryPictureTiles;
  return (
    <Screen
      tab
      title={
        <Row gap="xs">
          <Text role="heading" aria-level={1} voice="title" style={KEEPS_ITS_WIDTH}>
            {BRAND[language]}
          </Text>
          <IconButton
            icon={Languages}
            label={t('common.preferences.title')}
            onPress={() => router.push('/preferences')}
          />
          <DeliverToChip />
        </Row>
      }
      top={<SearchEntry />}
    >
      <QueryView query={categories}>
        {(all) => {
          const tops = categoriesUnder(all, null);
          if (tops.length === 0) return <EmptyCatalog refresh={categories.refetch} />;
          return (
            <>
              <SectionHeading title={t('catalog.categories')} />
              <Tiles categories={tops} />
            </>
          );
        }}
      </QueryView>
      {hasHistory && <SectionShortcuts />}
      <RecentlyViewed />
    </Screen>
  );
}
