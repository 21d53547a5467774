import { createApi } from '@scanstead/client/api.js';
import pLimit from 'p-limit';
import { loadFeeds } from '../storage/feeds.js';
import { prepareDatabase } from '../storage/prepareDatabase.js';
import { createBackoff } from './backoff.js';
import { createHeldScans } from './heldScans.js';
import { rememberOrganisation, rememberServices } from './known.js';
import { reportError } from './reportError.js';
import { endSession } from './session.js';
import { countWaitingAuthors, storageChanged } from './storageChanged.js';
import { openStores } from './stores.js';

const openPhones = new WeakMap();

/**
 * Everything that scanning and sync work on. stores.js and preferences.js list what the four zustand
 * stores hold. Each queue runs one job at a time.
 *
 * @typedef {object} Phone
 * @property {import('../device/types.js').Device} device
 * @property {object} db The SQLite connection.
 * @property {object} api From `createApi`, with the signed-in user's token.
 * @property {object} account A store of who is signed in, and their services.
 * @property {object} preferences A store of this phone's own settings.
 * @property {object} known A store of the organisation and services, which outlasts a sign-out.
 * @property {object} status A store of the connection and sync. It alone is not saved.
 * @property {Function} saveQueue For deciding and writing scans, so that each sees those before it.
 * @property {Function} confirmQueue For asking the server, so that cards come in the order of their reads.
 * @property {Function} syncQueue For syncs, and whatever must not overlap one.
 * @property {object} heldScans From `createHeldScans`.
 * @property {object | null} nextSync The sync that waits in `syncQueue`.
 * @property {number} fullSyncStartedAt By the phone's own clock.
 * @property {object} backoff How long to wait after a failed sync.
 * @property {object} mediaBackoff The same for pictures.
 * @property {number} pace The share of a full batch or page to send or ask for. A timeout lowers it.
 * @property {boolean} accountIsOutdated Whether the next sync fetches the account and its services.
 * @property {object[]} unsavedReplies Replies to uploads that could not be saved, as on a full phone.
 */

/**
 * The screens and the background task can share a process, so one device always gets the same phone.
 *
 * @returns {Promise<Phone>}
 */
export function openPhone(device) {
  if (!openPhones.has(device)) {
    const opening = open(device);
    opening.catch((error) => {
      openPhones.delete(device);
      reportError({ device, api: apiFor(device, { getToken: () => null }) }, error);
    });
    openPhones.set(device, opening);
  }
  return openPhones.get(device);
}

async function open(device) {
  const db = await device.openDatabase();
  await prepareDatabase(db);
  const { account, preferences, known, status } = await openStores(device.keyValues);
  if (!preferences.getState().deviceId) await preferences.setState({ deviceId: device.newId() });
  status.setState({ feeds: await loadFeeds(db) });

  const phone = {
    device,
    db,
    account,
    preferences,
    known,
    status,
    api: apiFor(device, {
      getToken: () => account.getState().token,
      onUnexpectedReply: (error) => reportError(phone, error),
      onSignedOut() {
        status.setState({ sessionEnded: true });
        endSession(phone).catch((error) => reportError(phone, error));
      },
    }),

    saveQueue: pLimit(1),
    confirmQueue: pLimit(1),
    heldScans: createHeldScans(),

    syncQueue: pLimit(1),
    nextSync: null,
    fullSyncStartedAt: -Infinity,
    backoff: createBackoff(device),
    mediaBackoff: createBackoff(device),
    pace: 1,
    accountIsOutdated: true,
    unsavedReplies: [],
  };
  await rememberSession(phone);
  await storageChanged(phone);
  await countWaitingAuthors(phone);
  return phone;
}

/** A session that an older version of the app began has left nothing in `known`. */
async function rememberSession(phone) {
  const { organisation, services } = phone.account.getState();
  if (!organisation || phone.known.getState().organisation) return;
  await rememberServices(phone, services ?? []);
  await rememberOrganisation(phone, organisation);
}

function apiFor({ serverUrl, adapter }, options) {
  return createApi({ baseUrl: serverUrl, adapter, ...options });
}
