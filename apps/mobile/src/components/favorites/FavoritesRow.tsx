import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFavorites } from '@/api/favorites';
import { openWithAccount } from '@/components/account';
import { MenuRow } from '@/components/ui';

export function FavoritesRow(): ReactNode {
  const { t } = useTranslation();
  const count = useFavorites().data?.length;
  return (
    <MenuRow
      icon={Heart}
      label={t('account.favorites.title')}
      value={count ? String(count) : undefined}
      onPress={() => openWithAccount('favorites', '/favorites')}
    />
  );
}
