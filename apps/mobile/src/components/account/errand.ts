/** What a user set out to do when they were asked to sign in, or to fill in their profile. */
import type { SignedIn } from '@tajhiz/contract';
import { router, type Href } from 'expo-router';
import { create } from 'zustand';
import { cachedProfile, isLeaving, takeProfile } from '@/api/account';
import { hideToast, showToast } from '@/components/ui/Toast';
import { i18n } from '@/lib/i18n';
import { goBack, goToTab } from '@/lib/navigation';
import { openSession, useSession } from '@/stores/session';
import { unlessLeaving } from './leaving';

/** Chooses the sentence that says why. Only `checkout` also needs a complete profile. */
export type SignInReason = 'account' | 'favorites' | 'orders' | 'requests' | 'checkout';

interface Errand {
  reason?: SignInReason;
  /** Runs the moment the user is signed in. It must not navigate. */
  run?: () => void;
  /** Where the user was going. Without it, they return to where they were. */
  open?: Href;
}

/** With no errand, signing in leads home. */
export const useErrand = create<{ errand: Errand | null }>(() => ({ errand: null }));

export function askToSignIn(errand: Errand | null): void {
  useErrand.setState({ errand });
  hideToast();
  router.navigate('/sign-in');
}

export function askForProfile(errand: Errand): void {
  useErrand.setState({ errand });
  router.navigate('/profile-setup');
}

/** Does something in place, such as saving a favorite, after signing in if need be. */
export function runWithAccount(reason: SignInReason, run: () => void): void {
  if (useSession.getState().userId) unlessLeaving(run);
  else askToSignIn({ reason, run });
}

/** Opens a private screen, by way of sign-in and profile setup if need be. */
export function openWithAccount(reason: SignInReason, open: Href): void {
  if (!useSession.getState().userId) askToSignIn({ reason, open });
  else if (reason === 'checkout' && cachedProfile()?.isComplete === false && !isLeaving()) {
    askForProfile({ reason, open });
  } else router.push(open);
}

export function resumeErrand(): void {
  const { errand } = useErrand.getState();
  useErrand.setState({ errand: null });
  if (!errand) goToTab('/');
  else if (errand.open) router.replace(errand.open);
  else goBack();
}

/** Takes a new session, and leads on from the sign-in screen. */
export async function arrive({ token, user, passwordDropped }: SignedIn): Promise<void> {
  const returning = useSession.getState().lapsed;
  await openSession(token, user.id);
  takeProfile(user);
  if (user.eraseAt) return goToTab('/account');
  useErrand.getState().errand?.run?.();
  if (user.isComplete || returning) resumeErrand();
  else router.replace('/profile-setup');
  if (passwordDropped)
    showToast({
      message: i18n.t('account.signIn.passwordDropped'),
      action: {
        label: i18n.t('account.signIn.choosePassword'),
        onPress: () => router.push('/security/password'),
      },
    });
}
