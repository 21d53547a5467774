import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useAccount, usePhone } from '../contexts/PhoneContext.js';
import { connectionChanged, keepInSync, syncNow } from '../sync/triggers.js';

/** Keeps the phone in sync for as long as the app is in front. The background task does the rest. */
export function useSyncTriggers() {
  const phone = usePhone();
  const token = useAccount((account) => account.token);

  useEffect(
    () => phone.device.network.subscribe((connected) => connectionChanged(phone, connected)),
    [phone],
  );

  useEffect(() => {
    let stop;
    function start() {
      // A phone that is signed out syncs too, to learn whether its organisation was deleted.
      syncNow(phone);
      if (token) stop = keepInSync(phone);
    }

    start();
    const changes = AppState.addEventListener('change', (state) => {
      // iOS is "inactive" under its own sheets, such as the one that reads tags.
      if (state === 'inactive') return;
      stop?.();
      if (state === 'active') start();
    });
    return () => {
      stop?.();
      changes.remove();
    };
  }, [phone, token]);
}
