import { dependsOnPremises, describeFacet, describeFacetToken } from '@tajhiz/specs';
import PlugZap from 'lucide-react-native/icons/plug-zap';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCategoryList } from '@/api/catalog';
import { editFilter, type FilterControl } from '@/components/catalog/useListFilters';
import { Chip } from '@/components/ui';
import { useLanguage } from '@/stores/preferences';
import { describePremises, useSite } from './site';

/** The way to the specification filters, those applied, and "only what fits". */
export function SpecChips({ list: control }: { list: FilterControl }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const site = useSite();
  const { filters, change, query } = control;
  const family = useCategoryList().data?.find(({ id }) => id === query.category)?.family ?? null;
  const fitting = filters.fits && site !== null;

  function toggleFit(): void {
    if (site) change({ fits: !fitting });
    else describePremises(() => change({ fits: true }));
  }

  return (
    <>
      <Chip
        icon={SlidersHorizontal}
        label={t('specs.filters.title')}
        onPress={() => editFilter(control, 'specs')}
      />
      {(fitting || family === null || dependsOnPremises({}, family)) && (
        <Chip
          icon={PlugZap}
          label={t('specs.filters.fits')}
          selected={fitting}
          onPress={toggleFit}
        />
      )}
      {filters.spec.map((token) => {
        const option = describeFacetToken(token, language);
        const facet = option && describeFacet(option.attributeId, language);
        const remove = (): void =>
          change({ spec: filters.spec.filter((other) => other !== token) });
        return (
          facet && (
            <Chip
              key={token}
              removable
              label={`${facet.label}\u00a0: ${option.label}`}
              onPress={remove}
            />
          )
        );
      })}
    </>
  );
}
