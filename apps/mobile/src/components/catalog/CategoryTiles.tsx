import type { CatalogCategory } from '@tajhiz/contract';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BlankState, Card, Column, Icon, Picture, Text, TileGrid } from '@/components/ui';
import { SPACE, useReadingWidth, useWidthClass } from '@/theme';
import { categoryGlyph, openCategory, useNameOf } from './categories';
import { CARD_PICTURE_SIZE } from './ProductCard';

const TABLET_PICTURE_SIZE = 144;

interface TilesProps {
  categories: CatalogCategory[];
}

/** How many tiles fit across, when each needs this width at the normal size of text. */
function useColumns(tileWidth: number, most: number): number {
  return Math.max(2, Math.min(most, Math.floor(useReadingWidth() / tileWidth)));
}

export function CategoryIconTiles({ categories }: TilesProps): ReactNode {
  const nameOf = useNameOf();
  return (
    <TileGrid columns={useColumns(88, 4)}>
      {categories.map((category) => (
        <Card
          key={category.id}
          role="link"
          onPress={() => openCategory(category.id)}
          style={styles.iconTile}
        >
          <Icon icon={categoryGlyph(category.iconKey)} size={26} ink="accent" />
          <Text voice="caption" align="center">
            {nameOf(category)}
          </Text>
        </Card>
      ))}
    </TileGrid>
  );
}

export function CategoryPictureTiles({ categories }: TilesProps): ReactNode {
  const { t } = useTranslation();
  const nameOf = useNameOf();
  const size = useWidthClass() === 'wide' ? TABLET_PICTURE_SIZE : CARD_PICTURE_SIZE;
  return (
    <TileGrid columns={useColumns(190, 3)}>
      {categories.map((category) => (
        <Card
          key={category.id}
          role="link"
          onPress={() => openCategory(category.id)}
          style={styles.pictureTile}
        >
          <Picture imageKey={category.imageKey} size={size} style={styles.picture} />
          <Column gap="none" style={styles.caption}>
            <Text voice="label">{nameOf(category)}</Text>
            <Text voice="caption" ink="faint">
              {t('catalog.productCount', { count: category.productCount })}
            </Text>
          </Column>
        </Card>
      ))}
    </TileGrid>
  );
}

export function EmptyCatalog({ refresh }: { refresh: () => unknown }): ReactNode {
  const { t } = useTranslation();
  return (
    <BlankState
      icon={Store}
      title={t('catalog.notOpen.title')}
      message={t('catalog.notOpen.message')}
      action={{ label: t('common.retry'), onPress: () => void refresh() }}
    />
  );
}

const styles = StyleSheet.create({
  iconTile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: 6,
    paddingHorizontal: 2,
    paddingVertical: SPACE.lg,
  },
  pictureTile: {
    flexGrow: 1,
    justifyContent: 'flex-start',
    gap: 6,
    paddingHorizontal: 6,
    paddingVertical: 6,
  },
  picture: { width: '100%' },
  caption: { paddingHorizontal: SPACE.xs },
});
