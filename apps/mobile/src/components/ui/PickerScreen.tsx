import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { matchNames } from '@/lib/matchNames';
import { BlankState } from './BlankState';
import { SearchBox } from './Input';
import { Hairline } from './Layout';
import { OptionRow } from './Menu';
import { RowList } from './PagedList';
import { QueryView, type Loadable } from './QueryView';
import { Screen } from './Screen';
import { Skeleton } from './Skeleton';

interface PickerScreenProps<Item> {
  title: string;
  searchLabel: string;
  query: Loadable<Item[]>;
  labelOf: (item: Item) => string;
  detailOf?: (item: Item) => string;
  /** Every spelling that finds the item. */
  namesOf: (item: Item) => string[];
  selected: string | null;
  onChoose: (id: string) => void;
}

/** One choice from a list that is too long for a sheet. */
export function PickerScreen<Item extends { id: string }>({
  title,
  searchLabel,
  query,
  labelOf,
  detailOf,
  namesOf,
  selected,
  onChoose,
}: PickerScreenProps<Item>): ReactNode {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  return (
    <Screen
      title={title}
      scroll={false}
      top={<SearchBox label={searchLabel} value={typed} onChangeText={setTyped} />}
    >
      <QueryView query={query} skeleton={<Skeleton rows={8} height={44} />}>
        {(items) => (
          <RowList
            subject={typed}
            items={matchNames(items, typed, namesOf)}
            ItemSeparatorComponent={Hairline}
            renderRow={(item) => (
              <OptionRow
                label={labelOf(item)}
                detail={detailOf?.(item)}
                selected={item.id === selected}
                onPress={() => onChoose(item.id)}
              />
            )}
            empty={
              <BlankState
                icon={SearchX}
                title={t('common.noMatch')}
                action={{ label: t('common.showAll'), onPress: () => setTyped('') }}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
