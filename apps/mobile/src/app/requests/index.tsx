import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountGate } from '@/components/account';
import { RequestList } from '@/components/requests/RequestList';
import { Screen } from '@/components/ui';

export default function RequestsRoute(): ReactNode {
  const { t } = useTranslation();
  const title = t('hospitality.myRequests');
  return (
    <AccountGate title={title} reason="requests">
      <Screen title={title} backTo="/account" scroll={false}>
        <RequestList side="buyer" />
      </Screen>
    </AccountGate>
  );
}
