import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { VendorGate } from '@/components/vendor/VendorGate';
import { RejectionForm, WithReceivedOrder } from '@/components/vendor/VendorForms';

export default function RejectOrderRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <VendorGate>
      <WithReceivedOrder id={id}>{(order) => <RejectionForm order={order} />}</WithReceivedOrder>
    </VendorGate>
  );
}
