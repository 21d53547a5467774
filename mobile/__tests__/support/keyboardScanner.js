import { act, fireEvent, screen } from '@testing-library/react-native';

const fieldTexts = new WeakMap();

export function scanByKeyboard(value) {
  return pressKeys(`${value}\n`);
}

/** Types with no pause, into a field that ignores `clear()` as a busy phone's does. */
export function pressKeys(keys) {
  return inScannerField((field) => {
    for (const key of keys) {
      const nativeEvent = { text: fieldTexts.get(field) ?? '' };
      if (key === '\r' || key === '\n') fireEvent(field, 'submitEditing', { nativeEvent });
      else append(field, key);
    }
  });
}

export function pasteFromScanner(text) {
  return inScannerField((field) => append(field, text));
}

/** Types a code and Enter after the text of a visible field that has the focus. */
export async function scanIntoField(label, value) {
  const field = screen.getByLabelText(label);
  for (const key of value) {
    await act(async () => fireEvent.changeText(field, field.props.value + key));
  }
  await act(async () => fireEvent(field, 'submitEditing'));
  await act(() => jest.advanceTimersByTimeAsync(0));
}

function append(field, text) {
  fieldTexts.set(field, (fieldTexts.get(field) ?? '') + text);
  fireEvent.changeText(field, fieldTexts.get(field));
}

async function inScannerField(type) {
  // A question's own field comes last, and takes the focus from a kiosk's.
  const field = (await screen.findAllByLabelText('Scanner input')).at(-1);
  await act(async () => {
    type(field);
    await jest.advanceTimersByTimeAsync(0);
  });
  await act(() => jest.advanceTimersByTimeAsync(0));
}
