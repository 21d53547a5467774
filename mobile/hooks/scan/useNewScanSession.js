import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { Dimensions } from 'react-native';
import { usePhone } from '../../contexts/PhoneContext.js';
import { useShareScanSession } from '../../contexts/ScanSessionContext.js';
import { setInFront } from '../../scanning/session/controls.js';
import { setService } from '../../scanning/session/inputs.js';
import { createScanSession, startScanSession } from '../../scanning/session/scanSession.js';

/** A scan session that runs for as long as this screen is open. `screen` is its ScanScreenActions. */
export function useNewScanSession(service, screen) {
  const phone = usePhone();
  const inFront = useIsFocused();
  const share = useShareScanSession();
  const [session] = useState(() =>
    createScanSession(phone, { service, screen, view: Dimensions.get('window') }),
  );

  useEffect(() => startScanSession(session), [session]);
  useEffect(() => setService(session, service), [session, service]);
  useEffect(() => setInFront(session, inFront), [session, inFront]);

  useEffect(() => {
    share(session);
    return () => share((shared) => (shared === session ? null : shared));
  }, [share, session]);
  // A link can open a second Scan over the first. The one last in front is shared.
  useEffect(() => {
    if (inFront) share(session);
  }, [share, session, inFront]);

  return session;
}
