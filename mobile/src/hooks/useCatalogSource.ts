import { refreshCatalog } from '../services/catalog.service';
import { RequestError } from '../services/RequestError';
import { useCatalog } from '../store/catalog.store';
import { useConnection } from '../store/connection.store';
import type { ListSource } from './useApi';

/** Items taken from the stored catalogue. Until one has been downloaded they are unknown, which is not "none". */
export function useCatalogSource<Item>(items: readonly Item[]): ListSource<Item> {
  const isStored = useCatalog((catalog) => catalog.version !== null);
  const isOutOfReach = useConnection((connection) => connection.offline && !isStored);
  return {
    items: isStored ? items : undefined,
    error: isOutOfReach ? new RequestError('offline') : undefined,
    refresh: refreshCatalog,
  };
}
