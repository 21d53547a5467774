import { correctedNow } from '../state/clock.js';
import { storageChanged } from '../state/storageChanged.js';
import { pullAccount } from './pullAccount.js';
import { dropUnusedFeeds, openServices, pullFeeds } from './pullFeeds.js';
import { pushWork } from './push.js';
import { pushMedia } from './pushMedia.js';

/** How far a sync goes. Each depth includes those before it. */
export const DEPTH = { upload: 1, openService: 2, everything: 3 };

const SLOWDOWN = 8;
const SLOWEST_PACE = 1 / 1024;

/**
 * One sync runs at a time, and requests made meanwhile share the next one. Never rejects.
 *
 * @returns {Promise<boolean>} whether that sync succeeded
 */
export function requestSync(phone, depth) {
  if (!phone.nextSync) {
    const next = { depth };
    next.done = phone.syncTurns(() => {
      phone.nextSync = null;
      return attempt(phone, next.depth);
    });
    phone.nextSync = next;
  }
  phone.nextSync.depth = Math.max(phone.nextSync.depth, depth);
  return phone.nextSync.done;
}

async function attempt(phone, depth) {
  const { user } = phone.account.getState();
  if (!user) return true;
  try {
    phone.status.setState({ syncing: depth === DEPTH.everything });
    await sync(phone, user, depth);
    phone.backoff.reset();
    phone.pace = Math.min(phone.pace * 2, 1);
    phone.status.setState({ syncing: false, syncProblem: null });
    return true;
  } catch (error) {
    phone.backoff.fail();
    // A full batch may never fit through a slow network in time, so the next one is smaller.
    if (error.code === 'timed_out') phone.pace = Math.max(phone.pace / SLOWDOWN, SLOWEST_PACE);
    const reachable = error.kind !== 'unavailable';
    phone.status.setState({ syncing: false, syncProblem: error.message, reachable });
    return false;
  }
}

async function sync(phone, user, depth) {
  // Uploads go by the count of unsent work, so a full sync makes sure of it.
  if (depth === DEPTH.everything) await storageChanged(phone);
  await pushWork(phone, user);
  if (depth === DEPTH.openService) await pullFeeds(phone, user, openServices(phone));
  if (depth === DEPTH.everything) await pullEverything(phone, user);
  await pushMedia(phone, user);
}

async function pullEverything(phone, user) {
  await pullAccount(phone);
  phone.status.setState({ reachable: true });
  const { services } = phone.account.getState();
  if (!services) return;
  await dropUnusedFeeds(phone, services);
  await pullFeeds(phone, user, services);
  await phone.account.setState({ lastSyncAt: correctedNow(phone) });
}
