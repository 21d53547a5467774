import { router, useFocusEffect } from 'expo-router';
import { useCallback, useEffect } from 'react';
import { useAssignedService, usePhone, usePreferences } from '../../contexts/PhoneContext.js';
import { lockKiosk, releaseKiosk } from '../../state/kiosk.js';
import { useAndroidBack } from '../useAndroidBack.js';

/** Whether this phone is locked as a kiosk. It stays so when its service is archived. */
export function useIsKiosk() {
  return usePreferences(({ kioskServiceId }) => kioskServiceId !== null);
}

/** The service that this phone is locked to, if there is one and it is still available. */
export function useKioskService() {
  return useAssignedService(usePreferences(({ kioskServiceId }) => kioskServiceId));
}

/** Follows what an admin changes elsewhere: a new PIN, or Kiosk turned off. */
export function useKioskUpdates() {
  const phone = usePhone();
  const service = useKioskService();
  // No PIN could open a lock that has lost its service before it had a copy of the PIN.
  const lacksPin = usePreferences((saved) => saved.kioskServiceId !== null && !saved.kioskPin);
  useEffect(() => {
    if (service?.kiosk) lockKiosk(phone, service);
    else if (service || lacksPin) releaseKiosk(phone);
  }, [phone, service, lacksPin]);
}

/** Locks the phone to this service if it is a kiosk. KioskGate does the rest. */
export function useKioskLock(service) {
  const phone = usePhone();
  useFocusEffect(
    useCallback(() => {
      if (service.kiosk) lockKiosk(phone, service);
    }, [phone, service]),
  );
  useAndroidBack(service.kiosk ? goHome : null);
}

/** In a kiosk, home is the PIN prompt. */
function goHome() {
  router.dismissTo('/');
}

export function returnToScan(serviceId) {
  router.dismissTo(`/scan/${serviceId}`);
}
