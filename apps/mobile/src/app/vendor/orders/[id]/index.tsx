import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { VendorGate } from '@/components/vendor/VendorGate';
import { VendorOrderScreen } from '@/components/vendor/VendorOrderScreen';

export default function VendorOrderRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <VendorGate>
      <VendorOrderScreen id={id} />
    </VendorGate>
  );
}
