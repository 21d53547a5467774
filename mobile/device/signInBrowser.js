import { openAuthSessionAsync } from 'expo-web-browser';
import brand from '../brand/brand.json';

const returnUrl = `${brand.scheme}://signed-in`;

export const signInBrowser = {
  returnUrl,
  /** Resolves to the address that the system browser came back with, or null if it was closed. */
  async open(url) {
    // Phones are shared at work, so iOS is told to keep no provider's cookie for the next user.
    const result = await openAuthSessionAsync(url, returnUrl, { preferEphemeralSession: true });
    return result.type === 'success' ? result.url : null;
  },
};
