import { BusinessIndex } from '@delta/shared/catalog/BusinessIndex';
import { businessSchema, type CatalogUpdate } from '@delta/shared/schemas/business';
import * as z from 'zod';
import { create } from 'zustand';
import { bulkRows, deviceKey } from './rows';

/** The phone's copy of every approved business. The index changes in place; each change makes a new `Catalog`. */
export interface Catalog {
  businesses: BusinessIndex;
  /** Null until a catalogue has been downloaded once. */
  version: string | null;
  loaded: boolean;
  /** True while the device has no room for it, so that it lasts only until the app closes. */
  unsaved?: boolean;
}

const KEY = deviceKey('catalog');
const storedSchema = z.object({ version: z.string(), businesses: z.array(businessSchema) });

export const useCatalog = create<Catalog>(() => ({ businesses: new BusinessIndex(), version: null, loaded: false }));

export const catalogLoaded: Promise<void> = bulkRows.read(KEY, storedSchema).then((stored) => {
  useCatalog.setState({
    businesses: new BusinessIndex(stored?.businesses),
    version: stored?.version ?? null,
    loaded: true,
  });
});

export async function applyCatalogUpdate({
  version,
  full,
  businesses: changed,
  removed,
}: CatalogUpdate): Promise<void> {
  const current = useCatalog.getState();
  if (!full && version === current.version && !changed.length && !removed.length && !current.unsaved) return;
  const businesses = full ? new BusinessIndex() : current.businesses;
  for (const business of changed) businesses.set(business);
  for (const id of removed) businesses.delete(id);
  useCatalog.setState({ businesses, version });
  // With storage full, the earlier copy stays with its own version and is brought up to date at the next start.
  const unsaved = await bulkRows.write(KEY, { version, businesses: businesses.all() }).then(
    () => false,
    () => true,
  );
  if (unsaved !== (useCatalog.getState().unsaved ?? false)) useCatalog.setState({ unsaved });
}
