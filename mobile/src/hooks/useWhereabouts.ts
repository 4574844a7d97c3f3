import { BUNDLED_LANDMARKS, qualityOf, surroundingsOf, type Whereabouts } from '@delta/shared/rules/position';
import { useEffect, useMemo, useState } from 'react';
import { checkLocation, followPosition } from '../services/location.service';
import { useCatalog } from '../store/catalog.store';
import { useWaterways } from '../store/chart.store';
import { useLocationPermission, type Fix } from '../store/location.store';
import { useNow } from './useNow';
import { usePosition } from './usePosition';

/** Follows the GPS while mounted. Until it answers, this is the last stored position; without permission, null. */
export function useWhereabouts(): Whereabouts | null {
  const isGranted = useLocationPermission() === 'granted';
  const stored = usePosition();
  const [live, setLive] = useState<Fix | null>(null);
  const now = useNow(1000);
  const waterways = useWaterways();
  const catalog = useCatalog();

  useEffect(() => void checkLocation(), []);
  useEffect(() => (isGranted ? followPosition(setLive) : undefined), [isGranted]);

  const landmarks = useMemo(
    () => (catalog.version ? catalog.businesses.select({ section: 'places' }, 0) : BUNDLED_LANDMARKS),
    [catalog],
  );
  const fix = isGranted ? (live ?? stored) : null;
  const surroundings = useMemo(() => fix && surroundingsOf(fix, waterways, landmarks), [fix, waterways, landmarks]);
  return fix && surroundings && { ...fix, ...surroundings, ...qualityOf(fix, now) };
}
