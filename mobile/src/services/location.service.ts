import * as Location from 'expo-location';
import { lastFix, useLocationPermission } from '../store/location.store';

/** Learns the permission without asking, and takes a position if it is granted. */
export async function checkLocation(): Promise<void> {
  await applyPermission(Location.getForegroundPermissionsAsync);
}

export async function askForLocation(): Promise<void> {
  await applyPermission(Location.requestForegroundPermissionsAsync);
}

async function applyPermission(read: () => Promise<Location.LocationPermissionResponse>): Promise<void> {
  const status = await read().then(
    (permission) => permission.status,
    () => 'undetermined',
  );
  useLocationPermission.setState(status === 'granted' ? 'granted' : status === 'denied' ? 'denied' : 'unasked', true);
  if (status === 'granted') Location.getCurrentPositionAsync().then(noteFix, () => {});
}

function noteFix({ coords, timestamp }: Location.LocationObject): void {
  void lastFix.update(() => ({
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    at: timestamp,
  }));
}
