import { DAY_MS } from '@scanstead/core/common/days.js';
import { keepSentMediaUntil, listMediaNames, markExpiredMedia } from '../storage/media.js';

/** Long enough to send a picture again after the server has been restored from an old backup. */
const PICTURES_KEPT_MS = 30 * DAY_MS;

/** Goes by the time that the server last gave, so that a wrong clock cannot remove a picture early. */
export async function removeOldPictures(phone) {
  const { clockCheckedAt } = phone.preferences.getState();
  const now = new Date(clockCheckedAt).toISOString();
  const until = new Date(clockCheckedAt + PICTURES_KEPT_MS).toISOString();
  await keepSentMediaUntil(phone.db, until);
  await removeUnlessInUse(phone, await markExpiredMedia(phone.db, now));
}

/** Removes these files, but for any that another scan of the same batch still needs. */
export async function removeUnlessInUse({ db, device }, names) {
  if (names.length === 0) return;
  const used = new Set(await listMediaNames(db));
  for (const name of names) if (!used.has(name)) await device.mediaFiles.remove(name);
}
