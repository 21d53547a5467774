import { useDevice } from '../../contexts/PhoneContext.js';
import { strings } from '../../locales/index.js';
import { Banner } from '../Banner.js';

export function CameraBanner({ problem }) {
  const { openSystemSettings } = useDevice();
  const words = strings.scan.camera;
  const toSettings = { label: words.openSettings, onPress: openSystemSettings };
  return (
    <Banner
      tone="caution"
      icon="videocam-off"
      message={problem && words[problem]}
      action={problem === 'denied' ? toSettings : null}
    />
  );
}
