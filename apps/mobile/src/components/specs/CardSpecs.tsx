import type { ProductSummary } from '@tajhiz/contract';
import { formatMad } from '@tajhiz/rules';
import { keyLine, unitPriceOf } from '@tajhiz/specs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui';
import { useLanguage } from '@/stores/preferences';

export function KeyLine({ product: { facts, family } }: { product: ProductSummary }): ReactNode {
  const values = keyLine(facts, family, useLanguage());
  if (values.length === 0) return null;
  return (
    <Text testID="key-line" voice="code" ink="soft">
      {values.join('\u00a0· ')}
    </Text>
  );
}

/** The lowest price for one piece, litre or kilo. */
export function UnitPriceLine({ product }: { product: ProductSummary }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { facts, family, lowestPriceMad } = product;
  const unit = lowestPriceMad && unitPriceOf(facts, family, lowestPriceMad);
  if (!unit) return null;
  return (
    <Text testID="unit-price" voice="caption" ink="faint">
      {t(`specs.per.${unit.per}`, { price: formatMad(unit.priceMad, language) })}
    </Text>
  );
}
