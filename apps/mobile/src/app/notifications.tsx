import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountGate } from '@/components/account';
import { NoticeSettingsScreen } from '@/components/notices/NoticeSettingsScreen';

export default function NotificationsRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <AccountGate title={t('notices.title')}>
      <NoticeSettingsScreen />
    </AccountGate>
  );
}
