import { readGs1Fields } from '../barcodes/gs1.js';
import { NO_CONFLICT } from './flagConflicts.js';
import { timeOfUpload } from './scanTime.js';

const NO_FLAGS = {
  ...NO_CONFLICT,
  unanswered: false,
  counted: false,
  overLimit: false,
  erased: false,
};

/**
 * Adds to a parsed upload what the server never takes from a request's body. `user` sent it. It is
 * `shown` if an operator has already seen its result, which then stands. Any other upload is live, and
 * the server decides it.
 */
export function addServerFields(upload, { user, author, receivedAt, missed = false }) {
  upload.shown ||= upload.offline;
  return Object.assign(upload, NO_FLAGS, timeOfUpload(upload, user, receivedAt), {
    orgId: author.orgId,
    userId: author.id,
    username: author.username,
    receivedAt,
    missed,
    unchecked: upload.uncheckedReason !== '',
    gs1: upload.gs1 ?? readGs1Fields(upload.value),
    answeredAt: upload.answeredAt ?? (upload.answers.length > 0 ? upload.scannedAt : null),
    voided: upload.voided && { ...upload.voided, by: author.username },
  });
}
