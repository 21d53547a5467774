import { Card, Center, Stack } from '@mantine/core';
import { Navigate, Outlet, useLocation } from 'react-router';
import { useSession } from '../session/useSession.js';
import { Brand } from './Brand.jsx';

/** The frame of the pages before sign-in. Once a session starts, it leads on by itself. */
export function GuestLayout() {
  const { user } = useSession();
  const { state } = useLocation();
  if (user) return <Navigate to={state?.wanted ?? '/'} replace />;

  return (
    <Center component="main" mih="100dvh" p="md">
      <Stack w="100%" maw={420} gap="lg">
        <Center>
          <Brand />
        </Center>
        <Card radius="xl" padding="xl">
          <Outlet />
        </Card>
      </Stack>
    </Center>
  );
}
