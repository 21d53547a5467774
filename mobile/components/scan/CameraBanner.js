import { useDevice } from '../../contexts/PhoneContext.js';
import { useIsKiosk } from '../../hooks/kiosk/useKiosk.js';
import { strings } from '../../locales/index.js';
import { Banner } from '../Banner.js';

const words = strings.scan.camera;

/** In a kiosk, the way to the system's settings is `onAskPin`, and without that there is none. */
export function CameraBanner({ problem, onAskPin }) {
  const { openSystemSettings } = useDevice();
  const onPress = useIsKiosk() ? onAskPin : openSystemSettings;
  return (
    <Banner
      tone="warning"
      icon="videocam-off"
      message={problem && words[problem]}
      action={problem === 'denied' && onPress ? { label: words.openSettings, onPress } : null}
    />
  );
}
