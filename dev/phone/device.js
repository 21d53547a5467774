import { basics } from '@scanstead/mobile/device/basics.js';
import { otherApps } from '@scanstead/mobile/device/otherApps.js';
import { photos } from '@scanstead/mobile/device/photos.js';
import { stillDecoder } from '@scanstead/mobile/device/stillDecoder.js';
import { textReader } from '@scanstead/mobile/device/textReader.js';
import { printDocument } from '../../web/components/printDocument.js';
import app from './app.json';
import { StandInCamera } from './camera/StandInCamera.js';
import { DecoderHost } from './DecoderHost.js';
import { feedback } from './feedback.js';
import { files } from './files.js';
import { location } from './location.js';
import { mediaFiles } from './mediaFiles.js';
import { network } from './network.js';
import { nfc } from './nfc.js';
import { signInBrowser } from './signInBrowser.js';
import { watchErrors } from './watchErrors.js';

/** The phone's own parts that also work in a browser. */
const realParts = { ...basics, ...otherApps, photos, stillDecoder, textReader };

/** The phone's parts as a browser can give them. Browser tests set `serverUrl` in local storage. */
export const device = {
  ...realParts,
  serverUrl: localStorage.getItem('serverUrl') ?? process.env.EXPO_PUBLIC_SERVER_URL,
  platform: 'web',
  appVersion: app.expo.version,
  hasFocusedField: () => document.activeElement.matches('input:not([type=file]), textarea, select'),
  openSystemSettings() {},
  stayAwake: () => () => {},
  Camera: StandInCamera,
  cutStill: photos.cutOut,
  DecoderHost,
  feedback,
  files,
  location,
  mediaFiles,
  network,
  nfc,
  printDocument,
  signInBrowser,
  watchErrors,
};
