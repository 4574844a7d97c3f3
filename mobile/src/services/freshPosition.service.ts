import { lastFix, useLocationPermission, type Fix } from '../store/location.store';
import { askForLocation } from './location.service';

const FRESH_MS = 30_000;
const PATIENCE_MS = 20_000;

/** Where the device is now, asking for permission if need be. The stored fix may be from another day's outing. */
export async function freshPosition(): Promise<Fix | 'denied' | 'no_fix'> {
  await askForLocation();
  if (useLocationPermission.getState() !== 'granted') return 'denied';
  return new Promise((resolve) => {
    const timer = setTimeout(() => settle('no_fix'), PATIENCE_MS);
    const stop = lastFix.subscribe(offer);
    function settle(outcome: Fix | 'no_fix'): void {
      clearTimeout(timer);
      stop();
      resolve(outcome);
    }
    function offer(fix: Fix | null): void {
      if (fix && Date.now() - fix.at <= FRESH_MS) settle(fix);
    }
    offer(lastFix.get());
  });
}
