import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { ask, askOne } from '../support/ask.js';
import { showToCamera } from '../support/camera.js';
import { scanByKeyboard } from '../support/keyboardScanner.js';
import { openScan } from '../support/openScan.js';
import { letTimePass, tap, typeInto } from '../support/renderApp.js';
import { restartApp } from '../support/restartApp.js';
import { resumeFromHistory } from '../support/resumeFromHistory.js';

const DAMAGE = [
  { id: 'damaged', type: 'choice', prompt: 'Damaged?', options: ['Yes', 'No'], required: true },
  {
    id: 'how',
    type: 'text',
    prompt: 'How?',
    required: true,
    showIf: { questionId: 'damaged', equals: 'Yes' },
  },
];

const tooWarm = (outcome) => ({
  when: [{ subject: 'answer', name: 'q', op: 'above', value: 8 }],
  outcome,
  message: 'Too warm',
});

test('answering No skips the dependent question and submit works', async () => {
  const { answers } = await ask(DAMAGE);

  await tap('No', 'radio');
  await tap('Submit');

  expect(await answers()).toEqual([{ questionId: 'damaged', prompt: 'Damaged?', value: 'No' }]);
  expect(screen.queryByText('Damaged?')).not.toBeOnTheScreen();
});

test('a required follow-up blocks submit', async () => {
  const { answers } = await ask(DAMAGE);
  await tap('Yes', 'radio');
  await tap('Next');
  await letTimePass(1_000);

  await tap('Submit');

  expect(screen.getByText('Question 2 of 2')).toBeOnTheScreen();
  expect(screen.getByText('This question needs an answer.')).toBeOnTheScreen();
  expect(await answers()).toEqual([]);
});

test('going back and hiding a question drops its answer', async () => {
  const { answers } = await ask(DAMAGE);
  await tap('Yes', 'radio');
  await tap('Next');
  await typeInto('How?', 'Dented');

  await tap('Previous');
  await tap('No', 'radio');
  await tap('Submit');

  expect(await answers()).toEqual([{ questionId: 'damaged', prompt: 'Damaged?', value: 'No' }]);
});

test('two taps on Next, 150 ms apart, make one step', async () => {
  const { stored } = await ask([DAMAGE[0], { type: 'text', prompt: 'Notes' }]);
  await tap('No', 'radio');
  await tap('Next');
  await letTimePass(150);

  await tap('Submit');

  expect(screen.getByText('Question 2 of 2')).toBeOnTheScreen();
  expect(await stored()).toMatchObject([{ unanswered: true }]);
});

test('a check that refuses an answer blocks submit with its message', async () => {
  const { answers } = await askOne('number', {}, { checks: [tooWarm('refuse')] });
  await typeInto('The question', '9');

  await tap('Submit');

  expect(screen.getByText('Too warm')).toBeOnTheScreen();
  expect(await answers()).toEqual([]);
});

test('a check that warns of an answer says so, and marks the scan', async () => {
  const { stored } = await askOne('number', {}, { checks: [tooWarm('warn')] });
  await typeInto('The question', '9');
  await screen.findByText('Too warm');

  await tap('Submit');

  expect(await stored()).toMatchObject([{ warning: 'Too warm', answers: [{ value: '9' }] }]);
});

test('a batch asks again for the scans whose answer a check refused', async () => {
  const when = [{ subject: 'answer', name: 'label', op: 'isNot', other: { subject: 'value' } }];
  const { stored } = await openScan({
    questions: [{ id: 'label', type: 'text', prompt: 'Label' }],
    checks: [{ when, outcome: 'refuse', message: 'Wrong label' }],
    defaultMode: 'batch',
  });
  await showToCamera(['A1', 'A2']);
  await tap('Scan all');
  await tap('Answer questions');
  await typeInto('Label', 'A2');

  await tap('Submit');

  expect(await screen.findByText('Not saved for 1 scan: Wrong label')).toBeOnTheScreen();
  expect(screen.getByLabelText('Label')).toHaveDisplayValue('');
  expect(await stored()).toMatchObject([{ unanswered: true }, { unanswered: false }]);
});

