import type { ReactNode } from 'react';
import { SessionKeeper } from '@/components/account/SessionKeeper';
import { CartKeeper } from '@/components/cart/CartKeeper';
import { AppProviders } from '@/components/shell/AppProviders';
import { ScreenStack } from '@/components/shell/ScreenStack';
import { SiteProvider } from '@/components/specs/site';

/** A link into any screen finds the tabs under it. */
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout(): ReactNode {
  return (
    <AppProviders>
      <SiteProvider>
        <ScreenStack />
      </SiteProvider>
      <SessionKeeper />
      <CartKeeper />
    </AppProviders>
  );
}
