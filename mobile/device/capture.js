import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Linking, TextInput } from 'react-native';
import { Camera } from './Camera.js';
import { feedback } from './feedback.js';
import { location } from './location.js';
import { nfc } from './nfc.js';

const AWAKE_TAG = 'scan';

/** Android refuses both calls once the app's window is gone, and then there is nothing to do. */
function stayAwake() {
  Promise.allSettled([activateKeepAwakeAsync(AWAKE_TAG)]);
  return () => {
    Promise.allSettled([deactivateKeepAwake(AWAKE_TAG)]);
  };
}

/** The parts that the Scan screen reads and answers with. */
export const capture = {
  Camera,
  nfc,
  location,
  feedback,
  stayAwake,
  openSystemSettings: () => Linking.openSettings(),
  hasFocusedField: () => Boolean(TextInput.State.currentlyFocusedInput()),
};
