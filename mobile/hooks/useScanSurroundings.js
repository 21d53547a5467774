import { useEffect, useRef } from 'react';
import { usePhone } from '../contexts/PhoneContext.js';
import { giveUpRetry } from '../scanning/saveReads.js';
import { watchService } from '../sync/triggers.js';

/**
 * What runs while Scan is open: fresh lists, the location watch and a screen that stays awake.
 * Returns a function that gives the present place at once, or null.
 */
export function useScanSurroundings(serviceId, inFront) {
  const phone = usePhone();
  const { device } = phone;
  const placeRef = useRef(null);

  useEffect(() => {
    const stopWatching = watchService(phone, serviceId);
    return () => {
      stopWatching();
      if (phone.awaitingRetry.size > 0) giveUpRetry(phone);
    };
  }, [phone, serviceId]);

  useEffect(
    () =>
      device.location.watch((place) => {
        placeRef.current = place;
      }),
    [device],
  );

  useEffect(() => (inFront ? device.stayAwake() : undefined), [device, inFront]);

  return () => placeRef.current;
}
