import { useIsFocused } from 'expo-router';
import { useCallback, useEffect } from 'react';
import { usePhone } from '../../contexts/PhoneContext.js';
import { useScanSession } from '../../contexts/ScanSessionContext.js';
import { returnToScan, useIsKiosk, useKioskService } from '../../hooks/kiosk/useKiosk.js';
import { releaseKiosk } from '../../state/kiosk.js';
import { PinPrompt } from './PinPrompt.js';
import { VisitorForm } from './VisitorForm.js';

const SCAN_ROUTE = 'scan/[serviceId]';
const FORM_ROUTES = ['questions', 'runs/start', 'runs/close'];

/**
 * Stands around every signed-in screen. In a kiosk it shows the PIN prompt in the screen's place,
 * whichever way led there: a button, a swipe, a link or a restart.
 */
export function KioskGate({ route, children }) {
  const isKiosk = useIsKiosk();
  const service = useKioskService();
  const isScanOpen = useScanSession() !== null;
  if (!isKiosk) return children;

  if (service && route.params?.serviceId === service.id) {
    if (route.name === SCAN_ROUTE) return children;
    if (FORM_ROUTES.includes(route.name) && isScanOpen) {
      return <VisitorForm>{children}</VisitorForm>;
    }
  }
  return <UnlockPrompt serviceId={service?.id} />;
}

/** With its service gone, there is no Scan to go back to. */
function UnlockPrompt({ serviceId }) {
  const phone = usePhone();
  const inFront = useIsFocused();
  const leave = useCallback(() => returnToScan(serviceId), [serviceId]);
  const mayLeave = inFront && Boolean(serviceId);
  useEffect(() => (mayLeave ? phone.device.stayAwake() : undefined), [phone, mayLeave]);
  return <PinPrompt onRightPin={() => releaseKiosk(phone)} onLeave={mayLeave ? leave : null} />;
}
