import { useDevice } from '../../contexts/PhoneContext.js';
import { useKioskService } from '../../hooks/kiosk/useKiosk.js';
import { strings } from '../../locales/index.js';
import { Banner } from '../Banner.js';

/** Says that a permission is missing. A kiosk's visitor is not led into the system settings. */
export function DeniedBanner({ message }) {
  const action = { label: strings.questions.openSettings, onPress: useDevice().openSystemSettings };
  const kiosk = useKioskService();
  return <Banner tone="warning" message={message} action={kiosk ? null : action} />;
}
