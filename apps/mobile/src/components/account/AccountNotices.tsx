import { router } from 'expo-router';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui';
import { askForProfile } from './errand';

export function VerifyEmailNotice(): ReactNode {
  const { t } = useTranslation();
  return (
    <Notice
      tone="info"
      icon={MailWarning}
      title={t('account.verify.notice')}
      message={t('account.verify.why')}
      action={{ label: t('account.verify.action'), onPress: () => router.push('/security/verify') }}
    />
  );
}

export function FinishProfileNotice(): ReactNode {
  const { t } = useTranslation();
  return (
    <Notice
      tone="warning"
      icon={ClipboardPen}
      title={t('account.setup.notice')}
      message={t('account.setup.why')}
      action={{ label: t('account.setup.action'), onPress: () => askForProfile({}) }}
    />
  );
}
