import { removeUnlessInUse } from '../sync/removePictures.js';

/**
 * Deletes the photos and signatures that no answer or draft refers to. A run's questions keep no
 * draft, so call this only while none can be half answered.
 */
export async function removeUnusedPictures(phone) {
  // A picture is first a file, then in a draft, then stored. Looking in that order misses none.
  const names = await phone.device.mediaFiles.listNames();
  const drafted = phone.preferences.getState().answerDrafts.flatMap(({ answers }) => answers);
  const notDrafted = names.filter((name) => !drafted.some(({ mediaPath }) => mediaPath === name));
  await removeUnlessInUse(phone, notDrafted);
}
