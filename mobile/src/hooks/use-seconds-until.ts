import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 250;

function getSecondsUntil(timestamp: number): number {
  return Math.max(0, Math.ceil((timestamp - Date.now()) / 1000));
}

/** Counts down from the clock, so it stays correct while the app is in the background. */
export function useSecondsUntil(timestamp: number): number {
  const [secondCount, setSecondCount] = useState(() => getSecondsUntil(timestamp));
  useEffect(() => {
    const timer = setInterval(() => setSecondCount(getSecondsUntil(timestamp)), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [timestamp]);
  return secondCount;
}
