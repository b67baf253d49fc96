import { formatFigure, formatMad, isolateLtr } from '@tajhiz/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCategoryList, useSellers } from '@/api/catalog';
import { Chip, ChipRow } from '@/components/ui';
import { useLanguage } from '@/stores/preferences';
import { categoriesUnder, pathTo, useNameOf } from './categories';
import { editFilter, type FilterControl } from './useListFilters';

interface FilterProps {
  list: FilterControl;
}

export function PriceChip({ list }: FilterProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { minPrice, maxPrice } = list.filters;
  const max = maxPrice && formatMad(maxPrice, language);

  function label(): string {
    if (!minPrice) return max ? t('catalog.filters.upTo', { max }) : t('catalog.filters.price');
    if (!max) return t('catalog.filters.from', { min: formatMad(minPrice, language) });
    return t('catalog.filters.between', { min: isolateLtr(formatFigure(minPrice)), max });
  }

  const selected = Boolean(minPrice ?? maxPrice);
  return <Chip label={label()} selected={selected} onPress={() => editFilter(list, 'price')} />;
}

export function VendorChip({ list }: FilterProps): ReactNode {
  const { t } = useTranslation();
  const { vendor } = list.filters;
  const { data: sellers } = useSellers(list.filters.category, vendor !== undefined);
  return (
    <Chip
      label={sellers?.find(({ id }) => id === vendor)?.name ?? t('catalog.filters.vendor')}
      removable={vendor !== undefined}
      onPress={() => (vendor ? list.change({ vendor: undefined }) : editFilter(list, 'vendor'))}
    />
  );
}

/** For a list that spans the catalog, where the choice is too long for a row of chips. */
export function CategoryChip({ list }: FilterProps): ReactNode {
  const { t } = useTranslation();
  const nameOf = useNameOf();
  const { sub } = list.filters;
  const chosen = useCategoryList().data?.find(({ id }) => id === sub);
  return (
    <Chip
      label={chosen ? nameOf(chosen) : t('catalog.filters.category')}
      removable={sub !== undefined}
      onPress={() => (sub ? list.change({ sub: undefined }) : editFilter(list, 'category'))}
    />
  );
}

/** The subcategories of the list's own. Choosing one unfolds those under it. */
export function SubcategoryChips({ list }: FilterProps): ReactNode {
  const { t } = useTranslation();
  const nameOf = useNameOf();
  const { data: all = [] } = useCategoryList();
  const { category, sub } = list.filters;
  const open = new Set(pathTo(all, sub).map(({ id }) => id));
  const unfolded = (parentId: string): typeof all =>
    categoriesUnder(all, parentId).flatMap((child) =>
      open.has(child.id) ? [child, ...unfolded(child.id)] : [child],
    );
  const choices = category ? unfolded(category) : [];
  // Specification filters belong to a family, and another subcategory is another family.
  const choose = (id?: string): void => list.change({ sub: id, spec: [] });
  if (choices.length === 0) return null;
  return (
    <ChipRow>
      <Chip label={t('catalog.all')} selected={!sub} onPress={() => choose()} />
      {choices.map((choice) => (
        <Chip
          key={choice.id}
          label={nameOf(choice)}
          selected={choice.id === sub}
          onPress={() => choose(choice.id)}
        />
      ))}
    </ChipRow>
  );
}
