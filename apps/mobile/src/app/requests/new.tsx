import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ListingRequest, OrderRequest, ProductRequest } from '@/components/requests/RequestTopics';

type Params = Partial<Record<'listingId' | 'orderId' | 'productId' | 'about', string>>;

export default function NewRequestRoute(): ReactNode {
  const { listingId, orderId, productId, about } = useLocalSearchParams<Params>();
  if (listingId) return <ListingRequest id={listingId} />;
  if (orderId) return <OrderRequest id={orderId} />;
  if (productId) return <ProductRequest id={productId} about={about} />;
  return <Redirect href="/services" />;
}
