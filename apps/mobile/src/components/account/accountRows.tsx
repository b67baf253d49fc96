import { onlineManager } from '@tanstack/react-query';
import { router } from 'expo-router';
import Building from 'lucide-react-native/icons/building';
import KeyRound from 'lucide-react-native/icons/key-round';
import Languages from 'lucide-react-native/icons/languages';
import LogOut from 'lucide-react-native/icons/log-out';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAddresses } from '@/api/account';
import { hasUnsentCartEdits, signOut } from '@/api/signOut';
import { askToConfirm, MenuRow, showToast } from '@/components/ui';
import { useLanguage } from '@/stores/preferences';

export function ProfileRow(): ReactNode {
  const { t } = useTranslation();
  return (
    <MenuRow
      icon={Building}
      label={t('account.profile.title')}
      onPress={() => router.push('/profile')}
    />
  );
}

export function AddressesRow(): ReactNode {
  const { t } = useTranslation();
  const count = useAddresses().data?.length;
  return (
    <MenuRow
      icon={MapPin}
      label={t('account.addresses.title')}
      value={count ? t('account.addresses.count', { count }) : undefined}
      onPress={() => router.push('/addresses')}
    />
  );
}

export function SecurityRow(): ReactNode {
  const { t } = useTranslation();
  return (
    <MenuRow
      icon={KeyRound}
      label={t('account.security.title')}
      onPress={() => router.push('/security')}
    />
  );
}

export function PreferencesRow(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <MenuRow
      icon={Languages}
      label={t('common.preferences.title')}
      value={t(`common.languages.${language}`)}
      onPress={() => router.push('/preferences')}
    />
  );
}

export function SignOutRow(): ReactNode {
  const { t } = useTranslation();

  async function leave(): Promise<void> {
    const losesEdits = hasUnsentCartEdits() && !onlineManager.isOnline();
    const confirmed = await askToConfirm({
      title: t('account.signOut.title'),
      message: t(losesEdits ? 'account.signOut.losesEdits' : 'account.signOut.message'),
      confirmLabel: t('account.signOut.action'),
      danger: losesEdits,
    });
    if (!confirmed) return;
    await signOut();
    showToast({ message: t('account.signOut.done') });
  }

  return (
    <MenuRow
      icon={LogOut}
      label={t('account.signOut.action')}
      end={false}
      onPress={() => void leave()}
    />
  );
}
