import { useMutation } from '@tanstack/react-query';
import { GuestScreen } from '../../components/account/GuestScreen.js';
import { Banner } from '../../components/Banner.js';
import { CodeReader } from '../../components/scan/CodeReader.js';
import { usePhone } from '../../contexts/PhoneContext.js';
import { strings } from '../../locales/index.js';
import { joinWithCode } from '../../state/joinWithCode.js';

const words = strings.account.join;

/** The part of a service that says what the camera reads. */
const ONLY_QR_CODES = { symbologies: ['qr'], rules: [] };

export function JoinScreen() {
  const phone = usePhone();
  const joining = useMutation({ mutationFn: (code) => joinWithCode(phone, code) });
  const { error, isPending, variables: lastCode } = joining;
  const retry = { label: strings.common.retry, onPress: () => joining.mutate(lastCode) };

  function onRead({ value }) {
    if (!isPending) joining.mutate(value);
  }

  return (
    <GuestScreen title={words.title} lead={words.lead}>
      <Banner tone="neutral" message={isPending && words.joining} />
      <Banner message={error?.message} action={error?.kind === 'unavailable' ? retry : null} />
      <CodeReader service={ONLY_QR_CODES} onRead={onRead} />
    </GuestScreen>
  );
}
