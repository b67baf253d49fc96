import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { TabStrip } from '@/components/shell/TabStrip';

export default function FiveTabs(): ReactNode {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(bar) => <TabStrip {...bar} badges={{}} />}
    />
  );
}
