import { useEffect } from 'react';
import { usePhone } from '../contexts/PhoneContext.js';
import { reportError } from '../state/reportError.js';

export function useReportUncaughtErrors() {
  const phone = usePhone();
  useEffect(() => phone.device.watchErrors((error) => reportError(phone, error)), [phone]);
}

export function useReportError(error) {
  const phone = usePhone();
  useEffect(() => {
    reportError(phone, error);
  }, [phone, error]);
}
