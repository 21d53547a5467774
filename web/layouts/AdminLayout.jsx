import { AppShell, Burger, Button, Container, Group } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { isAdmin } from '@scanstead/core/common/roles.js';
import { IoPhonePortraitOutline } from 'react-icons/io5';
import { Navigate, Outlet, ScrollRestoration, useLocation } from 'react-router';
import { EmptyState } from '../components/States.jsx';
import { useSession } from '../session/useSession.js';
import { Brand } from './Brand.jsx';
import { Menu } from './Menu.jsx';

export function AdminLayout() {
  const { user, signOut } = useSession();
  const { pathname, search } = useLocation();
  const [isMenuOpen, menu] = useDisclosure();

  if (!user) return <Navigate to="/sign-in" state={{ wanted: pathname + search }} replace />;
  if (!isAdmin(user)) {
    return (
      <EmptyState
        icon={IoPhonePortraitOutline}
        title="The console is for administrators"
        message={`${user.username} is an operator. Sign in to the phone app to scan.`}
        action={<Button onClick={signOut}>Sign out</Button>}
      />
    );
  }

  return (
    <AppShell
      header={{ height: { base: 60, sm: 0 } }}
      navbar={{ width: 240, breakpoint: 'sm', collapsed: { mobile: !isMenuOpen } }}
      padding={{ base: 'md', md: 'xl' }}
    >
      <AppShell.Header hiddenFrom="sm">
        <Group h="100%" px="md" justify="space-between" wrap="nowrap">
          <Brand />
          <Burger opened={isMenuOpen} onClick={menu.toggle} aria-label="Menu" />
        </Group>
      </AppShell.Header>
      <AppShell.Navbar p="sm">
        <Menu onChosen={menu.close} />
      </AppShell.Navbar>
      <AppShell.Main>
        <Container size="lg" p={0}>
          <Outlet />
        </Container>
      </AppShell.Main>
      <ScrollRestoration />
    </AppShell>
  );
}
