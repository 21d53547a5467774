import { useNewPasswordForm, useResetRequestForm } from '@scanstead/client/account/signIn.js';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import {
  EmailField,
  NewPasswordField,
  StepField,
  Submit,
} from '../../components/account/fields.js';
import { GuestScreen } from '../../components/account/GuestScreen.js';
import { Button } from '../../components/Button.js';
import { useSignIn } from '../../hooks/account/useSignIn.js';
import { strings } from '../../locales/index.js';

const words = strings.account.reset;

export function PasswordResetScreen() {
  const params = useLocalSearchParams();
  const [{ email, isSent }, setStep] = useState({ email: params.email ?? '', isSent: false });

  if (isSent) return <EnterCode email={email} onAgain={() => setStep({ email, isSent: false })} />;
  return <AskForCode email={email} onCode={(to) => setStep({ email: to, isSent: true })} />;
}

function AskForCode({ email, onCode }) {
  const form = useResetRequestForm(email, onCode);
  return (
    <GuestScreen title={words.title} lead={words.lead}>
      <EmailField form={form} />
      <Submit form={form} label={words.send} />
      <Button kind="link" label={words.haveCode} onPress={form.skipSending} />
    </GuestScreen>
  );
}

function EnterCode({ email, onAgain }) {
  const form = useNewPasswordForm(email, useSignIn().onSession);
  return (
    <GuestScreen title={words.sentTitle} lead={words.sentLead(email)}>
      <StepField
        form={form}
        name="code"
        label={words.code}
        inputMode="numeric"
        autoComplete="one-time-code"
        next="password"
        code
      />
      <NewPasswordField form={form} label={words.newPassword} />
      <Submit form={form} label={words.submit} />
      <Button kind="link" label={words.again} onPress={onAgain} />
    </GuestScreen>
  );
}
