import { useStatus } from '../../contexts/PhoneContext.js';
import { strings } from '../../locales/index.js';
import { Banner } from '../Banner.js';

/** Says whose unsent scans wait on this phone for them to sign in. */
export function WaitingScans() {
  const authors = useStatus(({ waitingAuthors }) => waitingAuthors);
  return authors.map(({ userId, username, unsent }) => (
    <Banner
      key={userId}
      tone="warning"
      icon="cloud-upload-outline"
      message={strings.settings.waitingScans(unsent, username)}
    />
  ));
}
