import type { Page, PageQuery } from '@delta/shared/schemas/query';
import type { Deletion } from '@delta/shared/schemas/synced';
import type { Trip, TripInput } from '@delta/shared/schemas/trip';
import { BoatModel, TripModel } from '../models/synced.model';
import { SyncedCollection, type Edit } from './synced.service';

const trips = new SyncedCollection('trips', TripModel);

export async function tripsOf(ownerId: string, query: PageQuery): Promise<Page<Trip>> {
  const page = await trips.page(ownerId, query);
  return { ...page, items: await withoutDeletedBoats(ownerId, page.items) };
}

export async function writeTrip(edit: Edit<TripInput>): Promise<Trip | Deletion> {
  const version = await trips.write(edit);
  return 'deleted' in version ? version : ((await withoutDeletedBoats(edit.ownerId, [version]))[0] as Trip);
}

/** Done when reading, so that a boat's deletion and a trip's edit may arrive in either order. */
async function withoutDeletedBoats(ownerId: string, owned: Trip[]): Promise<Trip[]> {
  const boatIds = owned.flatMap((trip) => trip.boatId ?? []);
  if (!boatIds.length) return owned;
  const deleted = await BoatModel.distinct('_id', { _id: { $in: boatIds }, ownerId, deleted: true });
  return owned.map((trip) => (trip.boatId && deleted.includes(trip.boatId) ? { ...trip, boatId: null } : trip));
}
