import { useEffect, useState } from 'react';

const UPDATE_INTERVAL_MS = 10_000;

/** The current time, updated often enough for text that counts minutes. */
export function useNow(): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), UPDATE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
}
