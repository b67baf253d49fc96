import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchTabs } from '@/components/hospitality/SearchTabs';
import { SearchOffline, SearchStart } from '@/components/search/SearchPanels';
import { useSearchWords, wordsOf } from '@/components/search/useSearchWords';
import { useComparisonBar } from '@/components/specs/CompareControls';
import { Screen, SearchBox } from '@/components/ui';
import { useOnline } from '@/lib/useOnline';
import { noteSearch } from '@/stores/browsing';

export default function SearchRoute(): ReactNode {
  const { t } = useTranslation();
  const comparisonBar = useComparisonBar();
  const online = useOnline();
  const { typed, type, words, searchNow } = useSearchWords();

  function submit(): void {
    const submitted = wordsOf(typed);
    searchNow(typed);
    if (submitted) noteSearch(submitted);
  }

  return (
    <Screen
      scroll={!online || !words}
      footer={words && comparisonBar}
      title={
        <SearchBox
          autoFocus={!words}
          label={t('catalog.search.label')}
          placeholder={t('catalog.search.placeholder')}
          value={typed}
          onChangeText={type}
          onSubmitEditing={submit}
        />
      }
    >
      {!online && <SearchOffline />}
      {online && (words ? <SearchTabs words={words} /> : <SearchStart onSearch={searchNow} />)}
    </Screen>
  );
}
