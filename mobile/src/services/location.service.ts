import * as Linking from 'expo-linking';
import * as Location from 'expo-location';
import { Platform } from 'react-native';
import { lastFix, useLocationPermission, type Fix } from '../store/location.store';
import { readGps, watchGps } from './gps';

/** Lists sorted by distance follow the stored position, so a moving one is stored only this often. */
const STORE_EVERY_MS = 20_000;

/** Learns the permission without asking, and takes a position if it is granted. */
export async function checkLocation(): Promise<void> {
  await applyPermission(Location.getForegroundPermissionsAsync);
}

export async function askForLocation(): Promise<void> {
  await applyPermission(Location.requestForegroundPermissionsAsync);
}

/** Asks again, or opens the phone's settings when the system will no longer show the question. */
export async function insistOnLocation(): Promise<void> {
  const wasDenied = useLocationPermission.getState() === 'denied';
  const answer = await applyPermission(Location.requestForegroundPermissionsAsync);
  const isBlocked = answer?.status === 'denied' && answer.canAskAgain === false;
  if (wasDenied && isBlocked && Platform.OS !== 'web') await Linking.openSettings().catch(() => {});
}

/** Follows the GPS at its best accuracy, given the permission. Returns a function that stops it. */
export function followPosition(onFix: (fix: Fix) => void): () => void {
  let latest: Fix | undefined;
  let storedAt = 0;
  const stop = watchGps((position) => {
    onFix((latest = toFix(position)));
    if (Math.abs(latest.at - storedAt) < STORE_EVERY_MS) return;
    storedAt = latest.at;
    storeFix(latest);
  });
  return () => {
    stop();
    if (latest) storeFix(latest);
  };
}

async function applyPermission(
  read: () => Promise<Location.LocationPermissionResponse>,
): Promise<Location.LocationPermissionResponse | undefined> {
  const permission = await read().catch(() => undefined);
  const status: string | undefined = permission?.status;
  useLocationPermission.setState(status === 'granted' || status === 'denied' ? status : 'unasked', true);
  if (status === 'granted') readGps((position) => storeFix(toFix(position)));
  return permission;
}

function toFix({ coords, timestamp }: Location.LocationObject): Fix {
  return { lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy, at: timestamp };
}

/** Answers come in any order, and the newest stays. One dated in the future is from a clock since corrected. */
function storeFix(fix: Fix): void {
  void lastFix.update((stored) => (stored && stored.at > fix.at && stored.at <= Date.now() ? stored : fix));
}
