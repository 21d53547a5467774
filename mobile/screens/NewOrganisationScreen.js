import { useRegisterForm } from '@scanstead/client/account/signIn.js';
import { EmailField, NewPasswordField, StepField, Submit } from '../components/account/fields.js';
import { GuestScreen } from '../components/account/GuestScreen.js';
import { useSignIn } from '../hooks/useSignIn.js';
import { strings } from '../locales/index.js';

const words = strings.account.register;

export function NewOrganisationScreen() {
  const form = useRegisterForm(useSignIn().onSession);
  return (
    <GuestScreen title={words.title} lead={words.lead}>
      <StepField
        form={form}
        name="organisationName"
        label={words.organisationName}
        autoCapitalize="words"
        next="email"
      />
      <EmailField form={form} next="password" />
      <NewPasswordField form={form} label={strings.account.password} />
      <Submit form={form} label={words.submit} />
    </GuestScreen>
  );
}
