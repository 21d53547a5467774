import { MINUTE_MS } from '@scanstead/core/common/days.js';
import { z } from 'zod';
import { reportError } from '../state/reportError.js';
import { storageChanged } from '../state/storageChanged.js';
import { listSendableMedia, setMediaState } from '../storage/media.js';

/** A photo is a few hundred kilobytes, which a weak signal does not carry in the usual 10 s. */
export const MEDIA_TIMEOUT_MS = MINUTE_MS;
const OWNER_FIELDS = { scan: 'scanId', run: 'runId' };
const replySchema = z.object({ url: z.string() });

/**
 * Uploads photos and signatures whose scans the server has. They back off by themselves and give
 * way to a waiting sync after each file, so that they never hold up scans.
 */
export async function pushMedia(phone, user) {
  if (phone.status.getState().unsent.media === 0 || phone.mediaBackoff.isWaiting()) return;

  for (const media of await listSendableMedia(phone.db, user)) {
    const [{ reason: error }] = await Promise.allSettled([postMedia(phone, media)]);
    if (['unavailable', 'signedOut'].includes(error?.kind)) return phone.mediaBackoff.fail();
    if (error && !error.kind) reportError(phone, error);
    await setMediaState(phone.db, media, error ? 'failed' : 'synced', error?.message);
    phone.mediaBackoff.reset();
    await storageChanged(phone);
    if (phone.nextSync) return;
  }
}

async function postMedia({ api, device }, { ownerKind, ownerIds, questionId, fileName }) {
  const form = new FormData();
  for (const id of ownerIds) form.append(OWNER_FIELDS[ownerKind], id);
  form.append('questionId', questionId);
  form.append('file', await device.mediaFiles.formPart(fileName));
  await api.post('/media', form, {
    headers: { 'content-type': 'multipart/form-data' },
    schema: replySchema,
    timeout: MEDIA_TIMEOUT_MS,
  });
}
