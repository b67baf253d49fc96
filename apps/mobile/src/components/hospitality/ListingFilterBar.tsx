import { LISTING_SECTIONS } from '@tajhiz/contract';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCityName } from '@/api/cities';
import { useListingProviders } from '@/api/listings';
import { PriceChip } from '@/components/catalog/FilterChips';
import { chooseCity } from '@/components/cities/chooseCity';
import { Chip, ChipRow, MenuGroup, OptionRow, Sheet } from '@/components/ui';
import { chooseProvider } from './ProviderPicker';
import { SECTION_GLYPHS } from './sections';
import type { ListingFilters } from './useListingFilters';

interface BarProps {
  filters: ListingFilters;
}

function PlaceAndPriceChips({ filters }: BarProps): ReactNode {
  const { t } = useTranslation();
  const cityName = useCityName();
  const { city, change } = filters;
  const choose = (): void => chooseCity({ selected: null, onChoose: (id) => change({ city: id }) });
  return (
    <>
      <Chip
        icon={MapPin}
        label={city ? cityName(city) : t('common.cities.title')}
        removable={city !== undefined}
        onPress={city ? () => change({ city: undefined }) : choose}
      />
      {filters.units.length > 0 && <PriceChip list={filters.shared} />}
    </>
  );
}

/** A day's rent and a month's cannot be compared, so a price range is always in one unit. */
function UnitChips({ filters: { units, query, change } }: BarProps): ReactNode {
  const { t } = useTranslation();
  if (!query.priceUnit || units.length < 2) return null;
  return (
    <ChipRow>
      {units.map((unit) => (
        <Chip
          key={unit}
          label={t(`hospitality.filters.units.${unit}`)}
          selected={unit === query.priceUnit}
          onPress={() => change({ unit })}
        />
      ))}
    </ChipRow>
  );
}

export function SectionFilterBar({ filters }: BarProps): ReactNode {
  return (
    <>
      <ChipRow>
        <PlaceAndPriceChips filters={filters} />
      </ChipRow>
      <UnitChips filters={filters} />
    </>
  );
}

export function ListingSearchBar({ filters }: BarProps): ReactNode {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState(false);
  const { section, provider, change, query, shared } = filters;
  const providers = useListingProviders(provider !== undefined).data;
  const sectionLabel = t('hospitality.filters.section');
  return (
    <>
      <ChipRow>
        <Chip
          label={section ? t(`hospitality.sections.${section}.name`) : sectionLabel}
          removable={section !== undefined}
          onPress={() => (section ? change({ section: undefined }) : setChoosing(true))}
        />
        <PlaceAndPriceChips filters={filters} />
        <Chip
          label={providers?.find(({ id }) => id === provider)?.name ?? t('hospitality.provider')}
          removable={provider !== undefined}
          onPress={() =>
            provider
              ? change({ provider: undefined })
              : chooseProvider((id) => change({ provider: id }))
          }
        />
        {(['price', 'newest'] as const).map((sort) => (
          <Chip
            key={sort}
            label={t(`catalog.sort.${sort}`)}
            selected={query.sort === sort}
            onPress={() => shared.change({ sort: query.sort === sort ? undefined : sort })}
          />
        ))}
      </ChipRow>
      <UnitChips filters={filters} />
      <Sheet tall open={choosing} onClose={() => setChoosing(false)} title={sectionLabel}>
        <MenuGroup role="radiogroup" aria-label={sectionLabel}>
          {LISTING_SECTIONS.map((choice) => (
            <OptionRow
              key={choice}
              icon={SECTION_GLYPHS[choice]}
              label={t(`hospitality.sections.${choice}.name`)}
              selected={choice === section}
              onPress={() => {
                setChoosing(false);
                change({ section: choice });
              }}
            />
          ))}
        </MenuGroup>
      </Sheet>
    </>
  );
}
