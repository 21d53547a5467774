import { listMediaNames } from '../storage/media.js';

/**
 * Deletes the photos and signatures that no answer or draft refers to. A run's questions keep no
 * draft, so call this only while none can be half answered.
 */
export async function removeUnusedPictures({ db, device, preferences }) {
  // Read in the order in which a picture travels, so that one on its way is found in use.
  const names = await device.mediaFiles.listNames();
  const drafted = preferences.getState().answerDrafts.flatMap(({ answers }) => answers);
  const stored = await listMediaNames(db);

  const used = new Set([...drafted.map(({ mediaPath }) => mediaPath), ...stored]);
  for (const name of names) if (!used.has(name)) device.mediaFiles.remove(name);
}
