import { useKioskService } from '../../hooks/useKiosk.js';
import { PinPrompt } from './PinPrompt.js';

const ROUTES_OF_A_KIOSK = ['scan/[serviceId]', 'questions', 'runs/start', 'runs/close'];

/**
 * Stands around every signed-in screen. In a kiosk it shows the PIN prompt in the screen's place,
 * whichever way led there: a button, a swipe, a link or a restart.
 */
export function KioskGate({ route, children }) {
  const service = useKioskService();
  if (!service) return children;
  const belongs = ROUTES_OF_A_KIOSK.includes(route.name) && route.params?.serviceId === service.id;
  return belongs ? children : <PinPrompt service={service} />;
}
