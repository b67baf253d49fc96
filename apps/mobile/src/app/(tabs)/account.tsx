import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/ui';

export default function AccountTab(): ReactNode {
  const { t } = useTranslation();
  return <Screen tab title={t('common.tabs.account')} />;
}
