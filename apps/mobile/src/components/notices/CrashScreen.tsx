import type { ErrorBoundaryProps } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppProviders } from '@/components/shell/AppProviders';
import { BlankState, Button, Screen } from '@/components/ui';
import { reportCrash } from '@/lib/crashReports';
import { goToTab } from '@/lib/navigation';

function Apology({
  error,
  retry,
  children,
}: ErrorBoundaryProps & { children?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  useEffect(() => reportCrash(error), [error]);
  return (
    <BlankState
      failed
      icon={CircleAlert}
      title={t('notices.crash.title')}
      message={t('notices.crash.message')}
      action={{ label: t('common.retry'), onPress: () => void retry() }}
    >
      {children}
    </BlankState>
  );
}

/** Stands in for one screen that throws, so navigation still works. */
export function CrashedScreen(props: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <Apology {...props}>
        <Button kind="link" label={t('common.lost.home')} onPress={() => goToTab('/')} />
      </Apology>
    </Screen>
  );
}

/** Stands in for the root layout, and so brings its providers. */
export function CrashedApp(props: ErrorBoundaryProps): ReactNode {
  return (
    <AppProviders>
      <Screen tab>
        <Apology {...props} />
      </Screen>
    </AppProviders>
  );
}
