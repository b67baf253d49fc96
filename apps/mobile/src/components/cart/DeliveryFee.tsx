import { formatMad, toCentimes } from '@tajhiz/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Price, Text } from '@/components/ui';
import { useLanguage } from '@/stores/preferences';

export function DeliveryFee({ mad }: { mad: string }): ReactNode {
  const { t } = useTranslation();
  if (toCentimes(mad) > 0) return <Price mad={mad} />;
  return (
    <Text voice="label" ink="success">
      {t('orders.freeDelivery')}
    </Text>
  );
}

export function FreeDeliveryHint({
  feeMad,
  fromMad,
}: {
  feeMad: string;
  fromMad: string | null;
}): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  if (fromMad === null || toCentimes(feeMad) === 0) return null;
  return (
    <Text voice="caption" ink="faint">
      {t('ordering.offers.freeFrom', { amount: formatMad(fromMad, language) })}
    </Text>
  );
}
