import { lazyScreen } from '../../navigation/lazyScreen';
import type { ScreenTable } from '../../navigation/screenTable';
import EmergencyScreen from './EmergencyScreen';

export type EmergencyParams = {
  Emergency: undefined;
  EmergencyContacts: undefined;
};

export const emergencyScreens: ScreenTable<EmergencyParams> = {
  // Never lazy: it must open with no download.
  Emergency: { path: 'emergency', access: 'public', component: EmergencyScreen, waitsForNothing: true },
  EmergencyContacts: {
    path: 'moderation/emergency-contacts',
    access: 'moderator',
    component: lazyScreen(() => import('./EmergencyContactsScreen')),
  },
};
