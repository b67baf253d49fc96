import { useLocalSearchParams } from 'expo-router';
import { useDeferredValue, useEffect, type ReactNode } from 'react';
import { tappedCard, useProductSheet } from '@/api/catalog';
import { OffersBar, ProductDetails, ProductHead } from '@/components/catalog/ProductPanels';
import { FavoriteHeart } from '@/components/favorites/FavoriteHeart';
import { CompareToggle } from '@/components/specs/CompareControls';
import { DataSheetButton } from '@/components/specs/DataSheet';
import { QueryView, RetryBanner, Screen, Skeleton } from '@/components/ui';
import { isNotFound } from '@/lib/failures';
import { noteViewed } from '@/stores/browsing';

export default function ProductRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useProductSheet(id);
  const product = isNotFound(query.error) ? undefined : (query.data ?? tappedCard(id));
  // The first frame holds only what the card showed, so that it answers the touch at once.
  const opened = useDeferredValue(true, false) || !product;
  const loaded = opened && query.data !== undefined;

  useEffect(() => {
    if (loaded) noteViewed(id);
  }, [id, loaded]);

  return (
    <Screen
      actions={
        opened &&
        product && (
          <>
            <CompareToggle product={product} />
            <DataSheetButton product={product} />
            <FavoriteHeart product={product} />
          </>
        )
      }
      top={loaded && <RetryBanner query={query} />}
      footer={product && <OffersBar product={product} />}
    >
      {product && <ProductHead product={product} imageKeys={query.data?.imageKeys} />}
      {opened && (
        <QueryView query={query} banner={false} skeleton={<Skeleton rows={3} />}>
          {(sheet) => <ProductDetails product={sheet} />}
        </QueryView>
      )}
    </Screen>
  );
}
