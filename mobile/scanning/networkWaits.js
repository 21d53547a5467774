import {
  API_TIMEOUT_MS,
  LIVE_VERDICT_TIMEOUT_MS,
  ONLINE_URL_TIMEOUT_MS,
} from '@scanstead/core/common/limits.js';
import { findUseCase } from '@scanstead/core/useCases/index.js';
import { wantsOnlineAnswer } from '@scanstead/core/verdict/methods.js';
import { REASONS } from '@scanstead/core/verdict/results.js';

const DO_NOT_ASK = 0;

/**
 * Whether a scan's card waits for the network, and for how long: first for the online check of a
 * hybrid or url service, and then for our server's verdict.
 *
 * @param {{ scan, row }} entry the scan with the phone's own verdict, and its row on the phone
 * @param {object} situation `connected` and `reachable` from the phone's status, and `mayExceedQuota`
 * @returns {{ onlineCheckMs: number, serverMs: number }} 0 for one that is not asked
 */
export function networkWaits(service, entry, situation) {
  return {
    onlineCheckMs: waitForOnlineCheck(service, entry, situation),
    serverMs: waitForServer(service, entry, situation),
  };
}

/** Whether only the server may accept this scan, as when a reward is paid out. */
export function needsServer(service, scan) {
  return findUseCase(service)?.needsServer?.(scan) ?? false;
}

function waitForOnlineCheck(service, { scan, row }, { connected }) {
  if (!connected || scan.onlineAnswer || !wantsOnlineAnswer(service, row)) return DO_NOT_ASK;
  return service.validation === 'url' ? ONLINE_URL_TIMEOUT_MS : API_TIMEOUT_MS;
}

function waitForServer(service, { scan, row }, { connected, reachable, mayExceedQuota }) {
  // There is nothing to fall back on, so it is tried however bad the network looks.
  if (needsServer(service, scan)) return API_TIMEOUT_MS;

  // After a failed request, nobody is kept waiting until one has succeeded again.
  if (!connected || !reachable) return DO_NOT_ASK;

  // The phone has no verdict of its own.
  if (scan.reason === REASONS.listDownloading && !scan.onlineAnswer) return API_TIMEOUT_MS;

  // The server may know better: of another gate's scan, a row that the phone lacks, or the quota.
  const lacksRow = service.validation === 'hybrid' && !row;
  if (service.duplicates !== 'allow' || lacksRow || mayExceedQuota) return LIVE_VERDICT_TIMEOUT_MS;

  return DO_NOT_ASK;
}
