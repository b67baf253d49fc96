import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ProfileSetup } from '@/components/account/ProfileForms';
import { ProfileGate } from '@/components/account/ProfileGate';

export default function ProfileSetupRoute(): ReactNode {
  const { t } = useTranslation();
  return <ProfileGate title={t('account.setup.title')} screen={ProfileSetup} />;
}
