import { MINUTE_MS, SECOND_MS } from '@scanstead/core/common/days.js';
import { storageChanged } from '../state/storageChanged.js';
import { queueFailedAgain } from '../storage/outbox.js';
import { listenForChanges } from './listenForChanges.js';
import { fullSync, quickSync } from './runSync.js';

/** How often the phone looks whether a sync is due. Looking makes no request. */
const SYNC_TICK_MS = 2 * SECOND_MS;
const FULL_SYNC_INTERVAL_MS = MINUTE_MS;
/** A working gate must notice soon that the server is back, however long it was away. */
const LONGEST_WAIT_WHILE_SCANNING_MS = 15 * SECOND_MS;

/** For Sync now, a reconnect, a return to the foreground and the background task. */
export function syncNow(phone) {
  phone.backoff.reset();
  phone.mediaBackoff.reset();
  phone.accountIsOutdated = true;
  return fullSync(phone);
}

/** Call after saving a scan, a run or a change to one. It starts the upload without waiting for it. */
export async function workSaved(phone) {
  await storageChanged(phone);
  if (!phone.status.getState().connected || phone.backoff.isWaiting()) return;
  if (lastRequestFailed(phone)) fullSync(phone);
  else quickSync(phone);
}

/** Fetches changes as they happen and retries failed syncs, until the returned function is called. */
export function keepInSync(phone) {
  const ticks = setInterval(() => syncIfDue(phone), SYNC_TICK_MS);
  let listening = startListening(phone);
  // The long poll names the open service, so another one needs a new request.
  const unsubscribe = phone.status.subscribe((status, before) => {
    if (status.openServiceId === before.openServiceId) return;
    listening.abort();
    listening = startListening(phone);
  });

  return () => {
    clearInterval(ticks);
    unsubscribe();
    listening.abort();
  };
}

function startListening(phone) {
  const listening = new AbortController();
  listenForChanges(phone, listening.signal);
  return listening;
}

export async function syncIfDue(phone) {
  const { connected, unsent, openServiceId } = phone.status.getState();
  const longestWait = openServiceId ? LONGEST_WAIT_WHILE_SCANNING_MS : Infinity;
  if (!connected || phone.backoff.isWaiting(longestWait)) return;

  if (lastRequestFailed(phone) || isFullSyncDue(phone)) await fullSync(phone);
  else if (openServiceId || unsent.media > 0) await quickSync(phone);
}

/** Puts this service's changes ahead of all others, until the returned function is called. */
export function watchService({ status }, serviceId) {
  status.setState({ openServiceId: serviceId });
  return () => {
    if (status.getState().openServiceId === serviceId) status.setState({ openServiceId: null });
  };
}

export async function connectionChanged(phone, connected) {
  phone.status.setState({ connected });
  if (connected) await syncNow(phone);
}

export async function retryFailed(phone) {
  await queueFailedAgain(phone.db, phone.account.getState().user);
  await storageChanged(phone);
  return syncNow(phone);
}

function lastRequestFailed({ backoff, status }) {
  return backoff.hasFailed() || !status.getState().reachable;
}

/** The distance either way, so that a clock that was changed is put right at once. */
function isFullSyncDue({ device, fullSyncStartedAt }) {
  return Math.abs(device.now() - fullSyncStartedAt) >= FULL_SYNC_INTERVAL_MS;
}
