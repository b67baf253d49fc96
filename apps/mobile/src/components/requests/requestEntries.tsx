/** The ways into requests from other areas' screens. */
import { router } from 'expo-router';
import MessageSquare from 'lucide-react-native/icons/message-square';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnreadRequests } from '@/api/requests';
import { openWithAccount } from '@/components/account';
import { Button, Chip, MenuRow } from '@/components/ui';

const openOwnRequests = (): void => openWithAccount('requests', '/requests');

export function RequestsRow(): ReactNode {
  const { t } = useTranslation();
  const count = useUnreadRequests('buyer');
  return (
    <MenuRow
      icon={MessageSquare}
      label={t('hospitality.myRequests')}
      value={count > 0 ? t('hospitality.replyCount', { count }) : undefined}
      onPress={openOwnRequests}
    />
  );
}

export function RequestsChip(): ReactNode {
  const { t } = useTranslation();
  const count = useUnreadRequests('buyer');
  const label = t('hospitality.myRequests');
  return (
    <Chip
      icon={MessageSquare}
      label={count > 0 ? `${label} · ${count}` : label}
      onPress={openOwnRequests}
    />
  );
}

export function ContactVendorButton({ orderId }: { orderId: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Button
      kind="secondary"
      icon={MessageSquare}
      label={t('hospitality.contactVendor')}
      onPress={() => router.push(`/requests/new?orderId=${orderId}`)}
    />
  );
}
