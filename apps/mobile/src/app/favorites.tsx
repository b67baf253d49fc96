import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountGate } from '@/components/account';
import { FavoriteList } from '@/components/favorites/FavoriteList';
import { Screen } from '@/components/ui';

export default function FavoritesRoute(): ReactNode {
  const { t } = useTranslation();
  const title = t('account.favorites.title');
  return (
    <AccountGate title={title} reason="favorites">
      <Screen title={title} backTo="/account" scroll={false}>
        <FavoriteList />
      </Screen>
    </AccountGate>
  );
}
