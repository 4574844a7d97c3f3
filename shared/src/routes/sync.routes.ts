import * as z from 'zod';
import { boatInputSchema, boatSchema } from '../schemas/boat';
import { pageOf, pageQuerySchema } from '../schemas/query';
import { deletionSchema, editStampSchema, syncedIdParams } from '../schemas/synced';
import { tripInputSchema, tripSchema } from '../schemas/trip';
import type { RouteTable } from './route';

const tripVersionSchema = z.union([deletionSchema, tripSchema]);
const boatVersionSchema = z.union([deletionSchema, boatSchema]);

export const syncRoutes = {
  listTrips: {
    method: 'GET',
    path: '/trips',
    access: 'user',
    summary: "The caller's trips.",
    query: pageQuerySchema,
    response: pageOf(tripSchema),
  },
  putTrip: {
    method: 'PUT',
    path: '/trips/:id',
    access: 'user',
    summary: 'Writes a whole trip and answers with the winning version: the one with the later `editedAt`.',
    params: syncedIdParams,
    body: tripInputSchema.extend(editStampSchema.shape),
    response: tripVersionSchema,
  },
  deleteTrip: {
    method: 'DELETE',
    path: '/trips/:id',
    access: 'user',
    summary: 'Deletes a trip unless it was edited later, and answers with the winning version.',
    params: syncedIdParams,
    query: editStampSchema.partial(),
    response: tripVersionSchema,
  },
  listBoats: {
    method: 'GET',
    path: '/boats',
    access: 'user',
    summary: "The caller's boats.",
    query: pageQuerySchema,
    response: pageOf(boatSchema),
  },
  putBoat: {
    method: 'PUT',
    path: '/boats/:id',
    access: 'user',
    summary: 'Writes a whole boat and answers with the winning version.',
    params: syncedIdParams,
    body: boatInputSchema.extend(editStampSchema.shape),
    response: boatVersionSchema,
  },
  deleteBoat: {
    method: 'DELETE',
    path: '/boats/:id',
    access: 'user',
    summary: 'Deletes a boat and its documents for good, unless it was edited later.',
    params: syncedIdParams,
    query: editStampSchema.partial(),
    response: boatVersionSchema,
  },
} as const satisfies RouteTable;
