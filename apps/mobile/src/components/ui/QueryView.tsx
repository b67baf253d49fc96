import { spellDate } from '@tajhiz/rules';
import type { UseQueryResult } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { recheckConnection } from '@/lib/connection';
import { failureMessage, isNotFound } from '@/lib/failures';
import { goToTab } from '@/lib/navigation';
import { useOnline } from '@/lib/useOnline';
import { useLanguage } from '@/stores/preferences';
import { BlankState } from './BlankState';
import { Notice } from './Notice';
import { Skeleton } from './Skeleton';

/** What the views need of a query, plain or paged. */
export type Loadable<Data> = Pick<UseQueryResult, 'error' | 'dataUpdatedAt' | 'isFetching'> & {
  data: Data | undefined;
  isPlaceholderData?: boolean;
  refetch: () => unknown;
};

function retry(query?: Loadable<unknown>): void {
  recheckConnection();
  query?.refetch();
}

/**
 * Shows while the phone is offline or the query's last refresh failed, and says how old the data
 * is. With no query, it warns a screen whose action needs the network.
 */
export function RetryBanner({ query }: { query?: Loadable<unknown> }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const online = useOnline();
  if (online && (!query?.error || isNotFound(query.error))) return null;
  const savedAt = query?.dataUpdatedAt;
  return (
    <Notice
      tone="warning"
      icon={WifiOff}
      title={t(online ? 'common.network.notRefreshed' : 'common.network.offline')}
      message={
        savedAt
          ? t('common.network.savedAt', { when: spellDate(savedAt, language, 'moment') })
          : undefined
      }
      action={{ label: t('common.retry'), onPress: () => retry(query) }}
    />
  );
}

interface QueryViewProps<Data> {
  query: Loadable<Data>;
  skeleton?: ReactNode;
  /** Shown when the server says that the thing is not there, even if an old copy is cached. */
  missing?: ReactNode;
  /** Turn it off where the screen shows the `RetryBanner` itself, in its `top`. */
  banner?: boolean;
  children: (data: Data) => ReactNode;
}

/** A query's whole life: skeleton, failure with retry, then its data, under a banner when stale. */
export function QueryView<Data>({
  query,
  skeleton,
  missing,
  banner = true,
  children,
}: QueryViewProps<Data>): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  const action = { label: t('common.retry'), onPress: () => retry(query) };
  if (isNotFound(query.error)) {
    const home = { label: t('common.lost.home'), onPress: () => goToTab('/') };
    return (
      missing ?? (
        <BlankState icon={CircleAlert} title={failureMessage(t, query.error)} action={home} />
      )
    );
  }
  // Offline, the data kept from the previous key would pass for this key's for good.
  if (query.data !== undefined && (online || !query.isPlaceholderData)) {
    return (
      <>
        {banner && <RetryBanner query={query} />}
        {children(query.data)}
      </>
    );
  }
  if (!online) {
    return (
      <BlankState
        failed
        icon={WifiOff}
        title={t('common.network.offline')}
        message={t('common.network.notSaved')}
        action={action}
      />
    );
  }
  if (!query.error || query.isFetching) return skeleton ?? <Skeleton />;
  return (
    <BlankState
      failed
      icon={CircleAlert}
      title={t('common.network.loadFailed')}
      message={failureMessage(t, query.error)}
      action={action}
    />
  );
}
