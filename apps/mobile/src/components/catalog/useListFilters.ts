import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import { create } from 'zustand';
import type { ProductQuery } from '@/api/catalog';
import { premisesParams, useSite } from '@/components/specs/site';
import { readFilters, writeFilters, type ListFilters } from './listFilters';

export interface FilterControl {
  filters: ListFilters;
  change: (change: Partial<ListFilters>) => void;
  /** The filters as the server takes them. */
  query: ProductQuery;
}

/** The filters of the list on this screen. They live in its route, so back and links keep them. */
export function useListFilters(words?: string): FilterControl {
  // Unlike the router's, this `setParams` still reaches the list while a picker is over it.
  const navigation = useNavigation<{ setParams: (params: object) => void }>();
  const filters = readFilters(useLocalSearchParams());
  const { category, sub, inStock, fits, ...rest } = filters;
  const site = useSite();
  return {
    filters,
    change: (change) => navigation.setParams(writeFilters(change)),
    query: {
      ...rest,
      ...premisesParams(fits ? site : null),
      q: words,
      category: sub ?? category,
      inStock: inStock || undefined,
    },
  };
}

/** The list that the open filter screen works for. A link straight to that screen has none. */
export const useEditedList = create<{ list: FilterControl | null }>(() => ({ list: null }));

export function editFilter(
  list: FilterControl,
  filter: 'price' | 'vendor' | 'category' | 'specs',
): void {
  useEditedList.setState({ list });
  router.push(`/filters/${filter}`);
}
