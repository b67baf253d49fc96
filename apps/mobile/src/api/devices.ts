import type { SignedInDevice } from '@tajhiz/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useSession, useUserId } from '@/stores/session';
import { cache } from './cache';
import { api } from './client';
import { keys } from './keys';

export function useDevices(): UseQueryResult<SignedInDevice[]> {
  const user = useUserId();
  return useQuery({
    queryKey: keys.devices(user),
    queryFn: async ({ signal }) => (await api.listDevices({ signal })).items,
    enabled: user !== null,
    staleTime: 0,
  });
}

export function refreshDevices(): Promise<void> {
  return cache.invalidateQueries({ queryKey: keys.devices(useSession.getState().userId) });
}

/** Signs out one device, or with no id every device but this one. */
export async function signOutElsewhere(id?: string): Promise<void> {
  try {
    await (id ? api.signOutDevice({ params: { id } }) : api.signOutOtherDevices());
  } finally {
    await refreshDevices();
  }
}
