import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { BuyerOrderScreen } from '@/components/orders/BuyerOrderScreen';

export default function OrderRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <BuyerOrderScreen id={id} />;
}
