import { basics } from '@scanstead/mobile/device/basics.js';
import { accountParts } from './accountParts.js';
import { answerParts } from './answerParts.js';
import { captureParts } from './captureParts.js';
import { decoderParts } from './decoderParts.js';
import { fileParts } from './fileParts.js';
import { network } from './network.js';

/** The phone's parts as a browser can give them. Browser tests set `serverUrl` in local storage. */
export const device = {
  serverUrl: localStorage.getItem('serverUrl') ?? process.env.EXPO_PUBLIC_SERVER_URL,
  ...basics,
  network,
  ...accountParts,
  ...answerParts,
  ...captureParts,
  ...decoderParts,
  ...fileParts,
};
