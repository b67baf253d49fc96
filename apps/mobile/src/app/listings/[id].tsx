import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ListingScreen } from '@/components/hospitality/ListingScreen';

export default function ListingRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ListingScreen id={id} />;
}
