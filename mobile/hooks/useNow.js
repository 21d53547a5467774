import { useEffect, useReducer } from 'react';
import { useDevice } from '../contexts/PhoneContext.js';

/** The phone's time in milliseconds. The component renders again at this interval. */
export function useNow(intervalMs) {
  const [, tick] = useReducer((count) => count + 1, 0);
  useEffect(() => {
    const ticks = setInterval(tick, intervalMs);
    return () => clearInterval(ticks);
  }, [intervalMs]);
  return useDevice().now();
}
