import { createCaller, routeTable, type Caller, type RouteName } from '@tajhiz/contract';
import { SERVER_URL } from '@/lib/serverAddress';
import { closeSession, useSession } from '@/stores/session';

type AnyCall = (input?: { signal?: AbortSignal }) => Promise<unknown>;

const caller = createCaller({
  baseUrl: SERVER_URL,
  getToken: () => useSession.getState().token,
  onSessionGone: (token) => {
    if (token === useSession.getState().token) void closeSession({ lapsed: true });
  },
});

/** Aborts the call when its session ends, so that no answer reaches the next user of the phone. */
function tiedToSession(call: AnyCall): AnyCall {
  return (input) => {
    const controller = new AbortController();
    const abort = (): void => controller.abort();
    if (input?.signal?.aborted) abort();
    input?.signal?.addEventListener('abort', abort);
    const stopWatching = useSession.subscribe(abort);
    return call({ ...input, signal: controller.signal }).finally(stopWatching);
  };
}

/** A deletion request ends its own session, and its answer must still arrive. */
function outlivesSession(name: RouteName): boolean {
  return routeTable[name].access === 'public' || name === 'requestDeletion';
}

export const api = Object.fromEntries(
  Object.entries(caller).map(([name, call]) => [
    name,
    outlivesSession(name as RouteName) ? call : tiedToSession(call as AnyCall),
  ]),
) as Caller;
