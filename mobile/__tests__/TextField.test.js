import { act, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Portal } from 'react-native-paper';
import { dispatchCommand } from 'react-native/Libraries/ReactNative/RendererProxy';
import { SearchField, TextField } from '../components/TextField.js';
import { PaletteProvider } from '../contexts/PaletteContext.js';
import { PhoneContext } from '../contexts/PhoneContext.js';

// Jest's usual TextInput never tells the native field to change its text, which is the fault here.
jest.unmock('react-native/Libraries/Components/TextInput/TextInput');
jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => ({
  ...jest.requireActual('react-native/Libraries/ReactNative/RendererProxy'),
  dispatchCommand: jest.fn(),
}));

function StateOutsidePortal({ Field }) {
  const [text, setText] = useState('B');
  return (
    <Portal>
      <Field label="Code" value={text} onChangeText={setText} />
    </Portal>
  );
}

test.each([
  ['a text field', TextField],
  ['a search field', SearchField],
])('%s in a sheet is not set back to its old text after a key', async (_, Field) => {
  render(
    <PhoneContext value={{ device: {} }}>
      <PaletteProvider>
        <Portal.Host>
          <StateOutsidePortal Field={Field} />
        </Portal.Host>
      </PaletteProvider>
    </PhoneContext>,
  );
  const field = await screen.findByLabelText('Code');

  await act(async () => field.props.onChange({ nativeEvent: { text: 'B7', eventCount: 1 } }));

  expect(field).toHaveProp('text', 'B7');
  expect(dispatchCommand.mock.calls.map(([, command]) => command)).toEqual([]);
});
