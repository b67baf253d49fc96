import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ThreadScreen } from '@/components/requests/ThreadScreen';

export default function VendorRequestRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ThreadScreen side="vendor" id={id} />;
}
