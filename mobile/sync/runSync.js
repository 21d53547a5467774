import { strings } from '../locales/index.js';
import { reportError } from '../state/reportError.js';
import { forgetDeletedOrganisations } from './deletedOrganisations.js';
import { syncOnce } from './syncOnce.js';

const SLOWDOWN = 8;
const SLOWEST_PACE = 1 / 1024;

/** Uploads, and fetches what is known to have changed. With nothing to do, it makes no request. */
export function quickSync(phone) {
  return nextSync(phone).succeeded;
}

/** As `quickSync`, but it also checks in and asks the server what has changed. */
export function fullSync(phone) {
  const next = nextSync(phone);
  next.isFull = true;
  return next.succeeded;
}

/** One sync runs at a time, and those asked for meanwhile become one. `succeeded` never rejects. */
function nextSync(phone) {
  phone.nextSync ??= {
    isFull: false,
    succeeded: phone.syncQueue(() => {
      const { isFull } = phone.nextSync;
      phone.nextSync = null;
      // A quick sync may make no request, so it could not tell that an earlier failure is over.
      return attempt(phone, isFull || phone.backoff.hasFailed());
    }),
  };
  return phone.nextSync;
}

async function attempt(phone, isFull) {
  const { user } = phone.account.getState();
  if (isFull) phone.fullSyncStartedAt = phone.device.now();
  try {
    phone.status.setState({ syncing: isFull });
    await (user ? syncOnce(phone, user, isFull) : forgetDeletedOrganisations(phone));
    phone.backoff.reset();
    phone.pace = Math.min(phone.pace * 2, 1);
    phone.status.setState({ syncing: false, syncProblem: null });
    return true;
  } catch (error) {
    noteFailure(phone, error);
    // A deleted organisation shows first as a lost session.
    if (user && !phone.account.getState().user) await attempt(phone, isFull);
    return false;
  }
}

function noteFailure(phone, error) {
  phone.backoff.fail();
  // A full batch may never fit through a slow network in time, so the next one is smaller.
  if (error.code === 'timed_out') phone.pace = Math.max(phone.pace / SLOWDOWN, SLOWEST_PACE);
  // Only a failed request has a kind. Anything else is a fault of the app or of its storage.
  if (!error.kind) reportError(phone, error);
  const syncProblem = error.kind ? error.message : strings.settings.syncFault;
  phone.status.setState({ syncing: false, syncProblem });
}
