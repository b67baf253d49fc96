import type { addressForm, InputOf, SiteAddress, UserProfile } from '@tajhiz/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { z } from 'zod';
import { useSession, useUserId } from '@/stores/session';
import { cache } from './cache';
import { api } from './client';
import { keys } from './keys';

/** Its data is undefined for a guest. */
export function useProfile(): UseQueryResult<UserProfile> {
  const user = useUserId();
  return useQuery({
    queryKey: keys.profile(user),
    queryFn: ({ signal }) => api.readProfile({ signal }),
    enabled: user !== null,
  });
}

export function cachedProfile(): UserProfile | undefined {
  return cache.getQueryData(keys.profile(useSession.getState().userId));
}

/** Whether the account awaits deletion. */
export function isLeaving(): boolean {
  return Boolean(cachedProfile()?.eraseAt);
}

export function useLeaving(): boolean {
  return Boolean(useProfile().data?.eraseAt);
}

/** Takes the profile that a write answered with. A read that began before it would undo it. */
export function takeProfile(profile: UserProfile): void {
  const queryKey = keys.profile(profile.id);
  void cache.cancelQueries({ queryKey });
  cache.setQueryData(queryKey, profile);
}

export async function saveProfile(body: InputOf<'saveProfile'>['body']): Promise<void> {
  takeProfile(await api.saveProfile({ body }));
}

/** The default address comes first. Its data is undefined for a guest. */
export function useAddresses(): UseQueryResult<SiteAddress[]> {
  const user = useUserId();
  const leaving = useLeaving();
  return useQuery({
    queryKey: keys.addresses(user),
    queryFn: async ({ signal }) => (await api.listAddresses({ signal })).items,
    enabled: user !== null && !leaving,
  });
}

function withAddress(sites: SiteAddress[], saved: SiteAddress): SiteAddress[] {
  const known = sites.some(({ id }) => id === saved.id) ? sites : [...sites, saved];
  return known
    .map((site) =>
      site.id === saved.id ? saved : { ...site, isDefault: site.isDefault && !saved.isDefault },
    )
    .sort((a, b) => Number(b.isDefault) - Number(a.isDefault));
}

/** Adds an address, or replaces the one with this id. */
export async function saveAddress(body: z.output<typeof addressForm>, id?: string): Promise<void> {
  const saved = await (id ? api.saveAddress({ params: { id }, body }) : api.addAddress({ body }));
  const queryKey = keys.addresses(saved.userId);
  cache.setQueryData<SiteAddress[]>(queryKey, (sites = []) => withAddress(sites, saved));
  void cache.invalidateQueries({ queryKey });
  if (!cachedProfile()?.isComplete) {
    void cache.invalidateQueries({ queryKey: keys.profile(saved.userId) });
  }
}

export async function removeAddress({ id, userId }: SiteAddress): Promise<void> {
  const { items } = await api.removeAddress({ params: { id } });
  cache.setQueryData(keys.addresses(userId), items);
}
