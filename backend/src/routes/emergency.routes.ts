import type { emergencyRoutes } from '@delta/shared/routes/emergency.routes';
import {
  deleteEmergencyContact,
  emergencyContacts,
  orderEmergencyContacts,
  saveEmergencyContact,
} from '../services/emergency.service';
import type { Handlers } from './handlers';

export const emergencyHandlers: Handlers<typeof emergencyRoutes> = {
  listEmergencyContacts: ({ user, query }) => emergencyContacts(user, query),
  putEmergencyContact: ({ user, params, body }) => saveEmergencyContact(user.id, params.id, body),
  deleteEmergencyContact: ({ user, params }) => deleteEmergencyContact(user.id, params.id),
  orderEmergencyContacts: ({ user, body }) => orderEmergencyContacts(user.id, body.ids),
};
