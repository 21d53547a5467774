import { MINUTE_MS, SECOND_MS } from '@scanstead/core/days.js';
import { correctedNow } from '../state/clock.js';
import { storageChanged } from '../state/storageChanged.js';
import { queueFailedAgain } from '../storage/outbox.js';
import { DEPTH, requestSync } from './runSync.js';

/** How often `syncIfDue` is called while the app is in front. */
export const SYNC_TICK_MS = 2 * SECOND_MS;

const FULL_SYNC_INTERVAL_MS = MINUTE_MS;
/** A working gate must notice soon that the server is back, however long it was away. */
const LONGEST_WAIT_WHILE_SCANNING_MS = 15 * SECOND_MS;

/** For Sync now, a reconnect, a return to the foreground and the background task. */
export function syncNow(phone) {
  phone.backoff.reset();
  phone.mediaBackoff.reset();
  return requestSync(phone, DEPTH.everything);
}

/** Call after saving a scan, a run or a change to one. It starts the upload without waiting for it. */
export async function workSaved(phone) {
  await storageChanged(phone);
  if (phone.status.getState().connected && !phone.backoff.isWaiting()) {
    requestSync(phone, isRecovering(phone) ? DEPTH.everything : DEPTH.upload);
  }
}

export async function syncIfDue(phone) {
  const { connected, unsent } = phone.status.getState();
  const longestWait = phone.openServiceId ? LONGEST_WAIT_WHILE_SCANNING_MS : Infinity;
  if (!connected || phone.backoff.isWaiting(longestWait)) return;

  if (isRecovering(phone) || isFullSyncDue(phone)) await requestSync(phone, DEPTH.everything);
  else if (phone.openServiceId) await requestSync(phone, DEPTH.openService);
  else if (unsent.media > 0) await requestSync(phone, DEPTH.upload);
}

/** Keeps this service's lists fresh on every tick, until the returned function is called. */
export function watchService(phone, serviceId) {
  phone.openServiceId = serviceId;
  return () => {
    if (phone.openServiceId === serviceId) phone.openServiceId = null;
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

function isRecovering({ backoff, status }) {
  return backoff.hasFailed() || !status.getState().reachable;
}

function isFullSyncDue(phone) {
  const { lastSyncAt } = phone.account.getState();
  if (!lastSyncAt) return true;
  return (
    Math.abs(Date.parse(correctedNow(phone)) - Date.parse(lastSyncAt)) >= FULL_SYNC_INTERVAL_MS
  );
}
