import { SECOND_MS } from '@scanstead/core/common/days.js';
import { LONGEST_WAIT_SECONDS } from '@scanstead/core/schemas/changes.js';
import { reportError } from '../state/reportError.js';
import { askForChanges, changesCursor, noteChanges } from './changes.js';
import { fullSync, quickSync } from './runSync.js';

/** At a busy event something has always changed, so a short pause gathers it into fewer requests. */
export const PAUSE_WHILE_SCANNING_MS = 200;
const PAUSE_ELSEWHERE_MS = 2 * SECOND_MS;

const FAILED_LONG_POLLS_IN_A_ROW = 2;
export const FALLBACK_INTERVAL_MS = 5 * SECOND_MS;
export const FALLBACK_ROUNDS = 24;

/**
 * Fetches each change as the server reports it, until `signal` aborts. Where a proxy cuts long polls
 * off, this asks at intervals for a while, and then tries a long poll again.
 */
export async function listenForChanges(phone, signal) {
  while (!signal.aborted) {
    await longPollUntilCutOff(phone, signal);
    for (let round = 0; round < FALLBACK_ROUNDS && !signal.aborted; round += 1) {
      await fetchChanges(phone, { wait: 0, pauseMs: FALLBACK_INTERVAL_MS, signal });
    }
  }
}

async function longPollUntilCutOff(phone, signal) {
  let failures = 0;
  while (failures < FAILED_LONG_POLLS_IN_A_ROW && !signal.aborted) {
    const { openServiceId } = phone.status.getState();
    const pauseMs = openServiceId ? PAUSE_WHILE_SCANNING_MS : PAUSE_ELSEWHERE_MS;
    const succeeded = await fetchChanges(phone, { wait: LONGEST_WAIT_SECONDS, pauseMs, signal });
    failures = succeeded ? 0 : failures + 1;
  }
}

async function fetchChanges(phone, { wait, pauseMs, signal }) {
  while (!isInSync(phone) && !signal.aborted) await pause(SECOND_MS, signal);
  try {
    const changes = await askForChanges(phone, { wait, signal });
    await phone.syncQueue(() => noteChanges(phone, changes));
    await Promise.all([quickSync(phone), pause(pauseMs, signal)]);
    return true;
  } catch (error) {
    if (!error.kind) reportError(phone, error);
    // A request that was cut off says nothing about the server. A full sync finds out if it is there.
    if (!signal.aborted) await Promise.all([fullSync(phone), pause(pauseMs, signal)]);
    return false;
  }
}

/** Until a first sync has succeeded, and after one has failed, `syncIfDue` does the asking. */
function isInSync(phone) {
  const { connected, syncProblem } = phone.status.getState();
  return connected && !syncProblem && phone.account.getState().user && changesCursor(phone);
}

function pause(milliseconds, signal) {
  return new Promise((resolve) => {
    const timer = setTimeout(end, signal.aborted ? 0 : milliseconds);
    signal.addEventListener('abort', end);

    function end() {
      clearTimeout(timer);
      signal.removeEventListener('abort', end);
      resolve();
    }
  });
}
