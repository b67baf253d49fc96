import type { ProductSheet, ProductSummary } from '@tajhiz/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ProductCard } from '@/components/catalog/ProductCard';
import { Button, SectionHeading } from '@/components/ui';

const SHOWN_AT_FIRST = 3;

function Related({ title, products }: { title: string; products: ProductSummary[] }): ReactNode {
  const { t } = useTranslation();
  const [all, setAll] = useState(false);
  const shown = all ? products : products.slice(0, SHOWN_AT_FIRST);
  if (products.length === 0) return null;
  return (
    <>
      <SectionHeading title={title} />
      {shown.map((product) => (
        <ProductCard key={product.id} product={product} />
      ))}
      {shown.length < products.length && (
        <Button
          kind="secondary"
          label={t('specs.related.all', { total: products.length })}
          onPress={() => setAll(true)}
        />
      )}
    </>
  );
}

/** A machine's spare parts, or the machines that a part fits. */
export function RelatedProducts({ product }: { product: ProductSheet }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Related title={t('specs.related.parts')} products={product.parts} />
      <Related title={t('specs.related.machines')} products={product.machines} />
    </>
  );
}
