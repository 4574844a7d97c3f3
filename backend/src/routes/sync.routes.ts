import type { syncRoutes } from '@delta/shared/routes/sync.routes';
import { boatsOf, writeBoat } from '../services/boat.service';
import { tripsOf, writeTrip } from '../services/trip.service';
import type { Handlers } from './handlers';

export const syncHandlers: Handlers<typeof syncRoutes> = {
  listTrips: ({ user, query }) => tripsOf(user.id, query),
  putTrip: ({ user, params, body: { editedAt, editId, ...content } }) =>
    writeTrip({ ownerId: user.id, id: params.id, editedAt, editId, content }),
  deleteTrip: ({ user, params, query }) => writeTrip({ ownerId: user.id, id: params.id, ...query, content: null }),
  listBoats: ({ user, query }) => boatsOf(user.id, query),
  putBoat: ({ user, params, body: { editedAt, editId, ...content } }) =>
    writeBoat({ ownerId: user.id, id: params.id, editedAt, editId, content }),
  deleteBoat: ({ user, params, query }) => writeBoat({ ownerId: user.id, id: params.id, ...query, content: null }),
};
