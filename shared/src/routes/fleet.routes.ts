import { idParams, noContent } from '../schemas/common';
import { patchOf } from '../schemas/fields';
import { fleetItemInputSchema, fleetItemSchema } from '../schemas/fleet';
import type { RouteTable } from './route';

export const fleetRoutes = {
  addFleetItem: {
    method: 'POST',
    path: '/businesses/:id/fleet',
    access: 'user',
    summary: "Adds a boat to the caller's rental company.",
    params: idParams,
    body: fleetItemInputSchema,
    creates: true,
    response: fleetItemSchema,
  },
  updateFleetItem: {
    method: 'PATCH',
    path: '/fleet/:id',
    access: 'user',
    summary: "Edits a boat of the caller's fleet.",
    params: idParams,
    body: patchOf(fleetItemInputSchema.shape),
    response: fleetItemSchema,
  },
  deleteFleetItem: {
    method: 'DELETE',
    path: '/fleet/:id',
    access: 'user',
    summary: "Removes a boat from the caller's fleet.",
    params: idParams,
    response: noContent,
  },
} as const satisfies RouteTable;
