import type { ScreenTable } from '../../navigation/screenTable';

export type TripsParams = {
  Trips: undefined;
  /** Without an id it starts a new trip, through the comma-separated `placeIds` if there are any. */
  TripEditor: { id?: string; placeIds?: string; name?: string; date?: string } | undefined;
};

export const tripsScreens: ScreenTable<TripsParams> = {};
