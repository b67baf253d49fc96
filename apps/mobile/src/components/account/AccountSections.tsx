import type { ComponentType, ReactNode } from 'react';
import { useProfile } from '@/api/account';
import { DownloadRow } from '@/components/erasure/DataDownload';
import {
  DeleteAccountRow,
  DeletionPageRow,
  PrivacyNoticeRow,
} from '@/components/erasure/privacyRows';
import { FavoritesRow } from '@/components/favorites/FavoritesRow';
import { NotificationsRow } from '@/components/notices/PushHints';
import { OrdersRow, PurchasesRow, VendorInboxRow } from '@/components/orders/orderRows';
import { RequestsRow } from '@/components/requests/requestEntries';
import { MenuGroup } from '@/components/ui';
import { useUserId } from '@/stores/session';
import { AddressesRow, PreferencesRow, ProfileRow, SecurityRow, SignOutRow } from './accountRows';

type Audience = 'everyone' | 'user' | 'vendor';

/** The menu's groups. Each entry is a component that draws one `MenuRow`, and who sees it. */
const MENU: Record<string, [Row: ComponentType, Audience][]> = {
  selling: [[VendorInboxRow, 'vendor']],
  buying: [
    [OrdersRow, 'everyone'],
    [PurchasesRow, 'user'],
    [FavoritesRow, 'everyone'],
    [RequestsRow, 'everyone'],
  ],
  settings: [
    [ProfileRow, 'user'],
    [AddressesRow, 'user'],
    [NotificationsRow, 'user'],
    [SecurityRow, 'user'],
    [PreferencesRow, 'everyone'],
  ],
  privacy: [
    [PrivacyNoticeRow, 'everyone'],
    [DeletionPageRow, 'everyone'],
    [DownloadRow, 'user'],
    [DeleteAccountRow, 'user'],
  ],
  leaving: [[SignOutRow, 'user']],
};

export function AccountSections(): ReactNode {
  const user = useUserId() !== null;
  const vendor = Boolean(useProfile().data?.vendorId);
  const shownTo: Record<Audience, boolean> = { everyone: true, user, vendor };
  return Object.entries(MENU).map(([group, entries]) => {
    const rows = entries.map(([Row, audience], index) => shownTo[audience] && <Row key={index} />);
    return rows.some(Boolean) && <MenuGroup key={group}>{rows}</MenuGroup>;
  });
}
