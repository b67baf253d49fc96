import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnreadRequests } from '@/api/requests';
import { offerPush } from '@/components/notices/pushPermission';
import { SegmentedTabs } from '@/components/ui';
import { RequestList } from './RequestList';

/** The vendor's inbox. `children` is its list of orders. */
export function InboxTabs({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const tab = useLocalSearchParams().tab === 'requests' ? 'requests' : 'orders';
  const unread = useUnreadRequests('vendor');
  useEffect(() => offerPush(), []);
  return (
    <>
      <SegmentedTabs
        tabs={[
          { value: 'orders', label: t('hospitality.inbox.orders') },
          { value: 'requests', label: t('hospitality.inbox.requests'), count: unread || undefined },
        ]}
        value={tab}
        onChange={(value) => router.setParams({ tab: value })}
      />
      {tab === 'orders' ? children : <RequestList side="vendor" />}
    </>
  );
}
