import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { TrackingForm, WithReceivedOrder } from '@/components/vendor/VendorForms';

export default function ShipOrderRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <WithReceivedOrder id={id}>
      {(order) => <TrackingForm order={order} shipping />}
    </WithReceivedOrder>
  );
}
