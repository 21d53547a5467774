import { useEffect, useEffectEvent, useState } from 'react';
import { strings } from '../locales/index.js';

/** How long one press waits for a code, which leaves time for a still. */
const PRESS_MS = 3_000;

/** Triggering mode's press: the camera may read one code while it is `busy`. */
export function useTriggerPress(results) {
  const [busy, setBusy] = useState(false);
  const giveUp = useEffectEvent(() => {
    setBusy(false);
    results.report(strings.scan.problems.noCode);
  });

  useEffect(() => {
    if (!busy) return undefined;
    const timer = setTimeout(() => giveUp(), PRESS_MS);
    return () => clearTimeout(timer);
  }, [busy]);

  return { busy, start: () => setBusy(true), end: () => setBusy(false) };
}
