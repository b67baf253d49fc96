/** What the rest of the app says while the account awaits deletion, when the server refuses most calls. */
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isLeaving } from '@/api/account';
import { BlankState, showToast } from '@/components/ui';
import { i18n } from '@/lib/i18n';
import { goToTab } from '@/lib/navigation';

const openAccountTab = (): void => goToTab('/account');

/** Stands in for a screen that the account cannot use. */
export function ClosedWhileLeaving(): ReactNode {
  const { t } = useTranslation();
  return (
    <BlankState
      icon={UserX}
      title={t('erasure.pending.title')}
      message={t('common.errors.deletion_pending')}
      action={{ label: t('erasure.pending.open'), onPress: openAccountTab }}
    />
  );
}

/** Does something in place, or says why the account cannot. */
export function unlessLeaving(run: () => void): void {
  if (!isLeaving()) return run();
  showToast({
    message: i18n.t('common.errors.deletion_pending'),
    action: { label: i18n.t('common.tabs.account'), onPress: openAccountTab },
  });
}
