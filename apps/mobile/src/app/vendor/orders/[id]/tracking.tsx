import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { VendorGate } from '@/components/vendor/VendorGate';
import { TrackingForm, WithReceivedOrder } from '@/components/vendor/VendorForms';

export default function TrackingRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <VendorGate>
      <WithReceivedOrder id={id}>{(order) => <TrackingForm order={order} />}</WithReceivedOrder>
    </VendorGate>
  );
}
