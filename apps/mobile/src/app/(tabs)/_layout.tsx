import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useCartLineCount } from '@/components/cart/cartViews';
import { TabStrip } from '@/components/shell/TabStrip';

export default function FiveTabs(): ReactNode {
  const cart = useCartLineCount();
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(bar) => <TabStrip {...bar} badges={{ cart }} />}
    />
  );
}
