import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useAccount, usePhone } from '../contexts/PhoneContext.js';
import { connectionChanged, SYNC_TICK_MS, syncIfDue, syncNow } from '../sync/triggers.js';

/** Keeps the phone in sync for as long as the app has views. The background task does the rest. */
export function useSyncTriggers() {
  const phone = usePhone();
  const token = useAccount((account) => account.token);

  useEffect(
    () => phone.device.network.subscribe((connected) => connectionChanged(phone, connected)),
    [phone],
  );

  useEffect(() => {
    if (!token) return undefined;
    syncNow(phone);
    const ticks = setInterval(() => syncIfDue(phone), SYNC_TICK_MS);
    const returns = AppState.addEventListener('change', (state) => {
      if (state === 'active') syncNow(phone);
    });
    return () => {
      clearInterval(ticks);
      returns.remove();
    };
  }, [phone, token]);
}
