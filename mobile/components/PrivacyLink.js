import { usePhone } from '../contexts/PhoneContext.js';
import { strings } from '../locales/index.js';
import { reportError } from '../state/reportError.js';
import { Button } from './Button.js';
import { showNotice } from './Notices.js';

const words = strings.common.privacyPolicy;

export function PrivacyLink() {
  const phone = usePhone();
  const url = `${phone.device.serverUrl.replace(/\/$/, '')}/privacy`;

  function openPolicy() {
    phone.device.openWebPage(url).catch((error) => {
      reportError(phone, error);
      showNotice(words.noBrowser(url), 'bad');
    });
  }

  return <Button kind="link" label={words.label} onPress={openPolicy} />;
}
