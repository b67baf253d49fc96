import { inLanguage } from '@tajhiz/rules';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { draftFavorite, useFavoriteOf, type FavoriteTarget } from '@/api/favorites';
import { runWithAccount } from '@/components/account';
import { IconButton } from '@/components/ui';
import { useLanguage } from '@/stores/preferences';
import { dropFavorite, keepFavorite } from './favoriteActions';

/** `<FavoriteHeart product={…} />` or `listing`. In Favorites it is the alternative to swiping. */
export function FavoriteHeart(target: FavoriteTarget): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const [id, french, arabic] =
    'product' in target
      ? [target.product.id, target.product.name, target.product.nameAr]
      : [target.listing.id, target.listing.title, target.listing.titleAr];
  const favorite = useFavoriteOf(id);
  const name = inLanguage(language, french, arabic);
  return (
    <IconButton
      icon={Heart}
      size={21}
      filled={favorite !== undefined}
      ink={favorite ? 'danger' : 'soft'}
      label={t(favorite ? 'account.favorites.remove' : 'account.favorites.add', { name })}
      testID="heart"
      onPress={() =>
        favorite
          ? dropFavorite(favorite)
          : runWithAccount('favorites', () => keepFavorite(draftFavorite(target)))
      }
    />
  );
}
