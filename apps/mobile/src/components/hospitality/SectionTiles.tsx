import { LISTING_SECTIONS } from '@tajhiz/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Chip, ChipRow, Column, Icon, SectionHeading, Text, TileGrid } from '@/components/ui';
import { RADIUS, SPACE, themedStyles, useReadingWidth } from '@/theme';
import { openSection, SECTION_GLYPHS } from './sections';

const NARROWEST_PAIR = 260;

export function SectionTiles(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const width = useReadingWidth();
  return (
    <TileGrid columns={width < NARROWEST_PAIR ? 1 : 2}>
      {LISTING_SECTIONS.map((section) => (
        <Card key={section} role="link" onPress={() => openSection(section)} style={styles.tile}>
          <View style={styles.badge}>
            <Icon icon={SECTION_GLYPHS[section]} ink="accent" />
          </View>
          <Column gap="none">
            <Text voice="strong">{t(`hospitality.sections.${section}.name`)}</Text>
            <Text voice="caption" ink="faint">
              {t(`hospitality.sections.${section}.hint`)}
            </Text>
          </Column>
        </Card>
      ))}
    </TileGrid>
  );
}

export function SectionShortcuts(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeading title={t('hospitality.shortcuts')} />
      <ChipRow>
        {LISTING_SECTIONS.map((section) => (
          <Chip
            key={section}
            icon={SECTION_GLYPHS[section]}
            label={t(`hospitality.sections.${section}.name`)}
            onPress={() => openSection(section)}
          />
        ))}
      </ChipRow>
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  tile: { flexGrow: 1, justifyContent: 'flex-start', paddingHorizontal: SPACE.md },
  badge: {
    alignSelf: 'flex-start',
    padding: SPACE.sm,
    borderRadius: RADIUS.control,
    backgroundColor: palette.selected,
  },
}));
