import type { ProductSheet } from '@tajhiz/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNameOf } from '@/components/catalog/categories';
import { MakerLine } from '@/components/catalog/ProductCard';
import {
  Button,
  Column,
  Icon,
  Notice,
  Picture,
  Price,
  Skeleton,
  StatusSeal,
  Text,
  TileGrid,
  Touchable,
} from '@/components/ui';
import { failureMessage } from '@/lib/failures';
import { useOnline } from '@/lib/useOnline';
import { removeFromComparison } from '@/stores/comparison';
import { SPACE, themedStyles, useReadingWidth } from '@/theme';
import { UnitPriceLine } from './CardSpecs';

const PICTURE_HEIGHT = 96;
const NARROWEST_HEAD = 132;

function Loaded({ product }: { product: ProductSheet }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const name = useNameOf()(product);
  const { id, lowestPriceMad, offerCount: count } = product;
  const offers = t('catalog.offerCount', { count });
  return (
    <>
      <Touchable role="link" onPress={() => router.push(`/products/${id}`)} style={styles.about}>
        <Picture imageKey={product.imageKey} size={PICTURE_HEIGHT} style={styles.picture} />
        <MakerLine product={product} />
        <Text voice="label" numberOfLines={4}>
          {name}
        </Text>
      </Touchable>
      {lowestPriceMad === null ? (
        <StatusSeal tone="neutral" label={t('catalog.unavailable')} />
      ) : (
        <>
          <Price voice="price" mad={lowestPriceMad} />
          <UnitPriceLine product={product} />
          <Button
            compact
            kind="secondary"
            label={offers}
            aria-label={`${offers}, ${name}`}
            onPress={() => router.push(`/products/${id}/offers`)}
          />
        </>
      )}
    </>
  );
}

/** The head of one column: the product, its lowest price and the way to its offers. */
export function ComparedProduct({
  id,
  query,
}: {
  id: string;
  query: UseQueryResult<ProductSheet>;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const online = useOnline();
  const name = query.data?.model ?? '';
  return (
    <Column gap="xs" style={styles.head}>
      {query.data ? (
        <Loaded product={query.data} />
      ) : query.error || !online ? (
        <>
          <Picture imageKey={null} size={PICTURE_HEIGHT} style={styles.picture} />
          <Notice
            tone="warning"
            message={online ? failureMessage(t, query.error) : t('common.network.offline')}
          />
          <Button
            compact
            kind="secondary"
            label={t('common.retry')}
            onPress={() => void query.refetch()}
          />
        </>
      ) : (
        <Skeleton rows={2} height={PICTURE_HEIGHT} />
      )}
      <Touchable
        aria-label={t('common.removeNamed', { name })}
        onPress={() => removeFromComparison(id)}
        style={styles.corner}
      >
        <Column style={styles.cross}>
          <Icon icon={X} size={14} />
        </Column>
      </Touchable>
    </Column>
  );
}

/** On one line where they all fit, as the table's columns are. Otherwise in pairs. */
export function ComparedProducts({ children }: { children: ReactNode[] }): ReactNode {
  const fitting = Math.floor((useReadingWidth() - 2 * SPACE.lg) / NARROWEST_HEAD);
  const columns = fitting >= children.length ? children.length : Math.min(fitting, 2);
  return <TileGrid columns={Math.max(columns, 1)}>{children}</TileGrid>;
}

const useStyles = themedStyles((palette) => ({
  head: { flexGrow: 1, paddingBottom: SPACE.xs },
  about: { flexGrow: 1, justifyContent: 'flex-start', gap: SPACE.xs },
  picture: { width: '100%' },
  corner: { position: 'absolute', top: 0, end: 0, alignItems: 'center', justifyContent: 'center' },
  cross: { padding: SPACE.xs, borderRadius: SPACE.md, backgroundColor: palette.card },
}));
