import { useSsoSignInForm } from '@scanstead/client/account/browserSignIn.js';
import { useLocalSearchParams } from 'expo-router';
import { StepField, Submit } from '../../components/account/fields.js';
import { GuestScreen } from '../../components/account/GuestScreen.js';
import { AS_TYPED } from '../../components/TextField.js';
import { useSignIn } from '../../hooks/account/useSignIn.js';
import { strings } from '../../locales/index.js';

const words = strings.account.ssoSignIn;

export function SsoSignInScreen() {
  const { email = '' } = useLocalSearchParams();
  const form = useSsoSignInForm(email, useSignIn().visitProvider);
  return (
    <GuestScreen title={words.title} lead={words.lead}>
      <StepField
        form={form}
        name="domain"
        label={words.domain}
        hint={words.domainHint}
        inputMode="url"
        {...AS_TYPED}
      />
      <Submit form={form} label={words.submit} />
    </GuestScreen>
  );
}
