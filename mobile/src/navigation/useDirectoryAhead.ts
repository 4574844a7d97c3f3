import { useEffect, useState } from 'react';
import { useCatalog } from '../store/catalog.store';

const SETTLING_MS = 1000;

/** Whether to draw the Directory out of sight, so that opening it only uncovers it: once its catalogue is at hand. */
export function useDirectoryAhead(): boolean {
  const isStored = useCatalog((catalog) => catalog.version !== null);
  const [isTime, setTime] = useState(false);
  useEffect(() => {
    const timer = isStored ? setTimeout(() => setTime(true), SETTLING_MS) : undefined;
    return () => clearTimeout(timer);
  }, [isStored]);
  return isTime;
}
