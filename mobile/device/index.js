import Constants from 'expo-constants';
import { Platform, TextInput } from 'react-native';
import { basics } from './basics.js';
import { Camera } from './Camera.js';
import { cutStill } from './cutStill.js';
import { DecoderHost } from './DecoderHost.js';
import { feedback } from './feedback.js';
import { files } from './files.js';
import { location } from './location.js';
import { mediaFiles } from './mediaFiles.js';
import { network } from './network.js';
import { nfc } from './nfc.js';
import { otherApps } from './otherApps.js';
import { photos } from './photos.js';
import { printDocument } from './printDocument.js';
import { signInBrowser } from './signInBrowser.js';
import { stayAwake } from './stayAwake.js';
import { stillDecoder } from './stillDecoder.js';
import { textReader } from './textReader.js';
import { watchErrors } from './watchErrors.js';

/** The real parts of a phone. */
export const device = {
  serverUrl: Constants.expoConfig.extra.serverUrl,
  platform: Platform.OS,
  appVersion: Constants.expoConfig.version,
  hasFocusedField: () => Boolean(TextInput.State.currentlyFocusedInput()),
  ...basics,
  ...otherApps,
  Camera,
  DecoderHost,
  feedback,
  files,
  location,
  mediaFiles,
  network,
  nfc,
  photos,
  printDocument,
  signInBrowser,
  stayAwake,
  stillDecoder,
  textReader,
  cutStill,
  watchErrors,
};
