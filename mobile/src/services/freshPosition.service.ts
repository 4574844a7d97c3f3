import { qualityOf } from '@delta/shared/rules/position';
import { lastFix, useLocationPermission, type Fix } from '../store/location.store';
import { askForLocation, followPosition } from './location.service';

const FRESH_MS = 30_000;
const PATIENCE_MS = 20_000;
/** A phone answers first from a cell tower, which may be kilometres off, and from its GPS some seconds later. */
const ROUGH_PATIENCE_MS = 5000;

/** Where the device is now, asking for permission if need be. The stored fix may be from another day's outing. */
export async function freshPosition(): Promise<Fix | 'denied' | 'no_fix'> {
  await askForLocation();
  if (useLocationPermission.getState() !== 'granted') return 'denied';
  return new Promise((resolve) => {
    let latest: Fix | undefined;
    let timer = setTimeout(settle, PATIENCE_MS);
    const stops = [lastFix.subscribe(offer), followPosition(offer)];
    function settle(): void {
      clearTimeout(timer);
      for (const stop of stops.splice(0)) stop();
      resolve(latest ?? 'no_fix');
    }
    function offer(fix: Fix | null): void {
      if (!fix) return;
      const { ageMs, isRough } = qualityOf(fix, Date.now());
      if (ageMs > FRESH_MS) return;
      if (!latest) {
        clearTimeout(timer);
        timer = setTimeout(settle, ROUGH_PATIENCE_MS);
      }
      latest = fix;
      if (!isRough) settle();
    }
    offer(lastFix.get());
  });
}
