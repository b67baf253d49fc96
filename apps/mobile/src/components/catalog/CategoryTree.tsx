import type { CatalogCategory } from '@tajhiz/contract';
import { Fragment, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button, Icon, MenuGroup, MenuRow, SectionHeading, Text, Touchable } from '@/components/ui';
import { RADIUS, SPACE, themedStyles } from '@/theme';
import { categoriesUnder, categoryGlyph, openCategory, useNameOf } from './categories';
import { CategoryPictureTiles, EmptyCatalog } from './CategoryTiles';

/** One top category: a way to all of it, its branches with their leaves, then its own leaves. */
function Branches({ all, top }: { all: CatalogCategory[]; top: CatalogCategory }): ReactNode {
  const { t } = useTranslation();
  const nameOf = useNameOf();
  const children = categoriesUnder(all, top.id);
  const branches = children.filter((child) => categoriesUnder(all, child.id).length > 0);
  const leaves = children.filter((child) => !branches.includes(child));
  return (
    <>
      <MenuGroup>
        <MenuRow
          role="link"
          label={t('catalog.seeAllIn', { name: nameOf(top) })}
          detail={t('catalog.productCount', { count: top.productCount })}
          onPress={() => openCategory(top.id)}
        />
      </MenuGroup>
      {branches.map((branch) => (
        <Fragment key={branch.id}>
          <SectionHeading
            title={nameOf(branch)}
            action={
              <Button
                kind="link"
                label={t('catalog.seeAll')}
                aria-label={t('catalog.seeAllIn', { name: nameOf(branch) })}
                onPress={() => openCategory(branch.id)}
              />
            }
          />
          <CategoryPictureTiles categories={categoriesUnder(all, branch.id)} />
        </Fragment>
      ))}
      {branches.length > 0 && leaves.length > 0 && <SectionHeading title={t('catalog.alsoIn')} />}
      <CategoryPictureTiles categories={leaves} />
    </>
  );
}

interface CategoryTreeProps {
  all: CatalogCategory[];
  refresh: () => unknown;
}

/** The top categories down one side, and beside them what the chosen one holds. */
export function CategoryTree({ all, refresh }: CategoryTreeProps): ReactNode {
  const styles = useStyles();
  const nameOf = useNameOf();
  const [chosenId, setChosenId] = useState<string>();
  const tops = categoriesUnder(all, null);
  const chosen = tops.find(({ id }) => id === chosenId) ?? tops[0];
  if (!chosen) return <EmptyCatalog refresh={refresh} />;
  return (
    <View style={styles.tree}>
      <ScrollView
        role="tablist"
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        style={styles.rail}
      >
        {tops.map((top) => (
          <Touchable
            key={top.id}
            role="tab"
            aria-selected={top === chosen}
            onPress={() => setChosenId(top.id)}
            style={[styles.top, top === chosen && styles.chosen]}
          >
            <Icon
              icon={categoryGlyph(top.iconKey)}
              size={24}
              ink={top === chosen ? 'accent' : 'soft'}
            />
            <Text
              voice="tab"
              ink={top === chosen ? 'accent' : 'soft'}
              align="center"
              maxFontSizeMultiplier={1.2}
            >
              {nameOf(top)}
            </Text>
          </Touchable>
        ))}
      </ScrollView>
      <ScrollView
        key={chosen.id}
        keyboardShouldPersistTaps="handled"
        style={styles.pane}
        contentContainerStyle={styles.branches}
      >
        <Branches all={all} top={chosen} />
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  tree: { flex: 1, flexDirection: 'row', marginStart: -SPACE.sm, marginEnd: -SPACE.lg },
  rail: { flexGrow: 0, flexShrink: 0, width: 76 },
  top: {
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: 2,
    paddingVertical: 14,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    borderColor: palette.page,
  },
  chosen: { borderColor: palette.tones.warning.line, backgroundColor: palette.selected },
  pane: { flex: 1 },
  branches: {
    gap: SPACE.sm,
    paddingStart: SPACE.sm,
    paddingEnd: SPACE.lg,
    paddingBottom: SPACE.xl,
  },
}));
