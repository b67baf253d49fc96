import { PRODUCT_SORTS } from '@tajhiz/contract';
import { router } from 'expo-router';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SpecChips } from '@/components/specs/SpecChips';
import { Button, Chip, ChipRow, MenuGroup, OptionRow, Sheet, Text } from '@/components/ui';
import { CategoryChip, PriceChip, VendorChip } from './FilterChips';
import type { FilterControl } from './useListFilters';

interface FilterBarProps {
  list: FilterControl;
  /** Chips that lead the filters, such as the measures of a search. */
  children?: ReactNode;
}

/** The sort and filters that Catalog and Search share. */
export function FilterBar({ list, children }: FilterBarProps): ReactNode {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<'sort' | 'condition' | null>(null);
  const { filters, change, query } = list;
  const searching = query.q !== undefined;
  const sorts = PRODUCT_SORTS.filter((sort) => searching || sort !== 'relevance');
  const sort = filters.sort ?? (searching ? 'relevance' : 'newest');
  const sortLabel = t(`catalog.sort.${sort}`);

  return (
    <>
      <ChipRow>
        <Chip
          icon={ArrowUpDown}
          label={filters.sort ? sortLabel : t('catalog.sort.title')}
          aria-label={t('catalog.sort.current', { sort: sortLabel })}
          onPress={() => setSheet('sort')}
        />
        {children}
        <PriceChip list={list} />
        <SpecChips list={list} />
        <Chip
          label={t('catalog.filters.inStock')}
          selected={filters.inStock}
          onPress={() => change({ inStock: !filters.inStock })}
        />
        {!filters.category && <CategoryChip list={list} />}
        <VendorChip list={list} />
        <Chip icon={Check} label={t('catalog.filters.new')} onPress={() => setSheet('condition')} />
      </ChipRow>
      <Sheet
        open={sheet !== null}
        onClose={() => setSheet(null)}
        title={t(sheet === 'sort' ? 'catalog.sort.title' : 'catalog.filters.newTitle')}
      >
        {sheet === 'sort' ? (
          <MenuGroup role="radiogroup" aria-label={t('catalog.sort.title')}>
            {sorts.map((option) => (
              <OptionRow
                key={option}
                label={t(`catalog.sort.${option}`)}
                selected={option === sort}
                onPress={() => {
                  setSheet(null);
                  change({ sort: option });
                }}
              />
            ))}
          </MenuGroup>
        ) : (
          <>
            <Text ink="soft">{t('catalog.filters.newMessage')}</Text>
            <Button
              label={t('catalog.filters.seeUsed')}
              onPress={() => {
                setSheet(null);
                router.push('/services/used_equipment');
              }}
            />
          </>
        )}
      </Sheet>
    </>
  );
}
