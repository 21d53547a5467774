import { readGs1Fields } from './gs1.js';
import { isUnanswered } from './questions.js';
import { countsAsUse, REASONS } from './results.js';
import { detailsOfOfflineScan } from './uses/index.js';
import { decideScan } from './verdict.js';

const NO_CONFLICT = { conflict: false, conflictReason: '' };

/**
 * Adds to a parsed upload what the server never takes from a request's body. The fields that an
 * upload cannot have come first, because adding a field after a spread is many times slower in V8.
 */
export function stampUpload(upload, author, receivedAt) {
  return {
    orgId: author.orgId,
    username: author.username,
    receivedAt,
    code: upload.value,
    unanswered: false,
    counted: false,
    overLimit: false,
    conflict: false,
    conflictReason: '',
    ...upload,
    userId: author.id,
    gs1: upload.gs1 ?? readGs1Fields(upload.value),
    answeredAt: upload.answeredAt ?? (upload.answers.length > 0 ? upload.scannedAt : null),
    voided: upload.voided && { ...upload.voided, by: author.username },
  };
}

/**
 * What the server should hold once it has seen this upload. `stored` is what it holds now, if
 * anything, and `facts` are those of `decideScan`. Settling the same upload again changes nothing.
 */
export function settleUpload(upload, stored, facts) {
  // The operator never saw a live result whose reply came too late, so the phone's replaces it.
  const needsVerdict = !stored || (upload.offline && !stored.offline);
  const judged = needsVerdict ? withVerdict(upload, stored, facts) : stored;
  const scan = withLaterChanges(judged, upload, facts.service);
  return { ...scan, unanswered: isUnanswered(facts.service, scan) };
}

function withVerdict(upload, stored, facts) {
  const verdict = decideScan({ scan: upload, ...facts });
  if (!upload.offline) return { ...asFirstRead(upload), ...verdict };
  const scan = stored ? { ...stored, ...shownVerdict(upload) } : asFirstRead(upload);
  const details = detailsOfOfflineScan(facts.service, upload, verdict);
  return { ...scan, details, ...findConflict(upload, verdict) };
}

function asFirstRead(upload) {
  return { ...upload, onlineAnswer: undefined, recordedAnyway: false };
}

function shownVerdict({ result, reason, response, warning, details, lastUse, validatedBy }) {
  return { offline: true, result, reason, response, warning, details, lastUse, validatedBy };
}

/** A conflict is a scan that was let through although the server would have stopped it. */
function findConflict(shown, verdict) {
  const isUnnoticedRepeat = verdict.result === 'duplicate' && shown.result !== 'duplicate';
  const wouldRefuse = verdict.result === 'invalid' || isUnnoticedRepeat;
  if (!countsAsUse(shown) || !wouldRefuse) return NO_CONFLICT;
  return { conflict: true, conflictReason: verdict.reason };
}

/** Changes only move forward, so uploads of one scan may arrive in any order. */
function withLaterChanges(scan, upload, service) {
  const changed = { ...scan, voided: scan.voided ?? upload.voided };
  if (upload.answeredAt && upload.answeredAt > (scan.answeredAt ?? '')) {
    changed.answers = upload.answers;
    changed.answeredAt = upload.answeredAt;
  }
  if (upload.recordedAnyway && scan.result === 'duplicate' && !scan.recordedAnyway) {
    changed.recordedAnyway = true;
    if (service.duplicates === 'reject') {
      changed.conflict = true;
      changed.conflictReason = REASONS.alreadyScanned;
    }
  }
  return changed;
}

/** Whether settling changed a scan that was stored already. */
export function hasChanged(stored, scan) {
  return ['offline', 'answeredAt', 'recordedAnyway', 'voided'].some(
    (field) => stored[field] !== scan[field],
  );
}
