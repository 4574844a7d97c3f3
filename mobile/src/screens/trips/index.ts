import type { TripSuggestion } from '../../hooks/useNewTrip';
import { lazyScreen } from '../../navigation/lazyScreen';
import type { ScreenTable } from '../../navigation/screenTable';
import TripsScreen from './TripsScreen';

export type TripsParams = {
  Trips: undefined;
  /** Without an id it starts a new trip, through the comma-separated `placeIds` if there are any. */
  TripEditor: ({ id?: string } & TripSuggestion) | undefined;
  StagePicker: { id: string };
  StopServices: { id: string; stageId: string };
  TripRental: { id: string; stageId: string };
};

export const tripsScreens: ScreenTable<TripsParams> = {
  Trips: { path: 'trips', access: 'public', component: TripsScreen },
  TripEditor: { path: 'trip/:id?', access: 'user', component: lazyScreen(() => import('./TripEditorScreen')) },
  StagePicker: {
    path: 'trip/:id/add-stop',
    access: 'user',
    component: lazyScreen(() => import('./StagePickerScreen')),
  },
  StopServices: {
    path: 'trip/:id/services/:stageId',
    access: 'user',
    component: lazyScreen(() => import('./StopServicesScreen')),
  },
  TripRental: {
    path: 'trip/:id/rental/:stageId',
    access: 'user',
    component: lazyScreen(() => import('./TripRentalScreen')),
  },
};
