import type { EmergencyContact } from '@delta/shared/schemas/emergency';
import { defineModel, type Stored } from './defineModel';

/** `turn` is raised by every change to the list, so that two changes at once collide. */
export type EmergencyContactRecord = Stored<EmergencyContact> & { turn?: number };

export const EmergencyContactModel = defineModel<EmergencyContactRecord>('emergencyContacts');
