import Constants from 'expo-constants';
import { basics } from './basics.js';
import { network } from './network.js';

/** The real parts of a phone. */
export const device = {
  serverUrl: Constants.expoConfig.extra.serverUrl,
  ...basics,
  network,
};
