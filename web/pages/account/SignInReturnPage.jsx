import { Button, Stack, Title } from '@mantine/core';
import { exchangeCode } from '@scanstead/client/account/browserSignIn.js';
import { useApi } from '@scanstead/client/ApiContext.js';
import { useQuery } from '@tanstack/react-query';
import { Link } from 'react-router';
import { Banner } from '../../components/Banner.jsx';
import { LoadingState } from '../../components/States.jsx';
import { useSession } from '../../session/useSession.js';
import { savedVerifier } from './visitProvider.js';

/** Where Google and single sign-on come back to, with a code that works once. */
export function SignInReturnPage() {
  const api = useApi();
  const { startSession } = useSession();
  const { error } = useQuery({
    queryKey: ['sign-in'],
    async queryFn() {
      startSession(await exchangeCode(api, window.location.href, savedVerifier()));
      return null;
    },
    refetchOnWindowFocus: false,
  });
  if (!error) return <LoadingState />;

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
