import { matchesWhole } from '../common/patterns.js';
import { REASONS } from './results.js';

const METHODS = {
  record: ({ decidedBy }) => ({ result: 'recorded', validatedBy: decidedBy }),
  mask: checkMask,
  database: checkDatabase,
  hybrid: checkHybrid,
  url: checkOnline,
};

/** What the service's validation method says of the scan, before duplicates are considered. */
export function checkByMethod(facts) {
  return { unchecked: false, uncheckedReason: '', ...METHODS[facts.service.validation](facts) };
}

/** Whether the method needs an online check: `POST /validate`, or the customer's own server. */
export function wantsOnlineAnswer(service, row) {
  return service.validation === 'url' || (service.validation === 'hybrid' && !row);
}

function checkMask({ service, scan }) {
  if (matchesWhole(service.maskPattern, scan.value.trim())) {
    return { result: 'valid', validatedBy: 'mask' };
  }
  return { result: 'invalid', reason: REASONS.patternMismatch, validatedBy: 'mask' };
}

function checkDatabase({ scan, row, rowInOtherCase, databaseIsComplete, decidedBy: validatedBy }) {
  if (row?.status === 'valid') return { result: 'valid', response: row.response, validatedBy };
  if (row) {
    const reason = row.reason || row.response || REASONS.markedInvalid;
    return { result: 'invalid', reason, response: row.response, validatedBy };
  }
  if (!databaseIsComplete) {
    return { result: 'recorded', reason: REASONS.listDownloading, validatedBy };
  }
  const isCapsLock = rowInOtherCase && scan.captureType === 'keyboard';
  const reason = isCapsLock ? REASONS.capsLock : REASONS.notInDatabase;
  return { result: 'invalid', reason, validatedBy };
}

function checkHybrid(facts) {
  if (facts.row) return checkDatabase(facts);
  return checkOnline(facts);
}

function checkOnline(facts) {
  const { onlineAnswer, uncheckedReason } = facts.scan;
  if (onlineAnswer) return fromOnlineAnswer(onlineAnswer);

  const verdict = withoutOnlineAnswer(facts);
  if (!uncheckedReason && verdict.result !== 'recorded') return verdict;
  return { ...verdict, unchecked: true, uncheckedReason: uncheckedReason || REASONS.noConnection };
}

function fromOnlineAnswer({ valid, response, validatedBy }) {
  if (valid) return { result: 'valid', response, validatedBy };
  return { result: 'invalid', reason: response || REASONS.refusedOnline, response, validatedBy };
}

function withoutOnlineAnswer(facts) {
  const { service, scan, row, databaseIsComplete, decidedBy } = facts;
  const reason = REASONS.validatedOffline;
  if (!service.databaseId) return { result: 'recorded', reason, validatedBy: 'device' };

  // A miss is not "Not in database" while a database that could not be asked may hold the code.
  const mayBeOnline =
    !row && databaseIsComplete && (decidedBy === 'device' || scan.uncheckedReason);
  const verdict = checkDatabase(facts);
  return mayBeOnline || !verdict.reason ? { ...verdict, reason } : verdict;
}
