/** A checkout whose outcome the buyer has not seen comes before any other. */
import { router, useFocusEffect, usePathname, useRootNavigationState } from 'expo-router';
import { useCallback, useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui';
import { useCheckoutStore } from '@/stores/checkout';
import { useUserId } from '@/stores/session';

function useOpenKey(): string | null {
  const userId = useUserId();
  return useCheckoutStore(({ owner, openKey }) => (owner === userId ? openKey : null));
}

/** Shows the outcome when the app starts again after being closed in mid-checkout. */
export function OpenCheckoutAtStart(): null {
  const openKey = useOpenKey();
  const pathname = usePathname();
  const ready = Boolean(useRootNavigationState()?.key);
  const started = useRef(false);
  useEffect(() => {
    if (!ready || started.current) return;
    started.current = true;
    if (openKey && !pathname.startsWith('/checkout')) router.push(`/checkout/${openKey}`);
  }, [ready, openKey, pathname]);
  return null;
}

/** Turns away from the checkout form, each time it is opened. */
export function useOpenCheckoutFirst(): void {
  useFocusEffect(
    useCallback(() => {
      const { openKey } = useCheckoutStore.getState();
      if (openKey) router.replace(`/checkout/${openKey}`);
    }, []),
  );
}

export function OpenCheckoutNotice(): ReactNode {
  const { t } = useTranslation();
  const openKey = useOpenKey();
  if (openKey === null) return null;
  return (
    <Notice
      tone="info"
      message={t('ordering.outcome.open')}
      action={{
        label: t('ordering.outcome.check'),
        onPress: () => router.push(`/checkout/${openKey}`),
      }}
    />
  );
}
