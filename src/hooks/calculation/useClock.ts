import { useEffect, useState } from 'react';

/** Returns `Date.now()` as of the last interval, or `null` until the first one has passed. */
export function useClock(intervalMs: number): number | null {
  const [nowMs, setNowMs] = useState<number | null>(null);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return nowMs;
}
