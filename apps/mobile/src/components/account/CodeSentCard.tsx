import MailCheck from 'lucide-react-native/icons/mail-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, Icon, LtrText, Row, Text } from '@/components/ui';

export function CodeSentCard({ email }: { email: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card aria-live="polite">
      <Row gap="md">
        <Icon icon={MailCheck} size={26} ink="accent" />
        <Column fill gap="none">
          <Text voice="eyebrow" ink="faint">
            {t('account.code.sentTo')}
          </Text>
          <LtrText voice="strong">{email}</LtrText>
          <Text voice="caption" ink="faint">
            {t('account.code.advice')}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}
