import { spellDate } from '@tajhiz/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, Text } from '@/components/ui';
import { useLanguage } from '@/stores/preferences';

export function ErasureDate({ eraseAt, note }: { eraseAt: string; note: string }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <Card>
      <Column gap="xs">
        <Text voice="eyebrow" ink="faint">
          {t('erasure.erasedOn')}
        </Text>
        <Text voice="hero">{spellDate(eraseAt, language, 'day')}</Text>
        <Text voice="caption" ink="soft">
          {note}
        </Text>
      </Column>
    </Card>
  );
}
