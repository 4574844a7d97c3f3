import type { fleetRoutes } from '@delta/shared/routes/fleet.routes';
import { addFleetItem, deleteFleetItem, editFleetItem } from '../services/fleet.service';
import type { Handlers } from './handlers';

export const fleetHandlers: Handlers<typeof fleetRoutes> = {
  addFleetItem: ({ user, params, body, requestKey }) => addFleetItem(user, params.id, body, requestKey),
  updateFleetItem: ({ user, params, body }) => editFleetItem(user, params.id, body),
  deleteFleetItem: ({ user, params }) => deleteFleetItem(user, params.id),
};
