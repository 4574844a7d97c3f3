import { lastFix, useLocationPermission, type Fix } from '../store/location.store';

/** The last known position, or null unless location is granted. */
export function usePosition(): Fix | null {
  const fix = lastFix.useValue();
  return useLocationPermission() === 'granted' ? fix : null;
}
