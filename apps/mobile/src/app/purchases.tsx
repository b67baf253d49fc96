import type { ReactNode } from 'react';
import { PurchasesScreen } from '@/components/purchases/PurchasesScreen';

export default function PurchasesRoute(): ReactNode {
  return <PurchasesScreen />;
}
