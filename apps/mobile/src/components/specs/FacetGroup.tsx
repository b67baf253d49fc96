import type { ProductFacets } from '@tajhiz/contract';
import { describeFacet, describeFacetToken } from '@tajhiz/specs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, Column, Row, SectionHeading, Text } from '@/components/ui';
import { useLanguage } from '@/stores/preferences';

interface FacetGroupProps {
  facet: ProductFacets['facets'][number];
  chosen: string[];
  onToggle: (token: string) => void;
}

/** One attribute's options. A chosen one stays, to be unticked, even when nothing is left of it. */
export function FacetGroup({ facet, chosen, onToggle }: FacetGroupProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const described = describeFacet(facet.id, language);
  const counts = new Map(facet.options.map(({ token, count }) => [token, count]));
  const options = [...new Set([...counts.keys(), ...chosen])]
    .flatMap((token) => {
      const option = describeFacetToken(token, language);
      return option?.attributeId === facet.id
        ? [{ ...option, token, count: counts.get(token) ?? 0 }]
        : [];
    })
    .sort((a, b) => a.rank - b.rank);
  if (!described || options.length === 0) return null;

  return (
    <Column role="group" aria-label={described.label} gap="sm">
      <SectionHeading title={described.label} />
      {described.help !== null && (
        <Text voice="caption" ink="faint">
          {described.help}
        </Text>
      )}
      <Row wrap>
        {options.map(({ token, label, count }) => (
          <Chip
            key={token}
            role="checkbox"
            label={label}
            count={count}
            aria-label={`${label}, ${t('catalog.productCount', { count })}`}
            selected={chosen.includes(token)}
            onPress={() => onToggle(token)}
          />
        ))}
      </Row>
      {facet.lacking > 0 && (
        <Text voice="caption" ink="faint">
          {t('specs.filters.lacking', {
            products: t('catalog.productCount', { count: facet.lacking }),
          })}
        </Text>
      )}
    </Column>
  );
}
