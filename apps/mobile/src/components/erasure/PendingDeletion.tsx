import { isolateLtr } from '@tajhiz/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { takeProfile } from '@/api/account';
import { api } from '@/api/client';
import { reloadRestoredAccount } from '@/api/erasure';
import { PreferencesRow, SignOutRow } from '@/components/account/accountRows';
import { useAction } from '@/components/orders/useAction';
import { Button, MenuGroup, RetryBanner, Screen, showToast } from '@/components/ui';
import { DownloadRow } from './DataDownload';
import { ErasureDate } from './ErasureDate';
import { OpenOrders } from './OpenOrders';
import { PrivacyNoticeRow } from './privacyRows';

/** Takes the place of Account home until the deletion is cancelled. */
export function PendingDeletion({ email, eraseAt }: { email: string; eraseAt: string }): ReactNode {
  const { t } = useTranslation();
  const restore = useAction(
    () => api.cancelDeletion(),
    (profile) => {
      takeProfile(profile);
      reloadRestoredAccount(profile.id);
      showToast({ message: t('erasure.pending.cancelled') });
    },
  );
  return (
    <Screen tab title={t('erasure.pending.title')}>
      <RetryBanner />
      <ErasureDate
        eraseAt={eraseAt}
        note={t('erasure.pending.note', { email: isolateLtr(email) })}
      />
      <Button
        label={t('erasure.pending.cancel')}
        busy={restore.busy}
        onPress={() => restore.run(undefined)}
      />
      <OpenOrders />
      <MenuGroup>
        <DownloadRow />
        <PrivacyNoticeRow />
        <PreferencesRow />
        <SignOutRow />
      </MenuGroup>
    </Screen>
  );
}
