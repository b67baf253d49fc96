import { createCaller } from '@tajhiz/contract';
import { SERVER_URL } from '@/lib/serverAddress';
import { closeSession, useSession } from '@/stores/session';

export const api = createCaller({
  baseUrl: SERVER_URL,
  getToken: () => useSession.getState().token,
  onSessionGone: (token) => {
    if (token === useSession.getState().token) void closeSession();
  },
});
