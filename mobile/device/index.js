import Constants from 'expo-constants';
import { accountParts } from './account.js';
import { basics } from './basics.js';
import { capture } from './capture.js';
import { DecoderHost } from './DecoderHost.js';
import { files } from './files.js';
import { mediaFiles } from './mediaFiles.js';
import { network } from './network.js';
import { otherApps } from './otherApps.js';
import { photos } from './photos.js';
import { stillDecoder } from './stillDecoder.js';
import { textReader } from './textReader.js';

/** The real parts of a phone. */
export const device = {
  serverUrl: Constants.expoConfig.extra.serverUrl,
  ...basics,
  ...accountParts,
  ...capture,
  ...otherApps,
  DecoderHost,
  files,
  mediaFiles,
  network,
  photos,
  stillDecoder,
  textReader,
};
