import * as Location from 'expo-location';

export type OnPosition = (position: Location.LocationObject) => void;

/** The system's last position, then a new one. Either may never come. */
export function readGps(onPosition: OnPosition): void {
  Location.getLastKnownPositionAsync().then(
    (position) => position && onPosition(position),
    () => {},
  );
  const options = {
    // Below this Android asks only Wi-Fi and cell towers, and the islands have few of either.
    accuracy: Location.Accuracy.High,
    // Android's dialog about location settings would reappear each time that the app comes to the front.
    mayShowUserSettingsDialog: false,
  };
  Location.getCurrentPositionAsync(options).then(onPosition, () => {});
}

/** Returns a function that stops it. It shows no dialog, which would cover the call buttons. */
export function watchGps(onPosition: OnPosition): () => void {
  const options = {
    accuracy: Location.Accuracy.Highest,
    timeInterval: 2000,
    distanceInterval: 0,
    mayShowUserSettingsDialog: false,
  };
  const watching = Location.watchPositionAsync(options, onPosition).catch(() => undefined);
  return () => void watching.then((watch) => watch?.remove());
}
