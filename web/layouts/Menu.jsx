import { AppShell, Box, Divider, NavLink, ScrollArea, Text } from '@mantine/core';
import {
  IoBarChartOutline,
  IoBarcodeOutline,
  IoBusinessOutline,
  IoCardOutline,
  IoCodeSlashOutline,
  IoGridOutline,
  IoLogOutOutline,
  IoPeopleOutline,
  IoScanOutline,
  IoServerOutline,
} from 'react-icons/io5';
import { NavLink as RouterLink } from 'react-router';
import { useSession } from '../session/useSession.js';
import { Brand } from './Brand.jsx';

const LINKS = [
  { to: '/', label: 'Overview', Icon: IoGridOutline },
  { to: '/scans', label: 'Scans', Icon: IoBarcodeOutline },
  { to: '/reports', label: 'Reports', Icon: IoBarChartOutline },
  { to: '/services', label: 'Services', Icon: IoScanOutline },
  { to: '/databases', label: 'Databases', Icon: IoServerOutline },
  { to: '/users', label: 'Users', Icon: IoPeopleOutline },
  { to: '/developer', label: 'Developer', Icon: IoCodeSlashOutline },
  { to: '/organisation', label: 'Organisation', Icon: IoBusinessOutline },
  { to: '/plan', label: 'Plan', Icon: IoCardOutline },
];

export function Menu({ onChosen }) {
  const { user, organisation, signOut } = useSession();
  return (
    <>
      <AppShell.Section visibleFrom="sm" p="sm" mb="xs">
        <Brand />
      </AppShell.Section>
      <AppShell.Section grow component={ScrollArea}>
        {LINKS.map(({ to, label, Icon }) => (
          <NavLink
            key={to}
            component={RouterLink}
            to={to}
            end={to === '/'}
            label={label}
            leftSection={<Icon size={20} aria-hidden />}
            onClick={onChosen}
          />
        ))}
      </AppShell.Section>
      <AppShell.Section>
        <Divider />
        <Box p="sm">
          <Text size="sm" fw={600} truncate title={organisation.name}>
            {organisation.name}
          </Text>
          <Text size="xs" c="dimmed" truncate title={user.username}>
            {user.username}
          </Text>
        </Box>
        <NavLink
          component="button"
          label="Sign out"
          leftSection={<IoLogOutOutline size={20} aria-hidden />}
          onClick={signOut}
        />
      </AppShell.Section>
    </>
  );
}
