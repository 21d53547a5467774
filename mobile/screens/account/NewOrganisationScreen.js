import { useRegisterForm } from '@scanstead/client/account/signIn.js';
import {
  EmailField,
  NewPasswordField,
  StepField,
  Submit,
} from '../../components/account/fields.js';
import { GuestScreen } from '../../components/account/GuestScreen.js';
import { TakeBackAddress } from '../../components/account/TakeBackAddress.js';
import { useSignIn } from '../../hooks/account/useSignIn.js';
import { strings } from '../../locales/index.js';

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
      <TakeBackAddress form={form} />
      <Submit form={form} label={words.submit} />
    </GuestScreen>
  );
}
