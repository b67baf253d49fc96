import { useIsFocused } from 'expo-router';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { Activity, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeaving, useProfile } from '@/api/account';
import { BlankState, Screen } from '@/components/ui';
import { hideToast } from '@/components/ui/Toast';
import { useSession } from '@/stores/session';
import { askForProfile, askToSignIn, type SignInReason } from './errand';
import { ClosedWhileLeaving } from './leaving';

interface AccountGateProps {
  /** The screen's title, shown while it is closed. */
  title: string;
  reason?: SignInReason;
  /** The screen stays open while the account awaits deletion. */
  whileLeaving?: boolean;
  children: ReactNode;
}

/**
 * Goes around a private screen. After a 401 the screen is hidden and not dropped, so what was typed
 * is still there for the same user. For any other user it starts afresh.
 */
export function AccountGate({
  title,
  reason = 'account',
  whileLeaving,
  children,
}: AccountGateProps): ReactNode {
  const { t } = useTranslation();
  const { userId, lapsed } = useSession();
  const unfinished = useProfile().data?.isComplete === false && reason === 'checkout';
  const barred = useLeaving() && !whileLeaving;
  const open = userId !== null && !unfinished && !barred;
  const [owner, setOwner] = useState<string | null>(null);
  const keptFor = open ? userId : lapsed ? owner : null;
  if (keptFor !== owner) setOwner(keptFor);

  // The prompt says what the toast about the lapse would repeat.
  const focused = useIsFocused();
  useEffect(() => {
    if (lapsed && focused) hideToast();
  }, [lapsed, focused]);

  const prompt = unfinished ? (
    <BlankState
      icon={ClipboardPen}
      title={t('account.setup.title')}
      message={t('account.setup.neededToOrder')}
      action={{ label: t('account.setup.open'), onPress: () => askForProfile({ reason }) }}
    />
  ) : (
    <BlankState
      icon={LockKeyhole}
      title={t(lapsed ? 'account.gate.lapsed' : 'account.gate.title')}
      message={t(`account.gate.reasons.${reason}`)}
      action={{ label: t('account.signIn.submit'), onPress: () => askToSignIn({ reason }) }}
    />
  );
  return (
    <>
      {keptFor !== null && (
        <Activity key={keptFor} mode={open ? 'visible' : 'hidden'}>
          {children}
        </Activity>
      )}
      {!open && (
        <Screen title={title} backTo="/account">
          {barred ? <ClosedWhileLeaving /> : prompt}
        </Screen>
      )}
    </>
  );
}
