import { create } from 'zustand';
import { deviceStorage } from '@/lib/deviceStorage';
import { tokenVault } from '@/lib/tokenVault';

type Session = { token: string; userId: string } | { token: null; userId: null };

const USER_KEY = 'session-user';
const GUEST: Session = { token: null, userId: null };

/** iOS keeps the keychain after an uninstall, so a token with no user beside it is not a session. */
function savedSession(): Session {
  const userId = deviceStorage.getItem(USER_KEY);
  const token = tokenVault.read();
  return userId && token ? { token, userId } : GUEST;
}

export const useSession = create<Session>(savedSession);

export function useUserId(): string | null {
  return useSession((session) => session.userId);
}

export async function openSession(token: string, userId: string): Promise<void> {
  await tokenVault.write(token);
  deviceStorage.setItem(USER_KEY, userId);
  useSession.setState({ token, userId });
}

export async function closeSession(): Promise<void> {
  deviceStorage.removeItem(USER_KEY);
  useSession.setState(GUEST);
  await tokenVault.erase();
}
