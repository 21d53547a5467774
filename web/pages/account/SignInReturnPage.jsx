import { Button, Stack, Title } from '@mantine/core';
import {
  exchangeCode,
  needsPassword,
  useGooglePasswordForm,
} from '@scanstead/client/account/browserSignIn.js';
import { accountWords } from '@scanstead/client/account/words.js';
import { useApi } from '@scanstead/client/ApiContext.js';
import { useQuery } from '@tanstack/react-query';
import { Link, Navigate, useLocation } from 'react-router';
import { Banner } from '../../components/Banner.jsx';
import { LoadingState } from '../../components/States.jsx';
import { useSession } from '../../session/useSession.js';
import { FooterLink, GuestForm, PasswordField } from './GuestForm.jsx';
import { savedVisit } from './visitProvider.js';

const words = accountWords.googlePassword;

/** Where Google and single sign-on come back to, with a code that works once. */
export function SignInReturnPage() {
  const { search, state } = useLocation();
  if (state) return <Exchange />;
  // GuestLayout leads on to the page in the state, which the trip to the provider has lost.
  return <Navigate to={{ search }} state={{ wanted: savedVisit().wanted }} replace />;
}

function Exchange() {
  const api = useApi();
  const { startSession } = useSession();
  const { error } = useQuery({
    queryKey: ['sign-in'],
    async queryFn() {
      startSession(await exchangeCode(api, window.location.href, savedVisit().verifier));
      return null;
    },
    refetchOnWindowFocus: false,
    refetchOnReconnect: false,
  });
  if (!error) return <LoadingState />;
  if (needsPassword(error)) return <PasswordStep question={error.message} />;

  return (
    <Stack>
      <Title order={1} fz={24}>
        Could not sign you in
      </Title>
      <Banner message={error.message} />
      <Button component={Link} to="/sign-in" replace size="md">
        Back to sign-in
      </Button>
    </Stack>
  );
}

/** Ends a first Google sign-in. The server's `question` names the account's organisation. */
function PasswordStep({ question }) {
  const { startSession } = useSession();
  const form = useGooglePasswordForm(window.location.href, savedVisit().verifier, startSession);
  const links = (
    <>
      <FooterLink to="/reset-password">{accountWords.signIn.forgot}</FooterLink>
      <FooterLink to="/register">{words.notMine}</FooterLink>
    </>
  );
  return (
    <GuestForm
      form={form}
      title={words.title}
      lead={question}
      submitLabel={words.submit}
      footer={links}
    >
      <PasswordField
        control={form.control}
        label={words.password}
        hint={words.passwordHint}
        autoFocus
      />
    </GuestForm>
  );
}
