import type { SavedFavorite } from '@tajhiz/contract';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFavorites } from '@/api/favorites';
import { ProductCard } from '@/components/catalog/ProductCard';
import { ListingCard } from '@/components/hospitality/ListingCard';
import { BlankState, QueryView, RowList, Text } from '@/components/ui';
import { goToTab } from '@/lib/navigation';
import { dropFavorite } from './favoriteActions';
import { SwipeAway } from './SwipeAway';

function FavoriteCard({ favorite }: { favorite: SavedFavorite }): ReactNode {
  const { product, listing } = favorite;
  return (
    <SwipeAway item={favorite} onSwiped={() => dropFavorite(favorite)}>
      {product && <ProductCard product={product} />}
      {listing && <ListingCard listing={listing} />}
    </SwipeAway>
  );
}

const renderRow = (favorite: SavedFavorite): ReactElement => <FavoriteCard favorite={favorite} />;
const targetOf = (favorite: SavedFavorite): string => favorite.targetId;
const typeOf = (favorite: SavedFavorite): string => favorite.targetType;

export function FavoriteList(): ReactNode {
  const { t } = useTranslation();
  const query = useFavorites();
  return (
    <QueryView query={query}>
      {(favorites) =>
        favorites.length > 0 ? (
          <RowList
            items={favorites}
            renderRow={renderRow}
            keyExtractor={targetOf}
            getItemType={typeOf}
            refresh={query.refetch}
            header={
              <Text voice="caption" ink="faint">
                {t('account.favorites.hint')}
              </Text>
            }
          />
        ) : (
          <BlankState
            icon={Heart}
            title={t('account.favorites.emptyTitle')}
            message={t('account.favorites.emptyMessage')}
            action={{ label: t('account.favorites.browse'), onPress: () => goToTab('/catalog') }}
          />
        )
      }
    </QueryView>
  );
}
