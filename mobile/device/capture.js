import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Linking, TextInput } from 'react-native';
import { Camera } from './Camera.js';
import { feedback } from './feedback.js';
import { location } from './location.js';
import { nfc } from './nfc.js';

let awakeRequests = 0;

/** Android refuses both calls once the app's window is gone, and then there is nothing to do. */
function stayAwake() {
  awakeRequests += 1;
  const tag = `request-${awakeRequests}`;
  Promise.allSettled([activateKeepAwakeAsync(tag)]);
  return () => {
    Promise.allSettled([deactivateKeepAwake(tag)]);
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
