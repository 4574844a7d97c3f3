import * as Location from 'expo-location';
import { freshPosition } from '../src/services/freshPosition.service';
import { checkLocation } from '../src/services/location.service';
import { lastFix } from '../src/store/location.store';

const TOWER = { latitude: -34.42, longitude: -58.58, accuracy: 1800 };
const GPS = { latitude: -34.3989, longitude: -58.573, accuracy: 6 };
const watch = { remove: jest.fn() };

async function report(coords) {
  await jest.advanceTimersByTimeAsync(1000);
  const [, listener] = Location.watchPositionAsync.mock.lastCall;
  listener({ coords, timestamp: Date.now() });
}

beforeEach(async () => {
  await lastFix.update(() => null);
  jest.clearAllMocks();
  jest.useFakeTimers();
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'granted' });
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ status: 'granted' });
  Location.watchPositionAsync.mockResolvedValue(watch);
});
afterEach(() => jest.useRealTimers());

test('a position is asked of the GPS, which Android leaves off at the default accuracy', async () => {
  await checkLocation();

  expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith(
    expect.objectContaining({ accuracy: Location.Accuracy.High }),
  );
});

test.each([
  ["waits past a cell tower's guess for the GPS", [TOWER, GPS], expect.objectContaining({ accuracyM: 6 })],
  ['makes do with the guess when nothing better comes', [TOWER], expect.objectContaining({ accuracyM: 1800 })],
  ['gives up when nothing comes', [], 'no_fix'],
])('"my position" %s, and switches the GPS off', async (_, answers, expected) => {
  const found = freshPosition();
  for (const coords of answers) await report(coords);
  await jest.advanceTimersByTimeAsync(20_000);

  expect(await found).toEqual(expected);
  expect(watch.remove).toHaveBeenCalledTimes(1);
});
