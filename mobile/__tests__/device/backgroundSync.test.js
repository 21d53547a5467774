import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { createFakeServer } from '../../../test/fakeApi/index.js';
import { eventWithTickets } from '../../../test/support/event.js';
import { syncInBackground } from '../../device/backgroundSync.js';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  ...jest.requireActual('expo-background-task/build/BackgroundTask.types'),
  registerTaskAsync: jest.fn(),
}));

async function closedAppWithPendingScan() {
  const server = createFakeServer();
  const { north, service } = await eventWithTickets(server, ['T1']);
  await north.goOffline();
  await north.scan(service, 'T1');
  return { server, north };
}

/** A fresh process on the same storage, with no views. */
function wake(device) {
  syncInBackground({ ...device });
  const [, task] = defineTask.mock.lastCall;
  return task();
}

test('the system is asked to sync every 15 minutes', () => {
  syncInBackground({});

  const [name] = defineTask.mock.lastCall;
  expect(registerTaskAsync).toHaveBeenLastCalledWith(name, { minimumInterval: 15 });
});

test("the background task sends a closed app's pending scans", async () => {
  const { server, north } = await closedAppWithPendingScan();

  await wake({ ...north.device, adapter: server.adapter });

  expect(await north.storedScans()).toMatchObject([{ syncState: 'synced' }]);
});

test('the background task reports a server that it cannot reach', async () => {
  const { north } = await closedAppWithPendingScan();

  expect(await wake(north.device)).toBe(BackgroundTaskResult.Failed);
});
