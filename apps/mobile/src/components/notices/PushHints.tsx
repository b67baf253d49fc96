import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuRow, Notice } from '@/components/ui';
import { openSystemSettings, usePushState } from './pushPermission';

export function PushOffNotice(): ReactNode {
  const { t } = useTranslation();
  if (usePushState().state !== 'off') return null;
  return (
    <Notice
      tone="neutral"
      icon={BellOff}
      title={t('notices.off.title')}
      message={t('notices.off.message')}
      action={{ label: t('notices.off.action'), onPress: openSystemSettings }}
    />
  );
}

export function NotificationsRow(): ReactNode {
  const { t } = useTranslation();
  return (
    <MenuRow icon={Bell} label={t('notices.title')} onPress={() => router.push('/notifications')} />
  );
}
