import { MAX_DEVICE_NAME_LENGTH, type IdentityProof, type SignedIn } from '@tajhiz/contract';
import type { Language } from '@tajhiz/rules';
import { modelName, osName } from 'expo-device';
import { usePreferences } from '@/stores/preferences';
import { api } from './client';

/** The model and not the phone's own name, which is often its owner's. */
function fromThisPhone(): { language: Language; deviceName: string } {
  const deviceName = [modelName, osName].filter(Boolean).join(' · ');
  return {
    language: usePreferences.getState().language,
    deviceName: deviceName.slice(0, MAX_DEVICE_NAME_LENGTH),
  };
}

export function signUp(values: { email: string; password: string }): Promise<SignedIn> {
  return api.signUp({ body: { ...values, ...fromThisPhone() } });
}

export function signIn(values: { email: string } & IdentityProof): Promise<SignedIn> {
  return api.signIn({ body: { ...values, ...fromThisPhone() } });
}

export function sendSignInCode(email: string): Promise<{ resendInSeconds: number }> {
  return api.sendSignInCode({ body: { email, language: fromThisPhone().language } });
}

export function resetPassword(
  values: Record<'email' | 'code' | 'newPassword', string>,
): Promise<SignedIn> {
  return api.resetPassword({ body: { ...values, ...fromThisPhone() } });
}
