import { mayActFor, mayUseService } from '../common/roles.js';
import { wantsOnlineAnswer } from '../verdict/methods.js';
import { bringsVerdict } from './applyUpload.js';
import { QUOTA_REFUSAL } from './quota.js';

const ID_TAKEN = { code: 'id_taken', message: 'Another scan already has this id.' };

export const SERVICE_UNAVAILABLE = {
  code: 'service_unavailable',
  message: 'This service is archived or not assigned to you.',
};

/** The server answers this one itself: it asks the customer's address and takes the scan in again. */
export const ONLINE_ANSWER_NEEDED = {
  code: 'online_answer_needed',
  message: 'The online check has not been asked about this scan yet. Send it again.',
};

/** Why an incoming scan cannot be taken in, or null. `stored` is the scan with its id, if any. */
export function findRefusal(incoming, stored, quotaIsSpent) {
  const { user, upload, service } = incoming;
  if (stored && !isSameScan(stored, incoming)) return ID_TAKEN;

  const isNewLiveScan = !stored && !upload.shown;
  if (isNewLiveScan && !mayUseService(user, service)) return SERVICE_UNAVAILABLE;
  if (isNewLiveScan && quotaIsSpent) return QUOTA_REFUSAL;

  const needsVerdict = bringsVerdict(upload, stored) && !stored?.erased;
  return needsVerdict && lacksOnlineAnswer(incoming) ? ONLINE_ANSWER_NEEDED : null;
}

function isSameScan(stored, { user, upload }) {
  const isSameValue = stored.value === upload.value || stored.erased;
  return isSameValue && stored.serviceId === upload.serviceId && mayActFor(user, stored.userId);
}

/** A phone asks before it posts, and brings either the answer or the reason why there is none. */
function lacksOnlineAnswer({ upload, service, row }) {
  const wasAsked = upload.shown || upload.onlineAnswer || upload.unchecked;
  return !wasAsked && Boolean(service.onlineUrl) && wantsOnlineAnswer(service, row);
}
