import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ProfileGate } from '@/components/account/ProfileGate';
import { EmailChange } from '@/components/account/SecurityForms';

export default function EmailRoute(): ReactNode {
  const { t } = useTranslation();
  return <ProfileGate title={t('account.emailChange.title')} screen={EmailChange} />;
}
