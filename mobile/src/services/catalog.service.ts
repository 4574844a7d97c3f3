import { applyCatalogUpdate, catalogLoaded, useCatalog } from '../store/catalog.store';
import { api } from './api';
import { coalesce } from './coalesce';

/** Never rejects: without an answer, the stored catalogue stands. */
export const refreshCatalog = coalesce(async () => {
  await catalogLoaded;
  const since = useCatalog.getState().version ?? undefined;
  await api.getCatalog({ query: { since } }).then(applyCatalogUpdate, () => {});
});
