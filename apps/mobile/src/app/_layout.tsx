import type { ReactNode } from 'react';
import { SessionKeeper } from '@/components/account/SessionKeeper';
import { CartKeeper } from '@/components/cart/CartKeeper';
import { CrashedApp, CrashedScreen } from '@/components/notices/CrashScreen';
import { NoticeKeeper } from '@/components/notices/NoticeKeeper';
import { OpenCheckoutAtStart } from '@/components/checkout/OpenCheckout';
import { AppProviders } from '@/components/shell/AppProviders';
import { ScreenStack } from '@/components/shell/ScreenStack';
import { SiteProvider } from '@/components/specs/site';
import { startCrashReports } from '@/lib/crashReports';

/** A link into any screen finds the tabs under it. */
export const unstable_settings = { anchor: '(tabs)', screenErrorBoundary: CrashedScreen };
export const ErrorBoundary = CrashedApp;

startCrashReports();

export default function RootLayout(): ReactNode {
  return (
    <AppProviders>
      <SiteProvider>
        <ScreenStack />
      </SiteProvider>
      <SessionKeeper />
      <CartKeeper />
      <OpenCheckoutAtStart />
      <NoticeKeeper />
    </AppProviders>
  );
}
