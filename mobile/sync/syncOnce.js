import { correctedNow } from '../state/clock.js';
import { storageChanged } from '../state/storageChanged.js';
import { askForChanges, noteChanges } from './changes.js';
import { checkIn } from './checkIn.js';
import { forgetDeletedOrganisations } from './deletedOrganisations.js';
import { queueLostWork } from './lostWork.js';
import { pullAccount } from './pullAccount.js';
import { pullFeeds } from './pullFeeds.js';
import { pushWork } from './push.js';
import { pushMedia } from './pushMedia.js';
import { removeOldPictures } from './removePictures.js';

/** The steps of one sync, in order. Upload comes before download, and pictures come last. */
export async function syncOnce(phone, user, isFull) {
  await upload(phone, user, isFull);
  if (isFull) await noteChanges(phone, await askForChanges(phone));
  if (phone.accountIsOutdated) await refreshAccount(phone, user);
  await pullFeeds(phone, user, { includesClosedServices: isFull });
  if (isFull) {
    await removeOldPictures(phone);
    await phone.account.setState({ lastSyncAt: correctedNow(phone) });
  }
  await pushMedia(phone, user);
  if (phone.unsavedReplies.length > 0) throw phone.unsavedReplies[0].error;
}

/** Only this step sets `reachable`: a download that fails is no reason to decide scans offline. */
async function upload(phone, user, isFull) {
  try {
    await (isFull ? pushAndCheckIn(phone, user) : pushWork(phone, user));
  } catch (error) {
    phone.status.setState({ reachable: error.kind !== 'unavailable' });
    throw error;
  }
}

async function pushAndCheckIn(phone, user) {
  // Uploads go by the count of unsent work, so a full sync counts it afresh.
  await storageChanged(phone);
  try {
    await pushWork(phone, user);
  } finally {
    // Overview must hear what is unsent even when the upload has failed.
    await checkIn(phone);
  }
  phone.status.setState({ reachable: true });
}

/** Runs at Sync now and whenever the server reports a change to the account, a restart or a restore. */
async function refreshAccount(phone, user) {
  phone.accountIsOutdated = false;
  try {
    await pullAccount(phone);
    await queueLostWork(phone, user);
    await pushWork(phone, user);
    await forgetDeletedOrganisations(phone);
  } catch (error) {
    phone.accountIsOutdated = true;
    throw error;
  }
}
