import { useEffect, useState } from 'react';

/** The time, refreshed at an interval, for what depends on it: open or closed, the age of a position. */
export function useNow(everyMs = 60_000): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return now;
}
