import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OrderList } from '@/components/orders/OrderList';
import { InboxTabs } from '@/components/requests/InboxTabs';
import { BlankState, Screen } from '@/components/ui';
import { VendorGate } from '@/components/vendor/VendorGate';

export default function VendorInboxRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <VendorGate>
      <Screen title={t('orders.vendor.title')} backTo="/account" scroll={false}>
        <InboxTabs>
          <OrderList
            party="vendor"
            empty={
              <BlankState
                icon={Inbox}
                title={t('orders.vendor.empty.title')}
                message={t('orders.vendor.empty.message')}
              />
            }
          />
        </InboxTabs>
      </Screen>
    </VendorGate>
  );
}
