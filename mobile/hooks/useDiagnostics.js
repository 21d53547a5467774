import { sendDiagnostic } from '@scanstead/client/account/sendDiagnostic.js';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { usePhone } from '../contexts/PhoneContext.js';

function report({ api, device }, error) {
  return sendDiagnostic(api, { platform: Platform.OS, appVersion: device.appVersion }, error);
}

export function useReportUncaughtErrors() {
  const phone = usePhone();
  useEffect(() => phone.device.watchErrors((error) => report(phone, error)), [phone]);
}

export function useReportError(error) {
  const phone = usePhone();
  useEffect(() => {
    report(phone, error);
  }, [phone, error]);
}
