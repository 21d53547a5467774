import { Button, Divider, Group } from '@mantine/core';
import { useGoogleForm, useSsoSignInForm } from '@scanstead/client/account/browserSignIn.js';
import { useSignInForm } from '@scanstead/client/account/signIn.js';
import { accountWords } from '@scanstead/client/account/words.js';
import { useState } from 'react';
import { IoKeyOutline, IoLogoGoogle } from 'react-icons/io5';
import { Banner } from '../../components/Banner.jsx';
import { FormField } from '../../components/Form.jsx';
import { useSession } from '../../session/useSession.js';
import { EmailField, FooterLink, GuestForm, PasswordField } from './GuestForm.jsx';
import { useVisitProvider } from './visitProvider.js';

const { signIn: words, ssoSignIn: ssoWords } = accountWords;

export function SignInPage() {
  const { startSession, sessionEnded } = useSession();
  const form = useSignInForm(startSession);
  const [wantsSso, setWantsSso] = useState(false);
  if (wantsSso) return <SsoForm email={form.email ?? ''} onBack={() => setWantsSso(false)} />;

  const otherWays = <OtherWays email={form.email} onSso={() => setWantsSso(true)} />;
  return (
    <GuestForm
      form={form}
      title={words.title}
      lead={words.lead}
      submitLabel={words.submit}
      footer={otherWays}
    >
      {sessionEnded ? (
        <Banner tone="warning" message="You were signed out. Sign in again to go on." />
      ) : null}
      <EmailField control={form.control} name="username" label={words.username} autoFocus />
      <PasswordField control={form.control} />
    </GuestForm>
  );
}

function OtherWays({ email, onSso }) {
  const google = useGoogleForm(useVisitProvider());
  return (
    <>
      {email ? (
        <FooterLink to="/reset-password" state={{ email }}>
          {words.forgot}
        </FooterLink>
      ) : null}
      <Divider label={words.or} />
      <Banner message={google.failure} />
      <Group gap="xs">
        <Button
          variant="default"
          flex="auto"
          leftSection={<IoLogoGoogle aria-hidden />}
          loading={google.isSubmitting}
          onClick={google.submit}
        >
          {words.google}
        </Button>
        <Button
          variant="default"
          flex="auto"
          leftSection={<IoKeyOutline aria-hidden />}
          onClick={onSso}
        >
          {words.sso}
        </Button>
      </Group>
      <FooterLink to="/register">{words.register}</FooterLink>
    </>
  );
}

function SsoForm({ email, onBack }) {
  const form = useSsoSignInForm(email, useVisitProvider());
  const back = <FooterLink onClick={onBack}>Back to sign-in</FooterLink>;
  return (
    <GuestForm
      form={form}
      title={ssoWords.title}
      lead={ssoWords.lead}
      submitLabel={ssoWords.submit}
      footer={back}
    >
      <FormField
        control={form.control}
        name="domain"
        label={ssoWords.domain}
        hint={ssoWords.domainHint}
        autoCapitalize="none"
        autoFocus
      />
    </GuestForm>
  );
}
