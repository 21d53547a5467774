import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import { PREFERENCES } from './preferences.js';
import { upgradeAccount } from './upgradeAccount.js';

export const SIGNED_OUT = {
  token: null,
  user: null,
  organisation: null,
  /** Null until the first download. */
  services: null,
  /** The `{ id, name }` of each assigned service that needs a newer version of the app. */
  unsupportedServices: [],
  lastSyncAt: null,
};

/** What the phone still knows after a sign-out, or after a service has been taken away. */
const KNOWN = {
  /** The last one that was signed in to: `{ id, name, isDeleted }`. */
  organisation: null,
  services: [],
};

export const NOTHING_UNSENT = { scans: 0, runs: 0, media: 0, failed: 0 };

const STATUS = {
  /** Whether the phone has a network at all. */
  connected: true,
  /** False from a failed request until one succeeds. Scans do not wait for the server meanwhile. */
  reachable: true,
  syncing: false,
  /** Why the last sync failed, or null. */
  syncProblem: null,
  /** Whether the server ended the last session, and not the user. */
  sessionEnded: false,
  unsent: NOTHING_UNSENT,
  /** The `{ userId, username, unsent }` of others whose scans wait for them to sign in here. */
  waitingAuthors: [],
  /** By database or service id: `{ complete, loading, loaded, total, isCurrent }`. */
  feeds: {},
  /** The service whose Scan screen is open. */
  openServiceId: null,
  /** Grows whenever stored scans, runs or rows change, so that screens know to read them again. */
  storageVersion: 0,
};

/** A store that AsyncStorage keeps across restarts. */
async function openSavedStore(keyValues, defaults, options) {
  const storage = createJSONStorage(() => keyValues);
  const store = createStore(persist(() => defaults, { ...options, storage, skipHydration: true }));
  await store.persist.rehydrate();
  return store;
}

export async function openStores(keyValues) {
  const accountOptions = { name: 'account', version: 1, migrate: upgradeAccount };
  return {
    account: await openSavedStore(keyValues, SIGNED_OUT, accountOptions),
    preferences: await openSavedStore(keyValues, PREFERENCES, { name: 'preferences' }),
    known: await openSavedStore(keyValues, KNOWN, { name: 'known' }),
    status: createStore(() => STATUS),
  };
}
