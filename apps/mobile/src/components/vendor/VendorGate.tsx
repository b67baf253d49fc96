import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '@/api/account';
import { AccountGate } from '@/components/account';
import { BlankState, Screen } from '@/components/ui';
import { goToTab } from '@/lib/navigation';

/** The server refuses a user who is not linked. This says why, and hides what the phone had saved. */
export function VendorGate({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const title = t('orders.vendor.title');
  const unlinked = useProfile().data?.vendorId === null;
  if (!unlinked) return <AccountGate title={title}>{children}</AccountGate>;
  return (
    <Screen title={title} backTo="/account">
      <BlankState
        icon={LockKeyhole}
        title={t('orders.vendor.unlinked.title')}
        message={t('orders.vendor.unlinked.message')}
        action={{ label: t('orders.vendor.unlinked.action'), onPress: () => goToTab('/account') }}
      />
    </Screen>
  );
}
