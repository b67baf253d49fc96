import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { OffersScreen } from '@/components/offers/OffersScreen';

export default function OffersRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <OffersScreen key={id} productId={id} />;
}
