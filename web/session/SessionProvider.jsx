import { readLocalStorageValue, useLocalStorage } from '@mantine/hooks';
import { createApi } from '@scanstead/client/api.js';
import { ApiContext, createQueryClient } from '@scanstead/client/ApiContext.js';
import { CONSOLE_HEADERS } from '@scanstead/core/common/consoleHeaders.js';
import { accountSchema } from '@scanstead/core/schemas/auth.js';
import { QueryClientProvider, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { reportConsoleError } from '../pages/account/reportConsoleError.js';
import { SessionContext } from './useSession.js';

const SIGNED_OUT = { token: null, user: null, organisation: null };
const SAVED_SESSION = { key: 'session', defaultValue: SIGNED_OUT, getInitialValueInEffect: false };

export function SessionProvider({ children }) {
  const [session, saveSession] = useLocalStorage(SAVED_SESSION);

  // The key gives each session a cache of its own, so no user sees what the last one loaded.
  return (
    <OneSession key={session.token} session={session} saveSession={saveSession}>
      {children}
    </OneSession>
  );
}

function OneSession({ session, saveSession, children }) {
  const endSession = () => saveSession(SIGNED_OUT);
  const onSignedOut = () => saveSession({ ...SIGNED_OUT, sessionEnded: true });
  const getToken = () => readLocalStorageValue(SAVED_SESSION).token;
  const [api] = useState(() =>
    createApi({
      baseUrl: '/',
      headers: CONSOLE_HEADERS,
      getToken,
      onSignedOut,
      onUnexpectedReply: reportConsoleError,
    }),
  );
  const [queryClient] = useState(createQueryClient);

  async function loadAccount() {
    const account = await api.get('/account', { schema: accountSchema });
    if (getToken() === session.token) saveSession({ ...account, token: session.token });
    return account;
  }
  useQuery(
    { queryKey: ['account'], queryFn: loadAccount, enabled: session.token !== null },
    queryClient,
  );

  // This browser forgets the token even when the server cannot be told.
  const signOut = () => api.post('/auth/logout').then(endSession, endSession);

  const { user, organisation, sessionEnded } = session;
  return (
    <SessionContext
      value={{ user, organisation, sessionEnded, startSession: saveSession, endSession, signOut }}
    >
      <ApiContext value={api}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </ApiContext>
    </SessionContext>
  );
}
