import { create } from 'zustand';
import { deviceStorage } from '@/lib/deviceStorage';
import { tokenVault } from '@/lib/tokenVault';

type Session = ({ token: string; userId: string } | { token: null; userId: null }) & {
  /** The server ended the last session, and nobody has signed in since. */
  lapsed: boolean;
};

const USER_KEY = 'session-user';
const GUEST: Session = { token: null, userId: null, lapsed: false };

/** iOS keeps the keychain after an uninstall, so a token with no user beside it is not a session. */
function savedSession(): Session {
  const userId = deviceStorage.getItem(USER_KEY);
  const token = tokenVault.read();
  return userId && token ? { token, userId, lapsed: false } : GUEST;
}

export const useSession = create<Session>(savedSession);

export function useUserId(): string | null {
  return useSession((session) => session.userId);
}

export async function openSession(token: string, userId: string): Promise<void> {
  await tokenVault.write(token);
  deviceStorage.setItem(USER_KEY, userId);
  useSession.setState({ token, userId, lapsed: false });
}

export async function closeSession({ lapsed = false } = {}): Promise<void> {
  deviceStorage.removeItem(USER_KEY);
  useSession.setState({ ...GUEST, lapsed });
  await tokenVault.erase();
}
