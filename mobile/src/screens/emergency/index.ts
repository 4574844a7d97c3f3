import EmergencyScreen from './EmergencyScreen';
import type { ScreenTable } from '../../navigation/screenTable';

export type EmergencyParams = {
  Emergency: undefined;
  EmergencyContacts: undefined;
};

export const emergencyScreens: ScreenTable<EmergencyParams> = {
  Emergency: { path: 'emergency', access: 'public', component: EmergencyScreen, waitsForNothing: true },
};
