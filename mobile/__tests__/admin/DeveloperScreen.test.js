import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeServer } from '../../../test/fakeApi/index.js';
import { newAdmin } from '../../../test/support/callers.js';
import { renderApp, tap, testPhone } from '../support/renderApp.js';

const DELIVERED = {
  id: '00000000-0000-4000-8000-000000000001',
  event: 'scan.created',
  serviceId: 'gate',
  serviceName: 'Main gate',
  scanId: 'scan',
  runId: null,
  value: 'A100',
  url: 'https://crm.example/hook',
  state: 'delivered',
  status: 200,
  problem: '',
  tries: 1,
  createdAt: '2027-07-10T16:00:00.000Z',
  lastAt: '2027-07-10T16:00:00.000Z',
  nextAt: null,
};
const FAILED = {
  ...DELIVERED,
  state: 'failed',
  status: 500,
  problem: 'It answered with status 500.',
};

async function openLog(postback, calls) {
  const server = createFakeServer();
  Object.assign(server.calls, calls, {
    'GET /developer': () => ({ apiKey: null, signingSecret: 'whsec_1' }),
    'GET /postbacks': () => ({ postbacks: [postback], cursor: null, more: false }),
  });
  await renderApp(await testPhone(server, await newAdmin(server)), '/manage/developer');
}

test('a Resend that fails says so', async () => {
  await openLog(DELIVERED, { 'POST /postbacks/:id/resend': () => FAILED });

  await tap('Resend');

  expect(await screen.findByText('Not delivered. It answered with status 500.')).toBeTruthy();
});

test('the failed postbacks can all be sent again', async () => {
  await openLog(FAILED, { 'POST /postbacks/resend': () => ({ queued: 5 }) });
  fireEvent.press(await screen.findByRole('radio', { name: 'Failed' }));

  await tap('Resend all');

  expect(await screen.findByText('Sending 5 postbacks again')).toBeTruthy();
});
