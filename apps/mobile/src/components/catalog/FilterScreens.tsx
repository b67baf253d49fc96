import { orBlank, typedAmountField } from '@tajhiz/contract';
import { formatFigure, toCentimes } from '@tajhiz/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useCategoryList, useSellers } from '@/api/catalog';
import { AmountField, FormScreen, submitForm, useSchemaForm } from '@/components/form';
import { Button, PickerScreen } from '@/components/ui';
import { goBack } from '@/lib/navigation';
import { pathTo, useNameOf } from './categories';
import type { ListFilters } from './listFilters';
import type { FilterControl } from './useListFilters';

interface FilterScreenProps {
  list: FilterControl;
}

function finish(list: FilterControl, change: Partial<ListFilters>): void {
  list.change(change);
  goBack();
}

const priceRange = z
  .object({ min: orBlank(typedAmountField), max: orBlank(typedAmountField) })
  .pipe(
    z
      .object({ min: z.string().nullable(), max: z.string().nullable() })
      .refine(({ min, max }) => !min || !max || toCentimes(min) <= toCentimes(max), {
        path: ['max'],
        error: 'price_range_reversed',
      }),
  );

const asTyped = (mad?: string): string => (mad ? formatFigure(mad) : '');

export function PriceFilter({ list }: FilterScreenProps): ReactNode {
  const { t } = useTranslation();
  const { minPrice, maxPrice } = list.filters;
  const form = useSchemaForm(priceRange, { min: asTyped(minPrice), max: asTyped(maxPrice) });

  function apply({ min, max }: z.output<typeof priceRange>): void {
    finish(list, { minPrice: min ?? undefined, maxPrice: max ?? undefined });
  }

  return (
    <FormScreen
      local
      guarded={false}
      title={t('catalog.filters.price')}
      form={form}
      submitLabel={t('catalog.filters.apply')}
      onSubmit={apply}
      actions={
        Boolean(minPrice ?? maxPrice) && (
          <Button
            kind="link"
            label={t('common.clear')}
            onPress={() => apply({ min: null, max: null })}
          />
        )
      }
    >
      <AmountField
        control={form.control}
        name="min"
        label={t('catalog.filters.minPrice')}
        onSubmitEditing={() => form.setFocus('max')}
      />
      <AmountField
        control={form.control}
        name="max"
        label={t('catalog.filters.maxPrice')}
        hint={t('catalog.filters.priceHint')}
        onSubmitEditing={() => void submitForm(form, apply)}
      />
    </FormScreen>
  );
}

export function VendorFilter({ list }: FilterScreenProps): ReactNode {
  const { t } = useTranslation();
  return (
    <PickerScreen
      title={t('catalog.filters.vendor')}
      searchLabel={t('catalog.filters.searchVendor')}
      query={useSellers(list.filters.category)}
      labelOf={(seller) => seller.name}
      namesOf={(seller) => [seller.name]}
      selected={list.filters.vendor ?? null}
      onChoose={(vendor) => finish(list, { vendor })}
    />
  );
}

export function CategoryFilter({ list }: FilterScreenProps): ReactNode {
  const { t } = useTranslation();
  const nameOf = useNameOf();
  const categories = useCategoryList();
  const all = categories.data ?? [];
  return (
    <PickerScreen
      title={t('catalog.filters.category')}
      searchLabel={t('catalog.filters.searchCategory')}
      query={categories}
      labelOf={nameOf}
      detailOf={({ parentId }) => pathTo(all, parentId).map(nameOf).join(' · ')}
      namesOf={({ name, nameAr }) => [name, nameAr]}
      selected={list.filters.sub ?? null}
      onChoose={(sub) => finish(list, { sub, spec: [] })}
    />
  );
}
