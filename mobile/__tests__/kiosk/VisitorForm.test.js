import { act, fireEvent, screen } from '@testing-library/react-native';
import { showToCamera } from '../support/camera.js';
import { scanByKeyboard, scanIntoField } from '../support/keyboardScanner.js';
import { KIOSK } from '../support/kiosk.js';
import { openScan } from '../support/openScan.js';
import { openUseCase } from '../support/openUseCase.js';
import { letTimePass, tap, typeInto } from '../support/renderApp.js';

const ROWS = [
  { value: 'A100', response: 'Ada Lind' },
  { value: 'B200', response: 'Bob Sato' },
];
const PHONE_NUMBER = { type: 'text', prompt: 'Phone number' };
const REASON = { type: 'choice', prompt: 'Reason', options: ['Meeting', 'Delivery'] };
const UNTIL_ASKED_MS = 15_000;
const UNTIL_CLEARED_MS = 25_000;

async function adaIsAsked(question) {
  const kiosk = await openScan({ ...KIOSK, rows: ROWS, questions: [question] });
  await scanByKeyboard('A100');
  await screen.findByText(/Ada Lind/);
  return kiosk;
}

async function adaTypedHerNumber() {
  const kiosk = await adaIsAsked(PHONE_NUMBER);
  await typeInto('Phone number', '555 0100');
  return kiosk;
}

describe("Bob's badge, read while Ada's questions are open,", () => {
  const BOTH_UNANSWERED = [
    { value: 'A100', answers: [] },
    { value: 'B200', answers: [] },
  ];

  test('is his scan even when the scanner types into her answer', async () => {
    const { stored } = await adaTypedHerNumber();
    await letTimePass(5_000);

    await scanIntoField('Phone number', 'B200');

    expect(await stored()).toMatchObject(BOTH_UNANSWERED);
  });

  test('gets questions of his own, with nothing of hers', async () => {
    await adaTypedHerNumber();
    await letTimePass(5_000);

    await scanIntoField('Phone number', 'B200');

    expect(await screen.findByText(/Bob Sato/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Phone number')).toHaveDisplayValue('');
    expect(screen.queryByText(/Ada Lind/, { includeHiddenElements: true })).toBeNull();
  });

  test('is not left in her unfinished answer', async () => {
    const { phone } = await adaTypedHerNumber();
    await letTimePass(5_000);

    await scanIntoField('Phone number', 'B200');

    const drafted = phone.preferences.getState().answerDrafts.flatMap(({ answers }) => answers);
    expect(drafted).toMatchObject([{ value: '555 0100' }]);
  });

  test('is his scan at a question with no field', async () => {
    const { stored } = await adaIsAsked(REASON);

    await scanByKeyboard('B200');

    expect(await stored()).toMatchObject(BOTH_UNANSWERED);
  });
});

describe('at a Second scan question', () => {
  const PARKING = { type: 'secondaryScan', prompt: 'Your parking ticket' };

  test.each([
    ['keyboard scanner', scanByKeyboard],
    ['camera', showToCamera],
  ])("Bob's listed badge is his own scan, by %s", async (_, scan) => {
    const { storedValues } = await adaIsAsked(PARKING);

    await scan('B200');

    expect(await storedValues()).toEqual(['A100', 'B200']);
  });

  test.each([
    ['a code that is not listed', 'P-77'],
    ['her own badge', 'A100'],
  ])("%s is Ada's answer", async (_, value) => {
    const { stored } = await adaIsAsked(PARKING);
    await scanByKeyboard(value);

    await tap('Submit');

    expect(await stored()).toMatchObject([{ value: 'A100', answers: [{ value }] }]);
  });

  test('a scanner that repeats her answer makes no scan of it', async () => {
    const { storedValues } = await adaIsAsked(PARKING);
    await scanByKeyboard('P-77');

    await scanByKeyboard('P-77');

    expect(await storedValues()).toEqual(['A100']);
  });
});

test("Ada's own Enter submits her answer", async () => {
  const { stored } = await adaTypedHerNumber();
  await letTimePass(200);

  await act(async () => fireEvent(screen.getByLabelText('Phone number'), 'submitEditing'));

  expect(await stored()).toMatchObject([{ answers: [{ value: '555 0100' }] }]);
});

describe('when Ada has walked away', () => {
  test('"Still there?" hides her name and number after 15 s', async () => {
    await adaTypedHerNumber();

    await letTimePass(UNTIL_ASKED_MS);

    expect(screen.getByText('Still there?')).toBeOnTheScreen();
    expect(screen.queryByText(/Ada Lind/)).toBeNull();
    expect(screen.queryByDisplayValue('555 0100')).toBeNull();
  });

  test('the screen is clear 10 s later', async () => {
    await adaTypedHerNumber();

    await letTimePass(UNTIL_CLEARED_MS);

    expect(screen.getByText('Scan your code')).toBeOnTheScreen();
    expect(screen.queryByText(/Ada Lind/, { includeHiddenElements: true })).toBeNull();
  });

  test('a name typed to start an order is cleared without a question', async () => {
    await openUseCase('orders', KIOSK);
    await tap('Start order');
    await typeInto(/customer/i, 'Ada Lind');

    await letTimePass(UNTIL_CLEARED_MS);

    expect(screen.getByRole('button', { name: 'Start order' })).toBeOnTheScreen();
  });
});

describe('while Ada is still there', () => {
  test('one tap brings her answer back', async () => {
    await adaTypedHerNumber();
    await letTimePass(UNTIL_ASKED_MS);

    await tap("I'm still here");

    expect(screen.getByDisplayValue('555 0100')).toBeOnTheScreen();
  });

  test('any touch starts the wait again', async () => {
    await adaIsAsked(REASON);
    await letTimePass(10_000);

    await act(async () =>
      screen.getByTestId('touch-area').props.onStartShouldSetResponderCapture(),
    );
    await letTimePass(10_000);

    expect(screen.queryByText('Still there?')).toBeNull();
  });

  test('she may take her time over a photo', async () => {
    const { device } = await adaIsAsked({ type: 'photo', prompt: 'Your photo' });
    device.photos.take.mockReturnValue(new Promise(() => {}));
    await tap(/^Take/);

    await letTimePass(60_000);

    expect(screen.getByText('Your photo')).toBeOnTheScreen();
  });
});
