import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ProfileGate } from '@/components/account/ProfileGate';
import { SecurityPanel } from '@/components/account/SecurityPanel';

export default function SecurityRoute(): ReactNode {
  const { t } = useTranslation();
  return <ProfileGate title={t('account.security.title')} screen={SecurityPanel} />;
}
