import type { ProductPage } from '@tajhiz/contract';
import Clock from 'lucide-react-native/icons/clock';
import SearchX from 'lucide-react-native/icons/search-x';
import SpellCheck from 'lucide-react-native/icons/spell-check';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCategoryList } from '@/api/catalog';
import {
  categoriesUnder,
  categoryGlyph,
  openCategory,
  useNameOf,
} from '@/components/catalog/categories';
import { CategoryIconTiles } from '@/components/catalog/CategoryTiles';
import { RecentlyViewed } from '@/components/catalog/RecentlyViewed';
import {
  BlankState,
  Button,
  Chip,
  Column,
  MenuGroup,
  MenuRow,
  Notice,
  Row,
  SectionHeading,
} from '@/components/ui';
import { recheckConnection } from '@/lib/connection';
import { forgetSearches, useBrowsing } from '@/stores/browsing';
import { SPACE } from '@/theme';

const CENTRED = { justifyContent: 'center', marginTop: SPACE.sm } as const;

/** Before there is anything to search for. */
export function SearchStart({ onSearch }: { onSearch: (words: string) => void }): ReactNode {
  const { t } = useTranslation();
  const searches = useBrowsing((browsing) => browsing.searches);
  const tops = categoriesUnder(useCategoryList().data ?? [], null);
  return (
    <>
      {searches.length > 0 && (
        <>
          <SectionHeading
            title={t('catalog.search.recent')}
            action={<Button kind="link" label={t('common.clear')} onPress={forgetSearches} />}
          />
          <MenuGroup>
            {searches.map((words) => (
              <MenuRow key={words} icon={Clock} label={words} onPress={() => onSearch(words)} />
            ))}
          </MenuGroup>
        </>
      )}
      {tops.length > 0 && <SectionHeading title={t('catalog.categories')} />}
      <CategoryIconTiles categories={tops} />
    </>
  );
}

export function SearchOffline(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Notice
        tone="warning"
        icon={WifiOff}
        title={t('catalog.search.offline')}
        message={t('catalog.search.offlineMessage')}
        action={{ label: t('common.retry'), onPress: recheckConnection }}
      />
      <RecentlyViewed />
    </>
  );
}

/** The words and measures that the server left out to find something. */
export function leftOutOf(page: ProductPage): string[] {
  const dropped = page.measures.filter((measure) => !measure.applied);
  return [...page.ignoredWords, ...dropped.map((measure) => measure.typed)];
}

/** Says how the results differ from what was typed. */
export function SearchRemarks({ page }: { page: ProductPage }): ReactNode {
  const { t } = useTranslation();
  const leftOut = leftOutOf(page);
  return (
    <Column gap="sm">
      {page.correction !== null && (
        <Notice
          tone="info"
          icon={SpellCheck}
          message={t('catalog.search.corrected', { words: page.correction })}
        />
      )}
      {leftOut.length > 0 && (
        <Notice
          tone="warning"
          message={t('catalog.search.ignored', { words: leftOut.join(', ') })}
        />
      )}
    </Column>
  );
}

interface NothingFoundProps {
  words: string;
  suggestions: ProductPage['suggestions'];
}

export function NothingFound({ words, suggestions }: NothingFoundProps): ReactNode {
  const { t } = useTranslation();
  const nameOf = useNameOf();
  return (
    <BlankState
      icon={SearchX}
      title={t('catalog.search.nothing', { words })}
      message={t('catalog.search.nothingMessage')}
    >
      <Row wrap style={CENTRED}>
        {suggestions.map((category) => (
          <Chip
            key={category.id}
            icon={categoryGlyph(category.iconKey)}
            label={nameOf(category)}
            onPress={() => openCategory(category.id)}
          />
        ))}
      </Row>
    </BlankState>
  );
}
