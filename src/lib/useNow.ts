import { useEffect, useState } from 'react';

/** Returns the current time in milliseconds, refreshed every `intervalMs`. */
export function useNow(intervalMs = 60_000): number {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);

  return now;
}

/** Returns the whole seconds until `deadline`, a time in milliseconds, or 0 once it has passed. */
export function useCountdown(deadline: number): number {
  return Math.max(0, Math.floor((deadline - useNow(1000)) / 1000));
}
