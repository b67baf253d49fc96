import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '@/api/account';
import { BusinessHead, GuestHead } from '@/components/account/AccountHeads';
import { AccountSections } from '@/components/account/AccountSections';
import { PendingDeletion } from '@/components/erasure/PendingDeletion';
import { OrdersUnderWay } from '@/components/orders/OrdersUnderWay';
import { PushOffNotice } from '@/components/notices/PushHints';
import { QueryView, Screen, Skeleton } from '@/components/ui';
import { useUserId } from '@/stores/session';

export default function AccountTab(): ReactNode {
  const { t } = useTranslation();
  const user = useUserId();
  const query = useProfile();
  if (query.data?.eraseAt) {
    return <PendingDeletion email={query.data.email} eraseAt={query.data.eraseAt} />;
  }
  return (
    <Screen key={user} tab title={t('common.tabs.account')}>
      {user === null ? (
        <GuestHead />
      ) : (
        <QueryView query={query} skeleton={<Skeleton rows={1} height={120} />}>
          {(profile) => <BusinessHead profile={profile} />}
        </QueryView>
      )}
      <OrdersUnderWay />
      <PushOffNotice />
      <AccountSections />
    </Screen>
  );
}
