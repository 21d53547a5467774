import { screen } from '@testing-library/react-native';
import { openTab } from '../support/openTab.js';

async function offlineWithUnsentScan() {
  const opened = await openTab('/');
  await opened.setConnected(false);
  await opened.scan('A100');
  return opened;
}

test('a disabled user is told whose scans wait, and that an administrator can send them', async () => {
  const { admin, setConnected } = await offlineWithUnsentScan();
  await admin.patch(`/users/${admin.user.id}`, { status: 'disabled' });

  await setConnected(true);

  expect(await screen.findByText(/cannot sign in again, ask your administrator/)).toBeOnTheScreen();
  expect(
    screen.getByText(`1 unsent scan by ${admin.user.username}.`, { exact: false }),
  ).toBeOnTheScreen();
});

test('a phone whose organisation was deleted says so, and promises to send nothing', async () => {
  const { server, admin, setConnected } = await offlineWithUnsentScan();
  server.data.tokens.clear();
  server.data.deletedOrganisationIds.push(admin.user.orgId);

  await setConnected(true);

  expect(await screen.findByText(/^Harbour Events was deleted/)).toBeOnTheScreen();
  expect(screen.queryByText(/unsent/)).toBeNull();
});
