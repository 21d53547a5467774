import { createApi } from '@scanstead/client/api.js';
import { createTurns } from '@scanstead/core/turns.js';
import { loadFeeds } from '../storage/feeds.js';
import { prepareDatabase } from '../storage/prepareDatabase.js';
import { createBackoff } from '../sync/backoff.js';
import { endSession } from './session.js';
import { storageChanged } from './storageChanged.js';
import { openStores } from './stores.js';

const openPhones = new WeakMap();

/**
 * Opens everything that scanning and sync work on, which they take as `phone`. The screens and the
 * background task can share a process, so one device always gets the same `phone`.
 */
export function openPhone(device) {
  if (!openPhones.has(device)) {
    const opening = open(device);
    opening.catch(() => openPhones.delete(device));
    openPhones.set(device, opening);
  }
  return openPhones.get(device);
}

async function open(device) {
  const db = await device.openDatabase();
  await prepareDatabase(db);
  const { account, preferences, status } = await openStores(device.keyValues);
  if (!preferences.getState().deviceId) await preferences.setState({ deviceId: device.newId() });
  status.setState({ feeds: await loadFeeds(db) });

  const phone = {
    device,
    db,
    account,
    preferences,
    status,
    api: createApi({
      baseUrl: device.serverUrl,
      adapter: device.adapter,
      getToken: () => account.getState().token,
      onSignedOut() {
        status.setState({ sessionEnded: true });
        endSession(phone);
      },
    }),

    /** Deciding and writing scans, so that each verdict sees the scans before it. */
    saveTurns: createTurns(),
    /** Waiting for the network's word, so that cards come in the order of their reads. */
    confirmTurns: createTurns(),
    /** Ids of scans that sync must leave alone: the server's word is awaited, or may be asked again. */
    unconfirmed: new Set(),
    awaitingRetry: new Set(),

    syncTurns: createTurns(),
    nextSync: null,
    backoff: createBackoff(device),
    mediaBackoff: createBackoff(device),
    /** The share of a full batch or page that this network has lately carried within the timeout. */
    pace: 1,
    /** The service whose Scan screen is open. */
    openServiceId: null,
  };
  await storageChanged(phone);
  return phone;
}
