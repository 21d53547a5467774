import { usePhone } from '../../contexts/PhoneContext.js';
import { strings } from '../../locales/index.js';
import { retryFailed } from '../../sync/triggers.js';
import { Banner } from '../Banner.js';

/** Says that an upload failed, and offers to send all failed work again. */
export function RetryBanner({ message }) {
  const phone = usePhone();
  const retry = { label: strings.common.retry, onPress: () => retryFailed(phone) };
  return <Banner message={message} action={retry} />;
}
