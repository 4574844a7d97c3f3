import type { Business } from '@delta/shared/schemas/business';
import type { FavoriteIds, FavoriteTarget } from '@delta/shared/schemas/favorite';
import { useMemo } from 'react';
import { api } from '../services/api';
import { queryClient } from '../services/queryClient';
import { useCatalog } from '../store/catalog.store';
import { useUser } from '../store/session.store';
import { useApi } from './useApi';

const NONE: FavoriteIds = { business: [], listing: [] };
const IDS_KEY = ['myFavoriteIds', {}, 'one'];

function useFavoriteIds(): FavoriteIds {
  return useApi('myFavoriteIds', {}, { enabled: useUser() !== null }).data ?? NONE;
}

export function useIsFavorite({ targetType, targetId }: FavoriteTarget): boolean {
  return useFavoriteIds()[targetType].includes(targetId);
}

/** From the stored catalogue, so they show without signal. Last saved first. */
export function useFavoriteBusinesses(): Business[] {
  const ids = useFavoriteIds().business;
  const catalog = useCatalog();
  return useMemo(() => ids.flatMap((id) => catalog.businesses.get(id) ?? []), [ids, catalog]);
}

/** Shows at once, and is taken back if the server does not confirm it. */
export async function setFavorite(target: FavoriteTarget, isSaved: boolean): Promise<void> {
  await queryClient.cancelQueries({ queryKey: IDS_KEY });
  showFavorite(target, isSaved);
  try {
    await (isSaved ? api.addFavorite : api.removeFavorite)({ params: target });
  } catch (error) {
    showFavorite(target, !isSaved);
    throw error;
  }
}

function showFavorite({ targetType, targetId }: FavoriteTarget, isSaved: boolean): void {
  queryClient.setQueryData<FavoriteIds>(IDS_KEY, (ids = NONE) => {
    const others = ids[targetType].filter((id) => id !== targetId);
    return { ...ids, [targetType]: isSaved ? [targetId, ...others] : others };
  });
}
