import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

export const SIGNED_OUT = {
  token: null,
  user: null,
  organisation: null,
  /** Null until the first download. */
  services: null,
  lastSyncAt: null,
};

const PREFERENCES = {
  deviceId: null,
  /** What to add to this phone's clock to get the server's. */
  clockOffsetMs: 0,
  /** The gate, store or desk that this phone stands at. */
  station: '',
  sound: true,
  haptics: true,
  /** The character that a keyboard scanner types in place of GS1's separator. */
  separatorCharacter: '',
  kioskServiceId: null,
  /** Wrong kiosk PINs in a row, and when the last was tried. */
  wrongPins: { count: 0, lastAt: 0 },
  answerDrafts: [],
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
  /** By database or service id: `{ complete, loading, loaded, total, refreshedAt }`. */
  feeds: {},
  /** Grows whenever stored scans, runs or lists change, so that screens know to read them again. */
  storageVersion: 0,
};

/** A store that AsyncStorage keeps across restarts. */
async function openSavedStore(name, defaults, keyValues) {
  const storage = createJSONStorage(() => keyValues);
  const store = createStore(persist(() => defaults, { name, storage, skipHydration: true }));
  await store.persist.rehydrate();
  return store;
}

export async function openStores(keyValues) {
  return {
    account: await openSavedStore('account', SIGNED_OUT, keyValues),
    preferences: await openSavedStore('preferences', PREFERENCES, keyValues),
    status: createStore(() => STATUS),
  };
}
