import { router, useFocusEffect, useIsFocused } from 'expo-router';
import { useCallback, useEffect, useReducer } from 'react';
import { useAccount, useDevice, usePhone, usePreferences } from '../contexts/PhoneContext.js';
import { useAndroidBack } from './useAndroidBack.js';

/** The service that this phone is locked to, if any. */
export function useKioskService() {
  const lockedId = usePreferences(({ kioskServiceId }) => kioskServiceId);
  return useAccount(({ services }) => services?.find(({ id, kiosk }) => kiosk && id === lockedId));
}

/** Forgets a lock whose service is gone or no kiosk any more, so that it cannot come back by itself. */
export function useKioskRelease() {
  const { preferences } = usePhone();
  const hasLock = usePreferences(({ kioskServiceId }) => kioskServiceId !== null);
  const hasLapsed = !useKioskService() && hasLock;
  useEffect(() => {
    if (hasLapsed) preferences.setState({ kioskServiceId: null });
  }, [preferences, hasLapsed]);
}

/** Locks the phone to this service if it is a kiosk, and says whether it is. KioskGate does the rest. */
export function useKiosk({ id, kiosk }) {
  const { preferences } = usePhone();
  useFocusEffect(
    useCallback(() => {
      if (kiosk) preferences.setState({ kioskServiceId: id });
    }, [preferences, id, kiosk]),
  );
  useAndroidBack(kiosk ? goHome : null);
  return kiosk;
}

/** In a kiosk, home is the PIN prompt. */
function goHome() {
  router.dismissTo('/');
}

export function returnToKiosk(serviceId) {
  router.dismissTo(`/scan/${serviceId}`);
}

/**
 * In a kiosk, keeps this screen awake and returns to Scan once whoever opened it has walked away.
 * Returns the function that says they are still there.
 */
export function useKioskIdle(patienceMs) {
  const device = useDevice();
  const serviceId = useKioskService()?.id;
  const inFront = useIsFocused();
  const [activity, noteActivity] = useReducer((count) => count + 1, 0);
  const isWatching = inFront && Boolean(serviceId);

  useEffect(() => (isWatching ? device.stayAwake() : undefined), [device, isWatching]);
  useEffect(() => {
    if (!isWatching) return undefined;
    const timer = setTimeout(() => returnToKiosk(serviceId), patienceMs);
    return () => clearTimeout(timer);
  }, [isWatching, serviceId, patienceMs, activity]);
  return noteActivity;
}
