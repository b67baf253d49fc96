import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { CategoryFilter, PriceFilter, VendorFilter } from '@/components/catalog/FilterScreens';
import { useEditedList } from '@/components/catalog/useListFilters';
import { SpecFilterScreen } from '@/components/specs/SpecFilterScreen';

export default function FilterRoute(): ReactNode {
  const { filter } = useLocalSearchParams<{ filter: string }>();
  const list = useEditedList((state) => state.list);
  if (list && filter === 'price') return <PriceFilter list={list} />;
  if (list && filter === 'vendor') return <VendorFilter list={list} />;
  if (list && filter === 'category') return <CategoryFilter list={list} />;
  if (list && filter === 'specs') return <SpecFilterScreen list={list} />;
  return <Redirect href="/catalog" />;
}
