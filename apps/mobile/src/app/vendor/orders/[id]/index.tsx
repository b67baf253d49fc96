import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { VendorOrderScreen } from '@/components/vendor/VendorOrderScreen';

export default function VendorOrderRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <VendorOrderScreen id={id} />;
}
