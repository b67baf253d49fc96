import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { TrackingForm, WithReceivedOrder } from '@/components/vendor/VendorForms';

export default function TrackingRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <WithReceivedOrder id={id}>{(order) => <TrackingForm order={order} />}</WithReceivedOrder>;
}
