import { useNewPasswordForm, useResetRequestForm } from '@scanstead/client/account/signIn.js';
import { accountWords } from '@scanstead/client/account/words.js';
import { useState } from 'react';
import { useLocation } from 'react-router';
import { FormField } from '../../components/Form.jsx';
import { useSession } from '../../session/useSession.js';
import { EmailField, FooterLink, GuestForm, PasswordField } from './GuestForm.jsx';

const words = accountWords.reset;

export function ResetPasswordPage() {
  const { state } = useLocation();
  const [{ email, isSent }, setStep] = useState({ email: state?.email ?? '', isSent: false });

  if (isSent) return <EnterCode email={email} onAgain={() => setStep({ email, isSent: false })} />;
  return <AskForCode email={email} onCode={(to) => setStep({ email: to, isSent: true })} />;
}

function AskForCode({ email, onCode }) {
  const form = useResetRequestForm(email, onCode);
  const links = (
    <>
      <FooterLink onClick={form.skipSending}>{words.haveCode}</FooterLink>
      <FooterLink to="/sign-in">Back to sign-in</FooterLink>
    </>
  );
  return (
    <GuestForm
      form={form}
      title={words.title}
      lead={words.lead}
      submitLabel={words.send}
      footer={links}
    >
      <EmailField control={form.control} autoFocus />
    </GuestForm>
  );
}

function EnterCode({ email, onAgain }) {
  const form = useNewPasswordForm(email, useSession().startSession);
  const again = <FooterLink onClick={onAgain}>{words.again}</FooterLink>;
  return (
    <GuestForm
      form={form}
      title={words.sentTitle}
      lead={words.sentLead(email)}
      submitLabel={words.submit}
      footer={again}
    >
      <FormField
        control={form.control}
        name="code"
        label={words.code}
        inputMode="numeric"
        autoComplete="one-time-code"
        code
        autoFocus
      />
      <PasswordField control={form.control} label={words.newPassword} isNew />
    </GuestForm>
  );
}
