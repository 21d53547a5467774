import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { openPhone } from '../state/openPhone.js';
import { syncNow } from '../sync/triggers.js';

const TASK_NAME = 'sync';
const INTERVAL_MINUTES = 15;

/**
 * Has the system sync while the app is closed. It then loads the entry and mounts no views, so this
 * must be called from the entry itself. The interval is only a lower bound.
 */
export function syncInBackground(device) {
  defineTask(TASK_NAME, async () => {
    const succeeded = await syncNow(await openPhone(device));
    return succeeded ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed;
  });
  return registerTaskAsync(TASK_NAME, { minimumInterval: INTERVAL_MINUTES });
}
