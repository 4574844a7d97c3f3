// Asks the browser directly: expo-location's web version accepts a position of any age, and loses track of
// a watch whenever the browser's id for it differs from its own.
import type { OnPosition } from './gps';

const RECENT_MS = 30_000;
const RENEW_MS = 20_000;

export function readGps(onPosition: OnPosition): void {
  navigator.geolocation.getCurrentPosition(onPosition, () => {}, { maximumAge: RECENT_MS });
}

export function watchGps(onPosition: OnPosition): () => void {
  const options = { enableHighAccuracy: true, maximumAge: 0 };
  const watch = navigator.geolocation.watchPosition(onPosition, () => {}, options);
  // A watch is silent while the device lies still, which would make a true position look old.
  const renewal = setInterval(
    () => navigator.geolocation.getCurrentPosition(onPosition, () => {}, { ...options, timeout: RENEW_MS }),
    RENEW_MS,
  );
  return () => {
    navigator.geolocation.clearWatch(watch);
    clearInterval(renewal);
  };
}
