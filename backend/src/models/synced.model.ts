import type { EditHistory } from '@delta/shared/rules/sync';
import type { BoatInput } from '@delta/shared/schemas/boat';
import type { TripInput } from '@delta/shared/schemas/trip';
import { defineModel } from './defineModel';

/** A trip or boat. A deleted one keeps its stamp and loses its content. */
export interface SyncedRecord<Content> extends EditHistory {
  _id: string;
  ownerId: string;
  createdAt: string;
  content: Content | null;
}

export const TripModel = defineModel<SyncedRecord<TripInput>>('trips', [{ ownerId: 1, deleted: 1, _id: -1 }]);
export const BoatModel = defineModel<SyncedRecord<BoatInput>>('boats', [{ ownerId: 1, deleted: 1, _id: -1 }]);
