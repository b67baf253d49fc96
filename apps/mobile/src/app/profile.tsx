import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ProfileEditor } from '@/components/account/ProfileForms';
import { ProfileGate } from '@/components/account/ProfileGate';

export default function ProfileRoute(): ReactNode {
  const { t } = useTranslation();
  return <ProfileGate title={t('account.profile.title')} screen={ProfileEditor} />;
}
