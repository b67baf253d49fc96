import type { UserProfile } from '@tajhiz/contract';
import { isolateLtr } from '@tajhiz/rules';
import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevices } from '@/api/devices';
import { MenuGroup, MenuRow, QueryView, Screen, SectionHeading, Skeleton } from '@/components/ui';
import { VerifyEmailNotice } from './AccountNotices';
import { DeviceList } from './DeviceList';

export function SecurityPanel({ profile }: { profile: UserProfile }): ReactNode {
  const { t } = useTranslation();
  const devices = useDevices();
  return (
    <Screen title={t('account.security.title')} backTo="/account">
      {!profile.emailVerified && <VerifyEmailNotice />}
      <SectionHeading title={t('account.security.credentials')} />
      <MenuGroup>
        <MenuRow
          icon={Mail}
          label={t('account.email')}
          detail={isolateLtr(profile.email)}
          value={t(profile.emailVerified ? 'account.verify.yes' : 'account.verify.no')}
          onPress={() => router.push('/security/email')}
        />
        <MenuRow
          icon={KeyRound}
          label={t('account.password.label')}
          detail={profile.hasPassword ? undefined : t('account.password.none')}
          value={t(profile.hasPassword ? 'account.security.change' : 'account.security.set')}
          onPress={() => router.push('/security/password')}
        />
      </MenuGroup>
      <SectionHeading title={t('account.devices.title')} />
      <QueryView query={devices} skeleton={<Skeleton rows={2} height={60} />}>
        {(list) => <DeviceList devices={list} />}
      </QueryView>
    </Screen>
  );
}
