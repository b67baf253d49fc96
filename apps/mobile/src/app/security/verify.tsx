import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ProfileGate } from '@/components/account/ProfileGate';
import { EmailVerification } from '@/components/account/SecurityForms';

export default function VerifyEmailRoute(): ReactNode {
  const { t } = useTranslation();
  return <ProfileGate title={t('account.verify.title')} screen={EmailVerification} />;
}
