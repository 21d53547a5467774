import { useRegisterForm } from '@scanstead/client/account/signIn.js';
import { accountWords } from '@scanstead/client/account/words.js';
import { FormField } from '../../components/Form.jsx';
import { useSession } from '../../session/useSession.js';
import { EmailField, FooterLink, GuestForm, PasswordField } from './GuestForm.jsx';
import { TakeBackAddress } from './TakeBackAddress.jsx';

const words = accountWords.register;

export function RegisterPage() {
  const form = useRegisterForm(useSession().startSession);
  const back = <FooterLink to="/sign-in">I already have an account</FooterLink>;
  return (
    <GuestForm
      form={form}
      title={words.title}
      lead={words.lead}
      submitLabel={words.submit}
      footer={back}
    >
      <FormField
        control={form.control}
        name="organisationName"
        label={words.organisationName}
        autoComplete="organization"
        autoFocus
      />
      <EmailField control={form.control} />
      <PasswordField control={form.control} isNew />
      <TakeBackAddress form={form} />
    </GuestForm>
  );
}
