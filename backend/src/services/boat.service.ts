import type { Boat, BoatInput } from '@delta/shared/schemas/boat';
import type { Page, PageQuery } from '@delta/shared/schemas/query';
import type { Deletion } from '@delta/shared/schemas/synced';
import { BoatModel } from '../models/synced.model';
import { deleteDocuments } from './document.service';
import { claimPhotos } from './photo.service';
import { SyncedCollection, type Edit } from './synced.service';

const boats = new SyncedCollection('boats', BoatModel);

export function boatsOf(ownerId: string, query: PageQuery): Promise<Page<Boat>> {
  return boats.page(ownerId, query);
}

export async function writeBoat(edit: Edit<BoatInput>): Promise<Boat | Deletion> {
  const urls = [edit.content?.photoUrl ?? null];
  const version = await boats.write({
    ...edit,
    beforeSave: (replaced) =>
      claimPhotos(edit.ownerId, { field: 'photoUrl', urls, held: [replaced?.photoUrl ?? null], use: 'private' }),
  });
  if ('deleted' in version) await deleteDocuments({ boatId: version.id });
  return version;
}
