import { MINUTE_MS } from '@tajhiz/rules';
import { useQueries } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { productSheetQuery } from '@/api/catalog';
import { SectionHeading } from '@/components/ui';
import { isNotFound } from '@/lib/failures';
import { useViewedIds } from '@/stores/browsing';
import { ProductCard } from './ProductCard';

const FRESH_MS = 10 * MINUTE_MS;

/** Drawn from the products' own cached pages, so the prices are today's and each opens offline. */
export function RecentlyViewed(): ReactNode {
  const { t } = useTranslation();
  const ids = useViewedIds();
  const products = useQueries({
    queries: ids.map((id) => ({ ...productSheetQuery(id), staleTime: FRESH_MS })),
    combine: (results) =>
      results.flatMap(({ data, error }) => (isNotFound(error) ? [] : (data ?? []))),
  });
  if (products.length === 0) return null;
  return (
    <>
      <SectionHeading title={t('catalog.recentlyViewed')} />
      {products.map((product) => (
        <ProductCard key={product.id} product={product} />
      ))}
    </>
  );
}
