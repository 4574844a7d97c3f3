import * as z from 'zod';
import { idSchema, noContent } from '../schemas/common';
import { emergencyContactInputSchema, emergencyContactSchema, MAX_EMERGENCY_CONTACTS } from '../schemas/emergency';
import { pageOf, pageQuerySchema, queryFlag } from '../schemas/query';
import type { RouteTable } from './route';

const contactParams = z.object({ id: idSchema });

export const emergencyRoutes = {
  listEmergencyContacts: {
    method: 'GET',
    path: '/emergency-contacts',
    access: 'public',
    summary: 'The active emergency contacts, coast guard first. `includeInactive` is for moderators.',
    query: pageQuerySchema.extend({ includeInactive: queryFlag.optional() }),
    response: pageOf(emergencyContactSchema),
  },
  putEmergencyContact: {
    method: 'PUT',
    path: '/emergency-contacts/:id',
    access: 'moderator',
    summary: 'Adds or replaces a contact. 409 if that would leave no active coast guard contact.',
    params: contactParams,
    body: emergencyContactInputSchema,
    response: emergencyContactSchema,
  },
  deleteEmergencyContact: {
    method: 'DELETE',
    path: '/emergency-contacts/:id',
    access: 'moderator',
    summary: 'Removes a contact. 409 for the last active coast guard contact.',
    params: contactParams,
    response: noContent,
  },
  orderEmergencyContacts: {
    method: 'POST',
    path: '/emergency-contacts/order',
    access: 'moderator',
    summary: 'Puts the contacts in the order of `ids`. Those left out follow, in the order they had.',
    body: z.object({ ids: z.array(idSchema).max(MAX_EMERGENCY_CONTACTS) }),
    response: noContent,
  },
} as const satisfies RouteTable;
