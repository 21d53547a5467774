import { act, fireEvent, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { pasteFromScanner, pressKeys, scanByKeyboard } from '../support/keyboardScanner.js';
import { findCard, openScan } from '../support/openScan.js';
import { letTimePass, tap, typeInto } from '../support/renderApp.js';

describe('a keyboard scanner', () => {
  test.each([
    ['LF', '\n'],
    ['CR', '\r'],
    ['CRLF', '\r\n'],
  ])('B77 and the keys %s make one scan with the capture type keyboard', async (_, end) => {
    const { stored } = await openScan();

    await pressKeys(`B77${end}`);

    expect(await stored()).toMatchObject([{ value: 'B77', captureType: 'keyboard' }]);
  });

  test.each([
    ['LF', '\n'],
    ['CR', '\r'],
    ['CRLF', '\r\n'],
  ])('B77 and %s in one paste make one scan', async (_, end) => {
    const { storedValues } = await openScan();

    await pasteFromScanner(`B77${end}`);

    expect(await storedValues()).toEqual(['B77']);
  });

  test('two codes with no pause are two scans', async () => {
    const { storedValues } = await openScan();

    await pressKeys('A1\nA2\n');

    expect(await storedValues()).toEqual(['A1', 'A2']);
  });

  test('a Tab key that moves the focus on ends the code', async () => {
    const { storedValues } = await openScan();
    await pressKeys('B77');

    const nextField = screen.getByTestId('after-tab', { includeHiddenElements: true });
    await act(async () => fireEvent(nextField, 'focus'));

    expect(await storedValues()).toEqual(['B77']);
  });

  test('STX and ETX around a code are not part of it', async () => {
    const { storedValues } = await openScan();

    await pressKeys('\u0002B77\u0003');

    expect(await storedValues()).toEqual(['B77']);
  });

  test('a code with no ending is said to be waiting, in place of the last card', async () => {
    await openScan();
    await scanByKeyboard('B76');
    await pressKeys('B77');

    await letTimePass(300);

    expect(screen.getByText('A code is waiting')).toBeOnTheScreen();
    expect(screen.queryByText('Recorded')).toBeNull();
  });

  test('one tap scans the waiting code', async () => {
    const { storedValues } = await openScan();
    await pressKeys('B77');
    await letTimePass(300);

    await tap('End codes on a pause');

    expect(await storedValues()).toEqual(['B77']);
  });

  test('with auto-next, a repeat after 0.2 s gets a short "Just scanned"', async () => {
    await openScan({ autoNext: true });
    await scanByKeyboard('B77');
    await letTimePass(200);

    await scanByKeyboard('B77');

    expect(screen.getByText('Just scanned')).toBeOnTheScreen();
  });

  test('the character chosen in Settings stands for the GS1 separator', async () => {
    const arrange = ({ phone }) => phone.preferences.setState({ separatorCharacter: '~' });
    const { stored } = await openScan({ arrange });

    await scanByKeyboard('010952000000001110L7~17271231');

    expect(await stored()).toMatchObject([{ gs1: { 10: 'L7', 17: '271231' } }]);
  });

  test('a code that the rules filter out is refused aloud', async () => {
    const rules = [{ field: 'prefix', op: 'startsWith', value: 'T' }];
    const { stored, device } = await openScan({ rules });

    await scanByKeyboard('B77');

    expect(await stored()).toEqual([]);
    expect(device.feedback.sound).toHaveBeenCalledWith('bad');
  });

  test('its field takes the focus back as soon as a dialog closes', async () => {
    const hasFocusedField = jest.fn(() => true);
    await openScan({ parts: { hasFocusedField } });
    await tap('Mode: Single');
    hasFocusedField.mockReturnValue(false);
    TextInput.prototype.focus.mockClear();

    await tap('Close');

    expect(TextInput.prototype.focus).toHaveBeenCalled();
  });

  test('a damaged code can be typed, and is marked as entered by hand', async () => {
    const { stored } = await openScan();
    await tap('Keyboard scanner', 'radio');

    await tap('Type a code');
    await typeInto('Code', ' B77 ');
    await tap('Save scan');

    expect(await stored()).toMatchObject([{ value: 'B77', captureType: 'manual' }]);
  });

  test('a code typed in the wrong letter case is offered its row', async () => {
    await openScan({ rows: ['00WM4A-Z7'] });
    await tap('Keyboard scanner', 'radio');
    await tap('Type a code');
    await typeInto('Code', '00wm4a-z7');

    await tap(/00WM4A-Z7/);

    expect(await findCard('Valid')).toBeOnTheScreen();
  });
});

describe('NFC', () => {
  /** Presses Read a tag on a phone whose reader gives these results and then waits. */
  async function readTags(results, fields) {
    const waiting = [...results];
    const readTag = async () => waiting.shift() ?? new Promise(() => {});
    const parts = { nfc: { isSupported: async () => true, readTag } };
    const scan = await openScan({ parts, ...fields });
    await tap('NFC tag', 'radio');
    await tap('Read a tag');
    return scan;
  }

  test('it is not offered on a phone without it', async () => {
    await openScan();

    expect(await screen.findByRole('radio', { name: 'Camera' })).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: 'NFC tag' })).toBeNull();
  });

  test('a tag is saved with the capture type nfc', async () => {
    const { stored } = await readTags([{ text: 'C1' }]);

    expect(await stored()).toMatchObject([{ value: 'C1', captureType: 'nfc' }]);
  });

  test('with auto-next, a tag that stays against the phone is one scan', async () => {
    const tags = [{ text: 'C1' }, { text: 'C1' }, { text: 'C2' }];
    const { storedValues } = await readTags(tags, { autoNext: true });

    await letTimePass(1_500);

    expect(await storedValues()).toEqual(['C1', 'C2']);
  });

  test('a cancelled read says so and can be started again', async () => {
    await readTags([{ problem: 'cancelled' }]);

    expect(screen.getByText('Reading stopped. No tag was read.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Read a tag' })).toBeOnTheScreen();
  });
});

describe('printed text', () => {
  async function readText(text) {
    const scan = await openScan();
    scan.device.textReader.readText.mockResolvedValue({ text });
    await tap('Printed text', 'radio');
    await tap('Read text');
    return scan;
  }

  test('it is shown for checking before anything is saved', async () => {
    const { stored } = await readText('SN-1O4');

    expect(await screen.findByDisplayValue('SN-1O4')).toBeOnTheScreen();
    expect(await stored()).toEqual([]);
  });

  test('the corrected text is saved with the capture type ocr', async () => {
    const { stored } = await readText('SN-1O4');

    await typeInto('Text', 'SN-104');
    await tap('Save scan');

    expect(await stored()).toMatchObject([{ value: 'SN-104', captureType: 'ocr' }]);
  });

  test('an empty guide box says that no text was found', async () => {
    await readText('');

    expect(await screen.findByText(/^No text found/)).toBeOnTheScreen();
  });
});
