import { familyLabel } from '@tajhiz/specs';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFacetCounts } from '@/api/specs';
import type { FilterControl } from '@/components/catalog/useListFilters';
import { BlankState, Button, QueryView, Row, Screen, Text } from '@/components/ui';
import { goBack } from '@/lib/navigation';
import { useLanguage } from '@/stores/preferences';
import { FacetGroup } from './FacetGroup';

/** Each tick applies to the list underneath at once, so going back never loses one. */
export function SpecFilterScreen({ list }: { list: FilterControl }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const [chosen, setChosen] = useState(list.filters.spec);
  const counts = useFacetCounts({ ...list.query, spec: chosen });
  const total = counts.data?.total;

  function choose(spec: string[]): void {
    setChosen(spec);
    list.change({ spec });
  }
  const toggle = (token: string): void =>
    choose(chosen.includes(token) ? chosen.filter((other) => other !== token) : [...chosen, token]);

  return (
    <Screen
      title={t('specs.filters.title')}
      footer={
        <Row wrap>
          {chosen.length > 0 && (
            <Button kind="secondary" label={t('common.clear')} onPress={() => choose([])} />
          )}
          <Button
            fill
            label={
              total
                ? t('specs.filters.see', { products: t('catalog.productCount', { count: total }) })
                : t('specs.filters.backToList')
            }
            onPress={() => goBack()}
          />
        </Row>
      }
    >
      <QueryView query={counts}>
        {({ family, facets }) =>
          chosen.length === 0 && facets.every(({ options }) => options.length === 0) ? (
            <BlankState
              icon={SlidersHorizontal}
              title={t('specs.filters.none')}
              message={t('specs.filters.narrow')}
            />
          ) : (
            <>
              {family && (
                <Text ink="soft">
                  {t('specs.filters.family', { family: familyLabel(family, language) })}
                </Text>
              )}
              {facets.map((facet) => (
                <FacetGroup key={facet.id} facet={facet} chosen={chosen} onToggle={toggle} />
              ))}
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
