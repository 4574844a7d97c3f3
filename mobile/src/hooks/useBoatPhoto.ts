import type { BoatInput } from '@delta/shared/schemas/boat';
import { formPhotos, type FormPhoto } from '../services/photos.service';
import { waitingBoatPhotos } from '../store/boatPhotos.store';
import type { Kept } from './useSynced';

/** The boat's photo, even while it waits to be uploaded. */
export function useBoatPhoto(boat: Kept<BoatInput> | undefined): FormPhoto | undefined {
  const waiting = waitingBoatPhotos.useValue((photos) => boat && photos[boat.id]);
  return waiting ?? formPhotos([boat?.content.photoUrl])[0];
}
