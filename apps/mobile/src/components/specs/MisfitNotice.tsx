import type { SiteAddress } from '@tajhiz/contract';
import { explainCheck, judgeFit } from '@tajhiz/specs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useProductSheets } from '@/api/specs';
import { Column, Notice, Text } from '@/components/ui';
import { nameIn } from '@/lib/typesetting';
import { useLanguage } from '@/stores/preferences';
import { usePremisesChoice } from '@/stores/premises';
import { SPACE } from '@/theme';
import { saysAnything } from './site';

interface MisfitNoticeProps {
  productIds: string[];
  /** Where the order goes. */
  address: SiteAddress;
}

/** Fit is advice: this says what will not fit, and stops nothing. */
export function MisfitNotice({ productIds, address }: MisfitNoticeProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const onPhone = usePremisesChoice((choice) => choice.onPhone);
  const isOwn = saysAnything(address.premises);
  const premises = isOwn ? address.premises : onPhone;
  const sheets = useProductSheets(saysAnything(premises) ? [...new Set(productIds)] : [], true);
  const misfits = sheets.flatMap(({ data: product }) => {
    const checks = product ? (judgeFit(product.facts, product.family, premises)?.checks ?? []) : [];
    const failed = checks.filter((check) => check.verdict === 'misfit');
    return product && failed.length > 0 ? [{ product, failed }] : [];
  });
  if (misfits.length === 0) return null;
  return (
    <Notice
      testID="misfit"
      tone="warning"
      title={t('specs.fit.title.misfit', {
        name: isOwn ? address.label : t('specs.fit.yourPremises'),
      })}
      message={t('specs.fit.orderAnyway')}
    >
      {misfits.map(({ product, failed }) => (
        <Column key={product.id} gap="none" style={{ marginTop: SPACE.sm }}>
          <Text voice="label">{nameIn(language, product.name, product.nameAr)}</Text>
          <Text voice="caption" ink="soft">
            {failed
              .map((check) => explainCheck(check, product.facts, premises, language))
              .join(' ')}
          </Text>
        </Column>
      ))}
    </Notice>
  );
}
