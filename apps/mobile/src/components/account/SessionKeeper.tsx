import { useEffect } from 'react';
import { useAddresses } from '@/api/account';
import { api } from '@/api/client';
import { useSessionEndings } from '@/api/signOut';
import { showToast } from '@/components/ui';
import { i18n } from '@/lib/i18n';
import { useOnline } from '@/lib/useOnline';
import { setPreferences, useDeliverTo, useLanguage } from '@/stores/preferences';
import { useServerDues } from '@/stores/serverDues';
import { useSession, useUserId } from '@/stores/session';
import { askToSignIn } from './errand';

useSession.subscribe(({ lapsed }, before) => {
  if (!lapsed || before.lapsed) return;
  showToast({
    message: i18n.t('account.gate.lapsed'),
    action: { label: i18n.t('account.signIn.submit'), onPress: () => askToSignIn({}) },
  });
});

/** Sends only a change made here, or two phones in different languages would take turns. */
function useMailLanguage(): void {
  const language = useLanguage();
  const told = useServerDues((dues) => dues.toldLanguage);
  const user = useUserId();
  const online = useOnline();
  useEffect(() => {
    if (user === null || !online || told === language) return;
    api.saveLanguage({ body: { language } }).then(
      () => useServerDues.setState({ toldLanguage: language }),
      // It is still due at the next start or reconnection.
      () => {},
    );
  }, [user, online, told, language]);
}

function useHomeCity(): void {
  const city = useAddresses().data?.[0]?.city;
  const chosen = useDeliverTo();
  useEffect(() => {
    if (city && chosen === null) setPreferences({ deliverTo: city });
  }, [city, chosen]);
}

/** Keeps the phone and the account in step for as long as the app runs. */
export function SessionKeeper(): null {
  useSessionEndings();
  useMailLanguage();
  useHomeCity();
  return null;
}
