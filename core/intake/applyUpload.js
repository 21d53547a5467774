import { warningWithAnswers } from '../checks/warnings.js';
import { isUnanswered } from '../questions/questionsForScan.js';
import { receiveAnswers } from '../questions/receiveAnswers.js';
import { lacksDetails } from '../useCases/index.js';
import { decideScan } from '../verdict/decideScan.js';
import { NO_CONFLICT } from './flagConflicts.js';
import { verdictFieldsOf } from './scanFields.js';

/**
 * What the server should hold once it has seen this upload. `stored` is what it holds now, if
 * anything, and `facts` are those of `decideScan`. Applying the same upload again changes nothing.
 *
 * @returns {{ scan } | { error }} an error if a script's answers are refused
 */
export function applyUpload(upload, stored, facts) {
  const scan = stored ? { ...stored } : asNewScan(upload);
  if (bringsVerdict(upload, stored)) {
    Object.assign(scan, verdictFor(upload, stored, facts), NO_CONFLICT);
  }
  Object.assign(scan, laterChanges(scan, upload));

  const { service, timeZone } = facts;
  scan.unanswered = !scan.missed && isUnanswered(service, scan, timeZone);
  return receiveAnswers(scan, { upload, before: stored, service, timeZone });
}

/** Leaves out the fields that only an upload has. */
function asNewScan(upload) {
  return { ...upload, shown: undefined, clock: undefined, onlineAnswer: undefined };
}

/** Whether the upload gives the scan its verdict, or a new one. */
export function bringsVerdict(upload, stored) {
  if (!stored) return true;
  // Retry can give an unchecked scan its answer, and a copy from before that never takes it away.
  if (stored.unchecked !== upload.unchecked) return stored.unchecked && !isOnlyAVoid(upload);
  // The operator never saw a live result whose reply came too late, so the phone's replaces it.
  return upload.offline && !stored.offline;
}

/** A script voids a scan by posting it live again, and that is no Retry. */
function isOnlyAVoid({ voided, shown }) {
  return Boolean(voided) && !shown;
}

function verdictFor(upload, stored, facts) {
  if (upload.shown) return shownVerdict(upload, stored, facts);
  const verdict = decideScan(facts);
  const warning = warningWithAnswers(verdict.warning, [], stored?.answers ?? []);
  return { ...verdict, warning, offline: false };
}

/** The phone's verdict stands, and a new scan has it already. Only details that it lacked are added. */
function shownVerdict(upload, stored, facts) {
  const details = detailsOfShownScan(upload, facts);
  return stored ? { ...verdictFieldsOf(upload), details } : { details };
}

function detailsOfShownScan(upload, facts) {
  if (!lacksDetails(facts.service, upload)) return upload.details;
  const earlierScans = facts.earlierScans.filter(({ scannedAt }) => scannedAt <= upload.scannedAt);
  const { result, details } = decideScan({ ...facts, earlierScans });
  return result === 'invalid' ? upload.details : details;
}

/** Changes only move forward, so uploads of one scan may arrive in any order. */
function laterChanges(scan, upload) {
  const hasNewerAnswers = upload.answeredAt && upload.answeredAt > (scan.answeredAt ?? '');
  const { answers, answeredAt } = hasNewerAnswers ? upload : scan;
  return {
    answers,
    answeredAt,
    recordedAnyway: scan.result === 'duplicate' && (scan.recordedAnyway || upload.recordedAnyway),
    voided: scan.voided ?? upload.voided,
  };
}
