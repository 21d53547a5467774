import { expect, test } from 'vitest';
import { submitAnswers } from '../../../mobile/scanning/answerDrafts.js';
import { scanOf } from '../../support/callers.js';
import { eventWithTickets } from '../../support/event.js';
import { serverForTests } from '../../support/server.js';
import { scansOnServer } from '../../support/stored.js';

const server = serverForTests();

const STARS = { id: 'stars', type: 'number', prompt: 'Stars', min: 1, max: 5 };
const POOR = {
  when: [{ subject: 'answer', name: 'stars', op: 'below', value: 2 }],
  outcome: 'warn',
  message: 'Poor',
};
const stars = (value) => [{ questionId: 'stars', value }];
const inAMinute = () => new Date(Date.now() + 60_000).toISOString();

async function ratedEvent() {
  const event = await eventWithTickets(server, ['T1'], { questions: [STARS], checks: [POOR] });
  const scan = scanOf(event.service, 'T1');
  const post = async (fields) =>
    (await event.admin.post('/scans', { scans: [{ ...scan, ...fields }] })).scans[0];
  return { ...event, post };
}

test.each([
  ['banana', 'is not a number'],
  ['6', 'Enter 5 or less'],
])('a live scan with %s for a number from 1 to 5 is refused', async (value, message) => {
  const { service, post } = await ratedEvent();

  const { error } = await post({ answers: stars(value) });

  expect(error).toMatchObject({
    field: 'answers.0.value',
    message: expect.stringContaining(message),
  });
  expect(await scansOnServer(server, service)).toEqual([]);
});

test('a bad answer that a script adds later is refused too', async () => {
  const { post } = await ratedEvent();
  await post();

  const { error } = await post({ answers: stars('banana') });

  expect(error.code).toBe('invalid_input');
});

test("a script's 4,5 is stored as 4.5", async () => {
  const { post } = await ratedEvent();

  expect((await post({ answers: stars('4,5') })).answers).toMatchObject([{ value: '4.5' }]);
});

test("a script's 1.125 is a decimal, and a check warns of it", async () => {
  const { post } = await ratedEvent();

  const scan = await post({ answers: stars('1.125') });

  expect(scan).toMatchObject({ warning: 'Poor', answers: [{ value: '1.125' }] });
});

test('a corrected answer takes its warning with it', async () => {
  const { post } = await ratedEvent();
  await post({ answers: stars('1') });

  const scan = await post({ answers: stars('4'), answeredAt: inAMinute() });

  expect(scan.warning).toBe('');
});

test.each(['goOnline', 'goOffline'])(
  "a phone's answer to a question since changed is stored, for a scan after %s",
  async (connect) => {
    const { admin, service, north } = await ratedEvent();
    await north[connect]();
    const scan = await north.scan(service, 'T1');
    await north.goOffline();
    await submitAnswers(north.phone, { service, scans: [scan], askAt: 'scan' }, stars('1'));
    await admin.patch(`/services/${service.id}`, { questions: [{ ...STARS, min: 3 }], checks: [] });

    await north.goOnline();

    expect(await admin.get(`/scans/${scan.id}`)).toMatchObject({
      warning: 'Poor',
      answers: [{ value: '1' }],
    });
  },
);