test('a scan to which no question applies is asked nothing', async () => {
  const when = [{ subject: 'value', op: 'matches', value: '^VIP' }];
  const { stored } = await openScan({ questions: [{ type: 'text', prompt: 'Drink?', when }] });

  await scanByKeyboard('A100');

  expect(await stored()).toMatchObject([{ unanswered: false }]);
  expect(screen.queryByText('Drink?')).not.toBeOnTheScreen();
});

test('a number typed 1,5 is stored as 1.5', async () => {
  const { answers } = await askOne('number', { min: 1, max: 2 });

  await typeInto('The question', '1,5');
  await tap('Submit');

  expect(await answers()).toMatchObject([{ value: '1.5' }]);
});

test('a drop-down stores the chosen option', async () => {
  const { answers } = await askOne('dropdown', { options: ['Van', 'Lorry'] });
  const picker = screen.getByLabelText('The question');

  if (Platform.OS === 'ios') {
    fireEvent(picker, 'change', { nativeEvent: { newValue: 'Lorry', newIndex: 2 } });
  } else fireEvent(picker, 'select', { nativeEvent: { position: 2 } });
  await tap('Submit');

  expect(await answers()).toMatchObject([{ value: 'Lorry' }]);
});

test("a secondary scan obeys the service's rules and is no scan of its own", async () => {
  const rules = [{ field: 'prefix', op: 'startsWith', value: 'A' }];
  const { stored } = await askOne('secondaryScan', {}, { rules });

  await scanByKeyboard('B7');
  await scanByKeyboard('A7');
  await tap('Submit');

  expect(await stored()).toMatchObject([{ value: 'A100', answers: [{ value: 'A7' }] }]);
});

test('the code just scanned does not answer a secondary scan by staying in view', async () => {
  const { stored } = await openScan({ questions: [{ type: 'secondaryScan', prompt: 'Pallet' }] });
  await showToCamera('A100');

  await showToCamera('A100', 4_000);
  await showToCamera('PALLET-7');
  await tap('Submit');

  expect(await stored()).toMatchObject([{ answers: [{ value: 'PALLET-7' }] }]);
});

test('a GPS question stores the place', async () => {
  const { answers } = await askOne('gps');

  await tap('Submit');

  expect(await answers()).toMatchObject([{ value: '52.52000, 13.40500 (±12 m)' }]);
});

test('a GPS question says when location is denied', async () => {
  await askOne('gps', {}, { arrange: ({ phone }) => phone.device.location.moveTo(null) });

  expect(screen.getByText(/Location is off or not allowed/)).toBeOnTheScreen();
});

test('leaving the questions keeps the scan, marked unanswered', async () => {
  const { stored } = await ask(DAMAGE);

  await tap('Back');

  expect(await stored()).toMatchObject([{ value: 'A100', unanswered: true }]);
});

test('after a crash, History resumes the questions with what was typed', async () => {
  const { answers, phone } = await ask(DAMAGE);
  await tap('Yes', 'radio');
  await tap('Next');
  await typeInto('How?', 'Dented');

  await restartApp(phone);
  await resumeFromHistory('A100');
  await tap('Submit');

  expect(await answers()).toMatchObject([{ value: 'Yes' }, { value: 'Dented' }]);
});

test('a batch is asked once, also when it is resumed from one of its scans', async () => {
  const { stored } = await openScan({ questions: DAMAGE, defaultMode: 'batch' });
  await showToCamera(['A1', 'A2', 'A3']);
  await tap('Scan all');
  await tap('Answer questions');
  await screen.findByText('These answers go to all 3 scans');
  await tap('Back');

  await resumeFromHistory('A2');
  await tap('No', 'radio');
  await tap('Submit');

  expect((await stored()).map(({ answers }) => answers[0].value)).toEqual(['No', 'No', 'No']);
});

test('a kiosk asks its questions without the PIN', async () => {
  const { answers } = await ask(DAMAGE, { kiosk: true, kioskPin: '2468' });

  await tap('No', 'radio');
  await tap('Submit');

  expect(await answers()).toHaveLength(1);
});

test('a kiosk closes the questions of a visitor who walked away', async () => {
  const { app, service } = await ask(DAMAGE, { kiosk: true, kioskPin: '2468' });

  await letTimePass(120_000);

  expect(app.getPathname()).toBe(`/scan/${service.id}`);
});
