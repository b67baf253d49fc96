import {
  cityField,
  filterUnitsOf,
  idField,
  LISTING_SECTIONS,
  type PricedUnit,
} from '@tajhiz/contract';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import { z } from 'zod';
import type { ListingQuery } from '@/api/listings';
import { useListFilters, type FilterControl } from '@/components/catalog/useListFilters';

/** A value that cannot be read counts as not given. */
const ownParams = z.object({
  section: z.enum(LISTING_SECTIONS).optional().catch(undefined),
  city: cityField.optional().catch(undefined),
  provider: idField.optional().catch(undefined),
  unit: z.string().optional().catch(undefined),
});
type OwnFilters = z.output<typeof ownParams>;

export interface ListingFilters extends OwnFilters {
  change: (change: OwnFilters) => void;
  /** The price range and the sort, which Search shares with its products. */
  shared: FilterControl;
  units: readonly PricedUnit[];
  query: ListingQuery;
}

/** The filters of the listings on this screen. They live in its route. */
export function useListingFilters(words?: string): ListingFilters {
  const navigation = useNavigation<{ setParams: (params: object) => void }>();
  const own = ownParams.parse(useLocalSearchParams());
  const shared = useListFilters();
  const { minPrice, maxPrice, sort } = shared.filters;
  const units = filterUnitsOf(own.section);
  const ranged = units.length > 0 && Boolean(minPrice ?? maxPrice);
  const priceUnit = units.find((unit) => unit === own.unit) ?? units[0];
  return {
    ...own,
    change: (change) => navigation.setParams(change),
    shared,
    units,
    query: {
      q: words,
      section: own.section,
      city: own.city,
      vendor: own.provider,
      sort: words && (sort === 'price' || sort === 'newest') ? sort : undefined,
      ...(ranged && { minPrice, maxPrice, priceUnit }),
    },
  };
}
