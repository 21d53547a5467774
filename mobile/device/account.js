import Constants from 'expo-constants';
import { openAuthSessionAsync } from 'expo-web-browser';
import brand from '../brand/brand.json';

const returnUrl = `${brand.scheme}://signed-in`;

export const accountParts = {
  appVersion: Constants.expoConfig.version,

  signInBrowser: {
    returnUrl,
    /** Resolves to the address that the system browser came back with, or null if it was closed. */
    async open(url) {
      // Phones are shared at work, so iOS is told to keep no provider's cookie for the next user.
      const result = await openAuthSessionAsync(url, returnUrl, { preferEphemeralSession: true });
      return result.type === 'success' ? result.url : null;
    },
  },

  /** React Native's own handler may end the app, so it runs only after `report`. Returns how to stop. */
  watchErrors(report) {
    const usualHandler = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error, isFatal) =>
      report(error).finally(() => usualHandler(error, isFatal)),
    );
    return () => ErrorUtils.setGlobalHandler(usualHandler);
  },
};
