import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ProfileGate } from '@/components/account/ProfileGate';
import { PasswordChange } from '@/components/account/SecurityForms';

export default function PasswordRoute(): ReactNode {
  const { t } = useTranslation();
  return <ProfileGate title={t('account.password.label')} screen={PasswordChange} />;
}
