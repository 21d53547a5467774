import { DEFAULT_ACCENT } from '@scanstead/client/palette.js';
import { createContext, useContext } from 'react';

const OWN_BRAND = { name: 'Scanstead', color: DEFAULT_ACCENT, logoUrl: null };

export const SessionContext = createContext(null);

/**
 * `user` and `organisation` are null while signed out. `startSession` takes a sign-in's reply,
 * `signOut` revokes the token, and `endSession` only forgets it.
 */
export function useSession() {
  return useContext(SessionContext);
}

export function useBrand() {
  return useSession().organisation?.brand ?? OWN_BRAND;
}
