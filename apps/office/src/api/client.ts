import { CallFailure, callerOf, type CallInput, type CallReply } from '@tajhiz/contract';
import { serverRoutes, type ServerRoutes } from '@tajhiz/contract/office';
import { MINUTE_MS } from '@tajhiz/rules';
import { QueryClient, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface Admission {
  token: string | null;
  email: string | null;
}

/** Kept for the tab only, so that a shared computer does not stay signed in. */
export const useAdmission = create(
  persist<Admission>(() => ({ token: null, email: null }), {
    name: 'office-admission',
    storage: createJSONStorage(() => sessionStorage),
  }),
);

export const answers = new QueryClient({
  // Nothing is kept once it is off the screen, so a form never starts from an old copy.
  defaultOptions: {
    queries: { retry: false, gcTime: 0, networkMode: 'always' },
    mutations: { networkMode: 'always' },
  },
});

export function leaveOffice(): void {
  useAdmission.setState({ token: null, email: null });
  answers.clear();
}

export const api = callerOf(serverRoutes, {
  baseUrl: '',
  timeoutMs: 2 * MINUTE_MS,
  getToken: () => useAdmission.getState().token,
  onSessionGone(token) {
    if (token === useAdmission.getState().token) leaveOffice();
  },
});

/** Ends a session that was opened for someone who is no administrator. */
export async function turnAway(token: string): Promise<never> {
  await callerOf(serverRoutes, { baseUrl: '', getToken: () => token }).signOut();
  throw new CallFailure(403, { code: 'forbidden', message: 'Not an administrator' });
}

export type CallName = keyof ServerRoutes;
export type Answer<Name extends CallName> = CallReply<ServerRoutes[Name]>;

/** Reads one route, or nothing while the input is null. */
export function useAnswer<Name extends CallName>(
  name: Name,
  input: CallInput<ServerRoutes[Name]> | null,
  { keepPrevious = false } = {},
): UseQueryResult<Answer<Name>> {
  const call = api[name] as (input: object) => Promise<Answer<Name>>;
  return useQuery<Answer<Name>>({
    queryKey: [name, input],
    queryFn: ({ signal }) => call({ ...input, signal }),
    enabled: input !== null,
    placeholderData: keepPrevious ? (previous) => previous : undefined,
  });
}
