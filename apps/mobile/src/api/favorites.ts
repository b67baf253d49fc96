/** A heart changes at once. The server hears of each change in turn, and a refusal takes it back. */
import type { ProductSummary, SavedFavorite, TradeListing } from '@tajhiz/contract';
import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { useSession, useUserId } from '@/stores/session';
import { isLeaving } from './account';
import { cache } from './cache';
import { api } from './client';
import { keys } from './keys';

export type FavoriteTarget = { product: ProductSummary } | { listing: TradeListing };

function favoritesOf(user: string | null): Omit<UseQueryOptions<SavedFavorite[]>, 'select'> {
  return {
    queryKey: keys.favorites(user),
    queryFn: async ({ signal }) => (await api.listFavorites({ signal })).items,
    enabled: () => user !== null && !isLeaving(),
  };
}

export function useFavorites(): UseQueryResult<SavedFavorite[]> {
  return useQuery(favoritesOf(useUserId()));
}

/** Renders again only when this one changes, and not for each heart in a list. */
export function useFavoriteOf(targetId: string): SavedFavorite | undefined {
  const select = (all: SavedFavorite[]): SavedFavorite | undefined =>
    all.find((favorite) => favorite.targetId === targetId);
  return useQuery({ ...favoritesOf(useUserId()), select }).data;
}

/** What stands in the list until the server's own row arrives. */
export function draftFavorite(target: FavoriteTarget): SavedFavorite {
  const isProduct = 'product' in target;
  const { id } = isProduct ? target.product : target.listing;
  return {
    id,
    targetType: isProduct ? 'product' : 'listing',
    targetId: id,
    createdAt: new Date().toISOString(),
    available: true,
    product: null,
    listing: null,
    ...target,
  };
}

function show(user: string | null, favorite: SavedFavorite, saved: boolean): void {
  const queryKey = keys.favorites(user);
  void cache.cancelQueries({ queryKey });
  cache.setQueryData<SavedFavorite[]>(queryKey, (all = []) =>
    [...(saved ? [favorite] : []), ...all.filter(({ targetId }) => targetId !== favorite.targetId)]
      // A draft's time is the phone's, so only a restored favorite is sorted into place.
      .sort((a, b) => (isDraft(favorite) ? 0 : b.createdAt.localeCompare(a.createdAt))),
  );
}

const isDraft = ({ id, targetId }: SavedFavorite): boolean => id === targetId;

let lastChange: Promise<unknown> = Promise.resolve();

export function setFavorite(favorite: SavedFavorite, saved: boolean): Promise<void> {
  const user = useSession.getState().userId;
  const sameUser = (): boolean => useSession.getState().userId === user;
  const { targetType, targetId } = favorite;
  const createdAt = isDraft(favorite) ? undefined : favorite.createdAt;

  async function send(): Promise<void> {
    if (!sameUser()) return;
    try {
      if (saved) await api.addFavorite({ body: { targetType, targetId, createdAt } });
      else await api.removeFavorite({ params: { targetType, targetId } });
    } catch (error) {
      if (!sameUser()) return;
      show(user, favorite, !saved);
      throw error;
    }
  }

  show(user, favorite, saved);
  const change = lastChange.then(send);
  const settled: Promise<unknown> = change
    .catch(() => {})
    .then(() => {
      if (lastChange === settled) void cache.invalidateQueries({ queryKey: keys.favorites(user) });
    });
  lastChange = settled;
  return change;
}
