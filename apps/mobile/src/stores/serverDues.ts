import type { Language } from '@tajhiz/rules';
import { createSavedStore } from './savedStore';

/** What this phone has yet to tell the server. It names nobody, and so outlives a sign-out. */
interface ServerDues {
  /** Sessions that were signed out here. Until the server ends them, it still pushes to this phone. */
  sessionsToEnd: string[];
  /** The last language that this phone chose for mail and push. */
  toldLanguage: Language | null;
}

export const useServerDues = createSavedStore<ServerDues>({
  name: 'server-dues',
  version: 1,
  initial: { sessionsToEnd: [], toldLanguage: null },
});
